import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';

import type { Coordinates } from '@/types/photo.types';

import { normalizeBearing } from './angles';

export const METERS_PER_LATITUDE_DEGREE = 111_195;

export function hasCoordinates<Item extends { lat: number | null; lon: number | null }>(
  item: Item,
): item is Item & Coordinates {
  return item.lat !== null && item.lon !== null;
}

export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

export function computeBearingDeg(from: Coordinates, to: Coordinates): number {
  return normalizeBearing(bearing([from.lon, from.lat], [to.lon, to.lat]));
}
