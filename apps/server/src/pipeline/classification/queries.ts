import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../../db/database';
import { formatVector } from '../../search/formatVector';
import type { PipelineItem } from '../queries';
import { NEIGHBOR_COUNT, type CandidateCategory } from './classifier';

// Keeps the cost independent of a category's size.
const RECENT_MEMBER_COUNT = 50;

export function listCandidateCategories(
  queryable: Queryable,
  {
    spaceId,
    modelId,
    embedding,
  }: { spaceId: string; modelId: string; embedding?: Float32Array },
): Promise<CandidateCategory[]> {
  const vector = embedding && formatVector(embedding);
  return queryable.queryRows(sql`
    SELECT id, parent_id, name, system_key, (
      SELECT coalesce(json_agg(neighbors), '[]') FROM (
        SELECT tags, coalesce(inner_product(embedding, ${vector}::halfvec), 0) AS similarity
        FROM (
          SELECT id, tags FROM items WHERE category_id = categories.id AND categorized_by = 'user'
          ORDER BY saved_at DESC LIMIT ${RECENT_MEMBER_COUNT}
        ) AS members
        JOIN item_embeddings ON item_id = members.id AND chunk_index = 0 AND model_id = ${modelId}
        ORDER BY similarity DESC LIMIT ${NEIGHBOR_COUNT}
      ) AS neighbors
    ) AS neighbors
    FROM categories
    WHERE space_id = ${spaceId}
    ORDER BY sequence_number`);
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
