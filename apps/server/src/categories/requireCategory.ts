import type { Category } from '@tuckaway/contract';
import type { Queryable, Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import {
  assertCanManageCategories,
  requireLockedSpace,
} from '../spaces/access';
import { findCategorySpace, listCategories } from './queries';

export interface CategoryKey {
  userId: string;
  categoryId: string;
}

function createNotFoundError(): ApiError {
  return new ApiError(
    'not_found',
    "This category doesn't exist in this Space.",
  );
}

export function requireCategory(
  categories: Category[],
  categoryId: string,
): Category {
  const category = categories.find(({ id }) => id === categoryId);
  if (!category) throw createNotFoundError();
  return category;
}

/** The caller checks the access to the returned Space. */
export async function requireCategorySpaceId(
  queryable: Queryable,
  categoryId: string,
): Promise<string> {
  const row = await findCategorySpace(queryable, categoryId);
  if (!row) throw createNotFoundError();
  return row.spaceId;
}

/** Locks a Space whose categories `userId` may change, and returns them. */
export async function requireManagedCategories(
  transaction: Transaction,
  { userId, spaceId }: { userId: string; spaceId: string },
): Promise<Category[]> {
  assertCanManageCategories(
    await requireLockedSpace(transaction, userId, spaceId),
  );
  return listCategories(transaction, spaceId);
}

/** Like `requireManagedCategories`, for the Space of `categoryId`. */
export async function requireManagedCategory(
  transaction: Transaction,
  { userId, categoryId }: CategoryKey,
): Promise<{ category: Category; categories: Category[] }> {
  const spaceId = await requireCategorySpaceId(transaction, categoryId);
  const categories = await requireManagedCategories(transaction, {
    userId,
    spaceId,
  });
  return { category: requireCategory(categories, categoryId), categories };
}
