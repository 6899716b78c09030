import { runFileTransaction } from '@/services/storage/fileTransaction';
import { createStampedPaths } from '@/services/storage/paths';
import { listStampedPaths, photoTable } from '@/services/storage/photoRepository';
import { projectTable } from '@/services/storage/projectRepository';
import type { Photo } from '@/types/photo.types';
import type { StorageServices } from '@/types/services.types';
import type { RenderedPhoto } from '@/types/stamp.types';

import { buildPhotoStampLines, serializeStampLines } from './photoStampText';

/**
 * Replaces the stamped files of `renderedPhoto`. Resolves to the updated photo, whose
 * `isRestampQueued` is set if it was edited during the render, or to null if it was deleted.
 */
export async function storeRender(
  services: StorageServices,
  renderedPhoto: Photo,
  render: RenderedPhoto,
  stampedText: string,
): Promise<Photo | null> {
  const paths = createStampedPaths();
  let storedPhoto: Photo | null = null;

  await runFileTransaction(services, {
    createdPaths: listStampedPaths(paths),

    async writeFiles() {
      await services.files.writeBytes(paths.stampedUri, render.stampedBytes);
      await services.files.writeBytes(paths.previewUri, render.previewBytes);
      await services.files.writeBytes(paths.thumbnailUri, render.thumbnailBytes);
    },

    async commitRows(transaction) {
      const photo = await photoTable.findRecord(transaction, renderedPhoto.id);
      if (!photo) {
        return listStampedPaths(paths);
      }
      const project = await projectTable.getRecord(transaction, photo.projectId);
      const hasTextChanged =
        serializeStampLines(buildPhotoStampLines(photo, project)) !== stampedText;
      const hasStyleChanged =
        JSON.stringify(photo.templateSnapshot) !== JSON.stringify(renderedPhoto.templateSnapshot);

      storedPhoto = await photoTable.updateRecord(transaction, photo, {
        ...paths,
        stampedByteCount: render.stampedBytes.length,
        previewByteCount: render.previewBytes.length,
        width: render.width,
        height: render.height,
        stampedText,
        status: 'complete',
        failureMessage: null,
        isRestampQueued: hasTextChanged || hasStyleChanged,
        renderAttemptCount: 0,
      });
      return listStampedPaths(photo);
    },
  });
  return storedPhoto;
}
