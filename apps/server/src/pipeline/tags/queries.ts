import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import type { PipelineItem } from '../queries';

// Keeps the cost independent of the Space's size.
const RECENT_ITEM_COUNT = 1000;
const MAX_SPACE_TAG_COUNT = 500;

/** Returns the tags of the Space's other recent items: users' own first, then the most frequent. */
export async function listSpaceTags(
  queryable: Queryable,
  { id, spaceId }: PipelineItem,
): Promise<string[]> {
  const rows = await queryable.queryRows<{ tag: string }>(sql`
    SELECT tag
    FROM (
      SELECT unnest(tags) AS tag, has_user_tags FROM (
        SELECT tags, has_user_tags FROM items WHERE space_id = ${spaceId} AND id <> ${id}
        ORDER BY saved_at DESC LIMIT ${RECENT_ITEM_COUNT}
      ) AS recent_items
    ) AS recent_tags
    GROUP BY tag
    ORDER BY bool_or(has_user_tags) DESC, count(*) DESC, tag
    LIMIT ${MAX_SPACE_TAG_COUNT}`);
  return rows.map(({ tag }) => tag);
}

/** Returns the item if its tags changed. Tags that a user has set never change. */
export function setGeneratedTags(
  queryable: Queryable,
  itemId: string,
  tags: string[],
): Promise<Pick<PipelineItem, 'id' | 'spaceId' | 'tags'> | undefined> {
  return queryable.queryFirstRow(sql`
    UPDATE items SET tags = ${tags}
    WHERE id = ${itemId} AND NOT has_user_tags AND tags <> ${tags}
    RETURNING id, space_id, tags`);
}
