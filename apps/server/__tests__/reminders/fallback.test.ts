import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import {
  listSentEmails,
  listSentPushes,
  runReminderJobs,
} from '../../../../test/support/reminderDelivery';
import {
  createReminder,
  getReminder,
  getTimeInHours,
} from '../../../../test/support/reminders';
import { useTestServer } from '../../../../test/support/useTestServer';
import { sendFallbackEmailJob } from '../../src/reminders/jobs';
import { createChatReminder, queueTelegramErrors } from './createChatReminder';

const server = useTestServer();

function setSubscription(user, { hoursLeft, isRenewing = false }) {
  return server.database.execute(sql`
    UPDATE users SET pro_expires_at = ${getTimeInHours(hoursLeft)}, is_pro_renewing = ${isRenewing}
    WHERE id = ${user.id}`);
}

async function createUnlinkedReminder() {
  const { user } = await createChatReminder(server, 'telegram');
  await user.api.put('/v1/push/device');
  await user.api.delete('/v1/channels/telegram');
  return user;
}

it('falls back to push when Pro has expired', async () => {
  const { user, listSentMessages } = await createChatReminder(
    server,
    'telegram',
  );
  await setSubscription(user, { hoursLeft: -1 });

  await runReminderJobs(server);

  expect(listSentPushes(server, user)).toHaveLength(1);
  expect(listSentMessages()).toEqual([]);
});

it('falls back to push when the chat was unlinked', async () => {
  const user = await createUnlinkedReminder();

  await runReminderJobs(server);

  expect(listSentPushes(server, user)).toHaveLength(1);
});

it('falls back to push when the bot turns out to be blocked', async () => {
  const { user, chat } = await createChatReminder(server, 'telegram');
  queueTelegramErrors(server, chat, [403]);

  await runReminderJobs(server);

  expect(listSentPushes(server, user)).toHaveLength(1);
});

it('marks the link when the bot turns out to be blocked', async () => {
  const { user, chat } = await createChatReminder(server, 'telegram');
  queueTelegramErrors(server, chat, [403]);

  await runReminderJobs(server);

  expect((await user.api.get('/v1/channels')).data.channels).toContainEqual(
    expect.objectContaining({ channel: 'telegram', state: 'blocked' }),
  );
});

it.each([
  ['push', { hoursLeft: 0.5 }],
  ['telegram', { hoursLeft: 0.5, isRenewing: true }],
  ['telegram', { hoursLeft: 2 }],
])(
  'predicts %s for a reminder in one hour and the subscription %j',
  async (expectedChannel, subscription) => {
    const { user, reminder } = await createChatReminder(server, 'telegram');

    await setSubscription(user, subscription);

    expect((await getReminder(user, reminder)).deliveryChannel).toBe(
      expectedChannel,
    );
  },
);

describe('the email after a push', () => {
  it('is sent when no device acknowledges a fallback', async () => {
    const user = await createUnlinkedReminder();
    await runReminderJobs(server);

    await runReminderJobs(server, [sendFallbackEmailJob]);

    expect(listSentEmails(server, user)).toMatchObject([
      { subject: 'Reminder: “Renew the passport”' },
    ]);
  });

  it('is not sent when a device has acknowledged the fallback', async () => {
    const user = await createUnlinkedReminder();
    await runReminderJobs(server);
    const { data } = await user.api.get('/v1/push/notifications');
    await user.api.post('/v1/push/acknowledgements', {
      ids: [data.notifications[0].id],
    });

    await runReminderJobs(server, [sendFallbackEmailJob]);

    expect(listSentEmails(server, user)).toEqual([]);
  });

  it('is not sent when the user chose push', async () => {
    const user = await server.createUser();
    await createReminder(user);
    await runReminderJobs(server);

    await runReminderJobs(server, [sendFallbackEmailJob]);

    expect(listSentEmails(server, user)).toEqual([]);
  });
});
