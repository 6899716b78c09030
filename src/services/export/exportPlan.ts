import { NOTHING_TO_EXPORT_MESSAGE } from '@/constants/export';
import { listPhotosById } from '@/services/storage/photoRepository';
import type { ExportRemark, ExportRequest } from '@/types/export.types';
import type { FileStorage } from '@/types/file.types';
import type { Photo } from '@/types/photo.types';
import type { StorageServices } from '@/types/services.types';
import { splitByWeight, splitIntoChunks, sumValues } from '@/utils/arrays';
import { UserFacingError } from '@/utils/errors';
import { summarizeRemarks } from '@/utils/format/remarks';
import { hasCoordinates } from '@/utils/geo';

import { EXPORT_FORMATS } from './exportFormats';

/** jszip does not write ZIP64. The margin below 2 GB is for logos and the manifest. */
const MAX_PART_BYTE_COUNT = 1_950_000_000;

export interface ExportPlan {
  photosByPart: Photo[][];
  photoCount: number;
  skippedPhotos: ExportRemark[];
  estimatedByteCount: number;
}

async function findSkipReason(
  files: FileStorage,
  photo: Photo,
  { format, options }: ExportRequest,
) {
  const { requiresCoordinates, getImagePath } = EXPORT_FORMATS[format];
  // An archive is a backup, so it also takes an original that has no stamp.
  if (photo.status !== 'complete' && format !== 'archive') {
    return photo.status === 'failed' ? 'failed to save' : 'still saving';
  }
  if (requiresCoordinates && !hasCoordinates(photo)) {
    return 'no coordinates';
  }
  const imagePath = getImagePath?.(photo, options);
  if (imagePath && (await files.getByteCount(imagePath)) === null) {
    return 'the picture file is missing';
  }
  return null;
}

/** Decides which photos go into which file. It rejects when no photo qualifies. */
export async function planExport(
  { database, files }: StorageServices,
  request: ExportRequest,
): Promise<ExportPlan> {
  const { estimateByteCount, maxPartPhotoCount } = EXPORT_FORMATS[request.format];
  const storedPhotos = await listPhotosById(database, request.photoIds);
  const projectPhotos = storedPhotos.filter((photo) => photo.projectId === request.projectId);

  const includedPhotos: Photo[] = [];
  const skippedPhotos = Array.from(
    { length: request.photoIds.length - projectPhotos.length },
    (): ExportRemark => ({ photoNumber: null, reason: 'deleted or moved to another project' }),
  );
  for (const photo of projectPhotos) {
    const reason = await findSkipReason(files, photo, request);
    if (reason) {
      skippedPhotos.push({ photoNumber: photo.photoNumber, reason });
    } else {
      includedPhotos.push(photo);
    }
  }
  if (includedPhotos.length === 0) {
    const sentences = [NOTHING_TO_EXPORT_MESSAGE, ...summarizeRemarks(skippedPhotos)];
    throw new UserFacingError(sentences.join('. '));
  }

  const getByteCount = (photo: Photo) => estimateByteCount(photo, request.options);
  return {
    photosByPart: splitByWeight(includedPhotos, MAX_PART_BYTE_COUNT, getByteCount).flatMap(
      (photos) => splitIntoChunks(photos, maxPartPhotoCount),
    ),
    photoCount: includedPhotos.length,
    skippedPhotos,
    estimatedByteCount: sumValues(includedPhotos, getByteCount),
  };
}
