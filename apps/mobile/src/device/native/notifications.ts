import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { NotificationContent } from '@tuckaway/contract';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';
import type { Notifications, NotificationSettings } from '../notifications';

const ANDROID_CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// Notifee throws for a timestamp that has passed by the time it is validated.
const MIN_TRIGGER_DELAY_MS = 1000;

async function getSettings(): Promise<NotificationSettings> {
  const { authorizationStatus, android } =
    await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(ANDROID_CHANNEL.id);
  return {
    isAllowed:
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !isChannelBlocked,
    canScheduleExactly: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** On Android, Notifee renders a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function prepareNotification({
  title,
  body,
  deepLink,
}: NotificationContent): Promise<Notification> {
  return {
    id: deepLink,
    title: escapeText(title),
    body: escapeText(body),
    ios: { sound: 'default' },
    android: {
      channelId: await notifee.createChannel(ANDROID_CHANNEL),
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_glyph',
      // Without it, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

async function scheduleNotification(
  content: NotificationContent,
  time: Date,
): Promise<void> {
  const notification = await prepareNotification(content);
  const { canScheduleExactly } = await getSettings();
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(time.getTime(), Date.now() + MIN_TRIGGER_DELAY_MS),
    alarmManager: {
      // Without the permission, an exact alarm is dropped with no error.
      type: canScheduleExactly
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });
}

/** Call it once, outside React: Android can deliver an event without rendering the app. */
export function createNotifications(): Notifications {
  let tapListener: ((deepLink: string) => void) | undefined;
  // With iOS scenes, getInitialNotification is always empty. The tap that launched
  // the app arrives as an event, possibly before the first screen has subscribed.
  let undeliveredLink: string | undefined;

  function handleTap(deepLink: string | undefined): void {
    if (!deepLink) return;
    if (tapListener) tapListener(deepLink);
    else undeliveredLink = deepLink;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handleTap(detail.notification?.id);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });

  return {
    getSettings,
    scheduleNotification,
    requestPermission: () => notifee.requestPermission().then(getSettings),
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async showNotification(content) {
      await notifee.displayNotification(await prepareNotification(content));
    },
    listScheduledLinks: () => notifee.getTriggerNotificationIds(),
    cancelScheduledNotification: deepLink =>
      notifee.cancelTriggerNotification(deepLink),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToTaps(listener) {
      tapListener = listener;
      handleTap(undeliveredLink);
      undeliveredLink = undefined;
      void notifee
        .getInitialNotification()
        .then(initial => handleTap(initial?.notification.id));
      return () => {
        tapListener = undefined;
      };
    },
  };
}
