import type {
  BrowserListResponse,
  PairingCodeResponse,
} from '@tuckaway/contract';
import { api } from './baseApi';

export const {
  useListBrowsersQuery,
  useCreatePairingCodeMutation,
  useRevokeBrowserMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listBrowsers: build.query<BrowserListResponse, undefined>({
      query: () => ({ url: '/v1/browsers' }),
      providesTags: ['browsers'],
    }),
    createPairingCode: build.mutation<PairingCodeResponse, undefined>({
      query: () => ({ url: '/v1/pairing-codes', method: 'POST' }),
    }),
    revokeBrowser: build.mutation<unknown, string>({
      query: browserId => ({
        url: `/v1/browsers/${browserId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['browsers'],
    }),
  }),
});
