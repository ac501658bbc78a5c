import { defineJob } from '../jobs/job';

/** Deletes one batch of a deleted account's rows, and enqueues itself for the next. */
export const purgeAccountJob = defineJob<{ userId: string }>({
  name: 'purge_account',
  pool: 'background',
  maxAttempts: 25,
});
