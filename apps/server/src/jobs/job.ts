import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';

/** Each pool has its own concurrency, so a backlog in one never delays another. */
export type JobPool =
  | 'messaging'
  | 'reminders'
  | 'pipeline'
  | 'backlog'
  | 'largeContent'
  | 'background';

export interface Job<Payload> {
  name: string;
  pool: JobPool;
  /** A handler that throws runs again after exp(attempt) seconds, up to this many times in all. */
  maxAttempts: number;
  /** A cron pattern in UTC, for a recurring job. */
  schedule?: string;
  /** Never set; it only carries the payload's type. */
  payloadType?: Payload;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Lower runs first; the default is 0. */
  priority?: number;
  /** Replaces the waiting job with the same key. */
  jobKey?: string;
}

/** In a transaction, the job commits or rolls back with the other writes. */
export async function enqueueJob<Payload>(
  queryable: Queryable,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await queryable.execute(sql`
    SELECT FROM graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)},
      max_attempts => ${job.maxAttempts},
      run_at => ${options.runAt},
      priority => ${options.priority},
      job_key => ${options.jobKey}
    )`);
}

export interface JobContext {
  /** Starts at 1. An attempt that ended with a killed worker counts. */
  attempt: number;
  isLastAttempt: boolean;
}

export interface JobHandler {
  job: Job<unknown>;
  run(payload: unknown, context: JobContext): Promise<void>;
}

export function createJobHandler<Payload>(
  job: Job<Payload>,
  run: (payload: Payload, context: JobContext) => Promise<void>,
): JobHandler {
  return { job, run };
}
