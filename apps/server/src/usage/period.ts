import { DateTime } from 'luxon';

export type UsageMetric = 'saves' | 'agentMessages';

export interface UsagePeriod {
  metric: UsageMetric;
  /** The first day in the user's time zone, as YYYY-MM-DD. */
  startDate: string;
  endsAt: string;
  count: number;
}

const UNIT_BY_METRIC = { saves: 'month', agentMessages: 'day' } as const;

/** Returns the stored period of `metric` while it lasts, else a new, empty one. */
export function getCurrentPeriod(
  storedPeriods: UsagePeriod[],
  {
    metric,
    timezone,
    now,
  }: { metric: UsageMetric; timezone: string; now: Date },
): UsagePeriod {
  const stored = storedPeriods.find(period => period.metric === metric);
  if (stored && new Date(stored.endsAt) > now) return stored;

  const unit = UNIT_BY_METRIC[metric];
  let start = DateTime.fromJSDate(now, { zone: timezone }).startOf(unit);
  if (stored) {
    // After a move to a zone further west, the period that has just ended is
    // still the current one there. It must not open a second time.
    const nextStart = DateTime.fromISO(stored.startDate, {
      zone: timezone,
    }).plus({ [unit]: 1 });
    start = DateTime.max(start, nextStart);
  }
  const end = start.plus({ [unit]: 1 }).startOf(unit);
  return {
    metric,
    startDate: start.toFormat('yyyy-MM-dd'),
    endsAt: end.toJSDate().toISOString(),
    count: 0,
  };
}
