import * as z from 'zod';
import { idSchema, MAX_PAGE_SIZE } from './primitives';

export interface NotificationContent {
  title: string;
  body: string;
  /** Opens on a tap. A phone shows at most one notification for each link. */
  deepLink: string;
}

export interface PendingNotification extends NotificationContent {
  id: string;
}

export interface PendingNotificationListResponse {
  notifications: PendingNotification[];
}

export const acknowledgeNotificationsRequestSchema = z.object({
  ids: z.array(idSchema).max(MAX_PAGE_SIZE),
});
