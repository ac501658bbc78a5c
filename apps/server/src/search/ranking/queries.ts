import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import type { SearchFilters } from '../filters';
import { formatVector } from '../formatVector';
import { UNPREPARED } from '../queryOptions';
import { aggregateList } from '../sqlLists';
import { selectFilteredItemIds, selectLikedItemIds } from './filterConditions';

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
function selectSimilarChunks({
  filters,
  modelId,
  vector,
  minCosine,
}: SimilarityQuery): Sql {
  return sql`
    SELECT * FROM (
      SELECT item_id, chunk_index, model_id,
        inner_product(search_embedding, ${formatVector(vector)}::halfvec) AS cosine
      FROM item_embeddings WHERE ${matchScannedItems(filters)}
      OFFSET 0
    ) AS scanned_chunks
    WHERE cosine >= ${minCosine} AND model_id = ${modelId}`;
}

/** Groups the chunks by their rounded cosine, which bounds the number of rows. */
export function listSimilarChunks(
  queryable: Queryable,
  query: SimilarityQuery,
): Promise<SimilarChunks[]> {
  return queryable.queryRows(
    sql`
      SELECT chunk_index, round(cosine * 1000) / 1000 AS cosine,
        ${aggregateList(sql`item_id`)} AS item_id_list
      FROM (${selectSimilarChunks(query)}) AS chunks
      GROUP BY 1, 2`,
    UNPREPARED,
  );
}

/** Returns the item id of each of the `limit` nearest chunks, the nearest first. */
export async function listNearestChunkItemIds(
  queryable: Queryable,
  query: SimilarityQuery,
  limit: number,
): Promise<string[]> {
  const rows = await queryable.queryRows<{ itemId: string }>(
    sql`
      SELECT item_id FROM (${selectSimilarChunks(query)}) AS chunks
      ORDER BY cosine DESC, item_id LIMIT ${limit}`,
    UNPREPARED,
  );
  return rows.map(row => row.itemId);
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
