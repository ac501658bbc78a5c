import { describe, expect, it } from 'vitest';
import { postWebhook } from '../../../../dev/chat/postWebhook';
import {
  listSentPushes,
  runReminderJobs,
} from '../../../../test/support/reminderDelivery';
import {
  createReminder,
  getReminder,
  getTimeInHours,
} from '../../../../test/support/reminders';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createChatReminder, queueTelegramErrors } from './createChatReminder';

const server = useTestServer();

const UNDELIVERABLE_CODE = 131026;

async function runFailingPushes(user, failureCount) {
  server.standIns.pushCapture.remainingFailureCounts.set(user.id, failureCount);
  await runReminderJobs(server);
}

async function reportFailedStatus(message) {
  const value = {
    metadata: { phone_number_id: server.environment.WHATSAPP_PHONE_NUMBER_ID },
    statuses: [
      {
        id: `wamid.${message.id}`,
        status: 'failed',
        errors: [{ code: UNDELIVERABLE_CODE }],
      },
    ],
  };
  const body = { entry: [{ changes: [{ field: 'messages', value }] }] };
  await postWebhook(server.url, 'whatsapp', JSON.stringify(body));
  await runReminderJobs(server);
}

it('sends a reminder on the third retry', async () => {
  const user = await server.createUser();
  const reminder = await createReminder(user);

  await runFailingPushes(user, 3);

  expect(listSentPushes(server, user)).toHaveLength(1);
  expect((await getReminder(user, reminder)).state).toBe('sent');
});

it('fails a reminder after the third retry', async () => {
  const user = await server.createUser();
  const reminder = await createReminder(user);

  await runFailingPushes(user, 4);

  expect(listSentPushes(server, user)).toEqual([]);
  expect((await getReminder(user, reminder)).state).toBe('failed');
});

it('gives a failed reminder three new retries when it is set again', async () => {
  const user = await server.createUser();
  const { id } = await createReminder(user);
  await runFailingPushes(user, 4);

  await user.api.patch(`/v1/reminders/${id}`, { fireAt: getTimeInHours(2) });
  await runFailingPushes(user, 3);

  expect(listSentPushes(server, user)).toHaveLength(1);
});

it('fails an email reminder that the mail server keeps refusing', async () => {
  const user = await server.createUser();
  server.standIns.smtpCapture.refusedRecipients.add(user.email);
  const reminder = await createReminder(user, { channel: 'email' });

  await runReminderJobs(server);

  expect((await getReminder(user, reminder)).state).toBe('failed');
});

it.each([
  [[429, 502, 502], 'sent'],
  [[400, 400, 400], 'sent'],
  [[400, 400, 400, 400], 'failed'],
])(
  'after the Telegram errors %j, ends as %s',
  async (statuses, expectedState) => {
    const { user, chat, reminder } = await createChatReminder(
      server,
      'telegram',
    );
    queueTelegramErrors(server, chat, statuses);

    await runReminderJobs(server);

    expect((await getReminder(user, reminder)).state).toBe(expectedState);
  },
);

describe('a failed status from WhatsApp', () => {
  async function sendWhatsAppReminder() {
    const context = await createChatReminder(server, 'whatsapp');
    await runReminderJobs(server);
    return context;
  }

  it('causes three retries, then fails the reminder', async () => {
    const { user, reminder, listSentMessages } = await sendWhatsAppReminder();

    for (const index of [0, 1, 2, 3])
      await reportFailedStatus(listSentMessages()[index]);

    expect(listSentMessages()).toHaveLength(4);
    expect((await getReminder(user, reminder)).state).toBe('failed');
  });

  it('is handled once when it is redelivered', async () => {
    const { listSentMessages } = await sendWhatsAppReminder();
    const [message] = listSentMessages();

    await reportFailedStatus(message);
    await reportFailedStatus(message);

    expect(listSentMessages()).toHaveLength(2);
  });
});
