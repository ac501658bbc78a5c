import { MAX_MEMBERS_PER_SPACE, type Space } from '@tuckaway/contract';
import { hashText } from '../../crypto/secrets';
import type { Transaction } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { requireSpace } from '../access';
import { assertBelowSpaceLimit } from '../assertBelowSpaceLimit';
import { insertMember } from '../queries';
import { previewInvite } from './previewInvite';
import { lockSpaceOfInvite } from './queries';

/** Adds the user as an editor. For an existing member it changes nothing. */
export async function acceptInvite(
  transaction: Transaction,
  { token, userId, now }: { token: string; userId: string; now: Date },
): Promise<Space> {
  await lockSpaceOfInvite(transaction, hashText(token));
  const { spaceId, memberCount, isMember } = await previewInvite(transaction, {
    token,
    userId,
    now,
  });

  if (!isMember) {
    if (memberCount >= MAX_MEMBERS_PER_SPACE) {
      throw new ApiError(
        'conflict',
        `This Space is full: it has ${MAX_MEMBERS_PER_SPACE} members.`,
      );
    }
    await assertBelowSpaceLimit(transaction, userId);
    await insertMember(transaction, { spaceId, userId, role: 'editor' });
  }
  return requireSpace(transaction, userId, spaceId);
}
