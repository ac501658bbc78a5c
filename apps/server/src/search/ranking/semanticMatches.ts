import type { Queryable } from '../../db/database';
import { splitList } from '../sqlLists';
import { listSimilarChunks, type SimilarityQuery } from './queries';

/** Each item's best chunk. `similarity` is 0 at `minCosine`, and 1 for the same text. */
export type SemanticMatches = Map<
  string,
  { chunkIndex: number; similarity: number }
>;

export async function findSemanticMatches(
  queryable: Queryable,
  query: SimilarityQuery,
): Promise<SemanticMatches> {
  const similarChunks = await listSimilarChunks(queryable, query);
  // In ascending order, an item's best chunk is written last.
  similarChunks.sort((a, b) => a.cosine - b.cosine);

  const matches: SemanticMatches = new Map();
  for (const { chunkIndex, cosine, itemIdList } of similarChunks) {
    const similarity = Math.min(
      1,
      (cosine - query.minCosine) / (1 - query.minCosine),
    );
    const match = { chunkIndex, similarity };
    for (const itemId of splitList(itemIdList)) matches.set(itemId, match);
  }
  return matches;
}
