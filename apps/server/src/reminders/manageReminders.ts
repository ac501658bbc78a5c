import type {
  CreateReminderRequest,
  Reminder,
  UpdateReminderRequest,
} from '@tuckaway/contract';
import type { UserRecord } from '../account/user';
import { ApiError } from '../http/ApiError';
import { requireItem, requireLockedItem } from '../items/requireItem';
import { requireLockedSpace } from '../spaces/access';
import type { ReminderDependencies } from './dependencies';
import { enqueueDelivery } from './jobs';
import {
  cancelUnsentReminder,
  findIdenticalReminder,
  insertReminder,
  updateSchedule,
} from './queries';
import { requireReminder } from './readReminders';
import { assertScheduleAllowed } from './reminderRules';

/** A repeated request returns the reminder that the first one created. */
export async function createReminder(
  dependencies: ReminderDependencies,
  user: UserRecord,
  { itemId, fireAt, channel }: CreateReminderRequest,
): Promise<Reminder> {
  const { database } = dependencies;
  const fields = { userId: user.id, itemId, fireAt: new Date(fireAt), channel };
  const { spaceId } = await requireItem(database, user.id, itemId);
  await assertScheduleAllowed(dependencies, user, fields);

  const { id } = await database.runTransaction(async transaction => {
    // Without the locks, a concurrent removal or move would not delete this row.
    await requireLockedSpace(transaction, user.id, spaceId);
    await requireLockedItem(transaction, user.id, itemId);
    const identicalRecord = await findIdenticalReminder(transaction, fields);
    if (identicalRecord) return identicalRecord;

    const record = await insertReminder(transaction, fields);
    await enqueueDelivery(transaction, record);
    return record;
  });
  return requireReminder(dependencies, user, id);
}

/** Also schedules a sent, failed or cancelled reminder again. */
export async function updateReminder(
  dependencies: ReminderDependencies,
  user: UserRecord,
  { id, ...changes }: UpdateReminderRequest & { id: string },
): Promise<Reminder> {
  const reminder = await requireReminder(dependencies, user, id);
  const fireAt = new Date(changes.fireAt ?? reminder.fireAt);
  const schedule = { fireAt, channel: changes.channel ?? reminder.channel };
  await assertScheduleAllowed(dependencies, user, schedule);

  await dependencies.database.runTransaction(async transaction => {
    await updateSchedule(transaction, id, schedule);
    await enqueueDelivery(transaction, { id, fireAt: fireAt.toISOString() });
  });
  return requireReminder(dependencies, user, id);
}

export async function cancelReminder(
  dependencies: ReminderDependencies,
  user: UserRecord,
  reminderId: string,
): Promise<Reminder> {
  await cancelUnsentReminder(dependencies.database, user.id, reminderId);
  const reminder = await requireReminder(dependencies, user, reminderId);
  if (reminder.state === 'sent')
    throw new ApiError('invalid_request', 'This reminder was already sent.');
  return reminder;
}
