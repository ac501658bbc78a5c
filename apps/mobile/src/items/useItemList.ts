import type { ItemSummary } from '@tuckaway/contract';
import { useMemo } from 'react';
import { keepFirstItemPage, useListItemsInfiniteQuery } from '../api/items';
import { toQueryResult, type QueryResult } from '../api/queryResult';
import { useFetchNextPage } from '../api/useFetchNextPage';
import { selectCategories } from '../store/accountCache';
import { selectIsOffline } from '../store/connection';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { ItemFilter } from '../store/itemCache';
import { selectCurrentItems } from './selectors';

export interface ItemListResult extends QueryResult<ItemSummary[]> {
  hasNextPage: boolean;
  /** Does nothing on the last page, and waits for a running refetch. */
  fetchNextPage: () => void;
  isFetchingNextPage: boolean;
  /** Keeps only the first page, because a live update refetches every loaded page. */
  unloadLaterPages: () => void;
}

function useMatchingItems({ spaceId, categoryId }: ItemFilter): ItemSummary[] {
  const items = useAppSelector(selectCurrentItems);
  const categories = useAppSelector(selectCategories);

  return useMemo(() => {
    const categoryIds = new Set<string | null | undefined>([
      categoryId,
      ...categories
        .filter(({ parentId }) => parentId === categoryId)
        .map(({ id }) => id),
    ]);
    return items.filter(
      item =>
        (!spaceId || item.spaceId === spaceId) &&
        (!categoryId || categoryIds.has(item.categoryId)),
    );
  }, [items, categories, spaceId, categoryId]);
}

/** Lists items newest first, queued saves included. */
export function useItemList(filter: ItemFilter = {}): ItemListResult {
  const dispatch = useAppDispatch();
  const query = useListItemsInfiniteQuery(filter);
  const fetchNextPage = useFetchNextPage(query);
  const isOffline = useAppSelector(selectIsOffline);
  const matchingItems = useMatchingItems(filter);

  // Past the last fetched page the cache has gaps, so it shows only offline.
  const lastPage = query.currentData?.pages.at(-1);
  const oldestSavedAt =
    lastPage?.nextCursor && !isOffline
      ? lastPage.items.at(-1)?.savedAt
      : undefined;
  const items = useMemo(
    () =>
      matchingItems.filter(
        ({ savedAt, status }) =>
          !oldestSavedAt || savedAt >= oldestSavedAt || status === 'queued',
      ),
    [matchingItems, oldestSavedAt],
  );

  return {
    ...toQueryResult(query, lastPage || items.length > 0 ? items : undefined),
    hasNextPage: query.hasNextPage && !isOffline,
    fetchNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    unloadLaterPages: () => void dispatch(keepFirstItemPage(filter)),
  };
}
