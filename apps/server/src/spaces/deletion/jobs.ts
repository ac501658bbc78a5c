import { defineJob } from '../../jobs/job';

/** Deletes one batch of a deleted Space's rows, and enqueues itself for the next. */
export const purgeSpaceJob = defineJob<{ spaceId: string }>({
  name: 'purge_space',
  pool: 'background',
  maxAttempts: 25,
});
