import { SHARED_PHOTO_DIRECTORY } from '@/services/storage/paths';
import { photoTable } from '@/services/storage/photoRepository';
import { projectTable } from '@/services/storage/projectRepository';
import type { AppServices, CoreServices } from '@/types/services.types';
import { UserFacingError } from '@/utils/errors';
import { createPhotoFileName } from '@/utils/fileNames';
import { createId } from '@/utils/ids';

/** Copies the stamped file to a new directory under the name that its recipient will see. */
export async function createNamedCopy({ database, files }: CoreServices, photoId: string) {
  const photo = await photoTable.getRecord(database, photoId);
  if (!photo.stampedUri) {
    throw new UserFacingError('This photo has no stamped picture yet. Retry it first.');
  }
  const project = await projectTable.getRecord(database, photo.projectId);
  const directory = `${SHARED_PHOTO_DIRECTORY}/${createId()}`;
  const path = `${directory}/${createPhotoFileName(project.name, photo)}`;
  await files.copyFile(photo.stampedUri, path);
  return { directory, uri: files.getUri(path) };
}

/** The copy outlives the share sheet, because the receiving app may read it later. */
export async function sharePhoto(services: AppServices, photoId: string): Promise<void> {
  await services.stampQueue.waitForPhotos([photoId]);
  const { uri } = await createNamedCopy(services, photoId);
  await services.shareSheet.shareFile(uri, 'image/jpeg');
}
