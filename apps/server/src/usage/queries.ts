import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../db/database';
import type { UsageMetric, UsagePeriod } from './period';

export function listUsagePeriods(
  queryable: Queryable,
  userId: string,
): Promise<UsagePeriod[]> {
  return queryable.queryRows(sql`
    SELECT metric, start_date, ends_at, count FROM usage_counters WHERE user_id = ${userId}`);
}

interface UsageIncrement {
  userId: string;
  metric: UsageMetric;
  limit: number | null;
  now: Date;
}

/** Returns false if no stored period includes `now`, or if its count has reached `limit`. */
export async function tryIncrementUsage(
  queryable: Queryable,
  { userId, metric, limit, now }: UsageIncrement,
): Promise<boolean> {
  const rowCount = await queryable.execute(sql`
    UPDATE usage_counters SET count = count + 1
    WHERE user_id = ${userId} AND metric = ${metric} AND ends_at > ${now}
      ${limit === null ? empty : sql`AND count < ${limit}`}`);
  return rowCount > 0;
}

export async function upsertUsagePeriod(
  queryable: Queryable,
  userId: string,
  { metric, startDate, endsAt, count }: UsagePeriod,
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO usage_counters (user_id, metric, start_date, ends_at, count)
    VALUES (${userId}, ${metric}, ${startDate}, ${endsAt}, ${count})
    ON CONFLICT (user_id, metric) DO UPDATE
    SET start_date = excluded.start_date, ends_at = excluded.ends_at, count = excluded.count`);
}
