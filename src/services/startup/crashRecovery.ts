import { recoverOriginal } from '@/services/capture/originalRecovery';
import { deletePhotos } from '@/services/photo/photoDeletion';
import { updatePhoto } from '@/services/photo/photoUpdate';
import { MAX_RENDER_ATTEMPTS } from '@/services/stamping/stampJob';
import { deleteScheduledPaths, listScheduledPaths } from '@/services/storage/deletionSchedule';
import { failInterruptedExportJobs } from '@/services/storage/exportJobRepository';
import { requeueInterruptedLookups } from '@/services/storage/lookupQueries';
import { TEMPORARY_DIRECTORY } from '@/services/storage/paths';
import { listUnfinishedPhotos } from '@/services/storage/photoRepository';
import type { Photo } from '@/types/photo.types';
import type { AppServices } from '@/types/services.types';

async function hasCameraFile({ files }: AppServices, { cameraFilePath }: Photo): Promise<boolean> {
  return cameraFilePath !== null && (await files.getByteCount(cameraFilePath)) !== null;
}

async function resumePhoto(services: AppServices, photo: Photo): Promise<void> {
  // A recorded hash shows that the original reached storage; such a row is never dropped.
  const hasPicture =
    photo.originalSha256 !== null ||
    (await recoverOriginal(services.files, photo)) ||
    (await hasCameraFile(services, photo));
  if (!hasPicture) {
    await deletePhotos(services, [photo.id]);
  } else if (photo.status === 'failed' && photo.renderAttemptCount < MAX_RENDER_ATTEMPTS) {
    await updatePhoto(services, photo.id, () => ({ status: 'pending', failureMessage: null }));
  }
}

/**
 * Completes or undoes the work that the previous run left unfinished. Its cost depends on that
 * work, not on the size of the library.
 */
export async function recoverFromPreviousRun(services: AppServices): Promise<void> {
  const { database, files, stampQueue } = services;

  const unfinishedPhotos = await listUnfinishedPhotos(database);
  try {
    // Deletions come first, because the following steps may need the space.
    await files.deletePath(TEMPORARY_DIRECTORY);
    await deleteScheduledPaths(services, await listScheduledPaths(database));
    for (const photo of unfinishedPhotos) {
      await resumePhoto(services, photo);
    }
    const cameraFileFlags = await Promise.all(
      unfinishedPhotos.map((photo) => hasCameraFile(services, photo)),
    );
    if (!cameraFileFlags.includes(true)) {
      await files.deleteUnimportedFiles();
    }
    await requeueInterruptedLookups(database);
    await failInterruptedExportJobs(database);
  } finally {
    unfinishedPhotos.forEach((photo) => stampQueue.enqueuePhoto(photo.id));
  }
}
