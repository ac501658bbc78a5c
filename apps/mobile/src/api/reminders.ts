import {
  MAX_PAGE_SIZE,
  type CreateReminderRequest,
  type Reminder,
  type ReminderListResponse,
  type ReminderPeriod,
} from '@tuckaway/contract';
import {
  cacheReminder,
  cacheReminders,
  removeCachedReminder,
} from '../store/reminderCache';
import { api } from './baseApi';

// The plan and the chat links determine `deliveryChannel`.
const LIST_TAGS = ['reminders', 'account', 'channels'] as const;

export const {
  useListRemindersInfiniteQuery,
  useListItemRemindersQuery,
  useLazyGetReminderQuery,
  useSaveReminderMutation,
  useCancelReminderMutation,
  useDeleteReminderMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listReminders: build.infiniteQuery<
      ReminderListResponse,
      ReminderPeriod,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ queryArg: period, pageParam: cursor }) => ({
        url: '/v1/reminders',
        params: { period, cursor, limit: MAX_PAGE_SIZE },
        toCacheAction: cursor
          ? undefined
          : ({ reminders }: ReminderListResponse) =>
              cacheReminders({ period, reminders }),
      }),
      providesTags: LIST_TAGS,
    }),
    listItemReminders: build.query<ReminderListResponse, string>({
      query: itemId => ({
        url: '/v1/reminders',
        params: { period: 'upcoming', itemId, limit: MAX_PAGE_SIZE },
      }),
      providesTags: LIST_TAGS,
    }),
    getReminder: build.query<Reminder, string>({
      query: id => ({ url: `/v1/reminders/${id}` }),
    }),
    /** Edits the reminder `id`, or else creates one. */
    saveReminder: build.mutation<
      Reminder,
      CreateReminderRequest & { id?: string }
    >({
      query: ({ id, ...data }) => ({
        url: id ? `/v1/reminders/${id}` : '/v1/reminders',
        method: id ? 'PATCH' : 'POST',
        data,
        toCacheAction: cacheReminder,
      }),
      invalidatesTags: ['reminders'],
    }),
    cancelReminder: build.mutation<Reminder, string>({
      query: id => ({
        url: `/v1/reminders/${id}/cancel`,
        method: 'POST',
        toCacheAction: cacheReminder,
      }),
      invalidatesTags: ['reminders'],
    }),
    deleteReminder: build.mutation<unknown, string>({
      query: id => ({
        url: `/v1/reminders/${id}`,
        method: 'DELETE',
        toCacheAction: () => removeCachedReminder(id),
      }),
      invalidatesTags: ['reminders'],
    }),
  }),
});
