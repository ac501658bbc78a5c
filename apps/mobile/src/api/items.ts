import type {
  Item,
  ItemListResponse,
  SimilarItemsResponse,
} from '@tuckaway/contract';
import {
  cacheItemDetail,
  cacheItemPage,
  cacheItems,
  removeCachedItem,
  type ItemFilter,
} from '../store/itemCache';
import { api } from './baseApi';
import { toRequestError } from './requestError';

export const PAGE_SIZE = 50;

interface PageParameter {
  cursor?: string;
  /** `savedAt` of the previous page's last item. */
  savedBefore?: string;
}

const itemsApi = api.injectEndpoints({
  endpoints: build => ({
    listItems: build.infiniteQuery<ItemListResponse, ItemFilter, PageParameter>(
      {
        infiniteQueryOptions: {
          initialPageParam: {},
          getNextPageParam: ({ items, nextCursor }) =>
            nextCursor
              ? { cursor: nextCursor, savedBefore: items.at(-1)?.savedAt }
              : undefined,
        },
        query: ({ queryArg: filter, pageParam: { cursor, savedBefore } }) => ({
          url: '/v1/items',
          params: { ...filter, cursor, limit: PAGE_SIZE },
          toCacheAction: (page: ItemListResponse, requestedAt) =>
            cacheItemPage({ ...page, filter, savedBefore, requestedAt }),
        }),
        providesTags: ['items'],
      },
    ),
    getItem: build.query<Item, string>({
      query: id => ({
        url: `/v1/items/${id}`,
        toCacheAction: (item: Item, requestedAt) =>
          cacheItemDetail({ item, requestedAt }),
      }),
      providesTags: ['items'],
      async onQueryStarted(id, lifecycle) {
        try {
          await lifecycle.queryFulfilled;
        } catch {
          const { code } = toRequestError(lifecycle.getCacheEntry().error);
          if (code === 'not_found') lifecycle.dispatch(removeCachedItem(id));
        }
      },
    }),
    listSimilarItems: build.query<SimilarItemsResponse, string>({
      query: id => ({
        url: `/v1/items/${id}/similar`,
        toCacheAction: ({ items }: SimilarItemsResponse, requestedAt) =>
          cacheItems(items, requestedAt),
      }),
      providesTags: ['items'],
    }),
  }),
});

/** Screens read items through the hooks in `items/`, which add unsent changes. */
export const {
  useListItemsInfiniteQuery,
  useGetItemQuery,
  useListSimilarItemsQuery,
} = itemsApi;

export function keepFirstItemPage(filter: ItemFilter) {
  return itemsApi.util.updateQueryData('listItems', filter, data => {
    data.pages.splice(1);
    data.pageParams.splice(1);
  });
}
