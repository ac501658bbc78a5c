import type { Transaction } from '../../db/database';
import { countRateLimitedEvent, type RateLimit } from '../../http/rateLimit';
import { getChatKey } from '../channelAdapter';
import type { EventContext } from '../inbound/eventContext';
import { enqueueReply } from './replyQueue';
import { REPLY_TEXTS } from './replyTexts';

// A notice answers a message that counts toward no plan limit. Notices are
// throttled, because WhatsApp charges for replies and a sender can be a bot.

const NOTICE_LIMIT: RateLimit = {
  name: 'agent_notice',
  maxCount: 30,
  windowMinutes: 60,
};
const LINK_PROMPT_LIMIT: RateLimit = {
  name: 'agent_link_prompt',
  maxCount: 3,
  windowMinutes: 60,
};

async function enqueueThrottledText(
  transaction: Transaction,
  { chat, clock }: EventContext,
  { text, limit }: { text: string; limit: RateLimit },
): Promise<void> {
  const { isExceeded } = await countRateLimitedEvent(
    { database: transaction, clock },
    limit,
    getChatKey(chat),
  );
  if (!isExceeded)
    await enqueueReply(transaction, chat, { type: 'text', text });
}

export function enqueueNotice(
  transaction: Transaction,
  context: EventContext,
  text: string,
): Promise<void> {
  return enqueueThrottledText(transaction, context, {
    text,
    limit: NOTICE_LIMIT,
  });
}

export function completeWithNotice(
  context: EventContext,
  text: string,
): Promise<void> {
  return context.completeEvent(transaction =>
    enqueueNotice(transaction, context, text),
  );
}

export function completeWithLinkPrompt(context: EventContext): Promise<void> {
  return context.completeEvent(transaction =>
    enqueueThrottledText(transaction, context, {
      text: REPLY_TEXTS.linkPrompt,
      limit: LINK_PROMPT_LIMIT,
    }),
  );
}
