import { z } from 'zod';
import type { InboundEnvelope, InboundEvent } from '../inbound/inboundEvent';
import { parseCallbackData } from './callbackData';
import { parseTelegramMessage } from './parseTelegramMessage';

// A private chat has the id of its user. Groups and channels do not match.
const chatSchema = z.object({ id: z.int(), type: z.literal('private') });

const updateSchema = z.object({
  update_id: z.int(),
  message: z.looseObject({ chat: chatSchema }).optional(),
  callback_query: z
    .object({
      id: z.string(),
      from: z.object({ id: z.int() }),
      message: z.object({ message_id: z.int(), chat: chatSchema }),
      data: z.string().default(''),
    })
    .optional(),
  my_chat_member: z
    .object({
      chat: chatSchema,
      new_chat_member: z.object({ status: z.string() }),
    })
    .optional(),
});

function parseEvent({
  message,
  callback_query: callbackQuery,
  my_chat_member: membership,
}: z.output<typeof updateSchema>):
  { senderId: number; event: InboundEvent } | undefined {
  if (message) {
    const event = parseTelegramMessage(message);
    return event && { senderId: message.chat.id, event };
  }
  if (callbackQuery) {
    return {
      senderId: callbackQuery.from.id,
      event: {
        type: 'buttonTap',
        tapId: callbackQuery.id,
        messageId: String(callbackQuery.message.message_id),
        action: parseCallbackData(callbackQuery.data),
      },
    };
  }
  return (
    membership && {
      senderId: membership.chat.id,
      event: {
        type: 'blockChange',
        isBlocked: membership.new_chat_member.status === 'kicked',
      },
    }
  );
}

/** Returns nothing for an update that the agent ignores: an edit, a group chat or an unknown kind. */
export function parseTelegramUpdate(
  body: unknown,
): InboundEnvelope | undefined {
  const { data: update } = updateSchema.safeParse(body);
  const parsed = update && parseEvent(update);
  if (!parsed) return undefined;
  return {
    chat: { channel: 'telegram', externalId: String(parsed.senderId) },
    eventId: `update:${update.update_id}`,
    event: parsed.event,
  };
}
