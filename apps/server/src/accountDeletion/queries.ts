import sql from 'sql-template-tag';
import type { UserRecord } from '../account/user';
import type { Transaction } from '../db/database';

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
