import type { NotificationContent } from '@tuckaway/contract';
import type { PushSender } from '../../apps/server/src/push/pushSender';

interface PushCapture {
  notifications: (NotificationContent & { userId: string })[];
  /** By user id: the number of further sends that fail. */
  remainingFailureCounts: Map<string, number>;
}

export function createPushCapture(): PushCapture {
  return { notifications: [], remainingFailureCounts: new Map() };
}

/** Records each send, and forwards it to `delegate` so that the app still receives it. */
export function createFakePushSender(
  { notifications, remainingFailureCounts }: PushCapture,
  delegate: PushSender,
): PushSender {
  return {
    register: token => delegate.register(token),

    async send(userId, title, body, deepLink) {
      const failureCount = remainingFailureCounts.get(userId) ?? 0;
      if (failureCount > 0) {
        remainingFailureCounts.set(userId, failureCount - 1);
        throw new Error(`The fake PushSender is set to fail for ${userId}`);
      }
      const sentMessage = await delegate.send(userId, title, body, deepLink);
      notifications.push({ userId, title, body, deepLink });
      return sentMessage;
    },
  };
}
