import { deriveTitle, type Item } from '@tuckaway/contract';
import type { Transaction } from '../db/database';
import { enqueueItemRefresh } from '../pipeline/jobs';
import { indexItemKeywords } from '../search/indexing/indexItemKeywords';
import { updateItemText, type ItemTextEdit } from './editQueries';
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
  const derivedNoteTitle = edit.body
    ? deriveTitle({ kind: 'note', body: edit.body })
    : undefined;
  await updateItemText(transaction, itemId, { ...edit, derivedNoteTitle });
  const item = await requireItem(transaction, userId, itemId);
  await indexItemKeywords(transaction, item);
  await enqueueItemRefresh(transaction, itemId);
  return item;
}
