import { handleLinkAttempt, recordLinkAttempt } from '../linking/linkChat';
import { findLinkCodeCandidate } from '../linking/linkCode';
import { findChannelLink, setChatBlocked } from '../linking/linkQueries';
import { completeWithLinkPrompt, completeWithNotice } from '../replies/notices';
import { REPLY_TEXTS } from '../replies/replyTexts';
import { saveMessage } from '../saving/saveMessage';
import type { EventContext } from './eventContext';
import { handleFindCommand } from './handleFindCommand';
import type { InboundMessage } from './inboundEvent';
import { parseCommand } from './parseCommand';

export async function handleMessage(
  context: EventContext,
  message: InboundMessage,
): Promise<void> {
  const { database, chat } = context;
  // A caption is never a command or a link code.
  const text = message.attachments.length > 0 ? '' : message.text;
  const command = parseCommand(text);
  const link = await findChannelLink(database, chat);
  // Nobody can write to a bot that they have blocked.
  if (link?.isBlocked) await setChatBlocked(database, chat, false);

  const isStart = command?.name === 'start';
  const code = findLinkCodeCandidate(isStart ? command.argument : text, {
    isLinked: link !== undefined,
  });
  if (code) {
    const attempt = await recordLinkAttempt(context, code);
    // In a linked chat, a text that only resembles a code, such as a booking reference, is a note.
    if (attempt.linkCode || isStart || !link)
      return handleLinkAttempt(context, attempt);
  }

  if (!link) return completeWithLinkPrompt(context);
  if (!command) return saveMessage(context, link.user, message);
  if (command.name === 'find')
    return handleFindCommand(context, link.user, command.argument);
  return completeWithNotice(context, REPLY_TEXTS.help);
}

export async function handleUnsupportedMessage(
  context: EventContext,
): Promise<void> {
  const link = await findChannelLink(context.database, context.chat);
  return link
    ? completeWithNotice(context, REPLY_TEXTS.unsupportedContent)
    : completeWithLinkPrompt(context);
}
