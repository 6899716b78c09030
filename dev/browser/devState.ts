import { create } from 'zustand';

import type { LookupMode } from '../../test/standIns/lookupStandIn';
import type { Pose } from '../standIns/poseSimulation';
import type { StoreMode } from '../standIns/storeStandIn';

export interface SimulatedFix {
  lat: number;
  lon: number;
  accuracyM: number;
  /** Above sea level. */
  altitudeM?: number;
  /** Delivers one cached fix of this age instead of a live stream. */
  ageS?: number;
  mocked?: boolean;
}

export interface DevState {
  camera: 'scene' | 'webcam' | 'denied' | { url: string };
  location: SimulatedFix | 'searching' | 'denied' | 'browser';
  pose: Pose | 'no-compass';
  online: boolean;
  lookups: LookupMode;
  store: StoreMode;
  /** Null means the browser's own quota. */
  freeBytes: number | null;
}

export const DEFAULT_FIX: SimulatedFix = {
  lat: 40.446195,
  lon: -79.948862,
  accuracyM: 4,
  altitudeM: 281,
};
const DEFAULT_POSE: Pose = { bearingDeg: 47, pitchDeg: 0, rollDeg: 0.4 };

const STORAGE_KEY = 'dev-state';

export const useDevState = create<DevState>(() => ({
  camera: 'scene',
  location: DEFAULT_FIX,
  pose: DEFAULT_POSE,
  online: true,
  lookups: 'ok',
  store: 'ok',
  freeBytes: null,
  ...(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DevState>),
}));

// The state survives a reload, except for a blob or data URL, which is invalid or too large then.
useDevState.subscribe(({ camera, ...otherState }) => {
  const isPersistent = typeof camera === 'string' || !/^(blob|data):/.test(camera.url);
  sessionStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...otherState, camera: isPersistent ? camera : 'scene' }),
  );
});

export function getPose({ pose }: DevState): Pose {
  return pose === 'no-compass' ? DEFAULT_POSE : pose;
}
