import { photoTable } from '@/services/storage/photoRepository';
import type { Photo } from '@/types/photo.types';
import type { StorageServices } from '@/types/services.types';

/**
 * Applies changes computed from the photo's current row, atomically, so that background work
 * cannot overwrite a concurrent edit. Resolves to null when the photo has been deleted.
 */
export async function updatePhoto(
  { database, events }: StorageServices,
  photoId: string,
  getChanges: (currentPhoto: Photo) => Partial<Photo>,
): Promise<Photo | null> {
  const updatedPhoto = await database.runTransaction(async (transaction) => {
    const photo = await photoTable.findRecord(transaction, photoId);
    return photo && photoTable.updateRecord(transaction, photo, getChanges(photo));
  });
  events.emit('libraryChanged');
  return updatedPhoto;
}
