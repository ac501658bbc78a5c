import { createHmac, randomUUID } from 'node:crypto';
import {
  buildWebLink,
  INVITE_LIFETIME_DAYS,
  MAX_LIVE_INVITES_PER_SPACE,
  type Invite,
} from '@tuckaway/contract';
import { deriveKey, hashText } from '../../crypto/secrets';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { addDuration } from '../../time/addDuration';
import type { Clock } from '../../time/clock';
import {
  assertCanManageSpace,
  requireManagedSpace,
  requireSpace,
} from '../access';
import {
  insertInvite,
  listLiveInvites,
  markInviteRevoked,
  type InviteRow,
} from './queries';

// 128 bits. Hexadecimal, because chats drop a trailing "-" or "_" from a link.
const TOKEN_LENGTH = 32;

interface InviteConfig {
  publicUrl: string;
  encryptionKey: Buffer;
}

export interface InviteDependencies {
  config: InviteConfig;
  database: Database;
  clock: Clock;
}

interface SpaceScope {
  userId: string;
  spaceId: string;
}

/** The token derives from the random id, so the owner can copy it again although only its hash is stored. */
function deriveToken(
  { encryptionKey }: InviteConfig,
  inviteId: string,
): string {
  return createHmac('sha256', deriveKey(encryptionKey, 'invites'))
    .update(inviteId)
    .digest('hex')
    .slice(0, TOKEN_LENGTH);
}

function describeInvite(config: InviteConfig, row: InviteRow): Invite {
  const token = deriveToken(config, row.id);
  return {
    ...row,
    token,
    url: buildWebLink(config.publicUrl, 'invite', token),
  };
}

export function createInvite(
  { config, database, clock }: InviteDependencies,
  { userId, spaceId }: SpaceScope,
): Promise<Invite> {
  const now = clock.getCurrentTime();
  return database.runTransaction(async transaction => {
    await requireManagedSpace(transaction, userId, spaceId);
    const liveInvites = await listLiveInvites(transaction, spaceId, now);
    if (liveInvites.length >= MAX_LIVE_INVITES_PER_SPACE) {
      throw new ApiError(
        'conflict',
        `A Space can have ${MAX_LIVE_INVITES_PER_SPACE} invite links at a time. Revoke one first.`,
      );
    }

    const id = randomUUID();
    const row = await insertInvite(transaction, {
      id,
      spaceId,
      tokenHash: hashText(deriveToken(config, id)),
      createdAt: now,
      expiresAt: addDuration(now, { days: INVITE_LIFETIME_DAYS }),
    });
    return describeInvite(config, row);
  });
}

export async function listInvites(
  { config, database, clock }: InviteDependencies,
  { userId, spaceId }: SpaceScope,
): Promise<Invite[]> {
  assertCanManageSpace(await requireSpace(database, userId, spaceId));
  const rows = await listLiveInvites(database, spaceId, clock.getCurrentTime());
  return rows.map(row => describeInvite(config, row));
}

export function revokeInvite(
  { database }: InviteDependencies,
  { userId, spaceId, inviteId }: SpaceScope & { inviteId: string },
): Promise<void> {
  return database.runTransaction(async transaction => {
    await requireManagedSpace(transaction, userId, spaceId);
    const invite = await markInviteRevoked(transaction, { spaceId, inviteId });
    if (!invite) throw new ApiError('not_found', "This invite doesn't exist.");
  });
}
