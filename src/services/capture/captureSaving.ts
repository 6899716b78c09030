import { runPendingLookups } from '@/services/lookup/photoLookups';
import { updatePhoto } from '@/services/photo/photoUpdate';
import { explainFailure } from '@/services/storage/failureMessage';
import { SHARED_PHOTO_DIRECTORY } from '@/services/storage/paths';
import { photoTable } from '@/services/storage/photoRepository';
import type { CaptureTarget, Photo, Readings } from '@/types/photo.types';
import type { AppServices, CoreServices } from '@/types/services.types';

import { insertPendingPhoto } from './pendingPhoto';

interface Capture {
  target: CaptureTarget;
  readings: Readings;
  /** A promise, so that the row is written while the camera is still exposing. */
  pictureUri: Promise<string>;
}

async function importOriginal(services: CoreServices, photo: Photo, pictureUri: string) {
  try {
    await services.files.importFile(pictureUri, photo.originalUri);
  } catch (error) {
    const failureMessage = await explainFailure(services.files, error);
    await updatePhoto(services, photo.id, () => ({
      status: 'failed',
      failureMessage,
      cameraFilePath: services.files.getCameraFilePath(pictureUri),
      addressStatus: 'unavailable',
      weatherStatus: 'unavailable',
    }));
    throw error;
  }
}

/**
 * Resolves once the original is in storage; lookups and stamping continue in the background.
 * The row is committed before the file is moved, so no original ever lacks its readings.
 */
export async function saveCapture(
  services: AppServices,
  { target, readings, pictureUri }: Capture,
): Promise<Photo> {
  const { database, events, stampQueue, lookupQueue } = services;

  const insertRow = () =>
    database.runTransaction((transaction) => insertPendingPhoto(transaction, target, readings));

  const [insertion, picture] = await Promise.allSettled([
    // Without its row the picture is lost, so a failure frees the shared copies and tries again.
    insertRow().catch(() => services.files.deletePath(SHARED_PHOTO_DIRECTORY).then(insertRow)),
    pictureUri,
  ]);
  if (insertion.status === 'rejected') {
    throw insertion.reason;
  }
  const photo = insertion.value;
  if (picture.status === 'rejected') {
    await photoTable.deleteRecord(database, photo.id);
    events.emit('libraryChanged');
    throw picture.reason;
  }

  await importOriginal(services, photo, picture.value);
  events.emit('libraryChanged');

  const lookups = runPendingLookups(services, photo).then(({ failedKinds }) => {
    if (failedKinds.length > 0) {
      lookupQueue.scheduleRetry();
    }
  });
  stampQueue.enqueueCapture(photo.id, lookups);
  return photo;
}
