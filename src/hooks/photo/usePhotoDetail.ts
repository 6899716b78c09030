import { useCallback } from 'react';

import { useLiveQuery } from '@/hooks/shared/useLiveQuery';
import { findAdjacentPhotoId } from '@/services/storage/photoQueries';
import { listRetakes, photoTable } from '@/services/storage/photoRepository';
import { projectTable } from '@/services/storage/projectRepository';
import type { SqlExecutor } from '@/types/database.types';
import type { PhotoFilter } from '@/types/photo.types';

async function loadPhotoDetail(executor: SqlExecutor, photoId: string, filter?: PhotoFilter) {
  const photo = await photoTable.findRecord(executor, photoId);
  if (!photo) {
    return null;
  }
  const { projectId, retakeOfPhotoId } = photo;
  const listFilter = filter ?? { projectId };
  const earlierPhoto = retakeOfPhotoId
    ? await photoTable.findRecord(executor, retakeOfPhotoId)
    : null;
  const retakes = await listRetakes(executor, photoId);

  return {
    photo,
    project: await projectTable.getRecord(executor, projectId),
    previousPhotoId: await findAdjacentPhotoId(executor, listFilter, photoId, 'newer'),
    nextPhotoId: await findAdjacentPhotoId(executor, listFilter, photoId, 'older'),
    retakePairs: [
      ...(earlierPhoto ? [{ before: earlierPhoto, after: photo }] : []),
      ...retakes.map((retake) => ({ before: photo, after: retake })),
    ],
  };
}

export type PhotoDetail = NonNullable<Awaited<ReturnType<typeof loadPhotoDetail>>>;

export function usePhotoDetail(photoId: string, filter?: PhotoFilter) {
  return useLiveQuery(
    useCallback((executor) => loadPhotoDetail(executor, photoId, filter), [photoId, filter]),
  );
}
