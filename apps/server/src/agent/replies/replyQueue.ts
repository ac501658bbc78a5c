import type { Transaction } from '../../db/database';
import type { Chat } from '../channelAdapter';
import { createChatQueue } from '../chatQueue';
import { REPLY_PRIORITY, sendReplyJob } from '../jobs';
import type { ItemCard } from './itemCard';

/** Only Telegram has item cards and tap answers. */
export type Reply =
  | { type: 'text'; text: string; savedItemId?: string }
  | { type: 'itemCard'; messageId: string; card: ItemCard }
  | { type: 'tapAnswer'; tapId: string; text?: string };

export const replyQueue = createChatQueue<Reply>(sendReplyJob, REPLY_PRIORITY);

/** The reply is sent after `transaction` commits, and after the chat's earlier replies. */
export function enqueueReply(
  transaction: Transaction,
  chat: Chat,
  reply: Reply,
): Promise<void> {
  return replyQueue.appendEntry(transaction, { chat, payload: reply });
}
