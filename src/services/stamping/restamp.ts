import { runFileTransaction } from '@/services/storage/fileTransaction';
import { photoTable } from '@/services/storage/photoRepository';
import { IN_JSON_LIST } from '@/services/storage/sql';
import { filterUnusedLogos, templateTable } from '@/services/storage/templateRepository';
import type { SqlExecutor } from '@/types/database.types';
import type { AppServices } from '@/types/services.types';

function markRestampQueued(executor: SqlExecutor, photoIds: readonly string[]): Promise<void> {
  return executor.runStatement(
    `UPDATE photos
     SET isRestampQueued = 1, failureMessage = NULL, status = iif(status = 'failed', 'pending', status)
     WHERE id ${IN_JSON_LIST}`,
    [JSON.stringify(photoIds)],
  );
}

/** Queues a render of each photo with its own template snapshot. It also retries a failed photo. */
export async function queueRestamps(
  { database, events, stampQueue }: AppServices,
  photoIds: readonly string[],
): Promise<void> {
  await markRestampQueued(database, photoIds);
  photoIds.forEach((photoId) => stampQueue.enqueuePhoto(photoId));
  events.emit('photosChanged');
}

/** Replaces the photo's template snapshot and queues a render. */
export async function queueRestampWithTemplate(
  services: AppServices,
  photoId: string,
  templateId: string,
): Promise<void> {
  await runFileTransaction(services, {
    changeEvents: ['photosChanged'],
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
