import type { ItemSummary, ShareLink, Space } from '@tuckaway/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable, Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { findSpace, lockSpace } from './queries';

// Every role rule is in this module. To a non-member, a Space and its content
// do not exist (404); a member without the right gets 403.

/** Restricts a query on `items` to the items that `userId` may read. */
export function joinItemMembership(userId: string): Sql {
  return sql`
    JOIN space_members ON space_members.space_id = items.space_id AND space_members.user_id = ${userId}`;
}

/** Owners change every item; editors change their own. Needs `joinItemMembership`. */
export const CAN_EDIT_ITEM = sql`
  (space_members.role = 'owner' OR items.creator_id = space_members.user_id)`;

export function assertCanEditItem(item: ItemSummary): void {
  if (!item.canEdit) {
    throw new ApiError(
      'forbidden',
      'Only the person who saved this, or the owner of the Space, can change it.',
    );
  }
}

/** Not even the owner may take another member's item to a different audience. */
export function assertCanMoveToSpace(item: ItemSummary, userId: string): void {
  if (item.creatorId !== userId) {
    throw new ApiError(
      'forbidden',
      'Only the person who saved this can move it to another Space.',
    );
  }
}

/** Every member may share an item. Whoever may edit it also sees and revokes the others' links. */
export function canManageShareLink(
  item: ItemSummary,
  link: Pick<ShareLink, 'userId'>,
  userId: string,
): boolean {
  return item.canEdit || link.userId === userId;
}

export function assertCanManageShareLink(
  item: ItemSummary,
  link: Pick<ShareLink, 'userId'>,
  userId: string,
): void {
  if (!canManageShareLink(item, link, userId)) {
    throw new ApiError(
      'forbidden',
      "You can't revoke a link that someone else made to this save.",
    );
  }
}

function assertSpaceFound(space: Space | undefined): asserts space {
  if (!space)
    throw new ApiError(
      'not_found',
      "This Space doesn't exist, or you're not a member of it.",
    );
}

export async function requireSpace(
  queryable: Queryable,
  userId: string,
  spaceId: string,
): Promise<Space> {
  const space = await findSpace(queryable, userId, spaceId);
  assertSpaceFound(space);
  return space;
}

/** Like `requireSpace`, and serializes changes to the Space until the transaction ends. */
export async function requireLockedSpace(
  transaction: Transaction,
  userId: string,
  spaceId: string,
): Promise<Space> {
  const space = await lockSpace(transaction, userId, spaceId);
  assertSpaceFound(space);
  return space;
}

/** Covers creating, renaming and deleting categories, and answering suggestions. */
export function canManageCategories(space: Space): boolean {
  return space.role === 'owner';
}

export function assertCanManageCategories(space: Space): void {
  if (!canManageCategories(space)) {
    throw new ApiError(
      'forbidden',
      'Only the owner of the Space can change its categories.',
    );
  }
}

/** Covers renaming, inviting, removing members, leaving and deleting. */
export function assertCanManageSpace(space: Space): void {
  if (space.isPersonal) {
    throw new ApiError(
      'forbidden',
      "Your Personal Space can't be renamed, shared, left or deleted.",
    );
  }
  if (space.role !== 'owner') {
    throw new ApiError('forbidden', 'Only the owner of the Space can do this.');
  }
}

/** Like `requireLockedSpace`, for a change that `assertCanManageSpace` covers. */
export async function requireManagedSpace(
  transaction: Transaction,
  userId: string,
  spaceId: string,
): Promise<Space> {
  const space = await requireLockedSpace(transaction, userId, spaceId);
  assertCanManageSpace(space);
  return space;
}
