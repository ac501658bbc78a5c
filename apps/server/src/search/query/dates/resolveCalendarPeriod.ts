import { DateTime } from 'luxon';
import {
  getCalendarPeriod,
  InvalidDateError,
  type MatchGroups,
  type Period,
} from './period';

export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
export const MONTH_PREFIXES = MONTH_NAMES.map(name => name.slice(0, 3));
const LEAP_YEAR = 2000;

/** Returns the number of a month that is given by name or in digits. */
function parseMonth(text = ''): number {
  const index = MONTH_PREFIXES.indexOf(text.slice(0, 3));
  const month = index === -1 ? Number(text) : index + 1;
  if (month < 1 || month > 12) {
    throw new InvalidDateError(`there is no month ${month}`);
  }
  return month;
}

function parseYear(text: string | undefined, now: DateTime): number {
  if (text === 'this year') return now.year;
  if (text === 'last year') return now.year - 1;
  return Number(text?.padStart(4, '20'));
}

function getMonthStart(groups: MatchGroups, now: DateTime): DateTime {
  return DateTime.fromObject(
    { year: parseYear(groups.year, now), month: parseMonth(groups.month) },
    { zone: now.zone, locale: 'en' },
  );
}

export function resolveMonth(groups: MatchGroups, now: DateTime): Period {
  return getCalendarPeriod('month', getMonthStart(groups, now));
}

export function resolveLatestMonth(
  { month }: MatchGroups,
  now: DateTime,
): Period {
  const monthsAgo = (now.month - parseMonth(month) + 12) % 12;
  return getCalendarPeriod('month', now.minus({ month: monthsAgo }));
}

/** Resolves "early March" and "the end of March" to a half of the month. */
export function resolveMonthHalf(groups: MatchGroups, now: DateTime): Period {
  const day = groups.early ? '1' : '16';
  const { start } = resolveDate({ ...groups, day }, now);
  const lastDay = groups.early ? start.set({ day: 15 }) : start.endOf('month');
  return getCalendarPeriod('day', start, lastDay);
}

function parseDays({ day, lastDay = day }: MatchGroups) {
  const days = [Number(day), Number(lastDay)];
  return { firstDay: Math.min(...days), lastDay: Math.max(...days) };
}

function requireDaysInMonth(
  groups: MatchGroups,
  monthStart: DateTime,
  monthFormat: string,
): void {
  const missingDay = Object.values(parseDays(groups)).find(
    day => day < 1 || day > monthStart.endOf('month').day,
  );
  if (missingDay !== undefined) {
    throw new InvalidDateError(
      `${monthStart.toFormat(monthFormat)} has no day ${missingDay}`,
    );
  }
}

function resolveDateInYear(groups: MatchGroups, now: DateTime): Period {
  const monthStart = getMonthStart(groups, now);
  requireDaysInMonth(groups, monthStart, 'MMMM yyyy');
  const { firstDay, lastDay } = parseDays(groups);
  return getCalendarPeriod(
    'day',
    monthStart.set({ day: firstDay }),
    monthStart.set({ day: lastDay }),
  );
}

function resolveLatestDate(groups: MatchGroups, now: DateTime): Period {
  const getMonthStartIn = (year: number) =>
    getMonthStart({ ...groups, year: String(year) }, now);
  requireDaysInMonth(groups, getMonthStartIn(LEAP_YEAR), 'MMMM');

  const { firstDay, lastDay } = parseDays(groups);
  let year = now.year;
  if (getMonthStartIn(year).set({ day: firstDay }) > now) year -= 1;
  // 29 February exists only in leap years.
  while (getMonthStartIn(year).endOf('month').day < lastDay) year -= 1;
  return resolveDateInYear({ ...groups, year: String(year) }, now);
}

export function resolveDate(groups: MatchGroups, now: DateTime): Period {
  return groups.year
    ? resolveDateInYear(groups, now)
    : resolveLatestDate(groups, now);
}

/** Resolves "25/3/2025" and "3/25/25". A date with dots always has the day first. */
export function resolveNumericDate(groups: MatchGroups, now: DateTime): Period {
  const { first, second, separator, year } = groups;
  const dayFirst = { year, day: first, month: second };
  const monthFirst = { year, day: second, month: first };
  if (separator === '.' || Number(first) > 12)
    return resolveDate(dayFirst, now);
  if (Number(second) > 12 || Number(first) === Number(second)) {
    return resolveDate(monthFirst, now);
  }
  const candidateLabels = [dayFirst, monthFirst].map(candidate =>
    resolveDate(candidate, now).start.toFormat('d MMMM'),
  );
  throw new InvalidDateError(`it could mean ${candidateLabels.join(' or ')}`);
}
