import { expect, it } from 'vitest';
import { createLinkedChat } from '../support/createTestChat';
import { runReminderJobs } from '../support/reminderDelivery';
import { createReminder, getReminder } from '../support/reminders';
import { useTestServer } from '../support/useTestServer';

const server = useTestServer();

it('acceptance check 10: Reminder channel fallback', async () => {
  const user = await server.createUser({ plan: 'pro' });
  const chat = await createLinkedChat(server, user, 'whatsapp');
  const earlierReplies = chat.listReplyTexts();
  const reminder = await createReminder(user, {
    title: 'Book the ferry',
    channel: 'whatsapp',
  });

  await server.createUser({ email: user.email, plan: 'free' });
  await runReminderJobs(server);

  expect((await server.api.get('/dev/sent-messages')).data).toMatchObject({
    pushNotifications: [{ userId: user.id, body: 'Book the ferry' }],
  });
  expect(chat.listReplyTexts()).toEqual(earlierReplies);
  expect(await getReminder(user, reminder)).toMatchObject({
    state: 'sent',
    channel: 'whatsapp',
    deliveryChannel: 'push',
  });
});
