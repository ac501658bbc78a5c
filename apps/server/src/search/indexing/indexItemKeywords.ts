import type { Transaction } from '../../db/database';
import { buildKeywordRows } from './buildKeywordRows';
import type { IndexableItem } from './listItemChunks';
import { replaceKeywordRows } from './queries';

/** Call it in the transaction of every write to the item's text or Space. */
export async function indexItemKeywords(
  transaction: Transaction,
  item: IndexableItem,
): Promise<void> {
  await replaceKeywordRows(transaction, item, buildKeywordRows(item));
}
