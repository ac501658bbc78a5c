import { act, screen, waitFor } from '@testing-library/react-native';
import { buildReminderNotification } from '@tuckaway/contract';
import {
  createReminder,
  getReminder,
  getTimeInHours,
} from '../../../../test/support/reminders';
import { waitUntil } from '../../../../test/support/waitUntil';
import { deleteItem } from '../../src/items/itemActions';
import { signOut } from '../../src/session/sessionActions';
import { pressControl } from '../screens/support/interactions';
import { pressButton, renderApp } from '../support';
import {
  createUserWithReminder,
  expectScheduledTimes,
  launchApp,
} from './support';

const isAcknowledgement = ({ url }) => url === '/v1/push/acknowledgements';

async function launchWithScheduledReminder() {
  const { user, reminder } = await createUserWithReminder();
  const app = await launchApp(user);
  await expectScheduledTimes(app, [reminder.fireAt]);
  return { user, reminder, app, notifications: app.services.notifications };
}

/** On a loaded machine the new time can pass before the request arrives, so the edit is repeated. */
async function deliverOnServer(user, reminder) {
  await waitUntil(async () => {
    const fireAt = new Date(Date.now() + 500).toISOString();
    const { status } = await user.api.patch(`/v1/reminders/${reminder.id}`, {
      fireAt,
    });
    return status === 200;
  });
  await waitUntil(
    async () => (await getReminder(user, reminder)).state === 'sent',
  );
}

function waitUntilAcknowledged(user) {
  return waitFor(async () =>
    expect(
      (await user.api.get('/v1/push/notifications')).data.notifications,
    ).toEqual([]),
  );
}

describe('the scheduled notification', () => {
  test('moves when the reminder is edited on another device', async () => {
    const { user, reminder, app } = await launchWithScheduledReminder();
    const fireAt = getTimeInHours(5);

    await user.api.patch(`/v1/reminders/${reminder.id}`, { fireAt });

    await expectScheduledTimes(app, [fireAt]);
  });

  test('is cancelled with the reminder', async () => {
    const { user, reminder, app } = await launchWithScheduledReminder();

    await user.api.post(`/v1/reminders/${reminder.id}/cancel`);

    await expectScheduledTimes(app, []);
  });

  test('is cancelled when the item is deleted offline', async () => {
    const { reminder, app } = await launchWithScheduledReminder();
    app.network.disconnect();

    await app.dispatch(deleteItem(reminder.item));

    await expectScheduledTimes(app, []);
  });

  test('is cancelled at sign-out', async () => {
    const { app } = await launchWithScheduledReminder();

    await app.dispatch(signOut());

    await expectScheduledTimes(app, []);
  });
});

describe('a reminder that the server sends', () => {
  test('is shown', async () => {
    const { user, reminder, notifications } =
      await launchWithScheduledReminder();

    await deliverOnServer(user, reminder);

    await waitFor(() =>
      expect(notifications.system.shown).toMatchObject([
        { body: 'Book the ferry' },
      ]),
    );
  });

  test('is not shown again after a restart, if its acknowledgement was lost', async () => {
    const { user, reminder, app, notifications } =
      await launchWithScheduledReminder();
    const acknowledgement = app.network.delayRequest(isAcknowledgement);
    await deliverOnServer(user, reminder);
    await acknowledgement;

    await app.restart();
    await waitUntilAcknowledged(user);

    expect(notifications.system.shown).toHaveLength(1);
  });

  test('stays pending until notifications are turned on', async () => {
    const { user, reminder } = await createUserWithReminder();
    await user.api.put('/v1/push/device');
    await deliverOnServer(user, reminder);
    const { system } = (await renderApp({ user })).services.notifications;
    await pressControl('Settings', 'tab');
    await pressButton('Notifications');
    expect(system.shown).toEqual([]);

    await pressButton('Turn on');

    await waitUntilAcknowledged(user);
    expect(system.shown).toHaveLength(1);
  });
});

test('a notification that has fired is not scheduled again', async () => {
  const { user, reminder, app, notifications } =
    await launchWithScheduledReminder();

  notifications.fireScheduledNotifications();
  const { fireAt } = await createReminder(user, {
    itemId: reminder.itemId,
    fireAt: getTimeInHours(5),
  });

  await expectScheduledTimes(app, [fireAt]);
});

describe('a tap opens the item', () => {
  test('while the app is running', async () => {
    const { notifications } = await launchWithScheduledReminder();
    notifications.fireScheduledNotifications();

    act(() =>
      notifications.tapNotification(notifications.system.shown[0].deepLink),
    );

    expect(
      await screen.findByRole('heading', { name: 'Book the ferry' }),
    ).toBeOnTheScreen();
  });

  test('on a cold start', async () => {
    const { user, reminder } = await createUserWithReminder();
    const { deepLink } = buildReminderNotification(
      reminder,
      reminder.item.title,
    );

    await renderApp({
      user,
      beforeLaunch: ({ services }) =>
        services.notifications.tapNotification(deepLink),
    });

    expect(
      await screen.findByRole('heading', { name: 'Book the ferry' }),
    ).toBeOnTheScreen();
  });
});
