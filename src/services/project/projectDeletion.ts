import { removePhotosFromLibrary } from '@/services/photo/photoDeletion';
import { deleteProjectExportJobs } from '@/services/storage/exportJobRepository';
import { runFileTransaction } from '@/services/storage/fileTransaction';
import { listPhotoIds } from '@/services/storage/photoQueries';
import { getDefaultProjectId, projectTable } from '@/services/storage/projectRepository';
import { readSettings, writeSettings } from '@/services/storage/settingsRepository';
import type { StorageServices } from '@/types/services.types';

/** Deletes the project with its photos, its exports and all their files. */
export function deleteProject(services: StorageServices, projectId: string): Promise<void> {
  return runFileTransaction(services, {
    async commitRows(transaction) {
      const defaultProjectId = await getDefaultProjectId(transaction);
      if (projectId === defaultProjectId) {
        throw new Error(`projectId ${projectId} is the default project, which cannot be deleted`);
      }
      if ((await readSettings(transaction)).lastProjectId === projectId) {
        await writeSettings(transaction, { lastProjectId: defaultProjectId });
      }

      const exportPaths = await deleteProjectExportJobs(transaction, projectId);
      const photoIds = await listPhotoIds(transaction, { projectId });
      const photoPaths = await removePhotosFromLibrary(transaction, photoIds);
      await projectTable.deleteRecord(transaction, projectId);
      return [...exportPaths, ...photoPaths];
    },
  });
}
