import { insertStartingCategories } from '../categories/startingCategories';
import type { Transaction } from '../db/database';
import { assertBelowSpaceLimit } from './assertBelowSpaceLimit';
import { insertMember, insertSpace, type NewSpace } from './queries';

/** Returns the new Space's id. */
export async function createSpace(
  transaction: Transaction,
  newSpace: NewSpace,
): Promise<string> {
  await assertBelowSpaceLimit(transaction, newSpace.ownerId);
  const { id: spaceId } = await insertSpace(transaction, newSpace);
  await insertMember(transaction, {
    spaceId,
    userId: newSpace.ownerId,
    role: 'owner',
  });
  await insertStartingCategories(transaction, spaceId);
  return spaceId;
}
