import { getDisplayName, type InvitePreview } from '@tuckaway/contract';
import { hashText } from '../../crypto/secrets';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { findInviteDetails, type InviteDetails } from './queries';

function assertInviteIsLive(invite: InviteDetails, now: Date): void {
  if (new Date(invite.expiresAt) <= now) {
    throw new ApiError(
      'gone',
      'This invite has expired. Ask the owner of the Space for a new link.',
    );
  }
  if (invite.isRevoked) {
    throw new ApiError(
      'gone',
      'This invite was revoked. Ask the owner of the Space for a new link.',
    );
  }
}

/**
 * Throws `gone` for an expired or revoked invite, except to a member, for whom
 * an old link still leads to the Space. The web page has no `userId`.
 */
export async function previewInvite(
  queryable: Queryable,
  { token, userId, now }: { token: string; userId?: string; now: Date },
): Promise<InvitePreview> {
  const invite = await findInviteDetails(queryable, hashText(token));
  if (!invite) {
    throw new ApiError(
      'not_found',
      'This invite link is incomplete or too old, or its Space was deleted.',
    );
  }
  const isMember = userId !== undefined && invite.memberIds.includes(userId);
  if (!isMember) assertInviteIsLive(invite, now);

  return {
    spaceId: invite.spaceId,
    spaceName: invite.spaceName,
    ownerName: getDisplayName(invite.ownerEmail),
    memberCount: invite.memberIds.length,
    isMember,
  };
}
