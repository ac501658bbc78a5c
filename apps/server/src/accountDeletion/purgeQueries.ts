import sql, { type Sql } from 'sql-template-tag';
import type { Transaction } from '../db/database';

// An item takes its search index with it, and its Space is locked meanwhile.
export const ITEM_BATCH_SIZE = 200;
const ROW_BATCH_SIZE = 10_000;

function selectOwnedSpaceIds(userId: string): Sql {
  return sql`SELECT id FROM spaces WHERE owner_id = ${userId}`;
}

/**
 * Deletes items from one Space: any item if the user still owns the Space, else
 * only the user's own. Returns false when no Space has such an item.
 */
export async function tryDeleteItemBatch(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  const space = await transaction.queryFirstRow<{
    id: string;
    isOwned: boolean;
  }>(sql`
    SELECT id, owner_id = ${userId} AS is_owned FROM spaces
    WHERE id = (
      SELECT space_id FROM items WHERE creator_id = ${userId}
      UNION ALL
      SELECT space_id FROM items WHERE space_id IN (${selectOwnedSpaceIds(userId)})
      LIMIT 1
    )
    FOR NO KEY UPDATE`);
  if (!space) return false;

  await transaction.execute(sql`
    DELETE FROM items WHERE id IN (
      SELECT id FROM items
      WHERE space_id = ${space.id} AND (${space.isOwned} OR creator_id = ${userId})
      LIMIT ${ITEM_BATCH_SIZE}
    )`);
  return true;
}

async function tryDeleteRowBatch(
  transaction: Transaction,
  table: Sql,
  condition: Sql,
): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    DELETE FROM ${table}
    WHERE ctid = ANY (ARRAY(SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${ROW_BATCH_SIZE}))`);
  return rowCount > 0;
}

export function tryDeleteSaveRequestBatch(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  return tryDeleteRowBatch(
    transaction,
    sql`save_requests`,
    sql`user_id = ${userId}`,
  );
}

export function tryDeleteVocabularyBatch(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  return tryDeleteRowBatch(
    transaction,
    sql`space_words`,
    sql`space_id IN (${selectOwnedSpaceIds(userId)})`,
  );
}

/** Foreign keys delete the rest, including the Spaces that the user still owns. */
export async function deleteUserRow(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.execute(sql`DELETE FROM users WHERE id = ${userId}`);
}
