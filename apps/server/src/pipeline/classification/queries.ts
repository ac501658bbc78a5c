import sql, { raw } from 'sql-template-tag';
import type { Queryable, Transaction } from '../../db/database';
import { formatVector } from '../../search/formatVector';
import type { PipelineItem } from '../queries';
import {
  NEIGHBOR_COUNT,
  type CandidateCategory,
  type Neighbor,
} from './classifier';

// These keep the cost independent of the number of items.
const RECENT_MEMBER_COUNT = 30;
const MAX_NEIGHBOR_CATEGORY_COUNT = 5;
// Keeps the classifier's own mistakes from attracting more of their kind.
const AUTOMATIC_MEMBER_WEIGHT = 0.7;

/** With a parameter as its LIMIT, PostgreSQL would plan the statement at every call. */
const formatLimit = (rowCount: number) => raw(`LIMIT ${rowCount}`);

export function listCandidateCategories(
  queryable: Queryable,
  spaceId: string,
): Promise<CandidateCategory[]> {
  return queryable.queryRows(sql`
    SELECT id, parent_id, name, system_key FROM categories
    WHERE space_id = ${spaceId} ORDER BY sequence_number`);
}

/** Items that merely fell back to Videos or Other say nothing about those categories. */
const SELECT_RECENT_MEMBERS = sql`
  (
    SELECT id, title, tags, categorized_by FROM items
    WHERE category_id = categories.id AND categorized_by = 'user'
    ORDER BY saved_at DESC ${formatLimit(RECENT_MEMBER_COUNT)}
  ) UNION (
    SELECT id, title, tags, categorized_by FROM items
    WHERE category_id = categories.id AND coalesce(system_key, '') NOT IN ('videos', 'other')
    ORDER BY saved_at DESC ${formatLimit(RECENT_MEMBER_COUNT)}
  )`;

/** Returns the nearest members of the categories whose members are nearest to `embedding`. */
export function listNeighbors(
  queryable: Queryable,
  { id, spaceId }: PipelineItem,
  { modelId, embedding }: { modelId: string; embedding: Float32Array },
): Promise<Neighbor[]> {
  // OFFSET 0 keeps the subquery from being inlined, which would read each embedding twice.
  return queryable.queryRows(sql`
    SELECT category_id, weight, similarity, title, tags, embedding::text::json
    FROM (
      SELECT categories.id AS category_id, neighbors.*
      FROM categories
      CROSS JOIN LATERAL (
        SELECT * FROM (
          SELECT title, tags, embedding,
            inner_product(embedding, ${formatVector(embedding)}::halfvec) AS similarity,
            CASE categorized_by WHEN 'user' THEN 1 ELSE ${AUTOMATIC_MEMBER_WEIGHT}::real END AS weight
          FROM (${SELECT_RECENT_MEMBERS}) AS members
          JOIN item_embeddings ON item_id = members.id AND chunk_index = 0 AND model_id = ${modelId}
          WHERE members.id <> ${id}
          OFFSET 0
        ) AS scored_members
        ORDER BY similarity * weight DESC ${formatLimit(NEIGHBOR_COUNT)}
      ) AS neighbors
      WHERE categories.space_id = ${spaceId}
      ORDER BY sum(similarity * weight) OVER (PARTITION BY categories.id) DESC
      ${formatLimit(MAX_NEIGHBOR_CATEGORY_COUNT * NEIGHBOR_COUNT)}
    ) AS nearest_neighbors`);
}

export interface CategoryChoice {
  categoryId?: string;
  categorizedBy: 'rule' | 'classifier';
}

/**
 * Without a `categoryId` that still exists, a video goes to Videos and anything
 * else to Other. An item that a user has moved stays. The caller holds the Space's lock.
 */
export async function assignCategory(
  transaction: Transaction,
  { id, spaceId }: PipelineItem,
  { categoryId, categorizedBy }: CategoryChoice,
): Promise<void> {
  const selectCategory = sql`SELECT id FROM categories WHERE space_id = ${spaceId}`;
  await transaction.execute(sql`
    UPDATE items SET
      categorized_by = ${categorizedBy},
      category_id = coalesce(
        (${selectCategory} AND id = ${categoryId}),
        (${selectCategory} AND system_key = 'videos'
          AND (items.is_video OR items.source IN ('youtube', 'tiktok'))),
        (${selectCategory} AND system_key = 'other')
      )
    WHERE id = ${id} AND space_id = ${spaceId} AND categorized_by IS DISTINCT FROM 'user'`);
}
