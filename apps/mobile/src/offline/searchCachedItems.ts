import type {
  Item,
  SearchFacets,
  SearchResult,
  Source,
} from '@tuckaway/contract';
import { getFilterSources } from '../items/getFilterSources';
import { createTermPatterns, matchItem } from './matchItem';

interface CachedSearchQuery {
  text: string;
  sources?: Source[];
  liked?: boolean;
  spaceId?: string | null;
  /** A category's id together with the ids of its sub-categories. */
  categoryIds?: string[];
  from?: string | null;
  /** Exclusive. */
  to?: string | null;
}

function isInScope(
  item: Item,
  { spaceId, categoryIds = [], from, to }: CachedSearchQuery,
): boolean {
  const savedAt = Date.parse(item.savedAt);
  return (
    (!spaceId || item.spaceId === spaceId) &&
    (categoryIds.length === 0 ||
      categoryIds.some(id => id === item.categoryId)) &&
    (!from || savedAt >= Date.parse(from)) &&
    (!to || savedAt < Date.parse(to))
  );
}

function countSources(results: SearchResult[]): SearchFacets['source'] {
  const counts: SearchFacets['source'] = {};
  for (const source of results.flatMap(({ item }) => getFilterSources(item))) {
    counts[source] = (counts[source] ?? 0) + 1;
  }
  return counts;
}

/**
 * Searches `items` by keyword, for when the server is unreachable. Items with
 * the same share of matching words stay in the order of `items`.
 */
export function searchCachedItems(
  items: Item[],
  query: CachedSearchQuery,
): { results: SearchResult[]; facets: SearchFacets } {
  const { text, sources = [], liked } = query;
  const patterns = createTermPatterns(text);
  const matches = items
    .filter(item => isInScope(item, query))
    .map(item => matchItem(item, patterns))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);

  const matchesLiked = ({ item }: SearchResult) => !liked || item.liked;
  const sourceMatches = matches.filter(
    ({ item }) =>
      sources.length === 0 ||
      getFilterSources(item).some(source => sources.includes(source)),
  );
  return {
    results: sourceMatches.filter(matchesLiked),
    facets: {
      source: countSources(matches.filter(matchesLiked)),
      liked: sourceMatches.filter(({ item }) => item.liked).length,
    },
  };
}
