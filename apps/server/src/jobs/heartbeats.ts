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

/** Without this, the jobs of a killed worker stay locked for four hours. */
export async function unlockExpiredPools(queryable: Queryable): Promise<void> {
  await queryable.execute(sql`
    WITH expired AS (
      DELETE FROM worker_heartbeats
      WHERE recorded_at < now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SECONDS})
      RETURNING pool_id
    )
    SELECT graphile_worker.force_unlock_workers(array_agg(pool_id))
    FROM expired HAVING count(*) > 0`);
}

export async function unlockPoolJobs(
  queryable: Queryable,
  poolId: string,
): Promise<void> {
  await queryable.execute(
    sql`SELECT graphile_worker.force_unlock_workers(${[poolId]})`,
  );
}
