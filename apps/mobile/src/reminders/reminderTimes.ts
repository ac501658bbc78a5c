import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { formatDay } from '../utils/formatDate';

const MORNING_HOUR = 9;
const EVENING_HOUR = 19;
const MIN_MINUTES_BEFORE_EVENING = 15;

const NAMES_BY_DAY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export interface QuickChoice {
  label: string;
  time: Date;
}

/** `startOfMinute` is wrong in the hour that repeats when daylight saving time ends. */
export function truncateToMinute(time: Date): Date {
  return new Date(time.getTime() - (time.getTime() % millisecondsInMinute));
}

export function getEarliestChoice(now: Date): QuickChoice {
  const evening = setHours(startOfDay(now), EVENING_HOUR);
  return differenceInMinutes(evening, now) >= MIN_MINUTES_BEFORE_EVENING
    ? { label: 'This evening', time: evening }
    : { label: 'In an hour', time: addHours(truncateToMinute(now), 1) };
}

/** "Next week" is the first Monday after tomorrow, so that no two choices coincide. */
export function listQuickChoices(now: Date): QuickChoice[] {
  const tomorrow = setHours(startOfDay(addDays(now, 1)), MORNING_HOUR);
  return [
    getEarliestChoice(now),
    { label: 'Tomorrow', time: tomorrow },
    { label: 'Next week', time: nextMonday(tomorrow) },
  ];
}

/** Uses the 12- or 24-hour clock of the device's locale. */
function formatClockTime(time: Date | string): string {
  return new Date(time)
    .toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })
    .replace(/\s/g, '\u00A0');
}

/** Returns "Mon 11 Jan, 9:00 AM". */
export function formatDayAndTime(
  time: Date | string,
  now = new Date(),
): string {
  return `${format(time, 'EEE')} ${formatDay(time, now)}, ${formatClockTime(time)}`;
}

/** Like `formatDayAndTime`, but names a day near `now`: "Tomorrow, 9:00 AM". */
export function formatReminderTime(
  time: Date | string,
  now = new Date(),
): string {
  const dayName = NAMES_BY_DAY_OFFSET.get(differenceInCalendarDays(time, now));
  return dayName
    ? `${dayName}, ${formatClockTime(time)}`
    : formatDayAndTime(time, now);
}
