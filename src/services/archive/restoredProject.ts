import { MAX_PROJECT_NAME_LENGTH } from '@/constants/limits';
import { listPhotoNumbers } from '@/services/storage/photoQueries';
import { photoTable } from '@/services/storage/photoRepository';
import { projectTable } from '@/services/storage/projectRepository';
import type { SqlExecutor } from '@/types/database.types';
import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import { createUniqueName } from '@/utils/text';

/** An archive of "Unsorted" joins this phone's "Unsorted". Any other name clash gets a suffix. */
async function findOrInsertProject(transaction: SqlExecutor, archivedProject: Project) {
  const projects = await projectTable.selectRecords(transaction, '');
  const matchingProject = projects.find(
    ({ id, isDefault }) => id === archivedProject.id || (isDefault && archivedProject.isDefault),
  );
  if (matchingProject) {
    return matchingProject;
  }
  const usedNames = projects.map((project) => project.name);
  const name = createUniqueName(archivedProject.name, usedNames, MAX_PROJECT_NAME_LENGTH);
  const project = { ...archivedProject, name };
  await projectTable.insertRecord(transaction, project);
  return project;
}

/** Inserts the photos, each with its own number unless the project has that number already. */
export async function insertRestoredPhotos(
  transaction: SqlExecutor,
  archivedProject: Project,
  photos: Photo[],
): Promise<Project> {
  const project = await findOrInsertProject(transaction, archivedProject);
  const usedNumbers = new Set(await listPhotoNumbers(transaction, project.id));
  let nextPhotoNumber = photos.reduce(
    (nextNumber, photo) => Math.max(nextNumber, photo.photoNumber + 1),
    Math.max(project.nextPhotoNumber, archivedProject.nextPhotoNumber),
  );

  for (const photo of photos) {
    let { photoNumber } = photo;
    if (usedNumbers.has(photoNumber)) {
      photoNumber = nextPhotoNumber;
      nextPhotoNumber += 1;
    }
    usedNumbers.add(photoNumber);
    await photoTable.insertRecord(transaction, { ...photo, projectId: project.id, photoNumber });
  }
  const updatedAt = new Date().toISOString();
  return projectTable.updateRecord(transaction, project, { nextPhotoNumber, updatedAt });
}
