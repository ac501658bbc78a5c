import type { Database } from '../../db/database';
import { createJobHandler, defineJob, type JobHandler } from '../../jobs/job';
import { addDuration } from '../../time/addDuration';
import type { Clock } from '../../time/clock';
import { deleteInvitesExpiredBefore } from './queries';

// While its row exists, a link can say that it has expired.
const EXPIRED_INVITE_RETENTION_DAYS = 30;

const deleteExpiredInvitesJob = defineJob({
  name: 'delete_expired_invites',
  pool: 'background',
  maxAttempts: 3,
  schedule: '50 * * * *',
});

export function createInviteJobHandlers({
  database,
  clock,
}: {
  database: Database;
  clock: Clock;
}): JobHandler[] {
  return [
    createJobHandler(deleteExpiredInvitesJob, () =>
      deleteInvitesExpiredBefore(
        database,
        addDuration(clock.getCurrentTime(), {
          days: -EXPIRED_INVITE_RETENTION_DAYS,
        }),
      ),
    ),
  ];
}
