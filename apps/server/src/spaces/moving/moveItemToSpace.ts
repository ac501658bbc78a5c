import type { Item } from '@tuckaway/contract';
import { lockUser } from '../../account/queries';
import type { Transaction } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { requireItem, requireLockedItem } from '../../items/requireItem';
import { enqueueJob } from '../../jobs/job';
import { indexItemKeywords } from '../../search/indexing/indexItemKeywords';
import { assertCanMoveToSpace, requireLockedSpace } from '../access';
import { sortMovedItemJob } from './jobs';
import { hasDuplicateInSpace, updateItemSpace } from './queries';

/**
 * The item is searchable in its new Space when `transaction` commits, and is in
 * Other until a job has classified it. A move costs no save.
 */
export async function moveItemToSpace(
  transaction: Transaction,
  {
    userId,
    itemId,
    spaceId,
  }: { userId: string; itemId: string; spaceId: string },
): Promise<Item> {
  const item = await requireItem(transaction, userId, itemId);
  assertCanMoveToSpace(item, userId);
  if (item.spaceId === spaceId) return item;

  // A save into the Personal Space holds only this lock during its duplicate check.
  await lockUser(transaction, userId);
  // Several Spaces are always locked in id order.
  for (const lockedSpaceId of [item.spaceId, spaceId].sort()) {
    await requireLockedSpace(transaction, userId, lockedSpaceId);
  }
  const lockedItem = await requireLockedItem(transaction, userId, itemId);
  if (lockedItem.spaceId !== item.spaceId) {
    throw new ApiError('conflict', 'This save has just been moved. Try again.');
  }
  if (await hasDuplicateInSpace(transaction, itemId, spaceId)) {
    throw new ApiError('conflict', 'This is already saved in that Space.');
  }

  await updateItemSpace(transaction, itemId, spaceId);
  const movedItem = await requireItem(transaction, userId, itemId);
  await indexItemKeywords(transaction, movedItem);
  await enqueueJob(transaction, sortMovedItemJob, { itemId });
  return movedItem;
}
