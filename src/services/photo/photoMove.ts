import { reservePhotoNumbers } from '@/services/storage/projectRepository';
import { IN_JSON_LIST, selectColumn } from '@/services/storage/sql';
import type { StorageServices } from '@/types/services.types';

/** Moves the photos, which take the target project's next numbers in capture order. */
export async function movePhotos(
  { database, events }: StorageServices,
  photoIds: readonly string[],
  targetProjectId: string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const movedIds = await selectColumn<string>(
      transaction,
      `SELECT id FROM photos WHERE id ${IN_JSON_LIST} AND projectId <> ? ORDER BY capturedAt, id`,
      [JSON.stringify(photoIds), targetProjectId],
    );
    const firstNumber = await reservePhotoNumbers(transaction, targetProjectId, movedIds.length);
    await transaction.runStatement(
      `UPDATE photos SET projectId = ?, photoNumber = ? + moved.key
       FROM json_each(?) AS moved WHERE photos.id = moved.value`,
      [targetProjectId, firstNumber, JSON.stringify(movedIds)],
    );
  });
  events.emit('libraryChanged');
}
