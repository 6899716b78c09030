import { useCallback } from 'react';

import { usePagedQuery } from '@/hooks/shared/usePagedQuery';
import { listPhotoSummaries } from '@/services/storage/photoQueries';
import type { PhotoFilter } from '@/types/photo.types';

/** `filter` must be memoized. */
export function usePhotoSummaries(filter: PhotoFilter) {
  return usePagedQuery(
    useCallback((executor, limit) => listPhotoSummaries(executor, filter, limit), [filter]),
  );
}
