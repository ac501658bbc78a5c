import type { Database } from '../db/database';
import { createJobHandler, defineJob, type JobHandler } from '../jobs/job';
import { addDuration } from '../time/addDuration';
import type { Clock } from '../time/clock';
import { deleteNotificationsSentBefore } from './queries';

const NOTIFICATION_LIFETIME_DAYS = 7;

const deleteExpiredNotificationsJob = defineJob({
  name: 'delete_expired_notifications',
  pool: 'background',
  maxAttempts: 3,
  schedule: '20 * * * *',
});

export function createPushJobHandlers({
  database,
  clock,
}: {
  database: Database;
  clock: Clock;
}): JobHandler[] {
  return [
    createJobHandler(deleteExpiredNotificationsJob, () =>
      deleteNotificationsSentBefore(
        database,
        addDuration(clock.getCurrentTime(), {
          days: -NOTIFICATION_LIFETIME_DAYS,
        }),
      ),
    ),
  ];
}
