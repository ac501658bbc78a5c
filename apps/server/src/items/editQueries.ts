import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';

export interface ItemTextEdit {
  title?: string;
  body?: string;
  tags?: string[];
}

/** `derivedNoteTitle` applies only to a note whose title no user has set. */
export async function updateItemText(
  queryable: Queryable,
  itemId: string,
  {
    title,
    body,
    tags,
    derivedNoteTitle,
  }: ItemTextEdit & { derivedNoteTitle?: string },
): Promise<void> {
  await queryable.execute(sql`
    UPDATE items SET
      title = coalesce(${title}, CASE WHEN kind = 'note' AND NOT has_user_title THEN ${derivedNoteTitle} END, title),
      has_user_title = has_user_title OR ${title !== undefined},
      tags = coalesce(${tags}, tags),
      has_user_tags = has_user_tags OR ${tags !== undefined},
      body = nullif(coalesce(${body}, body), ''),
      edit_count = edit_count + 1
    WHERE id = ${itemId}`);
}

export async function setItemLike(
  queryable: Queryable,
  { userId, itemId, liked }: { userId: string; itemId: string; liked: boolean },
): Promise<void> {
  await queryable.execute(
    liked
      ? sql`INSERT INTO item_likes (user_id, item_id) VALUES (${userId}, ${itemId}) ON CONFLICT DO NOTHING`
      : sql`DELETE FROM item_likes WHERE user_id = ${userId} AND item_id = ${itemId}`,
  );
}

export async function markItemProcessing(
  queryable: Queryable,
  itemId: string,
): Promise<void> {
  await queryable.execute(
    sql`UPDATE items SET status = 'processing' WHERE id = ${itemId}`,
  );
}

export async function deleteItemRow(
  queryable: Queryable,
  itemId: string,
): Promise<void> {
  await queryable.execute(sql`DELETE FROM items WHERE id = ${itemId}`);
}
