import type { Channel, NotificationContent } from '@tuckaway/contract';
import type { ChatMessage } from '../chat/createTranscript';

/** The response of `GET /dev/console-state`. */
export interface ConsoleState {
  previewUrl: string;
  testLogins: { email: string; description: string }[];
  /** The channels that a fake provider serves. */
  channels: Channel[];
  messages: ChatMessage[];
  emails: { to: string; subject: string; html: string }[];
  pushNotifications: NotificationContent[];
}
