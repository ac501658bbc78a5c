import type { Item } from '@tuckaway/contract';
import type { Queryable, Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { findItem, lockItem } from './readQueries';

/** Returns the item as `userId` sees it; throws `not_found` without access. */
export async function requireItem(
  queryable: Queryable,
  userId: string,
  itemId: string,
): Promise<Item> {
  const item = await findItem(queryable, userId, itemId);
  if (!item)
    throw new ApiError(
      'not_found',
      "This save doesn't exist, or you don't have access to it.",
    );
  return item;
}

/** Like `requireItem`, and serializes changes to the item until the transaction ends. */
export async function requireLockedItem(
  transaction: Transaction,
  userId: string,
  itemId: string,
): Promise<Item> {
  const [, item] = await Promise.all([
    lockItem(transaction, itemId),
    requireItem(transaction, userId, itemId),
  ]);
  return item;
}
