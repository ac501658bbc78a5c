import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAppLink } from '@tuckaway/contract';
import {
  createReminder,
  listReminders,
} from '../../../../test/support/reminders';
import { pressControl } from '../screens/support/interactions';
import { createUser, renderApp } from '../support';

/** Starts the app on a phone that already allows notifications, unless `settings` says otherwise. */
export function launchApp(user, { settings, itemId, ...options } = {}) {
  return renderApp({
    user,
    initialUrl: itemId && buildAppLink('item', itemId),
    beforeLaunch: ({ services }) =>
      Object.assign(services.notifications.system.settings, {
        isAllowed: true,
        ...settings,
      }),
    ...options,
  });
}

export async function createUserWithReminder(fields = {}) {
  const user = await createUser();
  const reminder = await createReminder(user, {
    title: 'Book the ferry',
    ...fields,
  });
  return { user, reminder };
}

export async function pickTime(time) {
  await pressControl(/Pick a time/, 'radio');
  fireEvent(
    await screen.findByTestId('date-time-picker'),
    'confirm',
    new Date(time),
  );
}

export function expectStoredReminders(user, expectedReminders) {
  return waitFor(async () =>
    expect(await listReminders(user)).toMatchObject(expectedReminders),
  );
}

export function expectScheduledTimes(app, expectedTimes) {
  const { scheduled } = app.services.notifications.system;
  return waitFor(() =>
    expect(
      [...scheduled.values()].map(({ time }) => time.toISOString()),
    ).toEqual(expectedTimes),
  );
}
