import { DateTime } from 'luxon';

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

export interface Period {
  start: DateTime;
  /** Exclusive. */
  end: DateTime;
}

export type MatchGroups = Partial<Record<string, string>>;

/** One way to write a period, such as "3 weeks ago" or "March 2025". */
export interface PeriodRule {
  /** Source of a regular expression over lower-case text. */
  pattern: string;
  /**
   * What makes the words a date, if they can also be ordinary text.
   * `prepositionOrWholeQuery` accepts "from March" and "March", not "march madness".
   */
  requiredContext?: 'preposition' | 'prepositionOrWholeQuery';
  /** Set if the words name a recurring period, such as "March" or "Tuesday". */
  recurrence?: 'year' | 'week';
  /** For a recurring period, returns the latest one that has begun at `now`. */
  resolvePeriod: (groups: MatchGroups, now: DateTime) => Period;
}

/** The message gives the cause in the user's words, and ends a sentence of a notice. */
export class InvalidDateError extends Error {}

/** The phrase gives no range but may name the topic, so its words are searched as text. */
export class TopicDateError extends InvalidDateError {}

function getUnitStart(date: DateTime, unit: CalendarUnit): DateTime {
  const start = date.startOf(unit);
  // Where daylight saving ends at 01:00, as in Havana, midnight occurs twice.
  return DateTime.min(start, ...start.getPossibleOffsets());
}

/** Returns the whole calendar units from the one of `first` through the one of `last`. */
export function getCalendarPeriod(
  unit: CalendarUnit,
  first: DateTime,
  last = first,
): Period {
  return {
    start: getUnitStart(first, unit),
    end: getUnitStart(last.startOf(unit).plus({ [unit]: 1 }), unit),
  };
}
