import { add } from 'date-fns/add';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { DayRange } from '@/types/photo.types';

/* Days are `yyyy-MM-dd` strings, which belong to no time zone and sort as text. */

function convertToDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function shiftDay(day: string, duration: { days?: number; months?: number }): string {
  return convertToDay(add(parseISO(day), duration));
}

function getMonthRange(day: string): DayRange {
  return { startDay: `${day.slice(0, 7)}-01`, endDay: convertToDay(endOfMonth(parseISO(day))) };
}

/** Lists the days of the month, after a null for each weekday between Monday and the 1st. */
export function listMonthCells(day: string): (string | null)[] {
  const start = parseISO(getMonthRange(day).startDay);
  const days = eachDayOfInterval({ start, end: endOfMonth(start) }).map(convertToDay);
  return [...Array<null>(getISODay(start) - 1).fill(null), ...days];
}

export function listDayRangePresets(today: string): { label: string; range: DayRange }[] {
  const yesterday = shiftDay(today, { days: -1 });
  return [
    { label: 'Today', range: { startDay: today, endDay: today } },
    { label: 'Yesterday', range: { startDay: yesterday, endDay: yesterday } },
    { label: 'Last 7 days', range: { startDay: shiftDay(today, { days: -6 }), endDay: today } },
    { label: 'This month', range: getMonthRange(today) },
  ];
}
