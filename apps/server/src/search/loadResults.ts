import type { SearchResult, Snippet } from '@tuckaway/contract';
import type { Queryable } from '../db/database';
import { listItemsById } from '../items/readQueries';
import type { RankedItem } from './ranking/rankItems';
import { getMatchType } from './ranking/scoreItems';
import type { TextMatches } from './startTextSearch';
import { buildSnippet } from './snippets/buildSnippet';
import { listChunks } from './snippets/queries';

async function loadSnippets(
  queryable: Queryable,
  itemIds: string[],
  textMatches: TextMatches,
): Promise<Map<string, Snippet>> {
  const chunkIndexes = itemIds.map(textMatches.getSnippetChunkIndex);
  const chunks = await listChunks(queryable, { itemIds, chunkIndexes });
  return new Map(
    chunks.map(chunk => [
      chunk.itemId,
      buildSnippet(chunk, textMatches.phrases),
    ]),
  );
}

/** Leaves out an item that was deleted after it was ranked. */
export async function loadResults(
  queryable: Queryable,
  {
    userId,
    page,
    textMatches,
  }: { userId: string; page: RankedItem[]; textMatches?: TextMatches },
): Promise<SearchResult[]> {
  const itemIds = page.map(({ id }) => id);
  const [items, snippetsByItem] = await Promise.all([
    listItemsById(queryable, userId, itemIds),
    textMatches && loadSnippets(queryable, itemIds, textMatches),
  ]);
  const itemsById = new Map(items.map(item => [item.id, item]));

  return page.flatMap(({ id, score }) => {
    const item = itemsById.get(id);
    const snippet = snippetsByItem?.get(id) ?? null;
    return item ? { item, score, matchType: getMatchType(score), snippet } : [];
  });
}
