import type {
  Item,
  Space,
  SpaceListResponse,
  SpaceRequest,
} from '@tuckaway/contract';
import { cacheSpaces, selectSpaces } from '../store/accountCache';
import { useAppSelector } from '../store/hooks';
import { cacheItemDetail } from '../store/itemCache';
import { api } from './baseApi';
import { toQueryResult, type QueryResult } from './queryResult';
import { toRequestError } from './requestError';

const spacesApi = api.injectEndpoints({
  endpoints: build => ({
    listSpaces: build.query<SpaceListResponse, undefined>({
      query: () => ({ url: '/v1/spaces', toCacheAction: cacheSpaces }),
      // The list includes item counts, which change with those of the categories.
      providesTags: ['spaces', 'categories'],
    }),
    getSpace: build.query<Space, string>({
      query: id => ({ url: `/v1/spaces/${id}` }),
      providesTags: ['spaces'],
    }),
    createSpace: build.mutation<Space, SpaceRequest>({
      query: data => ({ url: '/v1/spaces', method: 'POST', data }),
      invalidatesTags: ['spaces'],
    }),
    renameSpace: build.mutation<Space, SpaceRequest & { id: string }>({
      query: ({ id, ...data }) => ({
        url: `/v1/spaces/${id}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: ['spaces'],
    }),
    leaveSpace: build.mutation<unknown, string>({
      query: id => ({ url: `/v1/spaces/${id}/leave`, method: 'POST' }),
      invalidatesTags: ['spaces', 'items'],
    }),
    deleteSpace: build.mutation<unknown, string>({
      query: id => ({ url: `/v1/spaces/${id}`, method: 'DELETE' }),
      invalidatesTags: ['spaces', 'items'],
    }),
    moveItemToSpace: build.mutation<Item, { itemId: string; spaceId: string }>({
      query: ({ itemId, spaceId }) => ({
        url: `/v1/items/${itemId}/move`,
        method: 'POST',
        data: { spaceId },
        toCacheAction: (item: Item, requestedAt) =>
          cacheItemDetail({ item, requestedAt }),
      }),
      invalidatesTags: ['categories', 'items'],
    }),
  }),
});

export const {
  useCreateSpaceMutation,
  useRenameSpaceMutation,
  useLeaveSpaceMutation,
  useDeleteSpaceMutation,
  useMoveItemToSpaceMutation,
} = spacesApi;

/** The Personal Space is first. */
export function useSpaces(): QueryResult<Space[]> {
  const query = spacesApi.useListSpacesQuery(undefined);
  return toQueryResult(query, useAppSelector(selectSpaces));
}

/** Falls back to the cached list, and has no data once the user has lost access. */
export function useSpace(spaceId: string): QueryResult<Space> {
  const query = spacesApi.useGetSpaceQuery(spaceId);
  const cachedSpace = useAppSelector(state =>
    selectSpaces(state)?.find(({ id }) => id === spaceId),
  );
  const hasAccess = toRequestError(query.error).code !== 'not_found';
  return toQueryResult(
    query,
    hasAccess ? (query.currentData ?? cachedSpace) : undefined,
  );
}
