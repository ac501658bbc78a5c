import type { Transaction } from '../db/database';
import { assertCanEditItem } from '../spaces/access';
import { deleteItemRow } from './editQueries';
import { requireLockedItem } from './requireItem';

/** Foreign keys and triggers remove the item's dependent rows and files. The save is not refunded. */
export async function deleteItem(
  transaction: Transaction,
  userId: string,
  itemId: string,
): Promise<void> {
  assertCanEditItem(await requireLockedItem(transaction, userId, itemId));
  await deleteItemRow(transaction, itemId);
}
