import type { DateRange } from '@tuckaway/contract';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfYear } from 'date-fns/startOfYear';
import { formatDay } from '../../../utils/formatDate';

/** Each preset runs from the day that it returns through today. */
const FIRST_DAY_BY_PRESET = {
  Today: (today: Date) => today,
  'Past 7 days': (today: Date) => addDays(today, -6),
  'Past 30 days': (today: Date) => addDays(today, -29),
  'This year': (today: Date) => startOfYear(today),
};

export type DatePreset = keyof typeof FIRST_DAY_BY_PRESET;
export const DATE_PRESETS = Object.keys(FIRST_DAY_BY_PRESET) as DatePreset[];

/** Both days are included. */
export interface DayRange {
  firstDay: Date;
  lastDay: Date;
}

export type DateFilter = DatePreset | DayRange;

export function getDayRange(filter: DateFilter, now = new Date()): DayRange {
  if (typeof filter !== 'string') return filter;
  return { firstDay: FIRST_DAY_BY_PRESET[filter](now), lastDay: now };
}

/** Returns the instants that bound `filter` in the device's time zone. `to` is exclusive. */
export function getDateBounds(filter: DateFilter, now = new Date()) {
  const { firstDay, lastDay } = getDayRange(filter, now);
  return {
    from: startOfDay(firstDay).toISOString(),
    to: startOfDay(addDays(lastDay, 1)).toISOString(),
  };
}

function formatClosedRange(from: string, to: string, now: Date): string {
  const lastDay = addDays(to, -1);
  if (isFirstDayOfMonth(from) && isFirstDayOfMonth(to)) {
    const monthCount = differenceInCalendarMonths(to, from);
    if (monthCount === 1) return format(from, 'MMMM yyyy');
    if (monthCount === 12 && isSameYear(from, lastDay))
      return format(from, 'yyyy');
  }
  const days = isSameDay(from, lastDay) ? [from] : [from, lastDay];
  return days.map(day => formatDay(day, now)).join(' – ');
}

/** Returns "28 Dec – 3 Jan", "March 2026", "2025", "Since 1 Mar" or "Before 1 Mar". */
export function formatDateRange(
  { from, to }: Pick<DateRange, 'from' | 'to'>,
  now = new Date(),
): string {
  if (from && to) return formatClosedRange(from, to, now);
  if (from) return `Since ${formatDay(from, now)}`;
  if (to) return `Before ${formatDay(to, now)}`;
  return 'Any time';
}

export function formatDateFilter(filter: DateFilter): string {
  return typeof filter === 'string'
    ? filter
    : formatDateRange(getDateBounds(filter));
}
