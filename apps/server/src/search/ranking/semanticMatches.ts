import type { Queryable } from '../../db/database';
import { splitList } from '../sqlLists';
import { listSimilarChunks, type SimilarityQuery } from './queries';

/** Items whose chunk at `chunkIndex` is equally similar to the query. */
export interface SemanticMatch {
  itemIds: string[];
  chunkIndex: number;
  /** 0 at `minCosine`, and 1 for the same text. */
  similarity: number;
}

/** Returns the most similar chunks first. */
export async function findSemanticMatches(
  queryable: Queryable,
  query: SimilarityQuery,
): Promise<SemanticMatch[]> {
  const { minCosine } = query;
  const similarChunks = await listSimilarChunks(queryable, query);
  return similarChunks
    .sort((a, b) => b.cosine - a.cosine)
    .map(({ chunkIndex, cosine, itemIdList }) => ({
      itemIds: splitList(itemIdList),
      chunkIndex,
      similarity: Math.min(1, (cosine - minCosine) / (1 - minCosine)),
    }));
}
