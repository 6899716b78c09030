import { useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/shared/useAction';
import { sharePhoto } from '@/services/photo/photoSharing';
import { listOutdatedPhotoIds, updateStamps } from '@/services/stamping/restamp';

export function usePhotoSharing(photoId: string) {
  const services = useServices();
  const { runAction, isRunning: isSharing } = useAction();
  const [isAskingToUpdate, setIsAskingToUpdate] = useState(false);
  const isCancelledRef = useRef(false);

  async function shareOrAsk() {
    const outdatedIds = await listOutdatedPhotoIds(services, [photoId]);
    if (outdatedIds.length > 0) {
      setIsAskingToUpdate(true);
    } else {
      await sharePhoto(services, photoId);
    }
  }

  // The dialog stays open under the share sheet: iOS dismisses a sheet together with its presenter.
  async function shareFromDialog({ shouldUpdate }: { shouldUpdate: boolean }) {
    isCancelledRef.current = false;
    try {
      if (shouldUpdate) {
        await updateStamps(services, [photoId]);
      }
      if (!isCancelledRef.current) {
        await sharePhoto(services, photoId);
      }
    } finally {
      setIsAskingToUpdate(false);
    }
  }

  return {
    isSharing,
    isAskingToUpdate,
    startSharing: () => runAction(shareOrAsk),
    updateAndShare: () => runAction(() => shareFromDialog({ shouldUpdate: true })),
    shareUnchanged: () => runAction(() => shareFromDialog({ shouldUpdate: false })),
    cancelSharing() {
      isCancelledRef.current = true;
      setIsAskingToUpdate(false);
    },
  };
}
