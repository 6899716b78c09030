import { photoTable } from '@/services/storage/photoRepository';
import { buildProject, projectTable } from '@/services/storage/projectRepository';
import type { Database } from '@/types/database.types';
import type { Photo } from '@/types/photo.types';
import { createId } from '@/utils/ids';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/**
 * Inserts a year of projects whose rows repeat `sourcePhotos`, and returns the projects' ids. The
 * rows share the sources' files, so deleting one of them breaks the pictures of the others.
 */
export function insertLargeLibrary(
  database: Database,
  sourcePhotos: Photo[],
  { projectCount, photoCount }: { projectCount: number; photoCount: number },
): Promise<string[]> {
  const photosPerProject = Math.ceil(photoCount / projectCount);
  const startTimeMs = Date.now() - YEAR_MS;

  return database.runTransaction(async (transaction) => {
    const projectIds: string[] = [];
    for (let projectIndex = 0; projectIndex < projectCount; projectIndex += 1) {
      const project = buildProject({
        name: `Site ${projectIndex + 1}`,
        description: '',
        siteRef: '',
      });
      await projectTable.insertRecord(transaction, {
        ...project,
        nextPhotoNumber: photosPerProject + 1,
      });
      projectIds.push(project.id);

      for (let photoNumber = 1; photoNumber <= photosPerProject; photoNumber += 1) {
        const serialNumber = projectIndex * photosPerProject + photoNumber;
        await photoTable.insertRecord(transaction, {
          ...(sourcePhotos[serialNumber % sourcePhotos.length] as Photo),
          id: createId(),
          projectId: project.id,
          photoNumber,
          capturedAt: new Date(startTimeMs + (YEAR_MS * serialNumber) / photoCount).toISOString(),
          note: `Inspection point P-${serialNumber}.`,
        });
      }
    }
    return projectIds;
  });
}
