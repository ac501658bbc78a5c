import type { IdentityProviderListResponse } from '@tuckaway/contract';
import { api } from './baseApi';

export const { useListIdentityProvidersQuery } = api.injectEndpoints({
  endpoints: build => ({
    listIdentityProviders: build.query<IdentityProviderListResponse, undefined>(
      {
        query: () => ({ url: '/v1/auth/providers' }),
      },
    ),
  }),
});
