import type {
  Channel,
  ChannelListResponse,
  LinkCodeResponse,
} from '@tuckaway/contract';
import { api } from './baseApi';

export const {
  useListChannelsQuery,
  useCreateLinkCodeMutation,
  useDisconnectChannelMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listChannels: build.query<ChannelListResponse, undefined>({
      query: () => ({ url: '/v1/channels' }),
      providesTags: ['channels'],
    }),
    createLinkCode: build.mutation<LinkCodeResponse, Channel>({
      query: channel => ({
        url: '/v1/channel-link-codes',
        method: 'POST',
        data: { channel },
      }),
    }),
    disconnectChannel: build.mutation<unknown, Channel>({
      query: channel => ({ url: `/v1/channels/${channel}`, method: 'DELETE' }),
      invalidatesTags: ['channels'],
    }),
  }),
});
