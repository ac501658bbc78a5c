import type { CreateItemResponse } from '@tuckaway/contract';
import { lockUser } from '../account/queries';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { enqueueItemProcessing } from '../pipeline/jobs';
import type { NewItem } from './newItem';
import { findItem } from './readQueries';
import { findSaveOutcome, insertSaveOutcome } from './saveQueries';
import { storeItem } from './storeItem';

export interface CreateItemResult extends CreateItemResponse {
  /** False for a duplicate and for a resend: the caller then deletes `newItem.file`. */
  isCreated: boolean;
}

/**
 * Runs `storeItem` once for each `newItem.id`, and enqueues the item's
 * processing. A refusal is an `ApiError` thrown before any write.
 */
export async function createItem(
  transaction: Transaction,
  { userId, newItem, now }: { userId: string; newItem: NewItem; now: Date },
): Promise<CreateItemResult> {
  const user = await lockUser(transaction, userId);
  if (!user)
    throw new ApiError('unauthenticated', 'This account has been deleted.');

  const requestKey = { userId, requestId: newItem.id };
  const earlierOutcome = await findSaveOutcome(transaction, requestKey);
  if (earlierOutcome) {
    const item = await findItem(transaction, userId, earlierOutcome.itemId);
    if (!item)
      throw new ApiError(
        'gone',
        'This was saved earlier and has since been deleted.',
      );
    return { item, isDuplicate: earlierOutcome.isDuplicate, isCreated: false };
  }

  const { item, isDuplicate } = await storeItem(transaction, {
    user,
    newItem,
    now,
  });
  if (!isDuplicate) await enqueueItemProcessing(transaction, item);
  await insertSaveOutcome(transaction, {
    ...requestKey,
    itemId: item.id,
    isDuplicate,
  });
  return { item, isDuplicate, isCreated: !isDuplicate };
}
