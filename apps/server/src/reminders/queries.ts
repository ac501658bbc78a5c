import type { ReminderChannel, ReminderPeriod } from '@tuckaway/contract';
import sql, { empty } from 'sql-template-tag';
import type { Queryable, Transaction } from '../db/database';
import type { ReminderOccurrence, ReminderRecord } from './reminderRecord';

export const REMINDER_COLUMNS = sql`
  reminders.id, reminders.item_id, reminders.user_id, reminders.fire_at, reminders.channel,
  reminders.state, reminders.delivery_channel, reminders.retry_count,
  (
    SELECT external_id FROM channel_links
    WHERE user_id = reminders.user_id AND channel = reminders.channel AND NOT is_blocked
  ) AS external_id`;

export interface Schedule {
  fireAt: Date;
  channel: ReminderChannel;
}

interface NewReminder extends Schedule {
  userId: string;
  itemId: string;
}

export function findReminder(
  queryable: Queryable,
  userId: string,
  reminderId: string,
): Promise<ReminderRecord | undefined> {
  return queryable.queryFirstRow(
    sql`SELECT ${REMINDER_COLUMNS} FROM reminders WHERE id = ${reminderId} AND user_id = ${userId}`,
  );
}

export function findIdenticalReminder(
  queryable: Queryable,
  { userId, itemId, fireAt, channel }: NewReminder,
): Promise<ReminderRecord | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT ${REMINDER_COLUMNS} FROM reminders
    WHERE user_id = ${userId} AND item_id = ${itemId} AND fire_at = ${fireAt}
      AND channel = ${channel} AND state = 'scheduled'`);
}

interface ReminderPageFilter {
  userId: string;
  itemId?: string;
  period?: ReminderPeriod;
  after?: ReminderOccurrence;
  limit: number;
}

/** Upcoming reminders are sorted earliest first; any other list, latest first. */
export function listReminderPage(
  queryable: Queryable,
  { userId, itemId, period, after, limit }: ReminderPageFilter,
): Promise<ReminderRecord[]> {
  const isUpcoming = period === 'upcoming';
  const direction = isUpcoming ? sql`ASC` : sql`DESC`;
  const comparison = isUpcoming ? sql`>` : sql`<`;
  return queryable.queryRows(sql`
    SELECT ${REMINDER_COLUMNS} FROM reminders
    WHERE user_id = ${userId}
      ${itemId ? sql`AND item_id = ${itemId}` : empty}
      ${period ? sql`AND (state = 'scheduled') = ${isUpcoming}` : empty}
      ${after ? sql`AND (fire_at, id) ${comparison} (${after.fireAt}, ${after.id})` : empty}
    ORDER BY fire_at ${direction}, id ${direction}
    LIMIT ${limit}`);
}

export function insertReminder(
  transaction: Transaction,
  { userId, itemId, fireAt, channel }: NewReminder,
): Promise<ReminderRecord> {
  return transaction.queryOneRow(sql`
    INSERT INTO reminders (user_id, item_id, fire_at, channel)
    VALUES (${userId}, ${itemId}, ${fireAt}, ${channel})
    RETURNING ${REMINDER_COLUMNS}`);
}

export async function updateSchedule(
  transaction: Transaction,
  reminderId: string,
  { fireAt, channel }: Schedule,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE reminders
    SET fire_at = ${fireAt}, channel = ${channel}, state = 'scheduled',
      retry_count = 0, delivery_channel = NULL, message_id = NULL
    WHERE id = ${reminderId}`);
}

export async function cancelUnsentReminder(
  queryable: Queryable,
  userId: string,
  reminderId: string,
): Promise<void> {
  await queryable.execute(sql`
    UPDATE reminders SET state = 'cancelled', delivery_channel = NULL
    WHERE id = ${reminderId} AND user_id = ${userId} AND state <> 'sent'`);
}

export async function deleteReminder(
  queryable: Queryable,
  reminderId: string,
): Promise<void> {
  await queryable.execute(sql`DELETE FROM reminders WHERE id = ${reminderId}`);
}
