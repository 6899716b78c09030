import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CaptureTime, DayRange } from '@/types/photo.types';

/** Returns a date whose UTC fields are the photo's local time. */
export function shiftToLocalTime({ capturedAt, tzOffsetMin }: CaptureTime): Date {
  return addMinutes(capturedAt, tzOffsetMin);
}

/** For example `+09:00`. */
export function formatUtcOffset(tzOffsetMin: number): string {
  const hours = String(Math.floor(Math.abs(tzOffsetMin) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(tzOffsetMin) % 60).padStart(2, '0');
  return `${tzOffsetMin < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** The `yyyy-MM-dd` day in the photo's own time zone. */
export function getLocalDay(time: CaptureTime): string {
  return shiftToLocalTime(time).toISOString().slice(0, 10);
}

/** The `HH:mm:ss` time of day in the photo's own time zone. */
function getLocalTimeOfDay(time: CaptureTime): string {
  return shiftToLocalTime(time).toISOString().slice(11, 19);
}

/** The current `yyyy-MM-dd` day at the given UTC offset. */
export function getToday(tzOffsetMin: number): string {
  return getLocalDay({ capturedAt: new Date().toISOString(), tzOffsetMin });
}

/** For example `2027-01-08T08:30:00+09:00`. */
export function formatIsoWithOffset(time: CaptureTime): string {
  return `${getLocalDay(time)}T${getLocalTimeOfDay(time)}${formatUtcOffset(time.tzOffsetMin)}`;
}

/** Formats a `yyyy-MM-dd` day, by default as `8 Jan 2027`. */
export function formatDay(day: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(day), pattern);
}

export function formatDayRange({ startDay, endDay }: DayRange): string {
  return startDay === endDay
    ? formatDay(startDay)
    : `${formatDay(startDay)} – ${formatDay(endDay)}`;
}

/**
 * Formats in the photo's own time zone. `pattern` is an optional date followed by a time that
 * starts with the hour. Only the date goes through date-fns, which works in the device's zone,
 * where the photo's time of day may fall into a daylight saving gap.
 */
export function formatLocalTime(time: CaptureTime, pattern: string): string {
  const hourIndex = pattern.search(/h/i);
  const dayText = hourIndex > 0 ? formatDay(getLocalDay(time), pattern.slice(0, hourIndex)) : '';
  const [hours, minutes, seconds] = getLocalTimeOfDay(time).split(':');
  const tokenValues: Record<string, string | undefined> = {
    HH: hours,
    h: String(Number(hours) % 12 || 12),
    mm: minutes,
    ss: seconds,
    a: Number(hours) < 12 ? 'AM' : 'PM',
  };
  return (
    dayText +
    pattern.slice(hourIndex).replace(/HH|h|mm|ss|a/g, (token) => tokenValues[token] ?? token)
  );
}
