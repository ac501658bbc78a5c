import { keepPreviousData, useInfiniteQuery } from '@tanstack/preact-query';
import type {
  QueryFilterType,
  SearchResponse,
  Source,
} from '@tuckaway/contract';
import { useSession } from '../SessionProvider';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_MS = 150;

export interface SearchFilters {
  sources: Source[];
  isLiked: boolean;
  /** Filter types whose words in the text are searched as text. */
  literalTypes: QueryFilterType[];
}

export const NO_FILTERS: SearchFilters = {
  sources: [],
  isLiked: false,
  literalTypes: [],
};

function mergePages({
  pages,
}: {
  pages: SearchResponse[];
}): SearchResponse | undefined {
  return (
    pages[0] && { ...pages[0], results: pages.flatMap(page => page.results) }
  );
}

/** Without text, the results are the most recent saves. */
export function useSearch(
  text: string,
  { sources, isLiked, literalTypes }: SearchFilters,
) {
  const { api } = useSession();
  const parameters = {
    q: useDebouncedValue(text, DEBOUNCE_MS),
    source: sources.join(','),
    literal: literalTypes.join(','),
    ...(isLiked && { liked: 'true' }),
  };

  return useInfiniteQuery({
    queryKey: ['search', parameters],
    queryFn({ pageParam: cursor, signal }) {
      const query = new URLSearchParams(parameters);
      if (cursor) query.set('cursor', cursor);
      return api.fetchJson<SearchResponse>(`/v1/search?${query.toString()}`, {
        signal,
      });
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
  });
}

export type SearchQueryResult = ReturnType<typeof useSearch>;
