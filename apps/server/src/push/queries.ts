import { MAX_PAGE_SIZE, type PendingNotification } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';
import { addDuration } from '../time/addDuration';

const NOTIFICATION_LIFETIME_DAYS = 7;

export async function insertDevice(
  queryable: Queryable,
  sessionId: string,
): Promise<void> {
  await queryable.execute(
    sql`INSERT INTO push_devices (session_id) VALUES (${sessionId}) ON CONFLICT DO NOTHING`,
  );
}

interface NewNotification {
  userId: string;
  notification: PendingNotification;
  now: Date;
}

/** Inserts one row for each of the user's registered devices. */
export async function insertNotifications(
  queryable: Queryable,
  { userId, notification, now }: NewNotification,
): Promise<void> {
  const { id, title, body, deepLink } = notification;
  await queryable.execute(sql`
    INSERT INTO push_notifications (message_id, session_id, user_id, title, body, deep_link, sent_at)
    SELECT ${id}, session_id, user_id, ${title}, ${body}, ${deepLink}, ${now}
    FROM push_devices JOIN sessions ON sessions.id = session_id
    WHERE user_id = ${userId}`);
}

export function listPendingNotifications(
  queryable: Queryable,
  sessionId: string,
): Promise<PendingNotification[]> {
  return queryable.queryRows(sql`
    SELECT message_id AS id, title, body, deep_link FROM push_notifications
    WHERE session_id = ${sessionId} AND NOT is_acknowledged
    ORDER BY sent_at
    LIMIT ${MAX_PAGE_SIZE}`);
}

export async function acknowledgeNotifications(
  queryable: Queryable,
  sessionId: string,
  messageIds: string[],
): Promise<void> {
  await queryable.execute(sql`
    UPDATE push_notifications SET is_acknowledged = true
    WHERE session_id = ${sessionId} AND message_id = ANY(${messageIds})`);
}

export async function isAcknowledgedByAnyDevice(
  queryable: Queryable,
  messageId: string,
): Promise<boolean> {
  const rowCount = await queryable.execute(
    sql`SELECT FROM push_notifications WHERE message_id = ${messageId} AND is_acknowledged`,
  );
  return rowCount > 0;
}

export async function deleteExpiredNotifications(
  queryable: Queryable,
  now: Date,
): Promise<void> {
  const cutoff = addDuration(now, { days: -NOTIFICATION_LIFETIME_DAYS });
  await queryable.execute(
    sql`DELETE FROM push_notifications WHERE sent_at < ${cutoff}`,
  );
}
