import type { Queryable } from '../db/database';
import { defineJob, enqueueJob, type Job, type JobHandler } from '../jobs/job';
import { LargeContentError } from './extraction/largeContent';
import { completeRestoredItemJob, processItemJob } from './jobs';

export const processLargeItemJob = defineJob({
  ...processItemJob,
  name: 'process_large_item',
  pool: 'largeContent',
});

export const completeLargeRestoredItemJob = defineJob({
  ...completeRestoredItemJob,
  name: 'complete_large_restored_item',
  pool: 'largeContent',
});

/**
 * When `handler` meets large content, its payload moves to `largeContentJob`.
 * There it waits in the database, holding neither memory nor the slot of an ordinary save.
 */
export function deferLargeContent(
  queryable: Queryable,
  largeContentJob: Job<unknown>,
  handler: JobHandler,
): JobHandler {
  // As in their own pools, new saves do not wait for a backlog.
  const priority = handler.job.pool === 'backlog' ? 1 : 0;
  return {
    job: handler.job,
    async run(payload, context) {
      try {
        await handler.run(payload, context);
      } catch (error) {
        if (!(error instanceof LargeContentError)) throw error;
        await enqueueJob(queryable, largeContentJob, payload, { priority });
      }
    },
  };
}
