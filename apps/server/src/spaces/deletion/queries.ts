import sql, { empty } from 'sql-template-tag';
import { lockSpaceCategories } from '../../categories/queries';
import type { Transaction } from '../../db/database';
import { tryDeleteRowBatch } from './tryDeleteRowBatch';

// An item takes its search index with it, and its Space is locked meanwhile.
export const ITEM_BATCH_SIZE = 200;

/** Like `deleteMember`, this also deletes each member's share links, reminders and routing rules. */
export async function deleteMembersAndInvites(
  transaction: Transaction,
  spaceId: string,
): Promise<void> {
  await transaction.execute(
    sql`DELETE FROM space_members WHERE space_id = ${spaceId}`,
  );
  await transaction.execute(
    sql`DELETE FROM invites WHERE space_id = ${spaceId}`,
  );
}

/** With `creatorId`, deletes only that user's items. Returns false if none was left. */
export async function tryDeleteItemBatch(
  transaction: Transaction,
  { spaceId, creatorId }: { spaceId: string; creatorId?: string },
): Promise<boolean> {
  await lockSpaceCategories(transaction, spaceId);
  const rowCount = await transaction.execute(sql`
    DELETE FROM items WHERE id = ANY (ARRAY(
      SELECT id FROM items
      WHERE space_id = ${spaceId} ${creatorId ? sql`AND creator_id = ${creatorId}` : empty}
      LIMIT ${ITEM_BATCH_SIZE}
    ))`);
  return rowCount > 0;
}

export function tryDeleteVocabularyBatch(
  transaction: Transaction,
  spaceId: string,
): Promise<boolean> {
  return tryDeleteRowBatch(
    transaction,
    sql`space_words`,
    sql`space_id = ${spaceId}`,
  );
}

export async function deleteSpaceRow(
  transaction: Transaction,
  spaceId: string,
): Promise<void> {
  await transaction.execute(sql`DELETE FROM spaces WHERE id = ${spaceId}`);
}
