import type { ItemSummary } from '@tuckaway/contract';
import type { Queryable } from '../db/database';
import { listItemsById } from '../items/readQueries';
import { requireItem } from '../items/requireItem';
import type { Embedder } from '../nlp/embedder';
import { MAX_EMBEDDED_CHUNK_COUNT } from './indexing/selectEmbeddedChunks';
import { findMainEmbedding, listNearestChunkItemIds } from './ranking/queries';
import { loadSearchScope } from './searchScope';

const MAX_SIMILAR_ITEM_COUNT = 6;
/** Every chunk of the item itself and of its similar items. */
const MAX_NEAREST_CHUNK_COUNT =
  (1 + MAX_SIMILAR_ITEM_COUNT) * MAX_EMBEDDED_CHUNK_COUNT;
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

  const { spaceIds } = await loadSearchScope(database, userId);
  const chunkItemIds = await listNearestChunkItemIds(
    database,
    {
      filters: { userId, spaceIds },
      modelId,
      vector,
      minCosine: MIN_ITEM_COSINE,
    },
    MAX_NEAREST_CHUNK_COUNT,
  );
  const similarItemIds = [...new Set(chunkItemIds)]
    .filter(id => id !== itemId)
    .slice(0, MAX_SIMILAR_ITEM_COUNT);
  return listItemsById(database, userId, similarItemIds);
}
