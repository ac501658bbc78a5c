import type { Transaction } from '../db/database';
import { defineJob, enqueueJob } from '../jobs/job';
import type { ReminderOccurrence } from './reminderRecord';

/** Its attempts cover database errors and killed workers. `reminders.retry_count` counts failed sends. */
export const deliverReminderJob = defineJob<ReminderOccurrence>({
  name: 'deliver_reminder',
  pool: 'reminders',
  maxAttempts: 25,
});

export interface FallbackEmailPayload extends ReminderOccurrence {
  /** The id of the push message that a device must have acknowledged. */
  messageId: string;
}

export const sendFallbackEmailJob = defineJob<FallbackEmailPayload>({
  name: 'send_fallback_email',
  pool: 'reminders',
  maxAttempts: 4,
});

/** Replaces the reminder's waiting job, if it has one. */
export function enqueueDelivery(
  transaction: Transaction,
  { id, fireAt }: ReminderOccurrence,
  runAt = new Date(fireAt),
): Promise<void> {
  return enqueueJob(
    transaction,
    deliverReminderJob,
    { id, fireAt },
    { runAt, jobKey: `reminder:${id}` },
  );
}
