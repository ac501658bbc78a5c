import type { Database } from '../../db/database';
import type { Logger } from '../../logging/logger';
import { addDuration } from '../../time/addDuration';
import type { Clock } from '../../time/clock';
import type { SentMessage } from '../channelAdapter';
import { ChannelError } from '../ChannelError';
import type { ChatQueueJobPayload, QueueEntry } from '../chatQueue';
import {
  getChannelAdapter,
  type ChannelAdapters,
  type ChannelSender,
} from '../enabledChannels';
import { setChatBlocked } from '../linking/linkQueries';
import { recordItemReply } from './enqueueReplyEdit';
import { replyQueue, type Reply } from './replyQueue';

// The backoff that WhatsApp documents for its limit on messages to one user.
const RETRY_DELAYS_SECONDS = [1, 4, 16];

export interface ReplyDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  channelSender: ChannelSender;
  channelAdapters: ChannelAdapters;
}

async function sendReply(
  { channelSender, channelAdapters }: ReplyDependencies,
  { channel, externalId, payload: reply }: QueueEntry<Reply>,
): Promise<SentMessage | undefined> {
  if (reply.type === 'text')
    return channelSender.reply(channel, externalId, reply.text);

  const telegram = getChannelAdapter(channelAdapters, 'telegram');
  if (reply.type === 'itemCard')
    await telegram.showItemCard(externalId, reply.messageId, reply.card);
  else await telegram.answerButtonTap(reply.tapId, reply.text);
  return undefined;
}

/** Schedules a retry, or drops the reply so that the chat's later replies are sent. */
async function handleSendError(
  { database, logger }: ReplyDependencies,
  {
    entry,
    retryCount,
    error,
  }: { entry: QueueEntry<Reply>; retryCount: number; error: unknown },
): Promise<void> {
  const { kind, retryAfterSeconds } =
    error instanceof ChannelError
      ? error
      : { kind: 'temporary', retryAfterSeconds: 0 };
  const delaySeconds =
    kind === 'temporary' ? RETRY_DELAYS_SECONDS[retryCount] : undefined;
  const logFields = { err: error, channel: entry.channel, retryCount };

  if (delaySeconds !== undefined) {
    logger.warn(logFields, 'Agent reply failed; retry scheduled');
    const runAt = addDuration(new Date(), {
      seconds: Math.max(delaySeconds, retryAfterSeconds),
    });
    await replyQueue.scheduleEntry(
      database,
      { entryId: entry.id, retryCount: retryCount + 1 },
      runAt,
    );
    return;
  }

  if (kind !== 'blocked') logger.error(logFields, 'Agent reply dropped');
  await database.runTransaction(async transaction => {
    if (kind === 'blocked') await setChatBlocked(transaction, entry, true);
    await replyQueue.completeEntries(transaction, entry, [entry.id]);
  });
}

export async function sendQueuedReply(
  dependencies: ReplyDependencies,
  { entryId, retryCount }: ChatQueueJobPayload,
): Promise<void> {
  const { database, clock } = dependencies;
  const entry = await replyQueue.findEntry(database, entryId);
  if (!entry) return;

  let sentMessage: SentMessage | undefined;
  try {
    sentMessage = await sendReply(dependencies, entry);
  } catch (error) {
    await handleSendError(dependencies, { entry, retryCount, error });
    return;
  }

  const { channel, externalId, payload: reply } = entry;
  const itemId = reply.type === 'text' ? reply.savedItemId : undefined;
  await database.runTransaction(async transaction => {
    if (channel === 'telegram' && itemId && sentMessage) {
      await recordItemReply(
        transaction,
        { itemId, externalId, ...sentMessage },
        clock.getCurrentTime(),
      );
    }
    await replyQueue.completeEntries(transaction, entry, [entryId]);
  });
}
