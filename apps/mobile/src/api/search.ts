import type { SearchQuery, SearchResponse } from '@tuckaway/contract';
import { cacheItems } from '../store/itemCache';
import { api } from './baseApi';

export type SearchRequest = Omit<SearchQuery, 'cursor' | 'limit'>;

export interface SearchPage extends SearchResponse {
  /** A page stays on screen after the request has changed, until the next one arrives. */
  request: SearchRequest;
}

export const { useSearchItemsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    searchItems: build.infiniteQuery<SearchPage, SearchRequest, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextCursor }) => nextCursor,
      },
      query: ({ queryArg: request, pageParam: cursor }) => ({
        url: '/v1/search',
        params: {
          ...request,
          source: request.source.join(','),
          literal: request.literal.join(','),
          cursor,
        },
        toCacheAction: ({ results }: SearchResponse, requestedAt) =>
          cacheItems(
            results.map(({ item }) => item),
            requestedAt,
          ),
      }),
      transformResponse: (response: SearchResponse, _meta, { queryArg }) => ({
        ...response,
        request: queryArg,
      }),
      providesTags: ['items'],
      // RTK Query aborts the request of an entry that it removes, so each search cancels the previous one.
      keepUnusedDataFor: 0,
    }),
  }),
});
