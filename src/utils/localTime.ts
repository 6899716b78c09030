import { UTCDate } from '@date-fns/utc';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';

import type { CaptureTime, DayRange } from '@/types/photo.types';

export function getCaptureTime(date: Date): CaptureTime {
  // Subtraction from zero avoids the -0 that negation gives in UTC.
  return { capturedAt: date.toISOString(), tzOffsetMin: 0 - date.getTimezoneOffset() };
}

/** Returns a date whose UTC fields are the photo's local time. */
export function shiftToLocalTime({ capturedAt, tzOffsetMin }: CaptureTime): Date {
  return addMinutes(new UTCDate(capturedAt), tzOffsetMin);
}

/** Formats in the photo's own time zone, independent of the device's. */
export function formatLocalTime(time: CaptureTime, pattern: string): string {
  return format(shiftToLocalTime(time), pattern);
}

/** For example `+09:00`. */
export function formatUtcOffset(tzOffsetMin: number): string {
  const hours = String(Math.floor(Math.abs(tzOffsetMin) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(tzOffsetMin) % 60).padStart(2, '0');
  return `${tzOffsetMin < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** For example `2027-01-08T08:30:00+09:00`. */
export function formatIsoWithOffset(time: CaptureTime): string {
  return formatLocalTime(time, "yyyy-MM-dd'T'HH:mm:ss") + formatUtcOffset(time.tzOffsetMin);
}

export function getLocalDay(time: CaptureTime): string {
  return formatLocalTime(time, 'yyyy-MM-dd');
}

/** Formats a `yyyy-MM-dd` day, by default as `8 Jan 2027`. */
export function formatDay(day: string, pattern = 'd MMM yyyy'): string {
  return format(new UTCDate(day), pattern);
}

export function formatDayRange({ startDay, endDay }: DayRange): string {
  return startDay === endDay
    ? formatDay(startDay)
    : `${formatDay(startDay)} – ${formatDay(endDay)}`;
}

/** The current `yyyy-MM-dd` day in the device's time zone. */
export function getToday(): string {
  return getLocalDay(getCaptureTime(new Date()));
}
