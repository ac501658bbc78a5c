import sql from 'sql-template-tag';
import type { UserRecord } from '../account/user';
import type { Transaction } from '../db/database';

/**
 * Locks, in id order, each Space in which the deletion changes rows. That
 * includes a former Space that has a share link to one of the user's items.
 */
export async function lockAffectedSpaces(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.execute(sql`
    SELECT FROM spaces WHERE id IN (
      SELECT space_id FROM space_members WHERE user_id = ${userId}
      UNION
      SELECT space_id FROM items JOIN share_links ON share_links.item_id = items.id
      WHERE items.creator_id = ${userId}
    )
    ORDER BY id FOR NO KEY UPDATE`);
}

export async function markUserDeleted(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE users SET deleted_at = ${now}, email = NULL WHERE id = ${userId}`,
  );
}

export async function deleteCredentials(
  transaction: Transaction,
  { id, email }: UserRecord,
): Promise<void> {
  const statements = [
    sql`DELETE FROM sessions WHERE user_id = ${id}`,
    sql`DELETE FROM email_codes WHERE email = ${email}`,
    sql`DELETE FROM pairing_codes WHERE user_id = ${id}`,
    sql`DELETE FROM channel_link_codes WHERE user_id = ${id}`,
    sql`DELETE FROM channel_links WHERE user_id = ${id}`,
  ];
  for (const statement of statements) await transaction.execute(statement);
}

/** Includes the links that other members of a Space have made. */
export async function deleteShareLinksToItems(
  transaction: Transaction,
  creatorId: string,
): Promise<void> {
  await transaction.execute(sql`
    DELETE FROM share_links USING items
    WHERE items.id = share_links.item_id AND items.creator_id = ${creatorId}`);
}
