import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';
import type { UsagePeriod } from './period';

export function listUsagePeriods(
  queryable: Queryable,
  userId: string,
): Promise<UsagePeriod[]> {
  return queryable.queryRows(sql`
    SELECT metric, start_date, ends_at, count FROM usage_counters WHERE user_id = ${userId}`);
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
