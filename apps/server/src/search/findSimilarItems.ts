import type { ItemSummary } from '@tuckaway/contract';
import type { Queryable } from '../db/database';
import { listItemsById } from '../items/readQueries';
import { requireItem } from '../items/requireItem';
import type { Embedder } from '../nlp/embedder';
import { findMainEmbedding, listMemberSpaceIds } from './ranking/queries';
import { findSemanticMatches } from './ranking/semanticMatches';

const MAX_SIMILAR_ITEM_COUNT = 6;
/** Items with a lower cosine mostly share a style of writing, not a topic. */
const MIN_ITEM_COSINE = 0.6;

/** Returns the nearest items in all of the user's Spaces; none until the item has an embedding. */
export async function findSimilarItems(
  {
    database,
    embedder: { modelId },
  }: { database: Queryable; embedder: Embedder },
  { userId, itemId }: { userId: string; itemId: string },
): Promise<ItemSummary[]> {
  await requireItem(database, userId, itemId);
  const vector = await findMainEmbedding(database, { itemId, modelId });
  if (!vector) return [];

  const matches = await findSemanticMatches(database, {
    filters: { userId, spaceIds: await listMemberSpaceIds(database, userId) },
    modelId,
    vector,
    minCosine: MIN_ITEM_COSINE,
  });
  matches.delete(itemId);
  const nearestItemIds = [...matches]
    .sort(([, a], [, b]) => b.similarity - a.similarity)
    .slice(0, MAX_SIMILAR_ITEM_COUNT)
    .map(([id]) => id);
  return listItemsById(database, userId, nearestItemIds);
}
