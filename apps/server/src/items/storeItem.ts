import {
  MAX_TEXT_LENGTH,
  PLAN_LIMITS,
  type CreateItemResponse,
  type Item,
} from '@tuckaway/contract';
import type { UserRecord } from '../account/user';
import { lockSpaceCategories } from '../categories/queries';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { indexItemKeywords } from '../search/indexing/indexItemKeywords';
import { requireLockedSpace } from '../spaces/access';
import { tryConsumeUsage } from '../usage/usage';
import { editItemText } from './editItemText';
import { assertHasContent, buildItemRow, type NewItem } from './newItem';
import { findItem, lockItem } from './readQueries';
import { findDuplicate, insertItem, type NewItemRow } from './saveQueries';

/** Returns nothing if `row` has no duplicate, or if that is deleted before its lock is granted. */
async function lockDuplicate(
  transaction: Transaction,
  row: NewItemRow,
): Promise<Item | undefined> {
  const duplicate = await findDuplicate(transaction, row);
  if (!duplicate) return undefined;
  // An import or a message locks several duplicates, and a category change several items.
  await lockSpaceCategories(transaction, row.spaceId);
  await lockItem(transaction, duplicate.id);
  return findItem(transaction, row.creatorId, duplicate.id);
}

/** Returns the existing item, with the new text appended if the saver may edit it. */
async function mergeIntoDuplicate(
  transaction: Transaction,
  row: NewItemRow,
  item: Item,
): Promise<Item> {
  if (!row.body || !item.canEdit || item.body?.includes(row.body)) return item;

  const body = item.body ? `${item.body}\n\n${row.body}` : row.body;
  if (body.length > MAX_TEXT_LENGTH) {
    throw new ApiError(
      'payload_too_large',
      `This is already saved, and its note would pass the limit of ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters.`,
    );
  }
  return editItemText(transaction, {
    userId: row.creatorId,
    itemId: item.id,
    edit: { body },
  });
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

/**
 * The rules of every save: access, duplicates, quota and the keyword index.
 * `user` must come from `lockUser` in the same transaction. A refusal is an
 * `ApiError` thrown before any write, so the caller can catch it and continue.
 */
export async function storeItem(
  transaction: Transaction,
  { user, newItem, now }: { user: UserRecord; newItem: NewItem; now: Date },
): Promise<CreateItemResponse> {
  assertHasContent(newItem);
  const spaceId = newItem.spaceId ?? user.personalSpaceId;
  // The user's lock covers the Personal Space, so a new item there never waits for the pipeline.
  if (spaceId !== user.personalSpaceId)
    await requireLockedSpace(transaction, user.id, spaceId);
  const row = buildItemRow(newItem, { creatorId: user.id, spaceId, now });

  const duplicate =
    row.kind === 'note' ? undefined : await lockDuplicate(transaction, row);
  if (duplicate) {
    const item = await mergeIntoDuplicate(transaction, row, duplicate);
    return { item, isDuplicate: true };
  }

  await consumeSave(transaction, user, now);
  const [item] = await Promise.all([
    insertItem(transaction, row),
    indexItemKeywords(transaction, row),
  ]);
  return { item, isDuplicate: false };
}
