import { isChatChannel } from '@tuckaway/contract';
import { findUser } from '../../account/queries';
import { ChannelError } from '../../agent/ChannelError';
import { setChatBlocked } from '../../agent/linking/linkQueries';
import type { Database } from '../../db/database';
import type { DeliveryDependencies } from '../dependencies';
import type { ReminderOccurrence } from '../reminderRecord';
import { selectDestination } from '../reminderRules';
import { enqueueFallbackEmail } from './fallbackEmail';
import { handleFailedAttempt } from './handleFailure';
import { findDueReminder, recordOutcome } from './queries';
import { sendReminder, type Delivery } from './sendReminder';

async function recordSuccess(
  database: Database,
  { reminder, destination: { channel } }: Delivery,
  messageId: string | undefined,
): Promise<void> {
  const isFallback = channel === 'push' && isChatChannel(reminder.channel);
  // Enqueued first: once the state is `sent`, a repeated job does nothing.
  if (isFallback && messageId)
    await enqueueFallbackEmail(database, reminder, messageId);
  await recordOutcome(database, reminder, {
    state: 'sent',
    channel,
    messageId,
  });
}

/** A chat that turns out to be blocked falls back to push at once. */
async function handleSendError(
  dependencies: DeliveryDependencies,
  delivery: Delivery,
  error: unknown,
): Promise<void> {
  const { reminder, destination } = delivery;
  const isBlocked = error instanceof ChannelError && error.kind === 'blocked';
  if (isBlocked && 'externalId' in destination) {
    await setChatBlocked(dependencies.database, destination, true);
    await attemptDelivery(dependencies, {
      ...delivery,
      destination: { channel: 'push' },
    });
  } else {
    const { channel } = destination;
    await handleFailedAttempt(dependencies, { reminder, channel, error });
  }
}

function attemptDelivery(
  dependencies: DeliveryDependencies,
  delivery: Delivery,
): Promise<void> {
  return sendReminder(dependencies, delivery).then(
    sent => recordSuccess(dependencies.database, delivery, sent.messageId),
    (error: unknown) => handleSendError(dependencies, delivery, error),
  );
}

/**
 * Does nothing if the reminder was edited, cancelled or deleted. It holds no
 * database connection while it sends, so a slow provider cannot exhaust the pool.
 */
export async function deliverReminder(
  dependencies: DeliveryDependencies,
  occurrence: ReminderOccurrence,
): Promise<void> {
  const reminder = await findDueReminder(dependencies.database, occurrence);
  if (reminder?.state !== 'scheduled') return;
  const user = await findUser(dependencies.database, reminder.userId);
  if (!user) return;

  const destination = selectDestination(dependencies, user, reminder);
  await attemptDelivery(dependencies, { user, reminder, destination });
}
