import type { ReminderChannel } from '@tuckaway/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import { REMINDER_COLUMNS } from '../queries';
import type { ReminderOccurrence, ReminderRecord } from '../reminderRecord';

export interface DueReminder extends ReminderRecord {
  itemTitle: string;
  itemUrl: string | null;
  itemDescription: string | null;
}

export function findDueReminder(
  queryable: Queryable,
  { id, fireAt }: ReminderOccurrence,
): Promise<DueReminder | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT ${REMINDER_COLUMNS},
      items.title AS item_title, items.url AS item_url, items.description AS item_description
    FROM reminders JOIN items ON items.id = reminders.item_id
    WHERE reminders.id = ${id} AND fire_at = ${fireAt}`);
}

export function findWhatsAppReminder(
  queryable: Queryable,
  messageId: string,
): Promise<ReminderRecord | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT ${REMINDER_COLUMNS} FROM reminders
    WHERE delivery_channel = 'whatsapp' AND message_id = ${messageId}`);
}

/** The outcome of an attempt must not overwrite an edit or a cancellation made during it. */
function matchUnchangedReminder({ id, fireAt, state }: ReminderRecord): Sql {
  return sql`id = ${id} AND fire_at = ${fireAt} AND state = ${state}`;
}

interface Outcome {
  state: 'sent' | 'failed';
  channel: ReminderChannel;
  messageId?: string;
}

export async function recordOutcome(
  queryable: Queryable,
  reminder: ReminderRecord,
  { state, channel, messageId }: Outcome,
): Promise<void> {
  await queryable.execute(sql`
    UPDATE reminders SET state = ${state}, delivery_channel = ${channel}, message_id = ${messageId}
    WHERE ${matchUnchangedReminder(reminder)}`);
}

/** Returns false if the reminder has changed since it was read. */
export async function tryRecordRetry(
  queryable: Queryable,
  reminder: ReminderRecord,
): Promise<boolean> {
  const rowCount = await queryable.execute(sql`
    UPDATE reminders
    SET state = 'scheduled', retry_count = retry_count + 1, delivery_channel = NULL, message_id = NULL
    WHERE ${matchUnchangedReminder(reminder)}`);
  return rowCount > 0;
}
