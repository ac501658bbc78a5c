import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { requireManagedSpace } from './access';
import { revokeAllInvites } from './invites/queries';
import { deleteMember, listMembers } from './memberQueries';

/** The member's items stay. Every invite is revoked, because any of them would let the member back in. */
export async function removeMember(
  transaction: Transaction,
  {
    userId,
    spaceId,
    memberId,
  }: { userId: string; spaceId: string; memberId: string },
): Promise<void> {
  await requireManagedSpace(transaction, userId, spaceId);
  const members = await listMembers(transaction, spaceId);
  const member = members.find(candidate => candidate.userId === memberId);
  if (!member)
    throw new ApiError('not_found', "This person isn't in the Space.");
  if (member.role === 'owner')
    throw new ApiError(
      'conflict',
      'To remove yourself, leave or delete the Space.',
    );

  await deleteMember(transaction, member);
  await revokeAllInvites(transaction, spaceId);
}
