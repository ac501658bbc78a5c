import { hashOneTimeCode } from '../../crypto/oneTimeCode';
import type { Transaction } from '../../db/database';
import { countRateLimitedEvent, type RateLimit } from '../../http/rateLimit';
import { getChatKey } from '../channelAdapter';
import type { EventContext } from '../inbound/eventContext';
import { completeWithNotice } from '../replies/notices';
import { enqueueReply } from '../replies/replyQueue';
import { LINK_REPLY_TEXTS } from '../replies/replyTexts';
import {
  findLinkCode,
  tryConsumeLinkCode,
  type LinkCodeRecord,
} from './codeQueries';
import { findChannelLink, replaceChannelLink } from './linkQueries';

const LINK_ATTEMPT_LIMIT: RateLimit = {
  name: 'link_attempt',
  maxCount: 5,
  windowMinutes: 10,
};

interface LinkAttempt {
  isLimitExceeded: boolean;
  /** Missing for an unknown code and past the attempt limit. */
  linkCode?: LinkCodeRecord;
}

/** Counts an attempt and looks `code` up. */
export async function recordLinkAttempt(
  context: EventContext,
  code: string,
): Promise<LinkAttempt> {
  const { config, database, chat } = context;
  const { isExceeded } = await countRateLimitedEvent(
    context,
    LINK_ATTEMPT_LIMIT,
    getChatKey(chat),
  );
  if (isExceeded) return { isLimitExceeded: true };
  const codeHash = hashOneTimeCode(config.encryptionKey, code);
  return {
    isLimitExceeded: false,
    linkCode: await findLinkCode(database, codeHash),
  };
}

async function redeemLinkCode(
  transaction: Transaction,
  { chat, clock }: EventContext,
  linkCode: LinkCodeRecord | undefined,
): Promise<keyof typeof LINK_REPLY_TEXTS> {
  const now = clock.getCurrentTime();
  if (!linkCode) return 'wrongCode';
  if (linkCode.channel !== chat.channel) return 'wrongChannel';
  if (new Date(linkCode.expiresAt) <= now) return 'expiredCode';

  const { userId, codeHash } = linkCode;
  const link = await findChannelLink(transaction, chat);
  if (link && link.user.id !== userId) return 'linkedToOtherAccount';
  if (!(await tryConsumeLinkCode(transaction, codeHash)))
    return link ? 'alreadyLinked' : 'usedCode';

  await replaceChannelLink(transaction, { userId, chat, now });
  return 'linked';
}

export function handleLinkAttempt(
  context: EventContext,
  { isLimitExceeded, linkCode }: LinkAttempt,
): Promise<void> {
  if (isLimitExceeded)
    return completeWithNotice(context, LINK_REPLY_TEXTS.tooManyAttempts);

  return context.completeEvent(async transaction => {
    const outcome = await redeemLinkCode(transaction, context, linkCode);
    await enqueueReply(transaction, context.chat, {
      type: 'text',
      text: LINK_REPLY_TEXTS[outcome],
    });
  });
}
