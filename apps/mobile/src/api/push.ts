import type { PendingNotificationListResponse } from '@tuckaway/contract';
import { api } from './baseApi';

export const pushApi = api.injectEndpoints({
  endpoints: build => ({
    registerDevice: build.mutation<unknown, undefined>({
      query: () => ({ url: '/v1/push/device', method: 'PUT' }),
    }),
    listPendingNotifications: build.query<
      PendingNotificationListResponse,
      undefined
    >({
      query: () => ({ url: '/v1/push/notifications' }),
      providesTags: ['notifications'],
    }),
    acknowledgeNotifications: build.mutation<unknown, string[]>({
      query: ids => ({
        url: '/v1/push/acknowledgements',
        method: 'POST',
        data: { ids },
      }),
      invalidatesTags: ['notifications'],
    }),
  }),
});

export const { useRegisterDeviceMutation, useListPendingNotificationsQuery } =
  pushApi;
