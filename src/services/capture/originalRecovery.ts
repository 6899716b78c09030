import type { FileStorage } from '@/types/file.types';
import type { Photo } from '@/types/photo.types';

/**
 * Resolves to whether the photo's original is in storage, after retrying the move of a camera
 * file that could not be saved at capture.
 */
export async function recoverOriginal(files: FileStorage, photo: Photo): Promise<boolean> {
  if ((await files.getByteCount(photo.originalUri)) !== null) {
    return true;
  }
  if (photo.cameraFilePath === null) {
    return false;
  }
  try {
    await files.importFile(files.getUri(photo.cameraFilePath), photo.originalUri);
    return true;
  } catch {
    return false;
  }
}
