import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { CameraPermission } from '@/types/camera.types';

/** Prompts once per visit, and checks again on each return from the system settings. */
export function useCameraPermission(isScreenActive: boolean): CameraPermission {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    async function resolvePermission() {
      const currentPermission = await camera.getPermission();
      if (currentPermission === 'granted' || hasPromptedRef.current) {
        return currentPermission;
      }
      hasPromptedRef.current = true;
      return camera.requestPermission();
    }

    if (isScreenActive) {
      resolvePermission().then(setPermission, () => setPermission('denied'));
    }
  }, [camera, isScreenActive]);

  return permission;
}
