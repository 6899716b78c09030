import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import type { CameraHandle } from '@/types/camera.types';
import type { CaptureTarget, Photo, Readings } from '@/types/photo.types';
import type { AppServices } from '@/types/services.types';
import { UserFacingError } from '@/utils/errors';

import { saveCapture } from './captureSaving';

const CAMERA_TIMEOUT_MS = 10_000;

/** There is one camera, and iOS rejects a capture that overlaps another. */
const cameraMutex = new Mutex();

async function requestPicture(camera: CameraHandle): Promise<string> {
  const pictureUri = await pTimeout(
    camera.takePicture().catch(() => undefined),
    {
      milliseconds: CAMERA_TIMEOUT_MS,
      message: new UserFacingError('The camera did not respond. Take the photo again.'),
    },
  );
  if (!pictureUri) {
    throw new UserFacingError('The camera returned no picture. Take the photo again.');
  }
  return pictureUri;
}

export function waitUntilCameraIdle(): Promise<void> {
  return cameraMutex.waitForUnlock();
}

/** Takes a photo and resolves once its original is in storage. Overlapping calls are queued. */
export async function capturePhoto(
  services: AppServices,
  camera: CameraHandle,
  getReadings: () => Readings,
  target: CaptureTarget,
): Promise<Photo> {
  services.stampQueue.deferRendering();
  const releaseCamera = await cameraMutex.acquire();
  const pictureUri = requestPicture(camera).finally(() => {
    releaseCamera();
    services.stampQueue.deferRendering();
  });
  // Read once the camera is acquired, so that a queued press gets the values of its exposure.
  return saveCapture(services, { target, readings: getReadings(), pictureUri });
}
