import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { listReminders } from '../../../../test/support/reminders';
import { createTelegramChat } from '../channels/createTelegramChat';
import { openNewItem, pressControl } from '../screens/support/interactions';
import { pressButton, waitUntilRemoved } from '../support';
import {
  createUserWithReminder,
  expectStoredReminders,
  launchApp,
  pickTime,
} from './support';

const CUSTOM_TIME = new Date('2099-05-01T09:30').toISOString();

async function openSheet(login = {}) {
  const context = await openNewItem({ title: 'Book the ferry' }, login);
  await pressButton('Remind');
  return { ...context, system: context.app.services.notifications.system };
}

test('a quick choice sets a push reminder', async () => {
  const { user, item } = await openSheet();

  await pressControl('Next week', 'radio');
  await pressButton('Set reminder');

  await expectStoredReminders(user, [{ itemId: item.id, channel: 'push' }]);
  const [{ fireAt }] = await listReminders(user);
  expect(format(fireAt, 'EEE HH:mm')).toBe('Mon 09:00');
});

test('a picked time and channel appear on the item', async () => {
  await openSheet();

  await pickTime(CUSTOM_TIME);
  await pressButton('Email');
  await pressButton('Set reminder');

  expect(
    await screen.findByRole('button', { name: /Reminder · Email/ }),
  ).toHaveTextContent(/Fri 1 May 2099, 9:30/);
});

test('a time in the past is refused in the sheet', async () => {
  await openSheet();

  await pickTime('2020-01-01T09:00:00Z');
  await pressButton('Set reminder');

  expect(
    await screen.findByText('Pick a time in the future.'),
  ).toBeOnTheScreen();
});

test('the choices survive a failed attempt', async () => {
  const { user, app } = await openSheet();
  await pickTime(CUSTOM_TIME);
  app.network.disconnect();
  await pressButton('Set reminder');
  await screen.findByText("Can't reach Tuckaway. Check your connection.");

  app.network.connect();
  await pressButton('Set reminder');

  await expectStoredReminders(user, [{ fireAt: CUSTOM_TIME }]);
});

test('a failure after the sheet has closed is still reported', async () => {
  const { app } = await openSheet();
  const delayedRequest = app.network.delayRequest(
    ({ method, url }) => method === 'POST' && url === '/v1/reminders',
  );
  await pressButton('Set reminder');
  await delayedRequest;
  await pressButton('Close');
  await waitUntilRemoved('Remind me');

  app.network.disconnect();

  expect(await screen.findByText(/Reminder not saved/)).toBeOnTheScreen();
});

test('the reminder on the item opens for editing', async () => {
  const { user, reminder } = await createUserWithReminder({ channel: 'email' });
  await launchApp(user, { itemId: reminder.itemId });

  await pressButton(/Reminder · Email/);
  await pickTime(CUSTOM_TIME);
  await pressButton('Save changes');

  await expectStoredReminders(user, [
    { id: reminder.id, channel: 'email', fireAt: CUSTOM_TIME },
  ]);
});

describe('chat channels', () => {
  test('only a linked one appears', async () => {
    const { user } = await openSheet({ plan: 'pro' });

    await createTelegramChat().linkToUser(user);

    await screen.findByRole('button', { name: 'Telegram' });
    expect(screen.queryByText(/WhatsApp/)).toBeNull();
  });

  test('a Pro user can choose one', async () => {
    const { user } = await openSheet({ plan: 'pro' });
    await createTelegramChat().linkToUser(user);

    await pressButton('Telegram');
    await pressButton('Set reminder');

    await expectStoredReminders(user, [{ channel: 'telegram' }]);
  });

  test('a free user is led to Upgrade', async () => {
    const { user } = await openSheet();
    await createTelegramChat().linkToUser(user);

    await pressButton('Telegram · Pro');

    expect(
      await screen.findByText('Reminders in your chats'),
    ).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  test.each([
    ['Notification', 1],
    ['Email', 0],
  ])(
    'with the channel %s, is requested %i times',
    async (label, expectedCount) => {
      const { system } = await openSheet();

      await pressButton(label);
      await pressButton('Set reminder');

      await screen.findByText(/Reminder set/);
      expect(system.promptCount).toBe(expectedCount);
    },
  );

  test('when refused, is explained beside the saved reminder', async () => {
    const { system } = await openSheet();
    system.isPromptAccepted = false;

    await pressButton('Set reminder');

    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen();
  });
});
