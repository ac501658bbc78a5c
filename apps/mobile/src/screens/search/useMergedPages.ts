import type { SearchFacets } from '@tuckaway/contract';
import { useMemo } from 'react';
import type { SearchPage } from '../../api/search';
import { getFilterSources } from '../../items/getFilterSources';
import { useCurrentSearchResults } from '../../items/useCurrentSearchResults';

const NO_FACETS: SearchFacets = { source: {}, liked: 0 };

function hasLikedFilter({ request, queryFilters }: SearchPage): boolean {
  return (
    request.liked === true || queryFilters.some(({ type }) => type === 'liked')
  );
}

function removeUnlikedResults(page: SearchPage): SearchPage {
  const unlikedResults = page.results.filter(({ item }) => !item.liked);
  const sourceCounts = { ...page.facets.source };
  for (const source of unlikedResults.flatMap(({ item }) =>
    getFilterSources(item),
  )) {
    sourceCounts[source] = (sourceCounts[source] ?? 1) - 1;
  }
  return {
    ...page,
    results: page.results.filter(({ item }) => item.liked),
    totalCount: page.totalCount - unlikedResults.length,
    facets: { ...page.facets, source: sourceCounts },
  };
}

/** Returns `pages` as one page, with the user's later changes applied to its results and counts. */
export function useMergedPages(
  pages: SearchPage[] | undefined,
): SearchPage | undefined {
  const firstPage = pages?.[0];
  const fetchedResults = useMemo(() => {
    const results = pages?.flatMap(page => page.results) ?? [];
    // A save that arrives between two pages can move a result onto both.
    return [
      ...new Map(results.map(result => [result.item.id, result])).values(),
    ];
  }, [pages]);
  const current = useCurrentSearchResults(
    fetchedResults,
    firstPage?.facets ?? NO_FACETS,
  );

  return useMemo(() => {
    if (!firstPage) return undefined;
    const deletedCount = fetchedResults.length - current.results.length;
    const page = {
      ...firstPage,
      ...current,
      totalCount: firstPage.totalCount - deletedCount,
    };
    return hasLikedFilter(page) ? removeUnlikedResults(page) : page;
  }, [firstPage, fetchedResults, current]);
}
