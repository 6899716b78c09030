import type { UnitSystem } from '@/types/template.types';
import { normalizeBearing } from '@/utils/angles';
import { roundToDecimals } from '@/utils/quantities';

const METERS_PER_FOOT = 0.3048;

const CARDINAL_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export const LENGTH_UNITS = {
  metric: { short: { symbol: 'm', meters: 1 }, long: { symbol: 'km', meters: 1000 } },
  imperial: {
    short: { symbol: 'ft', meters: METERS_PER_FOOT },
    long: { symbol: 'mi', meters: 1609.344 },
  },
};

export function getCardinalPoint(bearingDeg: number): string {
  return CARDINAL_POINTS[Math.round(normalizeBearing(bearingDeg) / 45)] ?? 'N';
}

/** For example `12 m`, `2.6 km` and `31 mi`. */
export function formatLength(lengthM: number, units: UnitSystem): string {
  const { short, long } = LENGTH_UNITS[units];
  const shortValue = Math.round(lengthM / short.meters);
  if (shortValue < 1000) {
    return `${shortValue} ${short.symbol}`;
  }
  const longValue = lengthM / long.meters;
  return `${roundToDecimals(longValue, longValue < 10 ? 1 : 0)} ${long.symbol}`;
}

export function formatAccuracy(accuracyM: number | null, units: UnitSystem): string | null {
  if (accuracyM === null) {
    return null;
  }
  const { symbol, meters } = LENGTH_UNITS[units].short;
  const value = accuracyM / meters;
  return `±${accuracyM < 1 ? Number(value.toPrecision(2)) : Math.round(value)} ${symbol}`;
}

export function formatAltitude(altitudeM: number | null, units: UnitSystem): string | null {
  if (altitudeM === null) {
    return null;
  }
  return units === 'metric'
    ? `${Math.round(altitudeM)} m`
    : `${Math.round(altitudeM / METERS_PER_FOOT / 3) * 3} ft`;
}

export function formatTemperature(tempC: number, units: UnitSystem): string {
  return units === 'metric' ? `${Math.round(tempC)}°C` : `${Math.round(tempC * 1.8 + 32)}°F`;
}
