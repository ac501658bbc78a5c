import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

type DateInput = Date | string;

/** Returns "8 Jan" in this year and the last twelve calendar months, else "8 Jan 2025". */
export function formatDay(date: DateInput, now = new Date()): string {
  const monthCount = differenceInCalendarMonths(now, date);
  const isYearImplied =
    isSameYear(date, now) || (monthCount > 0 && monthCount < 12);
  return format(date, isYearImplied ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "Just now", "5 min ago", "2 h ago", "Yesterday" or the day. */
export function formatElapsedTime(date: DateInput, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return `${differenceInHours(now, date)} h ago`;
  return dayCount === 1 ? 'Yesterday' : formatDay(date, now);
}
