import type { NotificationContent } from '@tuckaway/contract';
import type { Notifications } from '../../apps/mobile/src/device/notifications';

/** `onShow` is called whenever the system would display a notification. */
export function createFakeNotifications(
  onShow?: (content: NotificationContent) => void,
) {
  /** A test reads and sets these fields. */
  const system = {
    settings: { isAllowed: false, canScheduleExactly: true },
    isPromptAccepted: true,
    promptCount: 0,
    openedSettings: [] as ('notifications' | 'alarms')[],
    scheduled: new Map<string, NotificationContent & { time: Date }>(),
    shown: [] as NotificationContent[],
  };
  let tapListener: ((deepLink: string) => void) | undefined;
  let launchLink: string | undefined;

  const getSettings = () => Promise.resolve({ ...system.settings });

  function showNotification(content: NotificationContent): Promise<void> {
    system.shown.push(content);
    onShow?.(content);
    return Promise.resolve();
  }

  const notifications: Notifications = {
    getSettings,
    showNotification,
    requestPermission() {
      system.promptCount += 1;
      system.settings.isAllowed ||= system.isPromptAccepted;
      return getSettings();
    },
    openSettings() {
      system.openedSettings.push('notifications');
      return Promise.resolve();
    },
    openAlarmSettings() {
      system.openedSettings.push('alarms');
      return Promise.resolve();
    },
    scheduleNotification(content, time) {
      system.scheduled.set(content.deepLink, { ...content, time });
      return Promise.resolve();
    },
    listScheduledLinks: () => Promise.resolve([...system.scheduled.keys()]),
    cancelScheduledNotification(deepLink) {
      system.scheduled.delete(deepLink);
      return Promise.resolve();
    },
    cancelAllNotifications() {
      system.scheduled.clear();
      system.shown = [];
      return Promise.resolve();
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchLink) listener(launchLink);
      launchLink = undefined;
      return () => {
        tapListener = undefined;
      };
    },
  };

  return {
    ...notifications,
    system,
    fireScheduledNotifications() {
      for (const content of system.scheduled.values())
        void showNotification(content);
      system.scheduled.clear();
    },
    /** A tap before the app subscribes acts as a cold start. */
    tapNotification(deepLink: string) {
      if (tapListener) tapListener(deepLink);
      else launchLink = deepLink;
    },
  };
}
