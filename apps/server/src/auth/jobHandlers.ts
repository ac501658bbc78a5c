import type { Database } from '../db/database';
import { deleteExpiredRateLimits } from '../http/rateLimit';
import { createJobHandler, defineJob, type JobHandler } from '../jobs/job';
import type { Clock } from '../time/clock';
import { deleteExpiredEmailCodes } from './emailCodeQueries';
import { deleteExpiredSessions } from './sessions';

const deleteExpiredCredentialsJob = defineJob({
  name: 'delete_expired_credentials',
  pool: 'background',
  maxAttempts: 3,
  schedule: '0 * * * *',
});

export function createAuthJobHandlers({
  database,
  clock,
}: {
  database: Database;
  clock: Clock;
}): JobHandler[] {
  return [
    createJobHandler(deleteExpiredCredentialsJob, async () => {
      const now = clock.getCurrentTime();
      await deleteExpiredEmailCodes(database, now);
      await deleteExpiredSessions(database, now);
      await deleteExpiredRateLimits(database, now);
    }),
  ];
}
