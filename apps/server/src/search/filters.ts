import type { SearchQuery, Source } from '@tuckaway/contract';
import type { ParsedQuery } from './query/parseQuery';

/** The request's filters combined with the ones that its words name. */
export interface SearchFilters {
  userId: string;
  /** Only Spaces that `userId` is a member of. */
  spaceIds: string[];
  sources?: Source[];
  liked?: boolean;
  categoryId?: string;
  from?: string;
  /** Exclusive. */
  to?: string;
}

function sortTimestamps(timestamps: (string | null | undefined)[]): string[] {
  return timestamps
    .filter(timestamp => typeof timestamp === 'string')
    .sort((a, b) => Date.parse(a) - Date.parse(b));
}

/** Sources combine with OR; two date ranges give their intersection. */
export function combineFilters(
  unfiltered: SearchFilters,
  query: SearchQuery,
  { dateRange, queryFilters }: ParsedQuery,
): SearchFilters {
  const sources = [
    ...query.source,
    ...queryFilters.flatMap(filter =>
      filter.type === 'source' ? filter.sources : [],
    ),
  ];
  return {
    userId: unfiltered.userId,
    spaceIds: unfiltered.spaceIds.filter(
      spaceId => spaceId === (query.spaceId ?? spaceId),
    ),
    sources: sources.length > 0 ? sources : undefined,
    liked: queryFilters.some(filter => filter.type === 'liked') || query.liked,
    categoryId: query.categoryId,
    from: sortTimestamps([query.from, dateRange?.from]).at(-1),
    to: sortTimestamps([query.to, dateRange?.to]).at(0),
  };
}

export function hasItemFilter({
  sources,
  liked,
  categoryId,
  from,
  to,
}: SearchFilters): boolean {
  return [sources, liked, categoryId, from, to].some(
    value => value !== undefined,
  );
}
