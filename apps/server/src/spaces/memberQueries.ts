import type { SpaceMember } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../db/database';

type MemberKey = Pick<SpaceMember, 'spaceId' | 'userId'>;

/** The owner is first, then the editors, oldest first. */
export function listMembers(
  queryable: Queryable,
  spaceId: string,
): Promise<SpaceMember[]> {
  return queryable.queryRows(sql`
    SELECT space_id, user_id, email, role, joined_at
    FROM space_members JOIN users ON users.id = user_id
    WHERE space_id = ${spaceId}
    ORDER BY role = 'owner' DESC, joined_at, user_id`);
}

/** Triggers and foreign keys delete the member's share links, reminders and routing rules in the Space. */
export async function deleteMember(
  queryable: Queryable,
  { spaceId, userId }: MemberKey,
): Promise<void> {
  await queryable.execute(
    sql`DELETE FROM space_members WHERE space_id = ${spaceId} AND user_id = ${userId}`,
  );
}

export async function setOwner(
  transaction: Transaction,
  { spaceId, userId }: MemberKey,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE spaces SET owner_id = ${userId} WHERE id = ${spaceId}`,
  );
  await transaction.execute(sql`
    UPDATE space_members SET role = 'owner' WHERE space_id = ${spaceId} AND user_id = ${userId}`);
}
