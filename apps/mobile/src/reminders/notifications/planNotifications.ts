import {
  buildReminderNotification,
  type NotificationContent,
  type Reminder,
} from '@tuckaway/contract';

// Notifee's limit on Android; iOS keeps 64.
const MAX_SCHEDULED_NOTIFICATIONS = 50;

interface PlanInput {
  /** Earliest first. */
  upcomingReminders: Reminder[];
  pendingNotifications: NotificationContent[];
  /** Given to the system earlier, and not cancelled. */
  submittedLinks: string[];
  /** Those that the system has yet to show. */
  scheduledLinks: string[];
  now: Date;
}

export interface NotificationPlan {
  linksToCancel: string[];
  notificationsToShow: NotificationContent[];
  notificationsToSchedule: { content: NotificationContent; time: Date }[];
}

/**
 * A push reminder reaches the phone twice: in advance as an upcoming reminder,
 * and when it is due as a pending notification. Only the first to be due is shown.
 */
export function planNotifications({
  upcomingReminders,
  pendingNotifications,
  submittedLinks,
  scheduledLinks,
  now,
}: PlanInput): NotificationPlan {
  const shownLinks = new Set(
    submittedLinks.filter(link => !scheduledLinks.includes(link)),
  );
  const pendingLinks = new Set(
    pendingNotifications.map(({ deepLink }) => deepLink),
  );

  const expectedNotifications = upcomingReminders
    .filter(reminder => reminder.deliveryChannel === 'push')
    .map(reminder => ({
      content: buildReminderNotification(reminder, reminder.item.title),
      time: new Date(reminder.fireAt),
    }))
    .filter(
      ({ content: { deepLink } }) =>
        !shownLinks.has(deepLink) && !pendingLinks.has(deepLink),
    )
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
  const expectedLinks = new Set(
    expectedNotifications.map(({ content }) => content.deepLink),
  );

  return {
    linksToCancel: scheduledLinks.filter(link => !expectedLinks.has(link)),
    notificationsToShow: pendingNotifications.filter(
      ({ deepLink }) => !shownLinks.has(deepLink),
    ),
    // An overdue one may be a late inexact alarm, and is left as it is. The others
    // are scheduled again each time, because Android deletes alarms at a force stop.
    notificationsToSchedule: expectedNotifications.filter(
      ({ time }) => time > now,
    ),
  };
}
