import type { IdentityProvider } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../db/database';

export interface Identity {
  provider: IdentityProvider;
  subject: string;
  provenEmail: string | null;
  encryptedGrant: string | null;
}

/** Serializes the sign-ins of one identity, which may have no row yet. */
export async function lockIdentity(
  transaction: Transaction,
  { provider, subject }: Identity,
): Promise<void> {
  const lockKey = `identity:${provider}:${subject}`;
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`,
  );
}

export async function findLinkedUserId(
  queryable: Queryable,
  { provider, subject }: Identity,
): Promise<string | undefined> {
  const row = await queryable.queryFirstRow<{ userId: string }>(sql`
    SELECT user_id FROM identities WHERE provider = ${provider} AND subject = ${subject}`);
  return row?.userId;
}

export async function upsertIdentity(
  queryable: Queryable,
  userId: string,
  { provider, subject, encryptedGrant }: Identity,
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO identities (provider, subject, user_id, encrypted_grant)
    VALUES (${provider}, ${subject}, ${userId}, ${encryptedGrant})
    ON CONFLICT (provider, subject) DO UPDATE
    SET user_id = excluded.user_id, encrypted_grant = excluded.encrypted_grant`);
}

export function deleteIdentities(
  queryable: Queryable,
  userId: string,
): Promise<Pick<Identity, 'encryptedGrant'>[]> {
  return queryable.queryRows(
    sql`DELETE FROM identities WHERE user_id = ${userId} RETURNING encrypted_grant`,
  );
}
