import type { UpdateUserRequest, User } from '@tuckaway/contract';
import { cacheUser, selectUser } from '../store/accountCache';
import { useAppSelector } from '../store/hooks';
import { api } from './baseApi';
import { toQueryResult, type QueryResult } from './queryResult';

const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<User, undefined>({
      query: () => ({ url: '/v1/me', toCacheAction: cacheUser }),
      // A new item changes the usage.
      providesTags: ['account', 'items'],
    }),
    updateAccount: build.mutation<unknown, UpdateUserRequest>({
      query: data => ({ url: '/v1/me', method: 'PATCH', data }),
      invalidatesTags: ['account'],
    }),
  }),
});

export const { useUpdateAccountMutation } = accountApi;

export function useAccount(): QueryResult<User> {
  const query = accountApi.useGetAccountQuery(undefined);
  return toQueryResult(query, useAppSelector(selectUser));
}
