import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';
import type { Job } from './job';

// In graphile-worker, each new job wakes every pool, and each pool's fetch reads
// all due jobs of the other pools. Jobs that come by the thousand therefore wait
// in their own table, and enter the queue when the backlog pool has a free slot.

const BURST_INTERVAL = sql`interval '50 ms'`;
const MAX_BURST_DELAY = sql`interval '5 s'`;

/**
 * The job runs after those that `enqueueJob` has added to the backlog pool,
 * whatever their priority. Among backlog jobs, a lower `priority` runs first.
 */
export async function enqueueBacklogJob<Payload>(
  queryable: Queryable,
  job: Job<Payload>,
  payload: Payload,
  { priority }: { priority: number },
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO backlog_jobs (name, payload, max_attempts, priority)
    VALUES (${job.name}, ${JSON.stringify(payload)}, ${job.maxAttempts}, ${priority})`);
}

/**
 * Moves the first backlog job to the queue. During a burst of new jobs it waits
 * for up to `MAX_BURST_DELAY`, which leaves the CPU to the requests that add them.
 */
export async function promoteBacklogJob(queryable: Queryable): Promise<void> {
  await queryable.execute(sql`
    WITH promoted_job AS (
      DELETE FROM backlog_jobs
      WHERE id = (SELECT id FROM backlog_jobs ORDER BY priority, id LIMIT 1 FOR UPDATE SKIP LOCKED)
        AND (
          (SELECT created_at FROM backlog_jobs ORDER BY id DESC LIMIT 1) < now() - ${BURST_INTERVAL}
          OR created_at < now() - ${MAX_BURST_DELAY}
        )
      RETURNING *
    )
    SELECT FROM promoted_job,
      graphile_worker.add_job(name, payload, max_attempts => max_attempts, priority => priority)`);
}
