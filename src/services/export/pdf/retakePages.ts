import { getStampedPath, listPhotosById } from '@/services/storage/photoRepository';
import type { SqlExecutor } from '@/types/database.types';
import type { Photo } from '@/types/photo.types';
import { splitIntoChunks } from '@/utils/arrays';
import { markup } from '@/utils/markup';

import { renderPhotoCaption, renderPhotoFrame } from './photoPages';
import type { ReportPage } from './reportPage';

const CELLS_PER_PAGE = 4;

/** Shows each retake among `photos` beside the earlier photo that it repeats, if the project has it. */
export async function createRetakePages(
  executor: SqlExecutor,
  photos: Photo[],
): Promise<ReportPage[]> {
  const earlierIds = photos.map((photo) => photo.retakeOfPhotoId).filter((id) => id !== null);
  const earlierPhotos = await listPhotosById(executor, earlierIds);

  const cells = photos.flatMap((retake) => {
    const earlierPhoto = earlierPhotos.find(({ id }) => id === retake.retakeOfPhotoId);
    if (earlierPhoto?.status !== 'complete' || earlierPhoto.projectId !== retake.projectId) {
      return [];
    }
    return [
      { captionPrefix: 'Before: ', photo: earlierPhoto },
      { captionPrefix: 'After: ', photo: retake },
    ];
  });

  return splitIntoChunks(cells, CELLS_PER_PAGE).map((pageCells) => ({
    className: `photos per-page-${CELLS_PER_PAGE}`,
    imagePaths: pageCells.map(({ photo }) => getStampedPath(photo, 'previewUri')),
    photoCount: 0,
    renderBody(images) {
      const sections = pageCells.map(
        ({ photo, captionPrefix }) =>
          markup`<section>${renderPhotoCaption(photo, captionPrefix)}${renderPhotoFrame(images, photo)}</section>`,
      );
      return markup`${sections}`;
    },
  }));
}
