import {
  idSchema,
  timestampSchema,
  type listRemindersQuerySchema,
  type Reminder,
  type ReminderListResponse,
} from '@tuckaway/contract';
import { z } from 'zod';
import type { UserRecord } from '../account/user';
import { ApiError } from '../http/ApiError';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { listItemsById } from '../items/readQueries';
import type { ReminderDependencies } from './dependencies';
import { findReminder, listReminderPage } from './queries';
import type { ReminderRecord } from './reminderRecord';
import { predictDeliveryChannel } from './reminderRules';

const positionSchema = z.object({ fireAt: timestampSchema, id: idSchema });

/** Omits a record whose item was deleted after the record was read. */
async function describeReminders(
  dependencies: ReminderDependencies,
  user: UserRecord,
  records: ReminderRecord[],
): Promise<Reminder[]> {
  const itemIds = records.map(record => record.itemId);
  const items = await listItemsById(dependencies.database, user.id, itemIds);
  const itemsById = new Map(items.map(item => [item.id, item]));

  return records.flatMap(record => {
    const { id, itemId, userId, fireAt, channel, state } = record;
    const item = itemsById.get(itemId);
    if (!item) return [];
    const deliveryChannel =
      record.deliveryChannel ??
      predictDeliveryChannel(dependencies, user, record);
    return {
      id,
      itemId,
      userId,
      fireAt,
      channel,
      deliveryChannel,
      state,
      item,
    };
  });
}

/** Throws `not_found` unless the reminder is the user's own. */
export async function requireReminder(
  dependencies: ReminderDependencies,
  user: UserRecord,
  reminderId: string,
): Promise<Reminder> {
  const record = await findReminder(dependencies.database, user.id, reminderId);
  const [reminder] = record
    ? await describeReminders(dependencies, user, [record])
    : [];
  if (!reminder)
    throw new ApiError('not_found', 'This reminder no longer exists.');
  return reminder;
}

export async function listReminders(
  dependencies: ReminderDependencies,
  user: UserRecord,
  { cursor, limit, ...filter }: z.output<typeof listRemindersQuerySchema>,
): Promise<ReminderListResponse> {
  const rows = await listReminderPage(dependencies.database, {
    ...filter,
    userId: user.id,
    after: cursor ? decodeCursor(cursor, positionSchema) : undefined,
    limit: limit + 1,
  });

  const records = rows.slice(0, limit);
  const lastRecord = rows.length > limit ? records.at(-1) : undefined;
  return {
    reminders: await describeReminders(dependencies, user, records),
    nextCursor: lastRecord
      ? encodeCursor({ fireAt: lastRecord.fireAt, id: lastRecord.id })
      : null,
  };
}
