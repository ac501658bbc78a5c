import type { Channel } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database';

export interface LinkCodeRecord {
  codeHash: string;
  userId: string;
  channel: Channel;
  expiresAt: string;
}

export async function insertLinkCode(
  queryable: Queryable,
  { codeHash, userId, channel, expiresAt }: LinkCodeRecord,
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO channel_link_codes (code_hash, user_id, channel, expires_at)
    VALUES (${codeHash}, ${userId}, ${channel}, ${expiresAt})`);
}

export function findLinkCode(
  queryable: Queryable,
  codeHash: string,
): Promise<LinkCodeRecord | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT code_hash, user_id, channel, expires_at
    FROM channel_link_codes JOIN users ON users.id = user_id AND users.deleted_at IS NULL
    WHERE code_hash = ${codeHash}`);
}

/** Returns false if the code has been used before. */
export async function tryConsumeLinkCode(
  queryable: Queryable,
  codeHash: string,
): Promise<boolean> {
  const updatedCount = await queryable.execute(sql`
    UPDATE channel_link_codes SET is_used = true WHERE code_hash = ${codeHash} AND NOT is_used`);
  return updatedCount > 0;
}
