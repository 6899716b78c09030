import type { CameraPreviewProps } from '@/types/camera.types';
import { useEffect, useImperativeHandle, useState } from 'react';

import { useDevState } from '../devState';
import { getPictureKey, getPictureRotation, loadCameraPicture } from './cameraPicture';

const MAX_MAGNIFICATION = 4;

async function takePicture(): Promise<string> {
  return URL.createObjectURL(await loadCameraPicture(useDevState.getState()));
}

/** Shows the drawn scene or a given JPEG. Zoom and torch change only the preview. */
export function PicturePreview({ ref, zoom, isTorchOn, onReady }: CameraPreviewProps) {
  const pictureKey = useDevState(getPictureKey);
  const rotation = useDevState(getPictureRotation);
  const [previewUrl, setPreviewUrl] = useState<string>();

  useImperativeHandle(ref, () => ({ takePicture }));

  useEffect(() => void takePicture().then(setPreviewUrl), [pictureKey]);
  useEffect(() => () => URL.revokeObjectURL(previewUrl ?? ''), [previewUrl]);
  useEffect(onReady, [onReady]);

  const size =
    rotation % 180 === 0 ? { width: '100%', height: '100%' } : { width: '133.34%', height: '75%' };
  return (
    <img
      alt=""
      src={previewUrl}
      draggable={false}
      style={{
        ...size,
        position: 'absolute',
        top: '50%',
        left: '50%',
        objectFit: 'cover',
        filter: isTorchOn ? 'brightness(1.2)' : undefined,
        transform: `translate(-50%, -50%) rotate(${rotation}deg) scale(${MAX_MAGNIFICATION ** zoom})`,
      }}
    />
  );
}
