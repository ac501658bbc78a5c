import type { Invite } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../../db/database';
import { addDuration } from '../../time/addDuration';

// While its row exists, a link can say that it has expired.
const EXPIRED_INVITE_RETENTION_DAYS = 30;

export type InviteRow = Omit<Invite, 'token' | 'url'>;

interface NewInvite {
  id: string;
  spaceId: string;
  tokenHash: string;
  createdAt: Date;
  expiresAt: Date;
}

export function insertInvite(
  queryable: Queryable,
  invite: NewInvite,
): Promise<InviteRow> {
  return queryable.queryOneRow(sql`
    INSERT INTO invites (id, space_id, token_hash, created_at, expires_at)
    VALUES (${invite.id}, ${invite.spaceId}, ${invite.tokenHash}, ${invite.createdAt}, ${invite.expiresAt})
    RETURNING id, space_id, created_at, expires_at`);
}

export function listLiveInvites(
  queryable: Queryable,
  spaceId: string,
  now: Date,
): Promise<InviteRow[]> {
  return queryable.queryRows(sql`
    SELECT id, space_id, created_at, expires_at FROM invites
    WHERE space_id = ${spaceId} AND NOT is_revoked AND expires_at > ${now}
    ORDER BY created_at DESC, id`);
}

/** Returns nothing if the Space has no such invite. */
export function markInviteRevoked(
  queryable: Queryable,
  { spaceId, inviteId }: { spaceId: string; inviteId: string },
): Promise<{ id: string } | undefined> {
  return queryable.queryFirstRow(sql`
    UPDATE invites SET is_revoked = true WHERE id = ${inviteId} AND space_id = ${spaceId} RETURNING id`);
}

export async function revokeAllInvites(
  queryable: Queryable,
  spaceId: string,
): Promise<void> {
  await queryable.execute(
    sql`UPDATE invites SET is_revoked = true WHERE space_id = ${spaceId} AND NOT is_revoked`,
  );
}

export async function deleteExpiredInvites(
  queryable: Queryable,
  now: Date,
): Promise<void> {
  const cutoff = addDuration(now, { days: -EXPIRED_INVITE_RETENTION_DAYS });
  await queryable.execute(
    sql`DELETE FROM invites WHERE expires_at < ${cutoff}`,
  );
}

export interface InviteDetails {
  spaceId: string;
  spaceName: string;
  ownerEmail: string | null;
  memberIds: string[];
  expiresAt: string;
  isRevoked: boolean;
}

export function findInviteDetails(
  queryable: Queryable,
  tokenHash: string,
): Promise<InviteDetails | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT spaces.id AS space_id, spaces.name AS space_name, users.email AS owner_email,
      ARRAY(SELECT user_id::text FROM space_members WHERE space_id = spaces.id) AS member_ids,
      invites.expires_at, invites.is_revoked
    FROM invites
    JOIN spaces ON spaces.id = invites.space_id
    JOIN users ON users.id = spaces.owner_id
    WHERE invites.token_hash = ${tokenHash}`);
}

export async function lockSpaceOfInvite(
  transaction: Transaction,
  tokenHash: string,
): Promise<void> {
  await transaction.execute(sql`
    SELECT FROM spaces WHERE id = (SELECT space_id FROM invites WHERE token_hash = ${tokenHash})
    FOR NO KEY UPDATE`);
}
