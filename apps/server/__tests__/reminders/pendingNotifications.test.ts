import { expect, it } from 'vitest';
import { runReminderJobs } from '../../../../test/support/reminderDelivery';
import {
  createReminder,
  getTimeInHours,
} from '../../../../test/support/reminders';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createExpiredDataJobHandlers } from '../../src/expiredData/jobHandlers';

const server = useTestServer();

async function registerDevice(login = {}) {
  const device = await server.createUser(login);
  await device.api.put('/v1/push/device');
  return device;
}

async function sendPush(device) {
  const reminder = await createReminder(device, { title: 'Book the ferry' });
  await runReminderJobs(server);
  return reminder;
}

async function listPendingNotifications(device) {
  return (await device.api.get('/v1/push/notifications')).data.notifications;
}

it('keeps a notification for each device until that device acknowledges it', async () => {
  const phone = await registerDevice();
  const tablet = await registerDevice({ email: phone.email });
  await sendPush(phone);
  const [{ id }] = await listPendingNotifications(phone);

  await phone.api.post('/v1/push/acknowledgements', { ids: [id] });

  expect(await listPendingNotifications(phone)).toEqual([]);
  expect(await listPendingNotifications(tablet)).toMatchObject([
    { body: 'Book the ferry' },
  ]);
});

it('does not give a notification to another user', async () => {
  const otherPhone = await registerDevice();

  await sendPush(await registerDevice());

  expect(await listPendingNotifications(otherPhone)).toEqual([]);
});

it('does not repeat a notification after a new sign-in', async () => {
  const phone = await registerDevice();
  await sendPush(phone);

  expect(
    await listPendingNotifications(
      await registerDevice({ email: phone.email }),
    ),
  ).toEqual([]);
});

it('deletes a pending notification with its item', async () => {
  const phone = await registerDevice();
  const { itemId } = await sendPush(phone);

  await phone.api.delete(`/v1/items/${itemId}`);

  expect(await listPendingNotifications(phone)).toEqual([]);
});

it('deletes a pending notification when its reminder is set again', async () => {
  const phone = await registerDevice();
  const { id } = await sendPush(phone);

  await phone.api.patch(`/v1/reminders/${id}`, { fireAt: getTimeInHours(3) });

  expect(await listPendingNotifications(phone)).toEqual([]);
});

it.each([
  [6, 1],
  [8, 0],
])('after %i days, keeps %i notifications', async (days, expectedCount) => {
  const phone = await registerDevice();
  await sendPush(phone);
  server.clock.advanceTime({ days });

  const [expiryHandler] = createExpiredDataJobHandlers(server.services);
  await expiryHandler.run({}, { attempt: 1, isLastAttempt: false });

  expect(await listPendingNotifications(phone)).toHaveLength(expectedCount);
});
