import type { PhotoAnnotations } from '@/types/photo.types';
import type { UnitSystem } from '@/types/template.types';

import { formatLength, formatTemperature, getCardinalPoint } from './measures';

function markIfEntered(text: string | null, isEntered: boolean): string | null {
  return text !== null && isEntered ? `${text} (entered)` : text;
}

export function formatAddress({ address, isAddressEntered }: PhotoAnnotations): string | null {
  return markIfEntered(address, isAddressEntered);
}

/** The weather without the "(entered)" mark, as an edit field shows it. */
export function formatWeatherConditions(
  { weatherText, tempC }: PhotoAnnotations,
  units: UnitSystem,
): string | null {
  const temperature = tempC === null ? null : formatTemperature(tempC, units);
  return [weatherText, temperature].filter(Boolean).join(', ') || null;
}

export function formatWeather(annotations: PhotoAnnotations, units: UnitSystem): string | null {
  return markIfEntered(formatWeatherConditions(annotations, units), annotations.isWeatherEntered);
}

export function formatNearestPlace(
  { nearestPlace }: PhotoAnnotations,
  units: UnitSystem,
): string | null {
  if (nearestPlace === null) {
    return null;
  }
  const { name, distanceM, bearingDeg } = nearestPlace;
  return `${formatLength(distanceM, units)} ${getCardinalPoint(bearingDeg)} of ${name}`;
}
