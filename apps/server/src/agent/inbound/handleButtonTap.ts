import type { Item, UpdateItemRequest } from '@tuckaway/contract';
import type { Transaction } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { requireItem } from '../../items/requireItem';
import { updateItem } from '../../items/updateItem';
import { findChannelLink } from '../linking/linkQueries';
import { buildItemCard, listMoveTargets } from '../replies/itemCard';
import { enqueueReply } from '../replies/replyQueue';
import { REPLY_TEXTS } from '../replies/replyTexts';
import type { EventContext } from './eventContext';
import type { ButtonTap, ItemAction } from './inboundEvent';

function getItemChanges(action: ItemAction): UpdateItemRequest | undefined {
  if (action.type === 'move') return { categoryId: action.categoryId };
  if (action.type === 'like') return { liked: true };
  if (action.type === 'unlike') return { liked: false };
  return undefined;
}

/** The item functions check that `userId` may act on the item: a tap's data is the client's claim. */
function applyAction(
  transaction: Transaction,
  userId: string,
  action: ItemAction,
): Promise<Item> {
  const { itemId } = action;
  const changes = getItemChanges(action);
  return changes
    ? updateItem(transaction, { userId, itemId, changes })
    : requireItem(transaction, userId, itemId);
}

/** Every tap is answered, because the client shows a progress indicator until then. */
export async function handleButtonTap(
  context: EventContext,
  { tapId, messageId, action }: ButtonTap,
): Promise<void> {
  const { database, chat } = context;
  const refuseTap = (text: string) =>
    context.completeEvent(transaction =>
      enqueueReply(transaction, chat, { type: 'tapAnswer', tapId, text }),
    );

  const link = await findChannelLink(database, chat);
  if (!link) return refuseTap(REPLY_TEXTS.tapFromUnlinkedChat);
  if (!action) return refuseTap(REPLY_TEXTS.unknownButton);

  try {
    await context.completeEvent(async transaction => {
      const item = await applyAction(transaction, link.user.id, action);
      const moveTargets =
        action.type === 'listCategories'
          ? await listMoveTargets(transaction, item)
          : undefined;
      const card = { ...buildItemCard(item), moveTargets };
      await enqueueReply(transaction, chat, {
        type: 'itemCard',
        messageId,
        card,
      });
      await enqueueReply(transaction, chat, { type: 'tapAnswer', tapId });
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await refuseTap(error.message);
  }
}
