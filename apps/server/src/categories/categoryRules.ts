import type { Category, PlanLimits } from '@tuckaway/contract';
import { getPlanLimits } from '../account/user';
import type { Queryable } from '../db/database';
import { ApiError } from '../http/ApiError';
import { getOwnerPlan } from './queries';

/** With a `parentId` of `null`, returns the top-level categories. */
export function selectChildren(
  categories: Category[],
  parentId: string | null,
): Category[] {
  return categories.filter(category => category.parentId === parentId);
}

/** A Space's limits follow its owner's plan. */
export async function getSpaceLimits(
  queryable: Queryable,
  spaceId: string,
  now: Date,
): Promise<PlanLimits> {
  return getPlanLimits(await getOwnerPlan(queryable, spaceId), now);
}

export function assertBelowLimit(
  siblings: Category[],
  { parentId, limits }: { parentId: string | null; limits: PlanLimits },
): void {
  const limit = parentId
    ? limits.subcategoriesPerCategory
    : limits.categoriesPerSpace;
  if (siblings.length < limit) return;
  throw new ApiError(
    'category_limit_reached',
    parentId
      ? `Your plan has room for ${limit} sub-categories in each category.`
      : `Your plan has room for ${limit} categories in each Space.`,
  );
}

export function assertNameIsUnique(siblings: Category[], name: string): void {
  const duplicate = siblings.find(
    sibling => sibling.name.toLowerCase() === name.toLowerCase(),
  );
  if (duplicate) {
    throw new ApiError(
      'conflict',
      `There is already a category called “${duplicate.name}”.`,
    );
  }
}

export function assertIsNotFallback({ isFallback, name }: Category): void {
  if (isFallback) {
    throw new ApiError(
      'invalid_request',
      `“${name}” holds saves that fit nowhere else, so it can't be renamed or deleted.`,
    );
  }
}
