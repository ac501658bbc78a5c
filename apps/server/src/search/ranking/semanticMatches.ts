import type { Queryable } from '../../db/database';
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
  const matches: SemanticMatches = new Map();
  for (const { itemId, chunkIndex, cosine } of await listSimilarChunks(
    queryable,
    query,
  )) {
    const similarity = Math.min(
      1,
      (cosine - query.minCosine) / (1 - query.minCosine),
    );
    if (similarity > (matches.get(itemId)?.similarity ?? 0)) {
      matches.set(itemId, { chunkIndex, similarity });
    }
  }
  return matches;
}
