import { runFileTransaction } from '@/services/storage/fileTransaction';
import { listPhotosById, photoTable } from '@/services/storage/photoRepository';
import { projectTable } from '@/services/storage/projectRepository';
import { IN_JSON_LIST } from '@/services/storage/sql';
import { filterUnusedLogos, templateTable } from '@/services/storage/templateRepository';
import type { SqlExecutor } from '@/types/database.types';
import type { Project } from '@/types/project.types';
import type { AppServices } from '@/types/services.types';
import { UserFacingError } from '@/utils/errors';

import { isStampOutdated } from './photoStampText';

function markRestampQueued(executor: SqlExecutor, photoIds: readonly string[]): Promise<void> {
  return executor.runStatement(
    `UPDATE photos
     SET isRestampQueued = 1, failureMessage = NULL, renderAttemptCount = 0,
       status = iif(status = 'failed', 'pending', status)
     WHERE id ${IN_JSON_LIST}`,
    [JSON.stringify(photoIds)],
  );
}

/** Waits for any render under way, then lists the photos whose stamp is out of date. */
export async function listOutdatedPhotoIds(
  { database, stampQueue }: AppServices,
  photoIds: readonly string[],
): Promise<string[]> {
  await stampQueue.waitForPhotos(photoIds);
  const photos = await listPhotosById(database, photoIds);
  const outdatedIds: string[] = [];
  let project: Project | undefined;
  for (const photo of photos) {
    if (project?.id !== photo.projectId) {
      project = await projectTable.getRecord(database, photo.projectId);
    }
    if (isStampOutdated(photo, project)) {
      outdatedIds.push(photo.id);
    }
  }
  return outdatedIds;
}

/**
 * Renders each photo again with its own template snapshot, which also retries a failed photo.
 * It rejects if a render fails, so that an outdated stamp is never sent as updated.
 */
export async function updateStamps(
  { database, events, stampQueue }: AppServices,
  photoIds: readonly string[],
): Promise<void> {
  await markRestampQueued(database, photoIds);
  photoIds.forEach((photoId) => stampQueue.enqueuePhoto(photoId));
  events.emit('libraryChanged');

  await stampQueue.waitForPhotos(photoIds);
  const photos = await listPhotosById(database, photoIds);
  const failedPhoto = photos.find(
    (photo) => photo.failureMessage !== null || photo.isRestampQueued,
  );
  if (failedPhoto) {
    const cause = failedPhoto.failureMessage ?? 'Try again.';
    throw new UserFacingError(`Photo ${failedPhoto.photoNumber} could not be stamped. ${cause}`);
  }
}

/** Replaces the photo's template snapshot and queues a render. */
export async function queueRestampWithTemplate(
  services: AppServices,
  photoId: string,
  templateId: string,
): Promise<void> {
  await runFileTransaction(services, {
    async commitRows(transaction) {
      const photo = await photoTable.getRecord(transaction, photoId);
      const { style } = await templateTable.getRecord(transaction, templateId);
      const hasEditedCustomText =
        photo.customText.join('\n') !== photo.templateSnapshot.customLines.join('\n');

      await photoTable.updateRecord(transaction, photo, {
        templateId,
        templateSnapshot: style,
        customText: hasEditedCustomText ? photo.customText : style.customLines,
        // If the render fails, this keeps the stamp reported as outdated.
        stampedText: null,
      });
      await markRestampQueued(transaction, [photoId]);
      return filterUnusedLogos(transaction, [photo.templateSnapshot.logoUri]);
    },
  });
  services.stampQueue.enqueuePhoto(photoId);
}
