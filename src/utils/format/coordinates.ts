import { forward as convertToMgrs } from 'mgrs';
import { fromLatLon as convertToUtm } from 'utm';

import type { Coordinates } from '@/types/photo.types';
import type { CoordinateFormat } from '@/types/template.types';
import { roundToDecimals } from '@/utils/quantities';

const TENTH_SECONDS_PER_MINUTE = 600;
const TENTH_SECONDS_PER_DEGREE = 60 * TENTH_SECONDS_PER_MINUTE;

export function formatDecimalDegrees(degrees: number): string {
  return roundToDecimals(degrees, 6).toFixed(6);
}

function formatDmsAngle(degrees: number, positiveLetter: string, negativeLetter: string): string {
  // Rounding first carries 59.96 seconds over into the minutes and degrees.
  const tenthSeconds = Math.round(Math.abs(degrees) * TENTH_SECONDS_PER_DEGREE);
  const wholeDegrees = Math.floor(tenthSeconds / TENTH_SECONDS_PER_DEGREE);
  const minutes = Math.floor(tenthSeconds / TENTH_SECONDS_PER_MINUTE) % 60;
  const seconds = (tenthSeconds % TENTH_SECONDS_PER_MINUTE) / 10;

  const paddedMinutes = String(minutes).padStart(2, '0');
  const paddedSeconds = seconds.toFixed(1).padStart(4, '0');
  const hemisphere = degrees < 0 ? negativeLetter : positiveLetter;
  return `${wholeDegrees}°${paddedMinutes}'${paddedSeconds}"${hemisphere}`;
}

function formatUtm({ lat, lon }: Coordinates): string {
  // The library returns the nonexistent zone 61 for exactly 180° E.
  const { zoneNum, zoneLetter, easting, northing } = convertToUtm(lat, lon === 180 ? -180 : lon);
  return `${zoneNum}${zoneLetter} ${Math.round(easting)} E ${Math.round(northing)} N`;
}

function formatMgrs({ lat, lon }: Coordinates): string {
  return convertToMgrs([lon, lat]).replace(/^(\d+\D)(\D{2})(\d{5})(\d{5})$/, '$1 $2 $3 $4');
}

/** UTM and MGRS fall back to decimal degrees in the polar regions, where UTM is undefined. */
export function formatCoordinates(coordinates: Coordinates, format: CoordinateFormat): string {
  const { lat, lon } = coordinates;
  const isInUtmRange = lat >= -80 && lat <= 84;

  if (format === 'dms') {
    return `${formatDmsAngle(lat, 'N', 'S')} ${formatDmsAngle(lon, 'E', 'W')}`;
  }
  if (format === 'utm' && isInUtmRange) {
    return formatUtm(coordinates);
  }
  if (format === 'mgrs' && isInUtmRange) {
    return formatMgrs(coordinates);
  }
  return `${formatDecimalDegrees(lat)}, ${formatDecimalDegrees(lon)}`;
}
