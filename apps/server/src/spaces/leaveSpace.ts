import type { Space } from '@tuckaway/contract';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { requireManagedSpace } from './access';
import { revokeAllInvites } from './invites/queries';
import { deleteMember, listMembers, setOwner } from './memberQueries';
import { listSpaces } from './queries';

/** The oldest editor, if there is one, becomes the owner. The caller holds the Space's lock. */
async function removeOwner(
  transaction: Transaction,
  { id: spaceId, ownerId }: Space,
): Promise<void> {
  await deleteMember(transaction, { spaceId, userId: ownerId });
  await revokeAllInvites(transaction, spaceId);
  const [oldestEditor] = await listMembers(transaction, spaceId);
  if (oldestEditor) await setOwner(transaction, oldestEditor);
}

export async function leaveSpace(
  transaction: Transaction,
  userId: string,
  spaceId: string,
): Promise<void> {
  const space = await requireManagedSpace(transaction, userId, spaceId);
  // `space.memberCount` was read before the lock was granted.
  const members = await listMembers(transaction, spaceId);
  if (members.length === 1) {
    throw new ApiError(
      'conflict',
      'Nobody else is in this Space to take it over. Delete it instead.',
    );
  }
  await removeOwner(transaction, space);
}

/**
 * For account deletion, which holds the Spaces' locks. An owned Space without
 * editors is left with no member and no invite, and is deleted with the account's data.
 */
export async function leaveAllSpaces(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  for (const space of await listSpaces(transaction, userId)) {
    if (space.role === 'owner') await removeOwner(transaction, space);
    else await deleteMember(transaction, { spaceId: space.id, userId });
  }
}
