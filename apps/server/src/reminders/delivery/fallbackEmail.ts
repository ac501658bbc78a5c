import { findUser } from '../../account/queries';
import type { Queryable } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import { isAcknowledgedByAnyDevice } from '../../push/queries';
import { addDuration } from '../../time/addDuration';
import type { DeliveryDependencies } from '../dependencies';
import { sendFallbackEmailJob, type FallbackEmailPayload } from '../jobs';
import type { ReminderOccurrence } from '../reminderRecord';
import { composeReminderEmail } from './composeReminderEmail';
import { findDueReminder } from './queries';

const ACKNOWLEDGEMENT_TIMEOUT = { minutes: 5 };

/** Replaces the reminder's waiting fallback email, if it has one. */
export function enqueueFallbackEmail(
  queryable: Queryable,
  { id, fireAt }: ReminderOccurrence,
  messageId: string,
): Promise<void> {
  return enqueueJob(
    queryable,
    sendFallbackEmailJob,
    { id, fireAt, messageId },
    {
      runAt: addDuration(new Date(), ACKNOWLEDGEMENT_TIMEOUT),
      jobKey: `fallback_email:${id}`,
    },
  );
}

/** A closed app may not know that a chat reminder fell back to push, and then shows nothing. */
export async function sendFallbackEmail(
  { config, database, emailSender }: DeliveryDependencies,
  { messageId, ...occurrence }: FallbackEmailPayload,
): Promise<void> {
  if (await isAcknowledgedByAnyDevice(database, messageId)) return;
  const reminder = await findDueReminder(database, occurrence);
  if (!reminder) return;
  const user = await findUser(database, reminder.userId);
  if (!user?.email) return;
  await emailSender.send({
    to: user.email,
    ...composeReminderEmail(config.publicUrl, user, reminder),
  });
}
