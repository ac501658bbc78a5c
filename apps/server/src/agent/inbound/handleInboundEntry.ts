import type { QueueEntry } from '../chatQueue';
import { setChatBlocked, updateExternalId } from '../linking/linkQueries';
import { completeWithNotice } from '../replies/notices';
import { REPLY_TEXTS } from '../replies/replyTexts';
import { collectAlbumParts } from '../saving/albums';
import type { EventContext, InboundDependencies } from './eventContext';
import { handleButtonTap } from './handleButtonTap';
import { handleMessage, handleUnsupportedMessage } from './handleMessage';
import type { InboundEvent } from './inboundEvent';
import { inboundQueue } from './inboundQueue';

// About four minutes with the job's backoff. The chat's later messages wait that long.
const MAX_HANDLING_ATTEMPTS = 5;

function handleEvent(
  context: EventContext,
  event: InboundEvent,
): Promise<void> {
  switch (event.type) {
    case 'message':
      return handleMessage(context, event);
    case 'unsupportedMessage':
      return handleUnsupportedMessage(context);
    case 'buttonTap':
      return handleButtonTap(context, event);
    case 'blockChange':
      return context.completeEvent(transaction =>
        setChatBlocked(transaction, context.chat, event.isBlocked),
      );
    case 'externalIdChange':
      return context.completeEvent(transaction =>
        updateExternalId(transaction, context.chat, event.newExternalId),
      );
  }
}

function createEventContext(
  dependencies: InboundDependencies,
  { channel, externalId }: QueueEntry<InboundEvent>,
  entryIds: number[],
): EventContext {
  const chat = { channel, externalId };
  return {
    ...dependencies,
    chat,
    completeEvent: applyEffects =>
      dependencies.database.runTransaction(async transaction => {
        const result = await applyEffects(transaction);
        await inboundQueue.completeEntries(transaction, chat, entryIds);
        return result;
      }),
  };
}

export async function handleInboundEntry(
  dependencies: InboundDependencies,
  { entryId, attempt }: { entryId: number; attempt: number },
): Promise<void> {
  const { database, logger } = dependencies;
  const entry = await inboundQueue.findEntry(database, entryId);
  if (!entry) return;

  const album = await collectAlbumParts(database, entry);
  const context = createEventContext(
    dependencies,
    entry,
    album?.entryIds ?? [entryId],
  );
  if (attempt <= MAX_HANDLING_ATTEMPTS) {
    await handleEvent(context, album?.message ?? entry.payload);
    return;
  }
  logger.error(
    { entryId, attempt },
    'Agent event discarded after repeated failures',
  );
  await completeWithNotice(context, REPLY_TEXTS.internalError);
}
