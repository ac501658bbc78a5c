import { expect, it, onTestFinished, vi } from 'vitest';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { skipJobDelays } from '../../../../test/support/reminderDelivery';
import {
  createReminder,
  getReminder,
  getTimeInHours,
} from '../../../../test/support/reminders';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { deliverReminder } from '../../src/reminders/delivery/deliverReminder';

const server = useTestServer();

function stallPushSender() {
  let resumeSending = () => {};
  const result = new Promise<{ messageId: string }>(resolve => {
    resumeSending = () => resolve({ messageId: 'stalled' });
  });
  const send = vi
    .spyOn(server.services.pushSender, 'send')
    .mockReturnValue(result);
  onTestFinished(() => {
    resumeSending();
    send.mockRestore();
  });
  return {
    resumeSending,
    waitUntilSending: () => waitUntil(() => send.mock.lastCall),
  };
}

it('keeps an edit that is made while the reminder is being sent', async () => {
  const user = await server.createUser();
  const reminder = await createReminder(user);
  const fireAt = getTimeInHours(5);
  const { waitUntilSending, resumeSending } = stallPushSender();
  const delivery = deliverReminder(server.services, reminder);
  await waitUntilSending();

  await user.api.patch(`/v1/reminders/${reminder.id}`, { fireAt });
  resumeSending();
  await delivery;

  expect(await getReminder(user, reminder)).toMatchObject({
    state: 'scheduled',
    fireAt,
  });
});

it('answers an agent message while a burst of reminders is still being sent', async () => {
  const user = await server.createUser({ plan: 'pro' });
  const chat = await createLinkedChat(server, user);
  await Promise.all(Array.from({ length: 50 }, () => createReminder(user)));
  const { waitUntilSending } = stallPushSender();
  await skipJobDelays(server);
  await waitUntilSending();

  expect(await chat.requestReply('Buy oat milk')).toBe('Saved');
});
