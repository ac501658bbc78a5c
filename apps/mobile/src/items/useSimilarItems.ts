import type { ItemSummary } from '@tuckaway/contract';
import { useListSimilarItemsQuery } from '../api/items';
import { toQueryResult, type QueryResult } from '../api/queryResult';
import { useAppSelector } from '../store/hooks';
import { selectCurrentItemsById, selectDeletedItemIds } from './selectors';

/** The result includes later likes, moves, edits and deletions. */
export function useSimilarItems(itemId: string): QueryResult<ItemSummary[]> {
  const query = useListSimilarItemsQuery(itemId);
  const currentItems = useAppSelector(selectCurrentItemsById);
  const deletedIds = useAppSelector(selectDeletedItemIds);
  const items = query.currentData?.items
    .filter(item => !deletedIds.has(item.id))
    .map(item => currentItems.get(item.id) ?? item);
  return toQueryResult(query, items);
}
