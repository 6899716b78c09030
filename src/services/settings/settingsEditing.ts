import { writeSettings } from '@/services/storage/settingsRepository';
import type { CoreServices, StorageServices } from '@/types/services.types';
import type { Settings } from '@/types/settings.types';
import { UserFacingError } from '@/utils/errors';

export async function updateSettings(
  { database, events }: StorageServices,
  changes: Partial<Settings>,
): Promise<void> {
  await database.runTransaction((transaction) => writeSettings(transaction, changes));
  events.emit('libraryChanged');
}

/** Asks for gallery access when the copy is switched on, and leaves it off after a refusal. */
export async function setGalleryCopyEnabled(
  services: CoreServices,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled && !(await services.gallery.requestPermission())) {
    throw new UserFacingError('Allow Plumbshot to add photos in the phone’s settings first.');
  }
  await updateSettings(services, { saveToGallery: isEnabled });
}
