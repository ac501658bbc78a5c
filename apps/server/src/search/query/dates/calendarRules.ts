import { DateTime } from 'luxon';
import {
  getCalendarPeriod,
  InvalidDateError,
  type MatchGroups,
  type Period,
  type PeriodRule,
} from './period';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MONTH_PREFIXES = MONTH_NAMES.map(name => name.slice(0, 3));
const LEAP_YEAR = 2000;

const FULL_MONTH = `(?<month>${MONTH_NAMES.join('|')})`;
const MONTH = String.raw`(?<month>${MONTH_NAMES.join('|')}|(?:sept|${MONTH_PREFIXES.join('|')})\.?)`;
// An earlier year is a topic ("films from 1994"), not the date of a save.
const YEAR = String.raw`(?<year>20\d\d)`;
const NO_YEAR = String.raw`(?!,? \d{4})`;
const ORDINAL_SUFFIX = '(?:st|nd|rd|th)?';
/** One day of a month, or a range of them: "3rd", "3-10", "3 and 10". */
const DAYS = String.raw`(?:the )?(?<day>\d\d?)${ORDINAL_SUFFIX}(?:(?: ?[-–] ?| to | and )(?<lastDay>\d\d?)${ORDINAL_SUFFIX})?`;
const DAY_AND_MONTH_ORDERS = [
  `${DAYS}(?: of |[ -])${MONTH}`,
  `${MONTH} ${DAYS}`,
];
const DAY_AND_MONTH_NUMBERS = String.raw`(?<first>\d\d?)(?<separator>[-/.])(?<second>\d\d?)\k<separator>`;

/** Returns the number of a month that is given by name or in digits. */
function parseMonth(text = ''): number {
  const index = MONTH_PREFIXES.indexOf(text.slice(0, 3));
  const month = index === -1 ? Number(text) : index + 1;
  if (month < 1 || month > 12) {
    throw new InvalidDateError(`there is no month ${month}`);
  }
  return month;
}

function getMonthStart(groups: MatchGroups, now: DateTime): DateTime {
  return DateTime.fromObject(
    { year: Number(groups.year), month: parseMonth(groups.month) },
    { zone: now.zone, locale: 'en' },
  );
}

function resolveMonth(groups: MatchGroups, now: DateTime): Period {
  return getCalendarPeriod('month', getMonthStart(groups, now));
}

function resolveLatestMonth({ month }: MatchGroups, now: DateTime): Period {
  const monthsAgo = (now.month - parseMonth(month) + 12) % 12;
  return getCalendarPeriod('month', now.minus({ month: monthsAgo }));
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

function resolveDate(groups: MatchGroups, now: DateTime): Period {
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
  return resolveDate({ ...groups, year: String(year) }, now);
}

/** Resolves "25/3/2025" and "3/25/25". A date with dots always has the day first. */
function resolveNumericDate(groups: MatchGroups, now: DateTime): Period {
  const { first, second, separator } = groups;
  const year = groups.year?.padStart(4, '20');
  const dayFirst = { year, day: first, month: second };
  const monthFirst = { year, day: second, month: first };
  if (separator === '.' || Number(first) > 12)
    return resolveDate(dayFirst, now);
  if (Number(second) > 12 || Number(first) === Number(second)) {
    return resolveDate(monthFirst, now);
  }
  const readings = [dayFirst, monthFirst].map(reading =>
    resolveDate(reading, now).start.toFormat('d MMMM'),
  );
  throw new InvalidDateError(`it could mean ${readings.join(' or ')}`);
}

/** Periods that are named by day, month or year. The first matching rule applies. */
export const CALENDAR_RULES: PeriodRule[] = [
  {
    pattern: String.raw`${YEAR}(?<separator>[-/.])(?<month>\d\d?)\k<separator>(?<day>\d\d?)`,
    resolvePeriod: resolveDate,
  },
  {
    pattern: `${DAY_AND_MONTH_NUMBERS}${YEAR}`,
    resolvePeriod: resolveNumericDate,
  },
  {
    // Without a preposition, "10-10-10" and "1.2.24" are codes and versions.
    pattern: String.raw`${DAY_AND_MONTH_NUMBERS}(?<year>\d\d)`,
    requiredContext: 'preposition',
    resolvePeriod: resolveNumericDate,
  },
  ...DAY_AND_MONTH_ORDERS.flatMap((dayAndMonth): PeriodRule[] => [
    { pattern: `${dayAndMonth}(?:,? |-)${YEAR}`, resolvePeriod: resolveDate },
    {
      pattern: `${dayAndMonth}${NO_YEAR}`,
      requiredContext: 'prepositionOrWholeQuery',
      recurrence: 'year',
      resolvePeriod: resolveLatestDate,
    },
  ]),
  { pattern: `${MONTH}(?:,| of)? ${YEAR}`, resolvePeriod: resolveMonth },
  ...[
    String.raw`${YEAR}-(?<month>0\d|1[0-2])`,
    String.raw`(?<month>\d\d?)/${YEAR}`,
  ].map((pattern): PeriodRule => ({
    pattern,
    requiredContext: 'preposition',
    resolvePeriod: resolveMonth,
  })),
  {
    pattern: `${MONTH}(?: of)? (?<determiner>this|last) year`,
    resolvePeriod: ({ month, determiner }, now) => {
      const year = determiner === 'last' ? now.year - 1 : now.year;
      return resolveMonth({ month, year: String(year) }, now);
    },
  },
  {
    pattern: `last ${MONTH}`,
    resolvePeriod: (groups, now) =>
      resolveLatestMonth(groups, now.minus({ month: 1 })),
  },
  {
    pattern: String.raw`(?:this )?${FULL_MONTH}(?!,? \d)`,
    requiredContext: 'prepositionOrWholeQuery',
    recurrence: 'year',
    resolvePeriod: resolveLatestMonth,
  },
  {
    // Alone, "mar" and "dec" are the start of a word that is being typed.
    pattern: String.raw`${MONTH}(?!,? \d)`,
    requiredContext: 'preposition',
    recurrence: 'year',
    resolvePeriod: resolveLatestMonth,
  },
  {
    pattern: YEAR,
    requiredContext: 'preposition',
    resolvePeriod: ({ year }, now) =>
      getCalendarPeriod('year', now.set({ year: Number(year) })),
  },
];
