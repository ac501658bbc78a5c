import { weakMapMemoize } from '@reduxjs/toolkit';
import type {
  Category,
  ItemSummary,
  UpdateItemRequest,
} from '@tuckaway/contract';

// Memoized so that a changed item keeps its identity while other items change.
const mergeChanges = weakMapMemoize(
  (
    item: ItemSummary,
    changes: UpdateItemRequest,
    category: Category | undefined,
  ): ItemSummary => ({
    ...item,
    ...changes,
    ...(category && {
      categoryName: category.name,
      categoryIcon: category.icon,
      categorizedBy: 'user',
    }),
  }),
);

/** Returns `item` as the server will return it once it has accepted `changes`. */
export function applyChanges(
  item: ItemSummary,
  changes: UpdateItemRequest,
  categories: Category[],
): ItemSummary {
  return mergeChanges(
    item,
    changes,
    categories.find(({ id }) => id === changes.categoryId),
  );
}
