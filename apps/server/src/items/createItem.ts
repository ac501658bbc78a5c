import { randomUUID } from 'node:crypto';
import type { CreateItemResponse } from '@tuckaway/contract';
import { lockUser } from '../account/queries';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { enqueueItemProcessing } from '../pipeline/jobs';
import type { NewItem } from './newItem';
import { findItem } from './readQueries';
import { getSaveRequestState, insertSaveOutcome } from './saveQueries';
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
  const requestKey = { userId, requestId: newItem.id };
  const [user, request] = await Promise.all([
    lockUser(transaction, userId),
    getSaveRequestState(transaction, requestKey),
  ]);
  if (!user)
    throw new ApiError('unauthenticated', 'This account has been deleted.');

  if (request.itemId !== null) {
    const item = await findItem(transaction, userId, request.itemId);
    if (!item)
      throw new ApiError(
        'gone',
        'This was saved earlier and has since been deleted.',
      );
    return { item, isDuplicate: request.isDuplicate, isCreated: false };
  }

  const { item, isDuplicate } = await storeItem(transaction, {
    user,
    // Only another user's item can have the id of a new request.
    newItem: request.isIdInUse ? { ...newItem, id: randomUUID() } : newItem,
    now,
  });
  const outcome = { ...requestKey, itemId: item.id, isDuplicate };
  await Promise.all([
    isDuplicate ? undefined : enqueueItemProcessing(transaction, item),
    insertSaveOutcome(transaction, outcome),
  ]);
  return { item, isDuplicate, isCreated: !isDuplicate };
}
