import { pushApi } from '../../api/push';
import { selectSession } from '../../session/session';
import type { AppThunk } from '../../store/types';
import { selectCurrentReminders } from '../useReminderList';
import {
  addSubmittedLink,
  removeSubmittedLink,
  selectNotificationSettings,
  selectSubmittedLinks,
} from './notificationState';
import { planNotifications, type NotificationPlan } from './planNotifications';

const selectPendingQuery =
  pushApi.endpoints.listPendingNotifications.select(undefined);

function applyPlan(plan: NotificationPlan): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, flushCache }) => {
    const { notifications } = services;
    for (const link of plan.linksToCancel) {
      await notifications.cancelScheduledNotification(link);
      dispatch(removeSubmittedLink(link));
    }
    for (const content of plan.notificationsToShow) {
      await notifications.showNotification(content);
      dispatch(addSubmittedLink(content.deepLink));
    }
    for (const { content, time } of plan.notificationsToSchedule) {
      await notifications.scheduleNotification(content, time);
      dispatch(addSubmittedLink(content.deepLink));
    }
    // A link that is not on disk when the app ends would be shown again.
    await flushCache();
  };
}

/** Makes the device's notifications match the store. Two runs must not overlap. */
export function syncNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { notifications } }) => {
    const scheduledLinks = await notifications.listScheduledLinks();
    const state = getState();
    if (!selectSession(state)) {
      await notifications.cancelAllNotifications();
      for (const link of scheduledLinks) dispatch(removeSubmittedLink(link));
      return;
    }

    // Without the permission nothing is acknowledged, so the server emails a fallback.
    const isAllowed = selectNotificationSettings(state)?.isAllowed;
    const { data } = selectPendingQuery(state);
    const pendingNotifications = isAllowed && data ? data.notifications : [];
    const plan = planNotifications({
      upcomingReminders: isAllowed
        ? (selectCurrentReminders(state, 'upcoming') ?? [])
        : [],
      pendingNotifications,
      submittedLinks: selectSubmittedLinks(state),
      scheduledLinks,
      now: new Date(),
    });
    await dispatch(applyPlan(plan));

    const ids = pendingNotifications.map(({ id }) => id);
    if (ids.length > 0) {
      void dispatch(
        pushApi.endpoints.acknowledgeNotifications.initiate(ids, {
          track: false,
        }),
      );
    }
  };
}
