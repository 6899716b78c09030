import { createCameraAdapter } from '@/phone/camera';
import type { CameraAdapter, CameraPermission, CameraPreviewProps } from '@/types/camera.types';

import { useDevState } from '../devState';
import { PicturePreview } from './PicturePreview';

/** The phone's own adapter. In a browser expo-camera returns a PNG unless asked for a JPEG. */
const webcam = createCameraAdapter({ imageType: 'jpg', quality: 0.95 });

async function resolvePermission(
  getWebcamPermission: () => Promise<CameraPermission>,
): Promise<CameraPermission> {
  const { camera } = useDevState.getState();
  if (camera === 'webcam') {
    return getWebcamPermission();
  }
  return camera === 'denied' ? 'denied' : 'granted';
}

function BrowserPreview(props: CameraPreviewProps) {
  const isWebcam = useDevState((state) => state.camera === 'webcam');

  // expo-camera reports readiness before the first video frame, which would be captured black.
  function handleWebcamReady() {
    document.querySelector('video')?.requestVideoFrameCallback(props.onReady);
  }

  return isWebcam ? (
    <webcam.Preview {...props} onReady={handleWebcamReady} />
  ) : (
    <PicturePreview {...props} />
  );
}

export const browserCamera: CameraAdapter = {
  getPermission: () => resolvePermission(webcam.getPermission),
  requestPermission: () => resolvePermission(webcam.requestPermission),
  Preview: BrowserPreview,
};
