import { randomUUID } from 'node:crypto';
import type { Database } from '../db/database';
import type { Clock } from '../time/clock';
import { insertDevice, insertNotifications } from './queries';

export interface PushSender {
  /** Makes a device a recipient of its user's later notifications. */
  register(token: string): Promise<void>;
  send(
    userId: string,
    title: string,
    body: string,
    deepLink: string,
  ): Promise<{ messageId: string }>;
}

/**
 * Stores each notification until the app reads and acknowledges it. With no
 * vendor to issue tokens, a device's token is the id of its session.
 */
export function createDatabasePushSender(
  database: Database,
  clock: Clock,
): PushSender {
  return {
    register: token => insertDevice(database, token),

    async send(userId, title, body, deepLink) {
      const messageId = randomUUID();
      await insertNotifications(database, {
        userId,
        notification: { id: messageId, title, body, deepLink },
        now: clock.getCurrentTime(),
      });
      return { messageId };
    },
  };
}
