import type { Unsubscribe } from './event.types';

/** Device axes: x to the right edge, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface PositionFix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  altitudeM: number | null;
  altitudeDatum: 'sea-level' | 'ellipsoid';
  speedMps: number | null;
  /** The provider's time of the fix, which may disagree with the phone's clock. */
  timestampMs: number;
  isMocked: boolean;
}

/** A sample of the system compass, used only for declination and the calibration hint. */
export interface CompassSample {
  magneticHeadingDeg: number;
  /** Null while the system cannot compute true north. Not normalized to [0, 360). */
  trueHeadingDeg: number | null;
  /** 0 (uncalibrated) to 3 (high). */
  accuracyGrade: number;
}

export type LocationAccess = 'precise' | 'approximate' | 'undetermined' | 'denied' | 'services-off';

export interface LocationAdapter {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** The watch has ended once `onError` is called. */
  watchPosition(onFix: (fix: PositionFix) => void, onError: () => void): Unsubscribe;
  /** Never emits on a phone without a compass. */
  watchCompass(onSample: (sample: CompassSample) => void): Unsubscribe;
}

/** A watch never emits when its sensor is absent. */
export interface MotionAdapter {
  /** In g, pointing away from the ground: upright portrait is (0, 1, 0). */
  watchUpVector(onSample: (up: Vector3) => void): Unsubscribe;
  /** The gravity along a screen axis, in g, from which the camera turns the picture to it. */
  getRotationThreshold(): number;
  /** In microtesla. */
  watchMagneticField(onSample: (field: Vector3) => void): Unsubscribe;
}

export type GpsStatus = 'searching' | 'fix' | 'no-fix' | 'off';

/** The clockwise angle by which content on the portrait-locked screen must turn to be upright. */
export type DeviceRotation = 0 | 90 | 180 | 270;

export interface Level {
  /** Pitch and roll combined. */
  tiltDeg: number;
  isLevel: boolean;
  /** Displacement of the bubble toward the screen's right edge and top edge. */
  bubbleRightDeg: number;
  bubbleTopDeg: number;
}
