import type { ItemSummary } from '@tuckaway/contract';
import { useMemo } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectCurrentItemsById, selectDeletedItemIds } from './selectors';

/** Applies later likes, moves, edits and deletions to the `items` of a response. */
export function useCurrentItems(
  items: ItemSummary[] | undefined,
): ItemSummary[] | undefined {
  const currentItems = useAppSelector(selectCurrentItemsById);
  const deletedIds = useAppSelector(selectDeletedItemIds);

  return useMemo(
    () =>
      items
        ?.filter(item => !deletedIds.has(item.id))
        .map(item => currentItems.get(item.id) ?? item),
    [items, currentItems, deletedIds],
  );
}
