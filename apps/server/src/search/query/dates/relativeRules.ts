import type { DateTime } from 'luxon';
import {
  getCalendarPeriod,
  InvalidDateError,
  TopicDateError,
  type CalendarUnit,
  type Period,
  type PeriodRule,
} from './period';

const UNITS: CalendarUnit[] = ['day', 'week', 'month', 'year'];

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const COUNT = String.raw`(?<count>\d{1,4}|an?|${NUMBER_WORDS.join('|')})`;
const APPROXIMATE_COUNT = '(?:a )?(?<count>couple|few)(?: of)?';
const COUNT_BY_WORD = new Map([
  ...NUMBER_WORDS.map((word, index) => [word, index + 1] as const),
  ['a', 1],
  ['an', 1],
  ['couple', 2],
  ['few', 3],
]);

const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
export const WEEKDAY_NAMES = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
// "sat", "sun" and "wed" are ordinary words, so abbreviations need "last".
const WEEKDAY_ABBREVIATIONS = `tues|thurs?|${WEEKDAY_PREFIXES.join('|')}`;

/** "last week of school" and "the last year of college" are text. */
const NOT_BEFORE_OF = String.raw`(?! of\b)`;

function parseCount(count = 'one'): number {
  return COUNT_BY_WORD.get(count) ?? Number(count);
}

/** Returns the latest `weekdayName` on or before `date`. */
function getLatestWeekday(date: DateTime, weekdayName = ''): DateTime {
  const weekday = WEEKDAY_PREFIXES.indexOf(weekdayName.slice(0, 3)) + 1;
  return date.minus({ day: (date.weekday - weekday + 7) % 7 });
}

function getLatestWeekend(date: DateTime): Period {
  const saturday = getLatestWeekday(date, 'saturday');
  return getCalendarPeriod('day', saturday, saturday.plus({ day: 1 }));
}

function getEndOfLastWeek(now: DateTime): DateTime {
  return now.minus({ day: now.weekday });
}

function createCountRules(unit: CalendarUnit): PeriodRule[] {
  const resolvePastUnits: PeriodRule['resolvePeriod'] = (groups, now) => {
    const count = parseCount(groups.count);
    if (count === 0) throw new InvalidDateError('it covers no days');
    const firstDay = now.minus({ [unit]: count }).plus({ day: 1 });
    return getCalendarPeriod('day', firstDay, now);
  };
  return [
    ...[COUNT, APPROXIMATE_COUNT].map(count => ({
      pattern: `(?:the )?(?:past|last) ${count} ${unit}s?${NOT_BEFORE_OF}`,
      resolvePeriod: resolvePastUnits,
    })),
    {
      pattern: `(?:the |this )?past ${unit}`,
      resolvePeriod: resolvePastUnits,
    },
    {
      pattern: `the last ${unit}${NOT_BEFORE_OF}`,
      requiredContext: 'preposition',
      resolvePeriod: resolvePastUnits,
    },
    {
      pattern: `${COUNT} ${unit}s? ago`,
      resolvePeriod: ({ count }, now) =>
        getCalendarPeriod(unit, now.minus({ [unit]: parseCount(count) })),
    },
    {
      pattern: `${APPROXIMATE_COUNT} ${unit}s ago`,
      resolvePeriod: ({ count }, now) =>
        getCalendarPeriod(
          unit,
          now.minus({ [unit]: 2 * parseCount(count) }),
          now.minus({ [unit]: 1 }),
        ),
    },
  ];
}

function createAdjacentUnitRules(unit: CalendarUnit): PeriodRule[] {
  return [
    {
      pattern: `(?:earlier )?this ${unit}`,
      resolvePeriod: (_groups, now) => getCalendarPeriod(unit, now),
    },
    {
      pattern: `(?:last|(?:the )?previous) ${unit}${NOT_BEFORE_OF}`,
      resolvePeriod: (_groups, now) =>
        getCalendarPeriod(unit, now.minus({ [unit]: 1 })),
    },
  ];
}

function createDayRule(pattern: string, daysAgo: number): PeriodRule {
  return {
    pattern,
    resolvePeriod: (_groups, now) =>
      getCalendarPeriod('day', now.minus({ day: daysAgo })),
  };
}

/** Periods that are counted from the current time. The first matching rule applies. */
export const RELATIVE_RULES: PeriodRule[] = [
  createDayRule('(?:earlier )?today|this (?:morning|afternoon|evening)', 0),
  createDayRule('yesterday(?: morning| afternoon| evening)?|last night', 1),
  createDayRule('(?:the )?day before yesterday', 2),
  ...UNITS.flatMap(createCountRules),
  ...UNITS.filter(unit => unit !== 'day').flatMap(createAdjacentUnitRules),
  {
    pattern: `(?:the )?(?:past|last) ${COUNT} hours?${NOT_BEFORE_OF}`,
    resolvePeriod: ({ count }, now) => ({
      // A whole hour keeps the range the same from one result page to the next.
      start: now.minus({ hour: parseCount(count) }).startOf('hour'),
      end: getCalendarPeriod('day', now).end,
    }),
  },
  {
    pattern: `${COUNT} hours? ago`,
    resolvePeriod: ({ count }, now) =>
      getCalendarPeriod('day', now.minus({ hour: parseCount(count) })),
  },
  {
    pattern: 'last (?:spring|summer|autumn|fall|winter)',
    resolvePeriod: () => {
      throw new TopicDateError(
        'seasons differ around the world. To search by date, name the months',
      );
    },
  },
  {
    pattern: 'this weekend',
    resolvePeriod: (_groups, now) => getLatestWeekend(now),
  },
  {
    pattern: 'the weekend',
    requiredContext: 'preposition',
    resolvePeriod: (_groups, now) => getLatestWeekend(now),
  },
  {
    pattern: `(?:last|(?:the |this )?past) weekend${NOT_BEFORE_OF}`,
    resolvePeriod: (_groups, now) => getLatestWeekend(getEndOfLastWeek(now)),
  },
  {
    pattern: `last (?<weekday>${WEEKDAY_NAMES}|${WEEKDAY_ABBREVIATIONS})${NOT_BEFORE_OF}`,
    resolvePeriod: ({ weekday }, now) =>
      getCalendarPeriod(
        'day',
        getLatestWeekday(now.minus({ day: 1 }), weekday),
      ),
  },
  {
    pattern: `(?<weekday>${WEEKDAY_NAMES}) last week`,
    resolvePeriod: ({ weekday }, now) =>
      getCalendarPeriod(
        'day',
        getLatestWeekday(getEndOfLastWeek(now), weekday),
      ),
  },
  {
    pattern: `(?:this )?(?<weekday>${WEEKDAY_NAMES})`,
    requiredContext: 'prepositionOrWholeQuery',
    recurrence: 'week',
    resolvePeriod: ({ weekday }, now) =>
      getCalendarPeriod('day', getLatestWeekday(now, weekday)),
  },
];
