import type { Item } from '@tuckaway/contract';
import type { Transaction } from '../db/database';
import { enqueueItemProcessing } from '../pipeline/jobs';
import { assertCanEditItem } from '../spaces/access';
import { markItemProcessing } from './editQueries';
import { requireItem, requireLockedItem } from './requireItem';

/** Processes a failed item again. For any other status it changes nothing. */
export async function retryItem(
  transaction: Transaction,
  userId: string,
  itemId: string,
): Promise<Item> {
  const item = await requireLockedItem(transaction, userId, itemId);
  assertCanEditItem(item);
  if (item.status !== 'failed') return item;

  await markItemProcessing(transaction, itemId);
  await enqueueItemProcessing(transaction, item);
  return requireItem(transaction, userId, itemId);
}
