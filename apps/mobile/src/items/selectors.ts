import { createSelector } from '@reduxjs/toolkit';
import type { ItemSummary } from '@tuckaway/contract';
import { selectOperations } from '../offline/outbox';
import { selectCategories, selectUser } from '../store/accountCache';
import type { RootState } from '../store/types';
import { adjustItemCounts } from './adjustItemCounts';
import { applyChanges } from './applyChanges';
import { compareNewestFirst } from './itemConversions';
import { toQueuedItem } from './toQueuedItem';

// "Current" data is the cache with the outbox's operations applied on top. An
// operation is rolled back by removing it from the outbox.

const selectSummaries = (state: RootState) => state.itemCache.summaries;

export const selectCurrentItemsById = createSelector(
  [selectSummaries, selectOperations, selectCategories, selectUser],
  (
    summaries,
    operations,
    categories,
    user,
  ): ReadonlyMap<string, ItemSummary> => {
    const items = new Map(Object.entries(summaries));
    for (const operation of operations) {
      const { itemId } = operation;
      const item = items.get(itemId);
      if (operation.type === 'save' && !item && user) {
        items.set(
          itemId,
          toQueuedItem(operation, user.id, user.personalSpaceId),
        );
      } else if ('changes' in operation && item) {
        items.set(itemId, applyChanges(item, operation.changes, categories));
      } else if (operation.type === 'delete') {
        items.delete(itemId);
      }
    }
    return items;
  },
);

/** Newest first. */
export const selectCurrentItems = createSelector(
  [selectCurrentItemsById],
  items => [...items.values()].sort(compareNewestFirst),
);

export const selectDeletedItemIds = createSelector(
  [(state: RootState) => state.itemCache.removedIds, selectOperations],
  (removedIds, operations): ReadonlySet<string> =>
    new Set([
      ...Object.keys(removedIds).filter(id => removedIds[id]),
      ...operations
        .filter(({ type }) => type === 'delete')
        .map(({ itemId }) => itemId),
    ]),
);

export const selectCurrentCategories = createSelector(
  [selectCategories, selectOperations, selectSummaries, selectCurrentItemsById],
  (categories, operations, summaries, currentItems) =>
    adjustItemCounts(
      categories,
      [...new Set(operations.map(({ itemId }) => itemId))].map(itemId => ({
        fromCategoryId: summaries[itemId]?.categoryId ?? null,
        toCategoryId: currentItems.get(itemId)?.categoryId ?? null,
      })),
    ),
);
