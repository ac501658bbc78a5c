import type { Transaction } from '../../db/database';
import { buildKeywordRows } from './buildKeywordRows';
import {
  createTagsChunk,
  listLabelChunks,
  listTextChunks,
  type IndexableItem,
} from './listItemChunks';
import { replaceKeywordRows, updateKeywordRows } from './queries';

/** Call it in the transaction of every write to the item's text or Space. */
export async function indexItemKeywords(
  transaction: Transaction,
  item: IndexableItem,
): Promise<void> {
  const chunks = [...listLabelChunks(item), ...listTextChunks(item)];
  await replaceKeywordRows(transaction, item, await buildKeywordRows(chunks));
}

/** For a write that changes only the tags: it does not analyze the text again. */
export async function indexItemTags(
  transaction: Transaction,
  item: Pick<IndexableItem, 'id' | 'spaceId' | 'tags'>,
): Promise<void> {
  await updateKeywordRows(
    transaction,
    item,
    await buildKeywordRows([createTagsChunk(item.tags)]),
  );
}
