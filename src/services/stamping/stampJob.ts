import { recoverOriginal } from '@/services/capture/originalRecovery';
import { saveGalleryCopy } from '@/services/photo/galleryCopy';
import { updatePhoto } from '@/services/photo/photoUpdate';
import { findNearestPlace } from '@/services/places/nearestPlace';
import { renderStampedPhoto } from '@/services/stamp/photoRenderer';
import { loadStampFonts } from '@/services/stamp/stampFonts';
import { explainFailure } from '@/services/storage/failureMessage';
import { photoTable } from '@/services/storage/photoRepository';
import { projectTable } from '@/services/storage/projectRepository';
import { readSettings } from '@/services/storage/settingsRepository';
import type { Photo } from '@/types/photo.types';
import type { CoreServices } from '@/types/services.types';
import type { PhotoQuality } from '@/types/settings.types';
import { UserFacingError } from '@/utils/errors';
import { hasCoordinates } from '@/utils/geo';

import { buildPhotoStampLines, serializeStampLines } from './photoStampText';
import { storeRender } from './stampStorage';

const JPEG_QUALITIES: Record<PhotoQuality, number> = { high: 88, max: 96 };

/** After this many attempts a photo is rendered only on request, so it cannot crash every launch. */
export const MAX_RENDER_ATTEMPTS = 3;

async function readVerifiedOriginal({ files, hasher }: CoreServices, photo: Photo) {
  if (!(await recoverOriginal(files, photo))) {
    throw new UserFacingError(
      photo.cameraFilePath
        ? 'The picture still cannot be stored. Free up some space and try again.'
        : 'The original picture is missing from the phone’s storage.',
    );
  }
  const originalBytes = await files.readBytes(photo.originalUri);
  const originalSha256 = await hasher.computeSha256(originalBytes);
  // Rendering from a damaged original would replace the last good copy of the picture.
  if (photo.originalSha256 !== null && photo.originalSha256 !== originalSha256) {
    throw new UserFacingError('The original picture has changed or been damaged since capture.');
  }
  return { originalBytes, originalSha256 };
}

/** Resolves to the updated photo, or to null when the photo has been deleted. */
async function renderOnce(
  services: CoreServices,
  queuedPhoto: Photo,
  yieldToUi: () => Promise<void>,
): Promise<Photo | null> {
  const { database, files, assets } = services;
  if (queuedPhoto.renderAttemptCount >= MAX_RENDER_ATTEMPTS) {
    throw new UserFacingError(
      'The app kept closing while stamping it. Close other apps and retry.',
    );
  }

  await updatePhoto(services, queuedPhoto.id, ({ renderAttemptCount }) => ({
    renderAttemptCount: renderAttemptCount + 1,
  }));

  const { originalBytes, originalSha256 } = await readVerifiedOriginal(services, queuedPhoto);
  const isFirstRender = queuedPhoto.stampedUri === null;
  // The nearest place is optional, so an unreadable index must not fail the photo.
  const nearestPlace =
    !queuedPhoto.nearestPlace && hasCoordinates(queuedPhoto)
      ? await findNearestPlace(assets, queuedPhoto).catch(() => null)
      : queuedPhoto.nearestPlace;

  const photo = await updatePhoto(services, queuedPhoto.id, () => ({
    originalSha256,
    originalByteCount: originalBytes.length,
    nearestPlace,
    cameraFilePath: null,
  }));
  if (!photo) {
    return null;
  }

  const style = photo.templateSnapshot;
  const settings = await readSettings(database);
  const lines = buildPhotoStampLines(
    photo,
    await projectTable.getRecord(database, photo.projectId),
  );
  const render = await renderStampedPhoto({
    originalBytes,
    photoId: photo.id,
    readings: photo,
    lines,
    style,
    fonts: await loadStampFonts(assets),
    logoBytes: style.logoUri ? await files.readBytes(style.logoUri) : null,
    jpegQuality: JPEG_QUALITIES[photo.quality],
    yieldToUi,
  });

  const storedPhoto = await storeRender(services, photo, render, serializeStampLines(lines));
  if (storedPhoto && isFirstRender && settings.saveToGallery) {
    await saveGalleryCopy(services, photo.id);
  }
  return storedPhoto;
}

async function reportFailure(services: CoreServices, photoId: string, error: unknown) {
  const failureMessage = await explainFailure(services.files, error);
  let subject = 'A photo';
  try {
    const photo = await updatePhoto(services, photoId, ({ stampedUri }) => ({
      failureMessage,
      isRestampQueued: false,
      // After a failed re-stamp, the previous stamped files remain valid.
      ...(stampedUri ? { status: 'complete', renderAttemptCount: 0 } : { status: 'failed' }),
    }));
    if (!photo) {
      return;
    }
    subject = `Photo ${photo.photoNumber}`;
  } catch {
    // The row remains queued, and the next launch retries it.
  }
  const message = `${subject} could not be stamped. ${failureMessage}`;
  services.events.emit('notice', { severity: 'error', message });
}

/** Renders the photo's stamp, again if it was edited meanwhile. It never rejects. */
export async function runStampJob(
  services: CoreServices,
  photoId: string,
  yieldToUi: () => Promise<void>,
): Promise<void> {
  try {
    let photo = await photoTable.findRecord(services.database, photoId);
    while (photo && (photo.status === 'pending' || photo.isRestampQueued)) {
      photo = await renderOnce(services, photo, yieldToUi);
    }
  } catch (error) {
    await reportFailure(services, photoId, error);
  }
}
