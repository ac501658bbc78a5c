import type { NotificationContent } from '@tuckaway/contract';

export interface NotificationSettings {
  isAllowed: boolean;
  /** False on Android without "Alarms & reminders"; a notification can then be late. */
  canScheduleExactly: boolean;
}

/** Local notifications. Each is identified by its deep link. */
export interface Notifications {
  getSettings: () => Promise<NotificationSettings>;
  /** Shows the system's prompt, unless the user's answer is already final. */
  requestPermission: () => Promise<NotificationSettings>;
  openSettings: () => Promise<void>;
  openAlarmSettings: () => Promise<void>;
  showNotification: (content: NotificationContent) => Promise<void>;
  /** Replaces a scheduled notification with the same link. `time` must be in the future. */
  scheduleNotification: (
    content: NotificationContent,
    time: Date,
  ) => Promise<void>;
  /** Lists the notifications that the system has yet to show. */
  listScheduledLinks: () => Promise<string[]>;
  cancelScheduledNotification: (deepLink: string) => Promise<void>;
  /** Also removes those that are on display. */
  cancelAllNotifications: () => Promise<void>;
  /** Includes the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (deepLink: string) => void) => () => void;
}
