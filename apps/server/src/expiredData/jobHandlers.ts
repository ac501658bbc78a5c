import { deleteExpiredEmailCodes } from '../auth/emailCodeQueries';
import { deleteExpiredSessions } from '../auth/sessions';
import type { Database } from '../db/database';
import { deleteExpiredPairingCodes } from '../extension/queries';
import { deleteExpiredRateLimits } from '../http/rateLimit';
import { deleteExpiredSignIns } from '../identity/signInQueries';
import { createJobHandler, defineJob, type JobHandler } from '../jobs/job';
import { deleteExpiredNotifications } from '../push/queries';
import { deleteExpiredInvites } from '../spaces/invites/queries';
import type { Clock } from '../time/clock';

const deleteExpiredDataJob = defineJob({
  name: 'delete_expired_data',
  pool: 'background',
  maxAttempts: 3,
  schedule: '0 * * * *',
});

export function createExpiredDataJobHandlers({
  database,
  clock,
}: {
  database: Database;
  clock: Clock;
}): JobHandler[] {
  return [
    createJobHandler(deleteExpiredDataJob, async () => {
      const now = clock.getCurrentTime();
      await deleteExpiredEmailCodes(database, now);
      await deleteExpiredInvites(database, now);
      await deleteExpiredNotifications(database, now);
      await deleteExpiredPairingCodes(database, now);
      await deleteExpiredRateLimits(database, now);
      await deleteExpiredSessions(database, now);
      await deleteExpiredSignIns(database, now);
    }),
  ];
}
