import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import type { SearchFilters } from '../filters';
import { formatVector } from '../formatVector';
import { UNPREPARED } from '../queryOptions';
import { aggregateList } from '../sqlLists';
import { selectFilteredItemIds, selectLikedItemIds } from './filterConditions';

export async function listMemberSpaceIds(
  queryable: Queryable,
  userId: string,
): Promise<string[]> {
  const rows = await queryable.queryRows<{ spaceId: string }>(
    sql`SELECT space_id FROM space_members WHERE user_id = ${userId}`,
  );
  return rows.map(row => row.spaceId);
}

export interface SimilarityQuery {
  filters: SearchFilters;
  modelId: string;
  vector: Float32Array;
  minCosine: number;
}

interface SimilarChunks {
  chunkIndex: number;
  cosine: number;
  itemIdList: string;
}

/**
 * Narrows the scan by one filter; `listItemGroupRows` applies all of them. The
 * ids are arrays, because a join is planned as a quadratic nested loop for a
 * newly imported account that the table statistics do not cover yet.
 */
function matchScannedItems(filters: SearchFilters): Sql {
  const { userId, spaceIds, liked, categoryId, from, to } = filters;
  if (liked) return sql`item_id = ANY (ARRAY(${selectLikedItemIds(userId)}))`;
  if (categoryId ?? from ?? to)
    return sql`item_id = ANY (ARRAY(${selectFilteredItemIds(filters)}))`;
  return sql`space_id = ANY (${spaceIds})`;
}

/** An exact scan, with no approximate index. `OFFSET 0` makes PostgreSQL compute each cosine once. */
export function listSimilarChunks(
  queryable: Queryable,
  { filters, modelId, vector, minCosine }: SimilarityQuery,
): Promise<SimilarChunks[]> {
  const cosine = sql`inner_product(search_embedding, ${formatVector(vector)}::halfvec)`;
  return queryable.queryRows(
    sql`
      SELECT chunk_index, cosine, ${aggregateList(sql`item_id`)} AS item_id_list
      FROM (
        SELECT item_id, chunk_index, round(${cosine} * 1000) / 1000 AS cosine
        FROM item_embeddings
        WHERE ${matchScannedItems(filters)} AND model_id = ${modelId}
        OFFSET 0
      ) AS chunks
      WHERE cosine >= ${minCosine}
      GROUP BY chunk_index, cosine`,
    UNPREPARED,
  );
}

export async function findMainEmbedding(
  queryable: Queryable,
  { itemId, modelId }: { itemId: string; modelId: string },
): Promise<Float32Array | undefined> {
  const row = await queryable.queryFirstRow<{ embedding: number[] }>(sql`
    SELECT search_embedding::real[] AS embedding FROM item_embeddings
    WHERE item_id = ${itemId} AND chunk_index = 0 AND model_id = ${modelId}`);
  return row && Float32Array.from(row.embedding);
}
