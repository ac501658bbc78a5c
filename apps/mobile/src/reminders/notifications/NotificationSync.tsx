import { useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import {
  useListPendingNotificationsQuery,
  useRegisterDeviceMutation,
} from '../../api/push';
import { useListRemindersInfiniteQuery } from '../../api/reminders';
import { selectSession } from '../../session/session';
import { selectIsOffline } from '../../store/connection';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showSnackbar } from '../../store/snackbar';
import { useIsForeground } from '../../sync/useIsForeground';
import { selectCurrentReminders } from '../useReminderList';
import {
  refreshNotificationSettings,
  selectNotificationSettings,
} from './notificationState';
import { syncNotifications } from './syncNotifications';

const SYNC_FAILURE_TEXT = "Couldn't set up your reminders on this phone.";

/** Keeps the device's notifications current, and cancels them at sign-out. It draws nothing. */
export default function NotificationSync() {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectSession)?.token;
  const isOffline = useAppSelector(selectIsOffline);
  const isForeground = useIsForeground();
  const settings = useAppSelector(selectNotificationSettings);
  const reminders = useAppSelector(
    state => selectCurrentReminders(state, 'upcoming'),
    shallowEqual,
  );
  const [registerDevice] = useRegisterDeviceMutation();
  const lastSync = useRef(Promise.resolve());

  const queryOptions = { skip: !token };
  useListRemindersInfiniteQuery('upcoming', queryOptions);
  const pendingQuery = useListPendingNotificationsQuery(
    undefined,
    queryOptions,
  );

  useEffect(() => {
    if (token && isForeground && !isOffline) void registerDevice(undefined);
  }, [registerDevice, token, isForeground, isOffline]);

  useEffect(() => {
    if (token && isForeground) void dispatch(refreshNotificationSettings());
  }, [dispatch, token, isForeground]);

  useEffect(() => {
    lastSync.current = lastSync.current
      .then(() => dispatch(syncNotifications()))
      .catch(() => void dispatch(showSnackbar({ text: SYNC_FAILURE_TEXT })));
  }, [dispatch, token, isOffline, settings, reminders, pendingQuery.data]);

  return null;
}
