import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/shared/useAction';
import { listPhotoIds } from '@/services/storage/photoQueries';
import type { PhotoFilter } from '@/types/photo.types';

const NO_PHOTO_IDS: ReadonlySet<string> = new Set();

export type PhotoSelection = ReturnType<typeof usePhotoSelection>;

export function usePhotoSelection(filter: PhotoFilter) {
  const { database } = useServices();
  const { runAction } = useAction();
  const isFocused = useIsFocused();
  const [photoIds, setPhotoIds] = useState<ReadonlySet<string> | null>(null);

  // Going back ends the selection before it leaves the screen.
  usePreventRemove(isFocused && photoIds !== null, () => setPhotoIds(null));

  const togglePhoto = useCallback((photoId: string) => {
    setPhotoIds((currentIds) => {
      const updatedIds = new Set(currentIds);
      if (!updatedIds.delete(photoId)) {
        updatedIds.add(photoId);
      }
      return updatedIds;
    });
  }, []);

  return {
    isActive: photoIds !== null,
    photoIds: photoIds ?? NO_PHOTO_IDS,
    togglePhoto,
    startSelecting: () => setPhotoIds(NO_PHOTO_IDS),
    stopSelecting: () => setPhotoIds(null),
    selectAll: () =>
      runAction(async () => setPhotoIds(new Set(await listPhotoIds(database, filter)))),
  };
}
