import { type RefObject, useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { capturePhoto } from '@/services/capture/shutter';
import type { SensorSession } from '@/services/sensors/sensorSession';
import { explainFailure } from '@/services/storage/failureMessage';
import { changeExposureCount, useCameraStore } from '@/stores/cameraStore';
import { showToast } from '@/stores/toastStore';
import type { CameraHandle } from '@/types/camera.types';
import type { CaptureTarget } from '@/types/photo.types';

export function useShutter(
  target: Omit<CaptureTarget, 'note'>,
  sessionRef: RefObject<SensorSession | null>,
) {
  const services = useServices();
  const cameraRef = useRef<CameraHandle>(null);

  async function handleShutterPress() {
    const camera = cameraRef.current;
    const session = sessionRef.current;
    if (!camera || !session) {
      return;
    }
    services.haptics.playShutterFeedback();
    changeExposureCount(1);
    try {
      const { note } = useCameraStore.getState();
      const getReadings = () => session.getSnapshot().readings;
      const photo = await capturePhoto(services, camera, getReadings, { ...target, note });
      showToast({
        severity: 'success',
        message: `Photo ${photo.photoNumber} saved`,
        imagePath: photo.originalUri,
      });
    } catch (error) {
      const cause = await explainFailure(services.files, error);
      showToast({ severity: 'error', message: `The photo failed to save. ${cause}` });
    } finally {
      changeExposureCount(-1);
    }
  }

  return { cameraRef, handleShutterPress };
}
