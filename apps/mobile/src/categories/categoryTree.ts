import type { Category } from '@tuckaway/contract';

/** A `parentId` of `null` returns the top-level categories. */
export function getChildCategories(
  categories: Category[],
  parentId: string | null,
): Category[] {
  return categories.filter(category => category.parentId === parentId);
}

/** Returns each top-level category followed by its sub-categories. */
export function sortCategoriesDepthFirst(categories: Category[]): Category[] {
  return getChildCategories(categories, null).flatMap(parent => [
    parent,
    ...getChildCategories(categories, parent.id),
  ]);
}

export function getLargestCategories(
  categories: Category[],
  count: number,
): Category[] {
  return getChildCategories(categories, null)
    .sort((first, second) => second.itemCount - first.itemCount)
    .slice(0, count);
}

/** Returns the children of `parentId` whose deletion loses neither an item's category nor a sub-category. */
export function getReplaceableCategories(
  categories: Category[],
  parentId: string | null,
): Category[] {
  const parentIds = new Set(categories.map(category => category.parentId));
  return getChildCategories(categories, parentId).filter(
    ({ id, itemCount, isFallback }) =>
      itemCount === 0 && !isFallback && !parentIds.has(id),
  );
}
