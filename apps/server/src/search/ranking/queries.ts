import sql, { empty, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import type { SearchFilters } from '../filters';
import { formatVector } from '../formatVector';
import { UNPREPARED } from '../queryOptions';
import { aggregateList } from '../sqlLists';

export async function listMemberSpaceIds(
  queryable: Queryable,
  userId: string,
): Promise<string[]> {
  const rows = await queryable.queryRows<{ spaceId: string }>(
    sql`SELECT space_id FROM space_members WHERE user_id = ${userId}`,
  );
  return rows.map(row => row.spaceId);
}

function selectLikedItemIds(userId: string): Sql {
  return sql`SELECT item_id FROM item_likes WHERE user_id = ${userId}`;
}

/** The filters without a facet, as a condition on `items`. */
function matchItemFilters({
  spaceIds,
  categoryId,
  from,
  to,
}: SearchFilters): Sql {
  const categoryIds = sql`
    SELECT id FROM categories WHERE space_id = ANY (${spaceIds}) AND ${categoryId} IN (id, parent_id)`;
  return sql`
    space_id = ANY (${spaceIds})
    ${categoryId ? sql`AND category_id IN (${categoryIds})` : empty}
    ${from ? sql`AND saved_at >= ${from}` : empty}
    ${to ? sql`AND saved_at < ${to}` : empty}`;
}

/** Items that the source and liked filters treat alike. */
export interface ItemGroup {
  /** The source, and how the items arrived: the source filter matches any of these. */
  origins: (string | null)[];
  liked: boolean;
  passesSourceFilter: boolean;
  passesLikedFilter: boolean;
  itemIdList: string;
  /** The `savedAt` of each item, in milliseconds since 1970. */
  saveTimeList: string;
}

/** Returns every item that passes the filters, and the others that a facet counts. */
export function listItemGroups(
  queryable: Queryable,
  filters: SearchFilters,
): Promise<ItemGroup[]> {
  const { userId, sources, liked } = filters;
  const origins = sql`ARRAY[source, agent_channel, saved_via]`;
  const isLiked = sql`id IN (${selectLikedItemIds(userId)})`;
  return queryable.queryRows(
    sql`
      SELECT ${origins} AS origins, liked,
        ${sources ? sql`${origins} && ${sources}` : sql`true`} AS passes_source_filter,
        ${liked === undefined ? sql`true` : sql`liked = ${liked}`} AS passes_liked_filter,
        ${aggregateList(sql`id`)} AS item_id_list,
        ${aggregateList(sql`(date_part('epoch', saved_at) * 1000)::bigint`)} AS save_time_list
      FROM (
        SELECT id, saved_at, source, agent_channel, saved_via, ${isLiked} AS liked
        FROM items WHERE ${matchItemFilters(filters)} ${liked ? sql`AND ${isLiked}` : empty}
      ) AS filtered_items
      GROUP BY source, agent_channel, saved_via, liked`,
    UNPREPARED,
  );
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

/** An exact scan. It ignores the source filter, because the facets count every source. */
export function listSimilarChunks(
  queryable: Queryable,
  { filters, modelId, vector, minCosine }: SimilarityQuery,
): Promise<SimilarChunks[]> {
  const { userId, spaceIds, liked, categoryId, from, to } = filters;
  const filteredItemIds = sql`SELECT id FROM items WHERE ${matchItemFilters(filters)}`;
  // OFFSET 0 keeps the planner from computing the cosine of rows that a filter excludes.
  return queryable.queryRows(
    sql`
      SELECT chunk_index, cosine, ${aggregateList(sql`item_id`)} AS item_id_list
      FROM (
        SELECT item_id, chunk_index,
          round(inner_product(embedding, ${formatVector(vector)}::halfvec) * 1000) / 1000 AS cosine
        FROM item_embeddings
        WHERE space_id = ANY (${spaceIds}) AND model_id = ${modelId}
          ${liked ? sql`AND item_id IN (${selectLikedItemIds(userId)})` : empty}
          ${(categoryId ?? from ?? to) ? sql`AND item_id IN (${filteredItemIds})` : empty}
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
    SELECT embedding::real[] FROM item_embeddings
    WHERE item_id = ${itemId} AND chunk_index = 0 AND model_id = ${modelId}`);
  return row && Float32Array.from(row.embedding);
}
