import type {
  ItemSummary,
  SearchFacets,
  SearchResult,
} from '@tuckaway/contract';
import { useMemo } from 'react';
import { useAppSelector } from '../store/hooks';
import { getFilterSources } from './getFilterSources';
import { selectCurrentItemsById, selectDeletedItemIds } from './selectors';

function addToFacets(facets: SearchFacets, item: ItemSummary, delta: number) {
  if (item.liked) facets.liked += delta;
  for (const source of getFilterSources(item)) {
    facets.source[source] = (facets.source[source] ?? 0) + delta;
  }
}

/** Applies later likes, moves, edits and deletions to a search response. */
export function useCurrentSearchResults(
  results: SearchResult[],
  facets: SearchFacets,
): { results: SearchResult[]; facets: SearchFacets } {
  const currentItems = useAppSelector(selectCurrentItemsById);
  const deletedIds = useAppSelector(selectDeletedItemIds);

  return useMemo(() => {
    const currentResults = results
      .filter(({ item }) => !deletedIds.has(item.id))
      .map(result => ({
        ...result,
        item: currentItems.get(result.item.id) ?? result.item,
      }));

    const currentFacets = { ...facets, source: { ...facets.source } };
    for (const { item } of results) addToFacets(currentFacets, item, -1);
    for (const { item } of currentResults) addToFacets(currentFacets, item, 1);

    return { results: currentResults, facets: currentFacets };
  }, [results, facets, currentItems, deletedIds]);
}
