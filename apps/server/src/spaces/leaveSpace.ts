import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { requireManagedSpace } from './access';
import { revokeAllInvites } from './invites/queries';
import { deleteMember, listMembers, setOwner } from './memberQueries';
import { deleteSpaceRows, listSpaces, lockSpace } from './queries';

/** Returns false if there is no editor. The caller holds the Space's lock. */
async function tryTransferToOldestEditor(
  transaction: Transaction,
  spaceId: string,
): Promise<boolean> {
  const [owner, oldestEditor] = await listMembers(transaction, spaceId);
  if (!owner || !oldestEditor) return false;

  await deleteMember(transaction, owner);
  await setOwner(transaction, oldestEditor);
  await revokeAllInvites(transaction, spaceId);
  return true;
}

export async function leaveSpace(
  transaction: Transaction,
  userId: string,
  spaceId: string,
): Promise<void> {
  await requireManagedSpace(transaction, userId, spaceId);
  if (await tryTransferToOldestEditor(transaction, spaceId)) return;
  throw new ApiError(
    'conflict',
    'Nobody else is in this Space to take it over. Delete it instead.',
  );
}

/** For account deletion. An owned Space goes to its oldest editor, or is deleted if it has none. */
export async function leaveAllSharedSpaces(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const spaces = await listSpaces(transaction, userId);
  const spaceIds = spaces
    .filter(space => !space.isPersonal)
    .map(space => space.id);

  // Several Spaces are always locked in id order.
  for (const spaceId of spaceIds.sort()) {
    const space = await lockSpace(transaction, userId, spaceId);
    if (space?.role !== 'owner') {
      await deleteMember(transaction, { spaceId, userId });
    } else if (!(await tryTransferToOldestEditor(transaction, spaceId))) {
      await deleteSpaceRows(transaction, spaceId);
    }
  }
}
