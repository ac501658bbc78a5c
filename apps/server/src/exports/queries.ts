import type { ExportSummary } from '@tuckaway/contract';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Queryable } from '../db/database';
import type { UploadedFile } from '../http/receiveUpload';
import { joinItemMembership } from '../spaces/access';
import type {
  ExportedCategory,
  ExportedItem,
  ExportedSpace,
} from './exportFormat';

const MAX_PAGE_ROW_COUNT = 500;
const MAX_PAGE_BYTES = 2_000_000;

export interface ItemCursor {
  id: string;
  savedAt: string;
}

export function countExportedItems(
  queryable: Queryable,
  userId: string,
): Promise<Omit<ExportSummary, 'fileName'>> {
  return queryable.queryOneRow(sql`
    SELECT count(*) AS item_count, count(file_ref) AS file_count,
      coalesce(sum(file_size), 0)::bigint AS file_byte_count
    FROM items ${joinItemMembership(userId)}
    WHERE creator_id = ${userId}`);
}

/** Returns the Spaces that the user owns or has saved to. */
export function listExportedSpaces(
  queryable: Queryable,
  userId: string,
): Promise<Omit<ExportedSpace, 'categories'>[]> {
  return queryable.queryRows(sql`
    SELECT id, name, is_personal
    FROM spaces JOIN space_members ON space_id = spaces.id AND user_id = ${userId}
    WHERE role = 'owner'
      OR EXISTS (SELECT FROM items WHERE items.space_id = spaces.id AND creator_id = ${userId})
    ORDER BY is_personal DESC, joined_at`);
}

export function listExportedCategories(
  queryable: Queryable,
  spaceId: string,
): Promise<ExportedCategory[]> {
  return queryable.queryRows(sql`
    SELECT id, parent_id, name, icon, created_by, system_key FROM categories
    WHERE space_id = ${spaceId} ORDER BY sequence_number`);
}

/** Selects the next items, oldest first. A page ends early once it holds `MAX_PAGE_BYTES` of text. */
function selectItemPage({
  columns,
  condition,
  after,
}: {
  columns: Sql;
  condition: Sql;
  after?: ItemCursor;
}): Sql {
  return sql`
    SELECT ${columns}
    FROM (
      SELECT *, sum(
        coalesce(octet_length(body), 0) + coalesce(octet_length(page_text), 0) + coalesce(octet_length(ocr_text), 0)
      ) OVER (ORDER BY saved_at, id ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS preceding_byte_count
      FROM items
      WHERE ${condition} ${after ? sql`AND (saved_at, id) > (${after.savedAt}, ${after.id})` : empty}
      ORDER BY saved_at, id
      LIMIT ${MAX_PAGE_ROW_COUNT}
    ) AS items
    WHERE coalesce(preceding_byte_count, 0) < ${MAX_PAGE_BYTES}
    ORDER BY saved_at, id`;
}

export interface ItemRow extends Omit<ExportedItem, 'file'> {
  file: UploadedFile | null;
}

export function listItemRows(
  queryable: Queryable,
  {
    userId,
    spaceId,
    after,
  }: { userId: string; spaceId: string; after?: ItemCursor },
): Promise<ItemRow[]> {
  const columns = sql`
    id, space_id, category_id, categorized_by, kind, status,
    title, has_user_title, has_extracted_title, url, tags, has_user_tags,
    (SELECT count(*) > 0 FROM item_likes WHERE user_id = ${userId} AND item_id = items.id) AS liked,
    saved_at, source, saved_via, agent_channel, is_unreadable, is_video, preview_image_url,
    body, description, summary, page_text, ocr_text,
    CASE WHEN file_ref IS NOT NULL THEN json_build_object(
      'ref', file_ref, 'hash', file_hash, 'size', file_size,
      'name', coalesce(file_name, ''), 'mimeType', coalesce(file_mime_type, '')
    ) END AS file`;
  const condition = sql`space_id = ${spaceId} AND creator_id = ${userId}`;
  return queryable.queryRows(selectItemPage({ columns, condition, after }), {
    isPrepared: false,
  });
}

interface BookmarkRow
  extends ItemCursor, Pick<ExportedItem, 'url' | 'title' | 'tags' | 'body'> {
  savedAtSeconds: number;
}

export interface BookmarkFilter {
  userId: string;
  spaceId: string;
  /** `null` selects the links that have no category yet. */
  categoryId: string | null;
}

export function listBookmarkRows(
  queryable: Queryable,
  { userId, spaceId, categoryId }: BookmarkFilter,
  after?: ItemCursor,
): Promise<BookmarkRow[]> {
  const columns = sql`
    id, saved_at, url, title, tags, body, floor(extract(epoch FROM saved_at))::bigint AS saved_at_seconds`;
  const condition = sql`
    kind = 'link' AND creator_id = ${userId}
    AND ${categoryId ? sql`category_id = ${categoryId}` : sql`space_id = ${spaceId} AND category_id IS NULL`}`;
  return queryable.queryRows(selectItemPage({ columns, condition, after }), {
    isPrepared: false,
  });
}

export async function hasItemFile(
  queryable: Queryable,
  { itemId, fileRef }: { itemId: string; fileRef: string },
): Promise<boolean> {
  const rowCount = await queryable.execute(
    sql`SELECT FROM items WHERE id = ${itemId} AND file_ref = ${fileRef}`,
  );
  return rowCount > 0;
}
