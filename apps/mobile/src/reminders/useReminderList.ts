import type { Reminder, ReminderPeriod } from '@tuckaway/contract';
import { isFuture } from 'date-fns/isFuture';
import { shallowEqual } from 'react-redux';
import { toQueryResult } from '../api/queryResult';
import {
  useListItemRemindersQuery,
  useListRemindersInfiniteQuery,
} from '../api/reminders';
import { useFetchNextPage } from '../api/useFetchNextPage';
import { selectDeletedItemIds } from '../items/selectors';
import { useAppSelector } from '../store/hooks';
import { selectCachedReminders } from '../store/reminderCache';
import type { RootState } from '../store/types';

/** Omits the reminders of items whose deletion has not reached the server yet. */
export function selectCurrentReminders(
  state: RootState,
  period: ReminderPeriod,
): Reminder[] | undefined {
  const deletedIds = selectDeletedItemIds(state);
  return selectCachedReminders(state, period)?.filter(
    ({ itemId }) => !deletedIds.has(itemId),
  );
}

/** The first page comes from the cache, and so stays readable offline. */
export function useReminderList(period: ReminderPeriod) {
  const query = useListRemindersInfiniteQuery(period);
  const fetchNextPage = useFetchNextPage(query);
  const firstPage = useAppSelector(
    state => selectCurrentReminders(state, period),
    shallowEqual,
  );
  const firstPageIds = new Set(firstPage?.map(({ id }) => id));
  const laterReminders = (query.data?.pages ?? [])
    .slice(1)
    .flatMap(page => page.reminders)
    .filter(({ id }) => !firstPageIds.has(id));

  return {
    ...toQueryResult(query, firstPage?.concat(laterReminders)),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage,
  };
}

/** Returns the item's upcoming reminders, earliest first. */
export function useItemReminders(itemId: string): Reminder[] {
  const upcoming = useReminderList('upcoming');
  // Needed only if the item's reminders can be on a page that has not loaded.
  const { currentData } = useListItemRemindersQuery(itemId, {
    skip: !upcoming.hasNextPage,
  });
  const reminders = currentData?.reminders ?? upcoming.data ?? [];
  return reminders.filter(
    reminder => reminder.itemId === itemId && isFuture(reminder.fireAt),
  );
}
