import type { ItemSummary } from '@tuckaway/contract';
import { useListSimilarItemsQuery } from '../api/items';
import { toQueryResult, type QueryResult } from '../api/queryResult';
import { useCurrentItems } from './useCurrentItems';

export function useSimilarItems(itemId: string): QueryResult<ItemSummary[]> {
  const query = useListSimilarItemsQuery(itemId);
  return toQueryResult(query, useCurrentItems(query.currentData?.items));
}
