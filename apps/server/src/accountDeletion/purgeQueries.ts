import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../db/database';
import { tryDeleteRowBatch } from '../spaces/deletion/tryDeleteRowBatch';

/** Returns a Space that the user still owns, else one that has an item of theirs. */
export function findUnpurgedSpace(
  queryable: Queryable,
  userId: string,
): Promise<{ spaceId: string; isOwned: boolean } | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT id AS space_id, true AS is_owned FROM spaces WHERE owner_id = ${userId}
    UNION ALL
    SELECT space_id, false FROM items WHERE creator_id = ${userId}
    LIMIT 1`);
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

/** Foreign keys delete the user's remaining rows. */
export async function deleteUserRow(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.execute(sql`DELETE FROM users WHERE id = ${userId}`);
}
