import { getCalendarPeriod, type PeriodRule } from './period';
import { WEEKDAY_NAMES } from './relativeRules';
import {
  MONTH_NAMES,
  MONTH_PREFIXES,
  resolveDate,
  resolveLatestMonth,
  resolveMonth,
  resolveMonthHalf,
  resolveNumericDate,
} from './resolveCalendarPeriod';

const FULL_MONTH = `(?<month>${MONTH_NAMES.join('|')})`;
const MONTH_WORDS = String.raw`${MONTH_NAMES.join('|')}|(?:sept|${MONTH_PREFIXES.join('|')})\.?`;
const MONTH = `(?<month>${MONTH_WORDS})`;
const MONTH_HALF = `(?:(?<early>early|(?:the )?(?:beginning|start) of)|late|(?:the )?end of) ${MONTH}`;
// An earlier year is a topic ("films from 1994"), not the date of a save.
const YEAR = String.raw`(?<year>20\d\d)`;
const YEAR_SUFFIX = String.raw`(?:,? | of |-)(?<year>20\d\d|(?:this|last) year)`;
const NO_YEAR = String.raw`(?!,? \d{4})`;
const ORDINAL_SUFFIX = '(?:st|nd|rd|th)?';
/** One day of a month, or a range of them: "3rd", "3-10", "3 and 10". */
const DAYS = String.raw`(?:the )?(?<day>\d\d?)${ORDINAL_SUFFIX}(?:(?: ?[-–] ?| to | and )(?<lastDay>\d\d?)${ORDINAL_SUFFIX})?`;
const DAY_AND_MONTH_ORDERS = [
  `${DAYS}(?: of |[ -])${MONTH}`,
  // In "March 1 to 5 April", the second day belongs to the second month.
  `${MONTH} ${DAYS}(?! (?:${MONTH_WORDS})\\b)`,
].map(order => `(?:${WEEKDAY_NAMES},? )?${order}`);
const DAY_AND_MONTH_NUMBERS = String.raw`(?<first>\d\d?)(?<separator>[-/.])(?<second>\d\d?)\k<separator>`;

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
  {
    pattern: String.raw`(?<first>\d\d?)/(?<second>\d\d?)`,
    requiredContext: 'preposition',
    recurrence: 'year',
    resolvePeriod: resolveNumericDate,
  },
  ...DAY_AND_MONTH_ORDERS.flatMap((dayAndMonth): PeriodRule[] => [
    { pattern: `${dayAndMonth}${YEAR_SUFFIX}`, resolvePeriod: resolveDate },
    {
      pattern: `${dayAndMonth}${NO_YEAR}`,
      requiredContext: 'prepositionOrWholeQuery',
      recurrence: 'year',
      resolvePeriod: resolveDate,
    },
  ]),
  { pattern: `${MONTH}${YEAR_SUFFIX}`, resolvePeriod: resolveMonth },
  ...[
    String.raw`${YEAR}-(?<month>0\d|1[0-2])`,
    String.raw`(?<month>\d\d?)/${YEAR}`,
  ].map((pattern): PeriodRule => ({
    pattern,
    requiredContext: 'preposition',
    resolvePeriod: resolveMonth,
  })),
  { pattern: `${MONTH_HALF}${YEAR_SUFFIX}`, resolvePeriod: resolveMonthHalf },
  {
    pattern: `${MONTH_HALF}${NO_YEAR}`,
    requiredContext: 'prepositionOrWholeQuery',
    recurrence: 'year',
    resolvePeriod: resolveMonthHalf,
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
