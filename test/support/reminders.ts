import type {
  CreateReminderRequest,
  Reminder,
  ReminderListResponse,
} from '@tuckaway/contract';
import { getSuccessBody, type TestUser } from './createTestUser';

const MS_PER_HOUR = 3_600_000;

export function getTimeInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * MS_PER_HOUR).toISOString();
}

/** Without `itemId`, a note with `title` is saved first. */
type TestReminder = Partial<CreateReminderRequest> & { title?: string };

export async function postReminder(
  user: TestUser,
  { title = 'Renew the passport', ...fields }: TestReminder = {},
) {
  return user.api.post<Reminder>('/v1/reminders', {
    itemId: fields.itemId ?? (await user.saveItem({ title, body: 'Text' })).id,
    fireAt: getTimeInHours(1),
    channel: 'push',
    ...fields,
  });
}

export async function createReminder(
  user: TestUser,
  fields?: TestReminder,
): Promise<Reminder> {
  return getSuccessBody(await postReminder(user, fields));
}

export async function getReminder(
  user: TestUser,
  { id }: Reminder,
): Promise<Reminder> {
  return getSuccessBody(await user.api.get<Reminder>(`/v1/reminders/${id}`));
}

export async function listReminders(
  user: TestUser,
  params: object = {},
): Promise<Reminder[]> {
  return getSuccessBody(
    await user.api.get<ReminderListResponse>('/v1/reminders', { params }),
  ).reminders;
}
