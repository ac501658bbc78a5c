import { deriveTitle, type Item } from '@tuckaway/contract';
import type { Transaction } from '../db/database';
import { enqueueItemRefresh } from '../pipeline/jobs';
import { incrementEditCount } from '../pipeline/queries';
import { indexItemKeywords } from '../search/indexing/indexItemKeywords';
import {
  updateDerivedTitle,
  updateItemText,
  type ItemTextEdit,
} from './editQueries';
import { requireItem } from './requireItem';

/** Writes a user's text and updates the search indexes. The caller checks the right to edit. */
export async function editItemText(
  transaction: Transaction,
  {
    userId,
    itemId,
    edit,
  }: { userId: string; itemId: string; edit: ItemTextEdit },
): Promise<Item> {
  await updateItemText(transaction, itemId, edit);
  if (edit.body) {
    await updateDerivedTitle(
      transaction,
      itemId,
      deriveTitle({ kind: 'note', body: edit.body }),
    );
  }
  await incrementEditCount(transaction, itemId);
  const item = await requireItem(transaction, userId, itemId);
  await indexItemKeywords(transaction, item);
  await enqueueItemRefresh(transaction, itemId);
  return item;
}
