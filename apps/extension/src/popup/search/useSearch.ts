import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type {
  QueryFilterType,
  SearchResponse,
  Source,
} from '@tuckaway/contract';
import { useDebouncedValue } from '../../shared/phoneModules';
import { useSession } from '../SessionProvider';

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
  const { httpClient } = useSession();
  const params = {
    q: useDebouncedValue(text, DEBOUNCE_MS),
    source: sources.join(','),
    liked: isLiked || undefined,
    literal: literalTypes.join(','),
  };

  return useInfiniteQuery({
    queryKey: ['search', params],
    async queryFn({ pageParam: cursor, signal }) {
      const { data } = await httpClient.get<SearchResponse>('/v1/search', {
        params: { ...params, cursor },
        signal,
      });
      return data;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
  });
}

export type SearchQueryResult = ReturnType<typeof useSearch>;
