import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';

export const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SECONDS = 30;

export async function recordHeartbeats(
  queryable: Queryable,
  poolIds: string[],
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO worker_heartbeats (pool_id, recorded_at)
    SELECT unnest(${poolIds}::text[]), now()
    ON CONFLICT (pool_id) DO UPDATE SET recorded_at = excluded.recorded_at`);
}

/**
 * Without this, the jobs of a killed worker stay locked for four hours. A pool
 * can be killed before its first heartbeat; the time of its lock then counts.
 */
export async function unlockExpiredPools(queryable: Queryable): Promise<void> {
  const expiryThreshold = sql`now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SECONDS})`;
  await queryable.execute(sql`
    WITH deleted AS (DELETE FROM worker_heartbeats WHERE recorded_at < ${expiryThreshold})
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs LEFT JOIN worker_heartbeats ON pool_id = locked_by
    WHERE locked_by IS NOT NULL AND coalesce(recorded_at, locked_at) < ${expiryThreshold}
    HAVING count(*) > 0`);
}

export async function unlockPoolJobs(
  queryable: Queryable,
  poolId: string,
): Promise<void> {
  await queryable.execute(
    sql`SELECT graphile_worker.force_unlock_workers(${[poolId]})`,
  );
}
