import { computeRotation } from '@/services/sensors/orientation';
import type { DeviceRotation } from '@/types/sensor.types';
import { PORTRAIT_PHOTO_SIZE, swapDimensions } from '@/utils/geometry';

import { simulateSensors } from '../../standIns/poseSimulation';
import { fetchBlob } from '../adapters/httpFiles';
import { simulatedMotion } from '../adapters/simulatedMotion';
import { type DevState, getPose } from '../devState';
import { renderScene } from './scene';

let cachedPicture: { key: string; blob: Promise<Blob> } | undefined;

export function getPictureRotation(state: DevState): DeviceRotation {
  return computeRotation(
    simulateSensors({ ...getPose(state), pitchDeg: 0 }).up,
    0,
    simulatedMotion.getRotationThreshold(),
  );
}

/** Identifies the picture that the stand-in camera sees. */
export function getPictureKey(state: DevState): string {
  return typeof state.camera === 'object'
    ? state.camera.url
    : `${getPose(state).bearingDeg}/${getPictureRotation(state)}`;
}

function createPicture(state: DevState): Promise<Blob> {
  if (typeof state.camera === 'object') {
    return fetchBlob(state.camera.url);
  }
  const isPortrait = getPictureRotation(state) % 180 === 0;
  return renderScene(
    isPortrait ? PORTRAIT_PHOTO_SIZE : swapDimensions(PORTRAIT_PHOTO_SIZE),
    getPose(state).bearingDeg,
  );
}

export function loadCameraPicture(state: DevState): Promise<Blob> {
  const key = getPictureKey(state);
  if (cachedPicture?.key !== key) {
    cachedPicture = { key, blob: createPicture(state) };
  }
  return cachedPicture.blob;
}
