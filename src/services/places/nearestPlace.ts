import type { Coordinates, NearestPlace } from '@/types/photo.types';
import type { AssetReader } from '@/types/system.types';
import { convertToRadians, normalizeSignedAngle } from '@/utils/angles';
import { computeBearingDeg, computeDistanceM, METERS_PER_LATITUDE_DEGREE } from '@/utils/geo';
import { memoizeLoader } from '@/utils/memoization';

import { type Place, readCellPlaces } from './placeIndex';

const MAX_DISTANCE_M = 50_000;

const loadPlaceIndex = memoizeLoader((assets: AssetReader) => assets.readAsset('places'));

/** Lists the places of every cell that reaches within `MAX_DISTANCE_M` of the position. */
function listCandidatePlaces(index: Uint8Array, { lat, lon }: Coordinates): Place[] {
  const latRadius = MAX_DISTANCE_M / METERS_PER_LATITUDE_DEGREE;
  const polewardLat = Math.min(90, Math.abs(lat) + latRadius);
  const lonRadius = Math.min(180, latRadius / Math.cos(convertToRadians(polewardLat)));

  const cells: Place[][] = [];
  const firstSouthLat = Math.max(-90, Math.floor(lat - latRadius));
  const lastSouthLat = Math.min(89, Math.floor(lat + latRadius));
  for (let southLat = firstSouthLat; southLat <= lastSouthLat; southLat += 1) {
    for (let westLon = Math.floor(lon - lonRadius); westLon <= lon + lonRadius; westLon += 1) {
      cells.push(readCellPlaces(index, southLat, normalizeSignedAngle(westLon)));
    }
  }
  return cells.flat();
}

/** Resolves to null when no place lies within 50 km. The index is read on the first call. */
export async function findNearestPlace(
  assets: AssetReader,
  position: Coordinates,
): Promise<NearestPlace | null> {
  let nearestPlace: Place | null = null;
  let nearestDistanceM = MAX_DISTANCE_M;

  for (const place of listCandidatePlaces(await loadPlaceIndex(assets), position)) {
    const northSouthDistanceM = Math.abs(place.lat - position.lat) * METERS_PER_LATITUDE_DEGREE;
    if (northSouthDistanceM > nearestDistanceM) {
      continue;
    }
    const distanceM = computeDistanceM(place, position);
    if (distanceM <= nearestDistanceM) {
      nearestPlace = place;
      nearestDistanceM = distanceM;
    }
  }

  return (
    nearestPlace && {
      name: nearestPlace.name,
      distanceM: Math.round(nearestDistanceM / 10) * 10,
      bearingDeg: Math.round(computeBearingDeg(nearestPlace, position)),
    }
  );
}
