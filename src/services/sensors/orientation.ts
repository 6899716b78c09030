import type { DeviceRotation, Level, Vector3 } from '@/types/sensor.types';
import { convertToDegrees, convertToRadians, normalizeBearing } from '@/utils/angles';
import { roundToDecimals } from '@/utils/quantities';
import { computeCrossProduct, computeDotProduct, getMagnitude, scaleVector } from '@/utils/vectors';

/* In this module `up` is a unit vector in device axes that points away from the ground. */

const LEVEL_TOLERANCE_DEG = 1;
const NEAR_VERTICAL_COSINE = Math.cos(convertToRadians(10));

/** The rotation changes once one screen axis carries this much more of gravity than the other. */
const ROTATION_HYSTERESIS = 0.2;

/** Outside this range the field is uncalibrated or dominated by nearby metal or a magnet. */
const EARTH_FIELD_RANGE_MICROTESLA = { min: 20, max: 70 };
const MIN_HORIZONTAL_FIELD_MICROTESLA = 1;

const LENS_DIRECTION: Vector3 = { x: 0, y: 0, z: -1 };

const PICTURE_TOP_DIRECTIONS: Record<DeviceRotation, Vector3> = {
  0: { x: 0, y: 1, z: 0 },
  90: { x: 1, y: 0, z: 0 },
  180: { x: 0, y: -1, z: 0 },
  270: { x: -1, y: 0, z: 0 },
};

/** A phone that is nearly flat or diagonal keeps `previousRotation`, as its camera does. */
export function computeRotation(
  up: Vector3,
  previousRotation: DeviceRotation,
  minGravity: number,
): DeviceRotation {
  const isDominant = (axis: number, otherAxis: number) =>
    Math.abs(axis) >= Math.max(minGravity, Math.abs(otherAxis) + ROTATION_HYSTERESIS);

  if (isDominant(up.y, up.x)) {
    return up.y > 0 ? 0 : 180;
  }
  if (isDominant(up.x, up.y)) {
    return up.x > 0 ? 90 : 270;
  }
  return previousRotation;
}

/** The two components of `up` across the nearest rest pose, mapped onto the screen's axes. */
function getBubbleComponents({ x, y, z }: Vector3): [number, number] {
  if (Math.abs(z) >= Math.max(Math.abs(x), Math.abs(y))) {
    return [x, y];
  }
  return Math.abs(y) >= Math.abs(x) ? [x, z * Math.sign(y)] : [z * Math.sign(x), y];
}

/** Measures against the nearest rest pose: portrait, landscape or flat. */
export function computeLevel(up: Vector3): Level {
  const [rightComponent, topComponent] = getBubbleComponents(up);
  const tiltRad = Math.asin(Math.hypot(rightComponent, topComponent));
  const tiltDeg = roundToDecimals(convertToDegrees(tiltRad), 1);
  return {
    tiltDeg,
    isLevel: tiltDeg <= LEVEL_TOLERANCE_DEG,
    bubbleRightDeg: convertToDegrees(Math.asin(rightComponent)),
    bubbleTopDeg: convertToDegrees(Math.asin(topComponent)),
  };
}

/** A near-vertical lens has no stable bearing, so an edge of the picture is used instead. */
function getSightDirection(up: Vector3, rotation: DeviceRotation): Vector3 {
  if (Math.abs(up.z) < NEAR_VERTICAL_COSINE) {
    return LENS_DIRECTION;
  }
  // The top edge when the lens points down (up.z > 0), and the bottom edge when it points up.
  return scaleVector(PICTURE_TOP_DIRECTIONS[rotation], Math.sign(up.z));
}

/** Returns the lens's bearing from magnetic north, or null when `field` is not the Earth's. */
export function computeMagneticBearing(
  up: Vector3,
  field: Vector3,
  rotation: DeviceRotation,
): number | null {
  const east = computeCrossProduct(field, up);
  const north = computeCrossProduct(up, east);
  const { min, max } = EARTH_FIELD_RANGE_MICROTESLA;
  const fieldStrength = getMagnitude(field);
  if (
    fieldStrength < min ||
    fieldStrength > max ||
    getMagnitude(east) < MIN_HORIZONTAL_FIELD_MICROTESLA
  ) {
    return null;
  }
  const sight = getSightDirection(up, rotation);
  const bearingRad = Math.atan2(computeDotProduct(sight, east), computeDotProduct(sight, north));
  return normalizeBearing(convertToDegrees(bearingRad));
}
