import sql, { empty, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import type { SearchFilters } from '../filters';
import { formatVector } from '../formatVector';
import { UNPREPARED } from '../queryOptions';

export async function listMemberSpaceIds(
  queryable: Queryable,
  userId: string,
): Promise<string[]> {
  const rows = await queryable.queryRows<{ spaceId: string }>(
    sql`SELECT space_id FROM space_members WHERE user_id = ${userId}`,
  );
  return rows.map(row => row.spaceId);
}

/** The filters without a facet, as a condition on `items`. */
function matchItemFilters({
  spaceIds,
  categoryId,
  from,
  to,
}: SearchFilters): Sql {
  const isInCategory = sql`
    items.category_id IN (
      SELECT id FROM categories
      WHERE space_id = ANY (${spaceIds}) AND ${categoryId} IN (id, parent_id)
    )`;
  return sql`
    items.space_id = ANY (${spaceIds})
    ${categoryId ? sql`AND ${isInCategory}` : empty}
    ${from ? sql`AND items.saved_at >= ${from}` : empty}
    ${to ? sql`AND items.saved_at < ${to}` : empty}`;
}

export interface SimilarityQuery {
  filters: SearchFilters;
  modelId: string;
  vector: Float32Array;
  minCosine: number;
}

export interface SimilarChunk {
  itemId: string;
  chunkIndex: number;
  cosine: number;
}

/** An exact scan. It ignores the source filter, because the facets count every source. */
export function listSimilarChunks(
  queryable: Queryable,
  { filters, modelId, vector, minCosine }: SimilarityQuery,
): Promise<SimilarChunk[]> {
  const { userId, spaceIds, liked, categoryId, from, to } = filters;
  const likedItemIds = sql`SELECT item_id FROM item_likes WHERE user_id = ${userId}`;
  const filteredItemIds = sql`SELECT id FROM items WHERE ${matchItemFilters(filters)}`;
  // OFFSET 0 keeps the planner from computing the cosine of rows that a filter excludes.
  return queryable.queryRows(
    sql`
      SELECT * FROM (
        SELECT item_id, chunk_index, -(embedding <#> ${formatVector(vector)})::real AS cosine
        FROM item_embeddings
        WHERE space_id = ANY (${spaceIds}) AND model_id = ${modelId}
          ${liked ? sql`AND item_id IN (${likedItemIds})` : empty}
          ${(categoryId ?? from ?? to) ? sql`AND item_id IN (${filteredItemIds})` : empty}
        OFFSET 0
      ) AS chunks
      WHERE cosine >= ${minCosine}`,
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

/** A result's sort key; results descend by it. */
export interface RankedItem {
  score: number;
  savedAt: string;
  id: string;
}

export interface MatchGroup {
  /** The source, and how the items arrived: the source filter matches any of these. */
  origins: (string | null)[];
  liked: boolean;
  passesSourceFilter: boolean;
  passesLikedFilter: boolean;
  count: number;
}

export interface RankingQuery {
  filters: SearchFilters;
  /** Without scores, every item matches with the score 1. */
  scoresByItem?: Map<string, number>;
  after?: RankedItem;
  limit: number;
}

export interface Ranking {
  page: RankedItem[];
  groups: MatchGroup[];
}

function joinScores(scoresByItem: Map<string, number> | undefined): Sql {
  if (!scoresByItem)
    return sql`CROSS JOIN (SELECT 1::float8 AS score) AS scores`;
  return sql`
    JOIN unnest(${[...scoresByItem.keys()]}::uuid[], ${[...scoresByItem.values()]}::float8[])
      AS scores (item_id, score) ON scores.item_id = items.id`;
}

/** Filters all matches, then returns one page of them and their counts. */
export async function rankItems(
  queryable: Queryable,
  { filters, scoresByItem, after, limit }: RankingQuery,
): Promise<Ranking> {
  const { userId, sources, liked } = filters;
  const origins = sql`ARRAY[source, agent_channel, saved_via]`;
  const passesSourceFilter = sources
    ? sql`${origins} && ${sources}`
    : sql`true`;
  const passesLikedFilter =
    liked === undefined ? sql`true` : sql`liked = ${liked}`;

  const [ranking] = await queryable.queryRows<Ranking>(
    sql`
      WITH matches AS (
        SELECT score, saved_at, items.id, source, agent_channel, saved_via,
          item_likes.item_id IS NOT NULL AS liked
        FROM items ${joinScores(scoresByItem)}
        LEFT JOIN item_likes ON item_likes.item_id = items.id AND item_likes.user_id = ${userId}
        WHERE ${matchItemFilters(filters)}
      ), page AS (
        SELECT score, saved_at AS "savedAt", id FROM matches
        WHERE ${passesSourceFilter} AND ${passesLikedFilter}
          ${after ? sql`AND (score, saved_at, id) < (${after.score}, ${after.savedAt}, ${after.id})` : empty}
        ORDER BY score DESC, saved_at DESC, id DESC
        LIMIT ${limit}
      ), match_groups AS (
        SELECT ${origins} AS origins, liked, count(*),
          ${passesSourceFilter} AS "passesSourceFilter", ${passesLikedFilter} AS "passesLikedFilter"
        FROM matches GROUP BY source, agent_channel, saved_via, liked
      )
      SELECT to_json(ARRAY(SELECT page FROM page)) AS page,
        to_json(ARRAY(SELECT match_groups FROM match_groups)) AS groups`,
    UNPREPARED,
  );
  return ranking ?? { page: [], groups: [] };
}
