import type { Item, ItemStatus, ItemSummary } from '@tuckaway/contract';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Queryable, Transaction } from '../db/database';
import { CAN_EDIT_ITEM, joinItemMembership } from '../spaces/access';

// The ref in thumbnail_path changes with the image, so clients can cache by path.
const SUMMARY_COLUMNS = sql`
  items.id, items.space_id, items.creator_id, items.category_id,
  categories.name AS category_name, categories.icon AS category_icon,
  items.kind, items.title, items.url, items.tags, items.source, items.saved_via,
  items.agent_channel, items.status, items.saved_at, items.updated_at,
  '/v1/items/' || items.id || '/thumbnail?v=' || items.thumbnail_ref AS thumbnail_path,
  item_likes.item_id IS NOT NULL AS liked,
  ${CAN_EDIT_ITEM} AS can_edit`;

const DETAIL_COLUMNS = sql`
  ${SUMMARY_COLUMNS},
  items.body, items.description, items.page_text, items.ocr_text, items.summary,
  items.is_summarizable, items.is_unreadable, items.categorized_by,
  items.file_ref, items.file_name, items.file_mime_type, items.file_size`;

function joinItemRelations(userId: string): Sql {
  return sql`
    ${joinItemMembership(userId)}
    LEFT JOIN categories ON categories.id = items.category_id
    LEFT JOIN item_likes ON item_likes.item_id = items.id AND item_likes.user_id = ${userId}`;
}

/** Selects the rows of `source`, which has the columns of `items`, as `userId` sees them. */
export function selectItemDetails(source: Sql, userId: string): Sql {
  return sql`SELECT ${DETAIL_COLUMNS} FROM ${source} AS items ${joinItemRelations(userId)}`;
}

/** Returns the item as `userId` sees it, or nothing without access. */
export function findItem(
  queryable: Queryable,
  userId: string,
  itemId: string,
): Promise<Item | undefined> {
  return queryable.queryFirstRow(sql`
    ${selectItemDetails(sql`items`, userId)} WHERE items.id = ${itemId}`);
}

export async function lockItem(
  transaction: Transaction,
  itemId: string,
): Promise<void> {
  await transaction.execute(
    sql`SELECT FROM items WHERE id = ${itemId} FOR NO KEY UPDATE`,
  );
}

/** Returns the accessible items among `itemIds`, in that order. */
export function listItemsById(
  queryable: Queryable,
  userId: string,
  itemIds: string[],
): Promise<ItemSummary[]> {
  return queryable.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS}
    FROM unnest(${itemIds}::uuid[]) WITH ORDINALITY AS requested (id, position)
    JOIN items ON items.id = requested.id
    ${joinItemRelations(userId)}
    ORDER BY requested.position`);
}

/** A prepared statement can use `items_unready_index` only if it repeats the index's condition. */
function matchStatus(status: ItemStatus): Sql {
  return status === 'ready'
    ? sql`status = 'ready'`
    : sql`status <> 'ready' AND status = ${status}`;
}

interface ItemPageFilter {
  userId: string;
  spaceId?: string;
  categoryId?: string;
  status?: ItemStatus;
  before?: { savedAt: string; id: string };
  limit: number;
}

/**
 * Reads one page from each Space or category through its index, and merges the
 * pages. The cost is thus independent of the number of items.
 */
export function listItemPage(
  queryable: Queryable,
  { userId, spaceId, categoryId, status, before, limit }: ItemPageFilter,
): Promise<ItemSummary[]> {
  // With a parameter as its LIMIT, PostgreSQL would plan the statement at every call.
  const rowLimit = raw(limit.toFixed());
  const spaceIds = sql`
    SELECT space_id FROM space_members
    WHERE user_id = ${userId} ${spaceId ? sql`AND space_id = ${spaceId}` : empty}`;
  const categoryIds = sql`
    SELECT id FROM categories WHERE space_id IN (${spaceIds}) AND ${categoryId} IN (id, parent_id)`;

  return queryable.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS}
    FROM (${categoryId ? categoryIds : spaceIds}) AS scope (id)
    CROSS JOIN LATERAL (
      SELECT * FROM items
      WHERE ${categoryId ? sql`category_id` : sql`space_id`} = scope.id
        ${status ? sql`AND ${matchStatus(status)}` : empty}
        ${before ? sql`AND (saved_at, id) < (${before.savedAt}, ${before.id})` : empty}
      ORDER BY saved_at DESC, id DESC
      LIMIT ${rowLimit}
    ) AS items
    ${joinItemRelations(userId)}
    ORDER BY items.saved_at DESC, items.id DESC
    LIMIT ${rowLimit}`);
}

export function findThumbnailRef(
  queryable: Queryable,
  userId: string,
  itemId: string,
): Promise<{ thumbnailRef: string } | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT thumbnail_ref FROM items ${joinItemMembership(userId)}
    WHERE items.id = ${itemId} AND thumbnail_ref IS NOT NULL`);
}
