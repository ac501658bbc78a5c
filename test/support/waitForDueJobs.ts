import sql from 'sql-template-tag';
import type { Queryable } from '../../apps/server/src/db/database';
import { waitUntil } from './waitUntil';

const DUE_JOB_QUERY = sql`
  SELECT FROM backlog_jobs
  UNION ALL
  SELECT FROM graphile_worker.jobs WHERE run_at <= now()
  LIMIT 1`;

/** Resolves when every job has finished, except those scheduled for later. */
export async function waitForDueJobs(
  queryable: Queryable,
  timeoutMs?: number,
): Promise<void> {
  await waitUntil(
    async () => (await queryable.execute(DUE_JOB_QUERY)) === 0,
    timeoutMs,
  );
}
