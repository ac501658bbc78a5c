import { screen, waitFor } from '@testing-library/react-native';
import { MAX_PAGE_SIZE } from '@tuckaway/contract';
import {
  createReminder,
  getTimeInHours,
} from '../../../../test/support/reminders';
import { buildCalendarEvent } from '../../src/reminders/buildCalendarEvent';
import { openNewItem } from '../screens/support/interactions';
import { pressButton } from '../support';
import { createUserWithReminder, launchApp } from './support';

test('one tap adds a 30-minute event at the next reminder, and confirms its time', async () => {
  const { user, reminder } = await createUserWithReminder({
    fireAt: '2099-05-01T16:30:00Z',
  });
  const app = await launchApp(user, { itemId: reminder.itemId });
  await screen.findByText('Reminder · Notification');

  await pressButton('Calendar');

  await screen.findByText(/Added to your calendar: Fri 1 May 2099, 9:30/);
  expect(app.services.calendar.addedEvents).toEqual([
    {
      title: 'Book the ferry',
      url: `tuckaway://item/${reminder.itemId}`,
      notes: `Open in Tuckaway: ${app.network.url}/item/${reminder.itemId}`,
      startsAt: new Date('2099-05-01T16:30:00Z'),
      endsAt: new Date('2099-05-01T17:00:00Z'),
    },
  ]);
});

test("the event is at the item's reminder when a full page of others is due first", async () => {
  const { user, reminder } = await createUserWithReminder({
    fireAt: '2099-05-01T16:30:00Z',
  });
  const { id: itemId } = await user.saveItem({ title: 'Water the plants' });
  for (let hours = 1; hours <= MAX_PAGE_SIZE; hours++)
    await createReminder(user, { itemId, fireAt: getTimeInHours(hours) });
  const app = await launchApp(user, { itemId: reminder.itemId });
  await screen.findByText('Reminder · Notification');

  await pressButton('Calendar');

  await screen.findByText(/Added to your calendar/);
  expect(app.services.calendar.addedEvents).toMatchObject([
    { startsAt: new Date(reminder.fireAt) },
  ]);
});

test.each([
  ['2027-01-08T14:20:31.500-08:00', '2027-01-08T15:00:00-08:00'],
  ['2027-01-08T14:00:00.000-08:00', '2027-01-08T15:00:00-08:00'],
  ['2027-01-08T23:59:59.000-08:00', '2027-01-09T00:00:00-08:00'],
  ['2027-11-07T01:30:00.000-08:00', '2027-11-07T02:00:00-08:00'],
])(
  'without a reminder, an event added at %s starts at %s',
  (now, expectedStart) => {
    const { startsAt } = buildCalendarEvent(
      { id: 'item', title: 'Book the ferry' },
      {
        nextReminder: undefined,
        apiUrl: 'https://tuckaway.example',
        now: new Date(now),
      },
    );

    expect(startsAt).toEqual(new Date(expectedStart));
  },
);

test('a denied permission is explained, with a link to the system settings', async () => {
  const { app } = await openNewItem({ title: 'Book the ferry' });
  app.services.calendar.setOutcome('denied');

  await pressButton('Calendar');
  await screen.findByText('Calendar access is off');
  await pressButton('Open settings');

  await waitFor(() =>
    expect(app.services.systemSettings.getOpenCount()).toBe(1),
  );
});

test('a phone without a calendar is told to set one up', async () => {
  const { app } = await openNewItem({ title: 'Book the ferry' });
  app.services.calendar.setOutcome('unavailable');

  await pressButton('Calendar');

  expect(await screen.findByText(/Set up a calendar/)).toBeOnTheScreen();
});
