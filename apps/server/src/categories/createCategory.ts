import type { Category } from '@tuckaway/contract';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import {
  assertBelowLimit,
  assertIsNotFallback,
  assertNameIsUnique,
  getSpaceLimits,
  selectChildren,
} from './categoryRules';
import { deleteCategoryRow, insertCategory, type NewCategory } from './queries';
import { requireCategory, requireManagedCategories } from './requireCategory';

interface CreateCategoryParameters extends NewCategory {
  userId: string;
  replacesCategoryId?: string;
  now: Date;
}

function assertIsTopLevel(parent: Category): void {
  if (parent.parentId) {
    throw new ApiError(
      'invalid_request',
      "A sub-category can't have sub-categories of its own.",
    );
  }
}

function assertIsReplaceable(category: Category): void {
  assertIsNotFallback(category);
  if (category.itemCount > 0) {
    throw new ApiError(
      'conflict',
      `“${category.name}” has saves in it, so it can't be replaced.`,
    );
  }
}

export async function createCategory(
  transaction: Transaction,
  { userId, replacesCategoryId, now, ...newCategory }: CreateCategoryParameters,
): Promise<Category> {
  const { spaceId, parentId, name } = newCategory;
  const categories = await requireManagedCategories(transaction, {
    userId,
    spaceId,
  });
  if (parentId) assertIsTopLevel(requireCategory(categories, parentId));

  const siblings = selectChildren(categories, parentId);
  if (replacesCategoryId) {
    assertIsReplaceable(requireCategory(siblings, replacesCategoryId));
    await deleteCategoryRow(transaction, replacesCategoryId);
  }

  const remainingSiblings = siblings.filter(
    ({ id }) => id !== replacesCategoryId,
  );
  const limits = await getSpaceLimits(transaction, spaceId, now);
  assertNameIsUnique(remainingSiblings, name);
  assertBelowLimit(remainingSiblings, { parentId, limits });
  return insertCategory(transaction, newCategory);
}
