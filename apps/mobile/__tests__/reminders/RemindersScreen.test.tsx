import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildAppLink } from '@tuckaway/contract';
import {
  createReminder,
  getTimeInHours,
} from '../../../../test/support/reminders';
import { cacheReminder } from '../../src/store/reminderCache';
import { createUser, faults, pressButton, waitUntilStored } from '../support';
import {
  createUserWithReminder,
  expectStoredReminders,
  launchApp,
} from './support';

const EDIT_BUTTON = 'Edit reminder for Book the ferry';

async function openReminders(user) {
  const app = await launchApp(user);
  await pressButton('Reminders');
  return app;
}

async function createUserWithPastReminder() {
  const { user, reminder } = await createUserWithReminder();
  await user.api.post(`/v1/reminders/${reminder.id}/cancel`);
  return user;
}

async function confirmSheetAction(label) {
  await pressButton(EDIT_BUTTON);
  await pressButton(label);
  await screen.findByText('“Book the ferry” stays saved.');
  await pressButton(label);
}

test('without reminders, it says how to set one', async () => {
  await openReminders(await createUser());

  expect(
    await screen.findByText(/Open a save and tap Remind/),
  ).toBeOnTheScreen();
});

test('upcoming reminders come earliest first, and then past ones', async () => {
  const user = await createUserWithPastReminder();
  await createReminder(user, { title: 'Later', fireAt: getTimeInHours(9) });
  await createReminder(user, { title: 'Sooner', fireAt: getTimeInHours(2) });

  await openReminders(user);

  await screen.findByText('Upcoming');
  await screen.findByText('Past');
  const texts = screen.getAllByText(
    /^(Upcoming|Past|Sooner|Later|Book the ferry)$/,
  );
  expect(texts.map(text => text.props.children)).toEqual([
    'Upcoming',
    'Sooner',
    'Later',
    'Past',
    'Book the ferry',
  ]);
});

test('a row opens its item', async () => {
  const { user } = await createUserWithReminder({ channel: 'email' });
  await openReminders(user);

  await pressButton(/Email/);

  expect(
    await screen.findByRole('heading', { name: 'Book the ferry' }),
  ).toBeOnTheScreen();
});

test('a cancelled reminder is shown as cancelled', async () => {
  const { user } = await createUserWithReminder();
  await openReminders(user);

  await confirmSheetAction('Cancel reminder');

  expect(await screen.findByText('Cancelled · Notification')).toBeOnTheScreen();
});

test('a past reminder can be set again', async () => {
  const user = await createUserWithPastReminder();
  await openReminders(user);

  await pressButton(EDIT_BUTTON);
  await pressButton('Set reminder');

  await expectStoredReminders(user, [{ state: 'scheduled' }]);
});

test('a past reminder can be removed', async () => {
  await openReminders(await createUserWithPastReminder());

  await confirmSheetAction('Remove');

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});

test.each([
  [
    "Couldn't be sent · Email",
    { state: 'failed', channel: 'email', deliveryChannel: 'email' },
  ],
  [
    'Sent · Notification instead of WhatsApp',
    { state: 'sent', channel: 'whatsapp' },
  ],
])('a cached past reminder shows "%s"', async (expectedText, fields) => {
  const { user, reminder } = await createUserWithReminder();
  const app = await launchApp(user);
  app.network.intercept(
    ({ url }) => url.includes('period=past') && faults.withholdReply,
  );
  await app.dispatch(
    cacheReminder({ ...reminder, ...fields, id: randomUUID() }),
  );

  await pressButton('Reminders');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('reminders stay readable after an offline restart', async () => {
  const { user, reminder } = await createUserWithReminder({ channel: 'email' });
  const app = await launchApp(user);
  await waitUntilStored(app, reminder.id);
  app.network.disconnect();

  await app.restart();
  await pressButton('Reminders');

  expect(await screen.findByLabelText(EDIT_BUTTON)).toBeOnTheScreen();
});

test('a reminder’s deep link opens its sheet', async () => {
  const { user, reminder } = await createUserWithReminder();

  await launchApp(user, { initialUrl: buildAppLink('reminder', reminder.id) });

  expect(
    await screen.findByRole('heading', { name: 'Edit reminder' }),
  ).toBeOnTheScreen();
});

test('a deep link to a deleted reminder says so', async () => {
  await launchApp(await createUser(), {
    initialUrl: buildAppLink('reminder', randomUUID()),
  });

  expect(
    await screen.findByText('This reminder no longer exists.'),
  ).toBeOnTheScreen();
});
