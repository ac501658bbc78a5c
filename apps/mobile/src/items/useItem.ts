import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Item } from '@tuckaway/contract';
import { useMemo } from 'react';
import { useGetItemQuery } from '../api/items';
import { toQueryResult, type QueryResult } from '../api/queryResult';
import { NOT_FOUND_ERROR } from '../api/requestError';
import { selectQueuedSave } from '../offline/outbox';
import { useAppSelector } from '../store/hooks';
import { toPartialItem } from './itemConversions';
import { selectCurrentItemsById, selectDeletedItemIds } from './selectors';

interface ItemResult extends QueryResult<Item> {
  /** Only the list fields are known: the rest is loading or is not cached. */
  isPartial: boolean;
}

export function useItem(requestedId: string): ItemResult {
  const id = useAppSelector(
    state => state.itemCache.adoptedIds[requestedId] ?? requestedId,
  );
  const isQueued = useAppSelector(
    state => selectQueuedSave(state, id) !== undefined,
  );
  const isDeleted = useAppSelector(state =>
    selectDeletedItemIds(state).has(id),
  );
  const current = useAppSelector(state =>
    selectCurrentItemsById(state).get(id),
  );
  const cachedDetail = useAppSelector(state =>
    state.itemCache.details.find(item => item.id === id),
  );
  const query = useGetItemQuery(isQueued ? skipToken : id);

  // An item that is too long for the cache exists only in the query's data.
  const detail = cachedDetail ?? query.currentData;
  const item = useMemo(() => {
    if (isDeleted) return undefined;
    if (detail) return { ...detail, ...current };
    return current && toPartialItem(current);
  }, [isDeleted, detail, current]);

  const error = isDeleted ? NOT_FOUND_ERROR : query.error;
  return {
    ...toQueryResult({ ...query, error }, item),
    isPartial: !detail && !isQueued,
  };
}
