import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database';

/** Whether the Space has an item with the same file, or with the same URL before or after redirects. */
export async function hasDuplicateInSpace(
  queryable: Queryable,
  itemId: string,
  spaceId: string,
): Promise<boolean> {
  const duplicate = await queryable.queryFirstRow<{ id: string }>(sql`
    SELECT other.id FROM items AS moved JOIN items AS other ON other.space_id = ${spaceId}
    WHERE moved.id = ${itemId} AND (
      other.file_hash = moved.file_hash
      OR other.url_hash IN (moved.url_hash, moved.resolved_url_hash)
      OR other.resolved_url_hash IN (moved.url_hash, moved.resolved_url_hash)
    )
    LIMIT 1`);
  return duplicate !== undefined;
}

/** Triggers delete the share links and reminders of users who are not members of the new Space. */
export async function updateItemSpace(
  queryable: Queryable,
  itemId: string,
  spaceId: string,
): Promise<void> {
  await queryable.execute(sql`
    UPDATE items SET
      space_id = ${spaceId},
      categorized_by = 'classifier',
      category_id = (SELECT id FROM categories WHERE space_id = ${spaceId} AND system_key = 'other')
    WHERE id = ${itemId}`);
}
