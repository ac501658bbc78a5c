import type { ItemSummary } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Transaction } from '../../db/database';
import { listItemsById, lockItem } from '../../items/readQueries';
import { buildItemCard } from './itemCard';
import { enqueueReply } from './replyQueue';

interface ItemReply {
  itemId: string;
  externalId: string;
  messageId: string;
}

/** Finds nothing while the item is processing, or once its chat is disconnected. */
function findEditableReply(transaction: Transaction, itemId: string) {
  return transaction.queryFirstRow<ItemReply & { userId: string }>(sql`
    SELECT item_id, external_id, message_id, user_id
    FROM agent_item_replies
    JOIN items ON items.id = item_id
    JOIN channel_links USING (external_id)
    WHERE item_id = ${itemId} AND status <> 'processing' AND channel = 'telegram' AND user_id = creator_id`);
}

/**
 * Edits the "Saved" reply into the item's card, once the reply is sent and the
 * item is processed. Either can happen first, so both call this, each holding
 * the item's row lock.
 */
export async function enqueueReplyEdit(
  transaction: Transaction,
  { id, agentChannel }: Pick<ItemSummary, 'id' | 'agentChannel'>,
): Promise<void> {
  if (agentChannel !== 'telegram') return;
  const reply = await findEditableReply(transaction, id);
  if (!reply) return;
  const [item] = await listItemsById(transaction, reply.userId, [id]);
  if (!item) return;

  // A failed item keeps its row, so that a successful retry edits the reply again.
  if (item.status === 'ready') {
    await transaction.execute(
      sql`DELETE FROM agent_item_replies WHERE item_id = ${id}`,
    );
  }
  await enqueueReply(
    transaction,
    { channel: agentChannel, externalId: reply.externalId },
    { type: 'itemCard', messageId: reply.messageId, card: buildItemCard(item) },
  );
}

/** Records the Telegram message that said "Saved", unless the item has been deleted since. */
export async function recordItemReply(
  transaction: Transaction,
  { itemId, externalId, messageId }: ItemReply,
  now: Date,
): Promise<void> {
  await lockItem(transaction, itemId);
  await transaction.execute(sql`
    INSERT INTO agent_item_replies (item_id, external_id, message_id, sent_at)
    SELECT id, ${externalId}, ${messageId}, ${now} FROM items WHERE id = ${itemId}`);
  await enqueueReplyEdit(transaction, { id: itemId, agentChannel: 'telegram' });
}
