import { unlinkExportFiles } from '@/services/storage/exportJobRepository';
import { runFileTransaction } from '@/services/storage/fileTransaction';
import { SHARED_PHOTO_DIRECTORY } from '@/services/storage/paths';
import { deletePhotoRows } from '@/services/storage/photoRepository';
import type { SqlExecutor } from '@/types/database.types';
import type { StoragePath } from '@/types/file.types';
import type { StorageServices } from '@/types/services.types';

/** Deletes the photos' rows and returns every path that holds one of the pictures. */
export async function removePhotosFromLibrary(
  transaction: SqlExecutor,
  photoIds: readonly string[],
): Promise<StoragePath[]> {
  return [
    SHARED_PHOTO_DIRECTORY,
    ...(await unlinkExportFiles(transaction, photoIds)),
    ...(await deletePhotoRows(transaction, photoIds)),
  ];
}

export function deletePhotos(
  services: StorageServices,
  photoIds: readonly string[],
): Promise<void> {
  return runFileTransaction(services, {
    commitRows: (transaction) => removePhotosFromLibrary(transaction, photoIds),
  });
}
