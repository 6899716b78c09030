import type { CaptureTime, Readings } from '@/types/photo.types';
import type { CoordinateFormat, DateFormat } from '@/types/template.types';
import { normalizeBearing } from '@/utils/angles';
import { hasCoordinates } from '@/utils/geo';
import { formatLocalTime, formatUtcOffset } from '@/utils/localTime';

import { formatCoordinates } from './coordinates';
import { getCardinalPoint } from './measures';

const LOW_ACCURACY_THRESHOLD_M = 100;

export const FULL_DATE_FORMAT: DateFormat = 'yyyy-MM-dd HH:mm:ss';
export const EXTERNAL_SOURCE_MARK = '(external source)';

export function hasLowAccuracy({ accuracyM }: Readings): boolean {
  return accuracyM !== null && accuracyM > LOW_ACCURACY_THRESHOLD_M;
}

/** The coordinates with their caveats, or the reason why there are none. */
export function formatPosition(readings: Readings, format: CoordinateFormat): string {
  if (!hasCoordinates(readings)) {
    return readings.locationStatus === 'off' ? 'Location off' : 'No GPS';
  }
  const parts = [formatCoordinates(readings, format)];
  if (hasLowAccuracy(readings)) {
    parts.push('(low accuracy)');
  }
  if (readings.isExternalSource) {
    parts.push(EXTERNAL_SOURCE_MARK);
  }
  return parts.join(' ');
}

export function formatHeading({ headingDeg, isHeadingMagnetic }: Readings): string | null {
  if (headingDeg === null) {
    return null;
  }
  const roundedDeg = normalizeBearing(Math.round(headingDeg));
  return `${roundedDeg}° ${getCardinalPoint(roundedDeg)}${isHeadingMagnetic ? ' (magnetic)' : ''}`;
}

export function formatCaptureTime(time: CaptureTime, dateFormat = FULL_DATE_FORMAT): string {
  return `${formatLocalTime(time, dateFormat)} ${formatUtcOffset(time.tzOffsetMin)}`;
}
