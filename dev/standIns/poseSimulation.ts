import type { Vector3 } from '@/types/sensor.types';
import { convertToRadians } from '@/utils/angles';

export interface Pose {
  /** True bearing of the lens. */
  bearingDeg: number;
  /** Positive tilts the lens up. */
  pitchDeg: number;
  /** Positive turns the phone clockwise, as the user sees it. */
  rollDeg: number;
}

/** A mid-latitude field, in microtesla. */
const HORIZONTAL_FIELD = 20;
const DOWNWARD_FIELD = 48;

function rotatePair(first: number, second: number, angleDeg: number): [number, number] {
  const cosine = Math.cos(convertToRadians(angleDeg));
  const sine = Math.sin(convertToRadians(angleDeg));
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** Expresses a vector that has only north and up components in the phone's axes. */
function convertToDeviceAxes(north: number, up: number, pose: Pose): Vector3 {
  const [right, forward] = rotatePair(0, north, pose.bearingDeg);
  const [top, alongLens] = rotatePair(up, forward, pose.pitchDeg);
  const [x, y] = rotatePair(right, top, pose.rollDeg);
  return { x, y, z: -alongLens };
}

/** Returns what the accelerometer (with Android's sign) and the magnetometer measure in `pose`. */
export function simulateSensors(pose: Pose, declinationDeg = 0) {
  const magneticPose = { ...pose, bearingDeg: pose.bearingDeg - declinationDeg };
  return {
    up: convertToDeviceAxes(0, 1, pose),
    magneticField: convertToDeviceAxes(HORIZONTAL_FIELD, -DOWNWARD_FIELD, magneticPose),
  };
}
