import type {
  AddEmailRequest,
  UpdateUserRequest,
  User,
} from '@tuckaway/contract';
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
    addEmail: build.mutation<User, AddEmailRequest>({
      query: data => ({
        url: '/v1/me/email',
        method: 'PUT',
        data,
        toCacheAction: cacheUser,
      }),
      // A Space's member list shows the address.
      invalidatesTags: ['account', 'spaces'],
    }),
    updateAccount: build.mutation<unknown, UpdateUserRequest>({
      query: data => ({ url: '/v1/me', method: 'PATCH', data }),
      invalidatesTags: ['account'],
    }),
  }),
});

export const { useAddEmailMutation, useUpdateAccountMutation } = accountApi;

export function useAccount(): QueryResult<User> {
  const query = accountApi.useGetAccountQuery(undefined);
  return toQueryResult(query, useAppSelector(selectUser));
}
