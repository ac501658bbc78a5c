import type { Item, UpdateItemRequest } from '@tuckaway/contract';
import type { Transaction } from '../db/database';
import { assertCanEditItem } from '../spaces/access';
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
): Promise<Item> {
  const item = await requireLockedItem(transaction, userId, itemId);
  const { liked, categoryId, ...edit } = changes;

  if (Object.keys(edit).length > 0) {
    assertCanEditItem(item);
    await editItemText(transaction, { userId, itemId, edit });
  }
  if (liked !== undefined)
    await setItemLike(transaction, { userId, itemId, liked });

  return requireItem(transaction, userId, itemId);
}
