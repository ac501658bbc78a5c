import { lockUser } from '../../account/queries';
import { isProUser, type UserRecord } from '../../account/user';
import type { Transaction } from '../../db/database';
import { getUsage, tryConsumeUsage } from '../../usage/usage';
import { enqueueNotice } from '../replies/notices';
import { REPLY_TEXTS } from '../replies/replyTexts';
import type { EventContext } from './eventContext';

/** Takes no lock, so only `tryCountMessage` is exact. */
export async function isDailyLimitReached(
  { database, clock }: EventContext,
  user: UserRecord,
): Promise<boolean> {
  const usage = await getUsage(database, user, clock.getCurrentTime());
  return usage.agentMessageCount >= usage.agentMessageLimit;
}

/** Counts one agent message. At the daily limit it enqueues the refusal and returns false. */
export async function tryCountMessage(
  transaction: Transaction,
  context: EventContext,
  userId: string,
): Promise<boolean> {
  const user = await lockUser(transaction, userId);
  if (!user) return false;

  const now = context.clock.getCurrentTime();
  if (
    await tryConsumeUsage(transaction, { user, metric: 'agentMessages', now })
  )
    return true;
  await enqueueNotice(
    transaction,
    context,
    isProUser(user, now)
      ? REPLY_TEXTS.proDailyLimit
      : REPLY_TEXTS.freeDailyLimit,
  );
  return false;
}
