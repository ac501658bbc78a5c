import { DateTime } from 'luxon';
import type { DatePhrase, PeriodMatch } from './findDatePhrase';
import { InvalidDateError, TopicDateError, type Period } from './period';

interface Bounds {
  from?: DateTime;
  /** Exclusive. */
  to?: DateTime;
}

type DateResolution =
  | { status: 'valid'; from: string | null; to: string | null }
  | { status: 'invalid' | 'topic'; cause: string };

const MIN_YEAR = 1970;

function resolveMatch({ rule, groups }: PeriodMatch, now: DateTime): Period {
  return rule.resolvePeriod(groups, now);
}

/** Resolves both ends of a range. An end without a year takes it from the other end. */
function resolveRangeEnds(
  first: PeriodMatch,
  last: PeriodMatch,
  now: DateTime,
): [Period, Period] {
  if (last.rule.recurrence) {
    const firstPeriod = resolveMatch(first, now);
    const latestStart = firstPeriod.start
      .plus({ [last.rule.recurrence]: 1 })
      .minus({ day: 1 });
    return [firstPeriod, resolveMatch(last, latestStart)];
  }
  const lastPeriod = resolveMatch(last, now);
  const latestStart = first.rule.recurrence ? lastPeriod.start : now;
  return [resolveMatch(first, latestStart), lastPeriod];
}

function resolveBounds(
  { preposition, first, connector, last }: DatePhrase,
  now: DateTime,
): Bounds {
  if (last) {
    const [earlier, later] = resolveRangeEnds(first, last, now).sort(
      (left, right) => left.start.toMillis() - right.start.toMillis(),
    );
    return {
      from: preposition === 'after' ? earlier.end : earlier.start,
      to:
        connector === 'before'
          ? later.start
          : DateTime.max(earlier.end, later.end),
    };
  }

  const { start, end } = resolveMatch(first, now);
  switch (preposition) {
    case 'since':
      return { from: start };
    case 'after':
      return { from: end };
    case 'before':
      return { to: start };
    case 'till':
    case 'until':
      return { to: end };
    default:
      return { from: start, to: end };
  }
}

function validateBounds({ from, to }: Bounds, now: DateTime): void {
  if (from && from > now) throw new TopicDateError('it is in the future');
  if ([from, to].some(bound => bound && bound.year < MIN_YEAR)) {
    throw new InvalidDateError(`it goes back before ${MIN_YEAR}`);
  }
  if (from && to && from >= to) throw new InvalidDateError('it covers no days');
}

function formatBound(bound: DateTime | undefined): string | null {
  return bound?.toJSDate().toISOString() ?? null;
}

/** Converts `phrase` to instants. The zone of `now` is the user's time zone. */
export function resolveDatePhrase(
  phrase: DatePhrase,
  now: DateTime,
): DateResolution {
  try {
    const { from, to } = resolveBounds(phrase, now);
    validateBounds({ from, to }, now);
    return { status: 'valid', from: formatBound(from), to: formatBound(to) };
  } catch (error) {
    if (!(error instanceof InvalidDateError)) throw error;
    const status = error instanceof TopicDateError ? 'topic' : 'invalid';
    return { status, cause: error.message };
  }
}
