import {
  MAX_PROJECT_DESCRIPTION_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_SITE_REFERENCE_LENGTH,
} from '@/constants/limits';
import {
  buildProject,
  findProjectByName,
  projectTable,
} from '@/services/storage/projectRepository';
import type { SqlExecutor } from '@/types/database.types';
import type { Project, ProjectFieldErrors, ProjectFields } from '@/types/project.types';
import type { StorageServices } from '@/types/services.types';
import { normalizeLine, normalizeMultilineText } from '@/utils/text';
import { getLengthError, hasFieldErrors } from '@/utils/validation';

type SaveProjectResult = { project: Project } | { fieldErrors: ProjectFieldErrors };

async function getNameError(
  executor: SqlExecutor,
  name: string,
  editedProject: Project | null,
): Promise<string | undefined> {
  if (name === '') {
    return 'Enter a name for the project.';
  }
  if (editedProject?.isDefault && name !== editedProject.name) {
    return `“${editedProject.name}” cannot be renamed.`;
  }
  const projectWithName = await findProjectByName(executor, name);
  if (projectWithName && projectWithName.id !== editedProject?.id) {
    return `A project named “${projectWithName.name}” already exists. Choose another name.`;
  }
  return getLengthError(name, MAX_PROJECT_NAME_LENGTH);
}

/** Updates the project with `projectId`, or creates one when `projectId` is omitted. */
export async function saveProject(
  { database, events }: StorageServices,
  input: ProjectFields,
  projectId?: string,
): Promise<SaveProjectResult> {
  const fields = {
    name: normalizeLine(input.name),
    description: normalizeMultilineText(input.description),
    siteRef: normalizeLine(input.siteRef),
  };

  const result = await database.runTransaction<SaveProjectResult>(async (transaction) => {
    const editedProject = projectId ? await projectTable.getRecord(transaction, projectId) : null;
    const fieldErrors = {
      name: await getNameError(transaction, fields.name, editedProject),
      description: getLengthError(fields.description, MAX_PROJECT_DESCRIPTION_LENGTH),
      siteRef: getLengthError(fields.siteRef, MAX_SITE_REFERENCE_LENGTH),
    };
    if (hasFieldErrors(fieldErrors)) {
      return { fieldErrors };
    }
    if (editedProject) {
      const changes = { ...fields, updatedAt: new Date().toISOString() };
      return { project: await projectTable.updateRecord(transaction, editedProject, changes) };
    }
    const project = buildProject(fields);
    await projectTable.insertRecord(transaction, project);
    return { project };
  });

  if ('project' in result) {
    events.emit('libraryChanged');
  }
  return result;
}

export async function setProjectCover(
  { database, events }: StorageServices,
  projectId: string,
  coverPhotoId: string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const project = await projectTable.getRecord(transaction, projectId);
    await projectTable.updateRecord(transaction, project, { coverPhotoId });
  });
  events.emit('libraryChanged');
}
