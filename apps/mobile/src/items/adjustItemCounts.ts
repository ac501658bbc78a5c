import type { Category } from '@tuckaway/contract';

/** One item's move between categories; `null` is unsorted or deleted. */
export interface CategoryChange {
  fromCategoryId: string | null;
  toCategoryId: string | null;
}

/** Applies `changes` to `itemCount`, which includes the sub-categories' items. */
export function adjustItemCounts(
  categories: Category[],
  changes: CategoryChange[],
): Category[] {
  const moves = changes.filter(
    change => change.fromCategoryId !== change.toCategoryId,
  );
  if (moves.length === 0) return categories;

  const parentIds = new Map(
    categories.map(({ id, parentId }) => [id, parentId]),
  );
  const deltas = new Map<string, number>();

  function addDelta(categoryId: string | null | undefined, delta: number) {
    if (!categoryId) return;
    deltas.set(categoryId, (deltas.get(categoryId) ?? 0) + delta);
    addDelta(parentIds.get(categoryId), delta);
  }

  for (const { fromCategoryId, toCategoryId } of moves) {
    addDelta(fromCategoryId, -1);
    addDelta(toCategoryId, 1);
  }
  return categories.map(category => {
    const delta = deltas.get(category.id);
    return delta
      ? { ...category, itemCount: Math.max(0, category.itemCount + delta) }
      : category;
  });
}
