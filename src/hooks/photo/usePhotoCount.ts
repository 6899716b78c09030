import { useCallback } from 'react';

import { useLiveQuery } from '@/hooks/shared/useLiveQuery';
import { countPhotos } from '@/services/storage/photoQueries';
import type { DayRange } from '@/types/photo.types';

export function usePhotoCount(projectId: string, dayRange?: DayRange): number | undefined {
  return useLiveQuery(
    useCallback(
      (executor) => countPhotos(executor, { projectId, dayRange }),
      [projectId, dayRange],
    ),
  ).data;
}
