import type { Readings } from '@/types/photo.types';
import type { UnitSystem } from '@/types/template.types';
import { normalizeSignedAngle } from '@/utils/angles';
import { formatLength, getCardinalPoint } from '@/utils/format/measures';
import { computeBearingDeg, computeDistanceM, hasCoordinates } from '@/utils/geo';

const HEADING_TOLERANCE_DEG = 5;

export interface Guidance {
  text: string;
  isOnTarget: boolean;
}

export function getPositionGuidance(
  current: Readings,
  target: Readings,
  units: UnitSystem,
): Guidance {
  if (!hasCoordinates(target)) {
    return { text: 'No earlier position', isOnTarget: false };
  }
  if (!hasCoordinates(current)) {
    return { text: 'Waiting for GPS', isOnTarget: false };
  }
  const distanceM = computeDistanceM(current, target);
  if (distanceM <= (current.accuracyM ?? 0)) {
    return { text: 'At the spot', isOnTarget: true };
  }
  const cardinalPoint = getCardinalPoint(computeBearingDeg(current, target));
  return { text: `${formatLength(distanceM, units)} ${cardinalPoint}`, isOnTarget: false };
}

export function getDirectionGuidance(current: Readings, target: Readings): Guidance {
  // A magnetic and a true heading differ by a declination that only one of them knows.
  const hasSameNorth = current.isHeadingMagnetic === target.isHeadingMagnetic;
  if (current.headingDeg === null || target.headingDeg === null || !hasSameNorth) {
    return { text: 'Line up by eye', isOnTarget: false };
  }
  const turnDeg = Math.round(normalizeSignedAngle(target.headingDeg - current.headingDeg));
  if (Math.abs(turnDeg) <= HEADING_TOLERANCE_DEG) {
    return { text: 'Same direction', isOnTarget: true };
  }
  return {
    text: `turn ${Math.abs(turnDeg)}° ${turnDeg < 0 ? 'left' : 'right'}`,
    isOnTarget: false,
  };
}
