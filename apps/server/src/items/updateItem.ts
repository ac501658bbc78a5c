import type { UpdateItemRequest, UpdateItemResponse } from '@tuckaway/contract';
import type { Transaction } from '../db/database';
import { moveItem } from '../routing/moveItem';
import { assertCanEditItem, requireLockedSpace } from '../spaces/access';
import { editItemText } from './editItemText';
import { setItemLike } from './editQueries';
import { requireItem, requireLockedItem } from './requireItem';

/** Any member may like an item; every other change needs the right to edit it. */
export async function updateItem(
  transaction: Transaction,
  {
    userId,
    itemId,
    changes,
  }: { userId: string; itemId: string; changes: UpdateItemRequest },
): Promise<UpdateItemResponse> {
  const { liked, categoryId, ...edit } = changes;
  const hasTextEdit = Object.keys(edit).length > 0;

  if (categoryId) {
    // A move needs the Space's lock, which precedes the item's in the lock order.
    const { spaceId } = await requireItem(transaction, userId, itemId);
    await requireLockedSpace(transaction, userId, spaceId);
  }
  const storedItem = await requireLockedItem(transaction, userId, itemId);
  if (hasTextEdit || categoryId) assertCanEditItem(storedItem);

  const item = hasTextEdit
    ? await editItemText(transaction, { userId, itemId, edit })
    : storedItem;
  const learnedRule = categoryId
    ? await moveItem(transaction, { userId, item, categoryId })
    : undefined;
  if (liked !== undefined)
    await setItemLike(transaction, { userId, itemId, liked });

  return { ...(await requireItem(transaction, userId, itemId)), learnedRule };
}
