import {
  MAX_TEXT_LENGTH,
  PLAN_LIMITS,
  type CreateItemResponse,
  type Item,
} from '@tuckaway/contract';
import { lockUser } from '../account/queries';
import type { UserRecord } from '../account/user';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { enqueueItemProcessing } from '../pipeline/jobs';
import { indexItemKeywords } from '../search/indexing/indexItemKeywords';
import { requireLockedSpace } from '../spaces/access';
import { tryConsumeUsage } from '../usage/usage';
import { editItemText } from './editItemText';
import { assertHasContent, buildItemRow, type NewItem } from './newItem';
import { findItem } from './readQueries';
import { requireItem, requireLockedItem } from './requireItem';
import {
  findDuplicate,
  findSaveOutcome,
  insertItem,
  insertSaveOutcome,
  type NewItemRow,
} from './saveQueries';

interface CreateItemParameters {
  userId: string;
  newItem: NewItem;
  now: Date;
  /** The caller enqueues the item's processing itself, later. */
  isProcessingDeferred?: boolean;
}

export interface CreateItemResult extends CreateItemResponse {
  /** False for a duplicate and for a resend: the caller then deletes `newItem.file`. */
  isCreated: boolean;
}

/** Returns the existing item, with the new text appended if the saver may edit it. */
async function mergeIntoDuplicate(
  transaction: Transaction,
  row: NewItemRow,
  itemId: string,
): Promise<Item> {
  const userId = row.creatorId;
  const item = await requireLockedItem(transaction, userId, itemId);
  if (!row.body || !item.canEdit || item.body?.includes(row.body)) return item;

  const body = item.body ? `${item.body}\n\n${row.body}` : row.body;
  if (body.length > MAX_TEXT_LENGTH) {
    throw new ApiError(
      'payload_too_large',
      `This is already saved, and its note would pass the limit of ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters.`,
    );
  }
  return editItemText(transaction, { userId, itemId, edit: { body } });
}

async function consumeSave(
  transaction: Transaction,
  user: UserRecord,
  now: Date,
): Promise<void> {
  if (await tryConsumeUsage(transaction, { user, metric: 'saves', now }))
    return;
  throw new ApiError(
    'save_limit_reached',
    `Monthly limit reached. The free plan has ${PLAN_LIMITS.free.savesPerMonth} saves a month; Pro has no limit.`,
  );
}

async function storeItem(
  transaction: Transaction,
  row: NewItemRow,
): Promise<Item> {
  const item = await insertItem(transaction, row);
  await indexItemKeywords(transaction, item);
  return item;
}

/**
 * The one save path. The item is keyword-searchable when `transaction` commits.
 * A refusal is an `ApiError` thrown before any write, so the caller can catch
 * it and continue in the same transaction.
 */
export async function createItem(
  transaction: Transaction,
  { userId, newItem, now, isProcessingDeferred }: CreateItemParameters,
): Promise<CreateItemResult> {
  assertHasContent(newItem);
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

  const space = await requireLockedSpace(
    transaction,
    userId,
    newItem.spaceId ?? user.personalSpaceId,
  );
  const row = buildItemRow(newItem, {
    creatorId: userId,
    spaceId: space.id,
    now,
  });

  const duplicate =
    row.kind === 'note' ? undefined : await findDuplicate(transaction, row);
  if (duplicate) {
    const item = await mergeIntoDuplicate(transaction, row, duplicate.id);
    await insertSaveOutcome(transaction, {
      ...requestKey,
      itemId: item.id,
      isDuplicate: true,
    });
    return { item, isDuplicate: true, isCreated: false };
  }

  await consumeSave(transaction, user, now);
  const item = await storeItem(transaction, row);
  if (!isProcessingDeferred) await enqueueItemProcessing(transaction, item);
  await insertSaveOutcome(transaction, {
    ...requestKey,
    itemId: item.id,
    isDuplicate: false,
  });
  return { item, isDuplicate: false, isCreated: true };
}
