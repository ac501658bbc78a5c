import type { ReminderChannel } from '@tuckaway/contract';
import { ChannelError } from '../../agent/ChannelError';
import type { WhatsAppFailurePayload } from '../../agent/jobs';
import { addDuration } from '../../time/addDuration';
import type { DeliveryDependencies } from '../dependencies';
import { enqueueDelivery } from '../jobs';
import type { ReminderRecord } from '../reminderRecord';
import { findWhatsAppReminder, recordOutcome, tryRecordRetry } from './queries';

const RETRY_DELAYS_SECONDS = [5, 30, 120];

interface FailedAttempt {
  reminder: ReminderRecord;
  channel: ReminderChannel;
  error: unknown;
}

/** Returns nothing after the last retry. */
function getRetryDelaySeconds({
  reminder,
  error,
}: FailedAttempt): number | undefined {
  const minDelay = RETRY_DELAYS_SECONDS[reminder.retryCount];
  if (minDelay === undefined) return undefined;

  // The jitter spreads a burst that exceeded a provider's rate limit.
  const delay = minDelay * (1 + Math.random());
  return error instanceof ChannelError
    ? error.retryAfterSeconds + delay
    : delay;
}

/** Schedules a retry, or sets the state `failed`. */
export async function handleFailedAttempt(
  { database, logger }: DeliveryDependencies,
  attempt: FailedAttempt,
): Promise<void> {
  const { reminder, channel, error } = attempt;
  const logFields = { err: error, reminderId: reminder.id, channel };
  const seconds = getRetryDelaySeconds(attempt);

  if (seconds === undefined) {
    logger.error(logFields, 'Reminder failed');
    await recordOutcome(database, reminder, { state: 'failed', channel });
    return;
  }

  logger.warn(logFields, 'Reminder attempt failed; retry scheduled');
  const runAt = addDuration(new Date(), { seconds });
  await database.runTransaction(async transaction => {
    if (await tryRecordRetry(transaction, reminder))
      await enqueueDelivery(transaction, reminder, runAt);
  });
}

/** Ignores a message that was not a reminder, and a status that was already handled. */
export async function handleWhatsAppFailure(
  dependencies: DeliveryDependencies,
  { messageId }: WhatsAppFailurePayload,
): Promise<void> {
  const reminder = await findWhatsAppReminder(dependencies.database, messageId);
  if (!reminder) return;
  await handleFailedAttempt(dependencies, {
    reminder,
    channel: 'whatsapp',
    error: new Error('WhatsApp reported the status "failed"'),
  });
}
