import type { Space, SpaceListResponse } from '@tuckaway/contract';
import { cacheSpaces, selectSpaces } from '../store/accountCache';
import { useAppSelector } from '../store/hooks';
import { api } from './baseApi';
import { toQueryResult, type QueryResult } from './queryResult';

const spacesApi = api.injectEndpoints({
  endpoints: build => ({
    listSpaces: build.query<SpaceListResponse, undefined>({
      query: () => ({ url: '/v1/spaces', toCacheAction: cacheSpaces }),
      providesTags: ['spaces'],
    }),
  }),
});

/** The Personal Space is first. */
export function useSpaces(): QueryResult<Space[]> {
  const query = spacesApi.useListSpacesQuery(undefined);
  return toQueryResult(query, useAppSelector(selectSpaces));
}
