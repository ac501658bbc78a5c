import type { Transaction } from '../db/database';
import { requireManagedSpace } from './access';
import { deleteSpaceRows } from './queries';

/** Deletes every member's items in the Space, with their files, reminders and share links. */
export async function deleteSpace(
  transaction: Transaction,
  userId: string,
  spaceId: string,
): Promise<void> {
  await requireManagedSpace(transaction, userId, spaceId);
  await deleteSpaceRows(transaction, spaceId);
}
