import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import {
  listSentEmails,
  listSentPushes,
  runReminderJobs,
} from '../../../../test/support/reminderDelivery';
import {
  createReminder,
  getReminder,
  getTimeInHours,
  listReminders,
  postReminder,
} from '../../../../test/support/reminders';
import { useTestServer } from '../../../../test/support/useTestServer';
import { deliverReminder } from '../../src/reminders/delivery/deliverReminder';

const server = useTestServer();

describe('creating', () => {
  it('returns the scheduled reminder with its item and its time in UTC', async () => {
    const user = await server.createUser();

    const { status, data } = await postReminder(user, {
      fireAt: '2099-05-01T09:00:00+02:00',
      channel: 'email',
    });

    expect(status).toBe(201);
    expect(data).toMatchObject({
      userId: user.id,
      fireAt: '2099-05-01T07:00:00.000Z',
      channel: 'email',
      state: 'scheduled',
      item: { id: data.itemId, title: 'Renew the passport' },
    });
  });

  it.each([
    getTimeInHours(-1),
    '9999-12-31T23:59:59-12:00',
    '2099-05-01T09:00:00',
    'tomorrow',
  ])('refuses the time %s', async fireAt => {
    const user = await server.createUser();

    expect((await postReminder(user, { fireAt })).status).toBe(400);
  });

  it.each(['telegram', 'whatsapp'] as const)(
    'requires Pro for %s',
    async channel => {
      const user = await server.createUser();
      await createLinkedChat(server, user, channel);

      expect(await postReminder(user, { channel })).toMatchObject({
        status: 402,
        data: { error: { code: 'pro_required' } },
      });
    },
  );

  it('requires an address for email', async () => {
    const user = await server.createUser();
    await server.database.execute(
      sql`UPDATE users SET email = NULL WHERE id = ${user.id}`,
    );

    expect((await postReminder(user, { channel: 'email' })).status).toBe(400);
  });

  it('requires the chosen chat to be linked', async () => {
    const user = await server.createUser({ plan: 'pro' });
    await createLinkedChat(server, user, 'telegram');

    expect(await postReminder(user, { channel: 'whatsapp' })).toMatchObject({
      status: 400,
      data: { error: { message: 'Connect WhatsApp in Settings first.' } },
    });
  });

  it('creates one reminder for concurrent identical requests', async () => {
    const user = await server.createUser();
    const item = await user.saveItem({ body: 'Call the dentist' });
    const fields = { itemId: item.id, fireAt: getTimeInHours(1) };

    await Promise.all([
      createReminder(user, fields),
      createReminder(user, fields),
    ]);

    expect(await listReminders(user)).toHaveLength(1);
  });
});

describe('listing', () => {
  it.each([
    { period: 'upcoming', expectedTitles: ['1 h', '2 h', '3 h'] },
    { period: undefined, expectedTitles: ['3 h', '2 h', '1 h'] },
  ])(
    'pages in order with the period $period',
    async ({ period, expectedTitles }) => {
      const user = await server.createUser();
      for (const hourCount of [2, 3, 1]) {
        await createReminder(user, {
          title: `${hourCount} h`,
          fireAt: getTimeInHours(hourCount),
        });
      }

      const { data } = await user.api.get('/v1/reminders', {
        params: { period, limit: 2 },
      });
      const secondPage = await listReminders(user, {
        period,
        cursor: data.nextCursor,
      });

      expect(
        [...data.reminders, ...secondPage].map(({ item }) => item.title),
      ).toEqual(expectedTitles);
    },
  );

  it('lists only reminders that are no longer scheduled as past', async () => {
    const user = await server.createUser();
    const { id } = await createReminder(user);
    await runReminderJobs(server);
    await createReminder(user);

    expect(await listReminders(user, { period: 'past' })).toMatchObject([
      { id },
    ]);
  });

  it('filters by item', async () => {
    const user = await server.createUser();
    const { id, itemId } = await createReminder(user);
    await createReminder(user);

    expect(await listReminders(user, { itemId })).toMatchObject([{ id }]);
  });
});

describe('editing', () => {
  it('does not fire at the old time', async () => {
    const user = await server.createUser();
    const { id, fireAt } = await createReminder(user);
    await user.api.patch(`/v1/reminders/${id}`, { fireAt: getTimeInHours(5) });

    await deliverReminder(server.services, { id, fireAt });

    expect(listSentPushes(server, user)).toEqual([]);
  });

  it('fires once, by the new channel', async () => {
    const user = await server.createUser();
    const { id } = await createReminder(user);

    await user.api.patch(`/v1/reminders/${id}`, { channel: 'email' });
    await runReminderJobs(server);

    expect(listSentEmails(server, user)).toHaveLength(1);
    expect(listSentPushes(server, user)).toEqual([]);
  });

  it('schedules a sent reminder again', async () => {
    const user = await server.createUser();
    const { id } = await createReminder(user);
    await runReminderJobs(server);

    await user.api.patch(`/v1/reminders/${id}`, { fireAt: getTimeInHours(5) });
    await runReminderJobs(server);

    expect(listSentPushes(server, user)).toHaveLength(2);
  });

  it.each([
    [{ fireAt: getTimeInHours(-1) }, 400],
    [{ channel: 'telegram' }, 402],
  ])('applies the rules of creation to %j', async (changes, expectedStatus) => {
    const user = await server.createUser();
    const { id } = await createReminder(user);

    const { status } = await user.api.patch(`/v1/reminders/${id}`, changes);

    expect(status).toBe(expectedStatus);
  });
});

describe('cancelling and deleting', () => {
  it('keeps a cancelled reminder', async () => {
    const user = await server.createUser();
    const reminder = await createReminder(user);

    await user.api.post(`/v1/reminders/${reminder.id}/cancel`);

    expect((await getReminder(user, reminder)).state).toBe('cancelled');
  });

  it('never sends a cancelled reminder', async () => {
    const user = await server.createUser();
    const reminder = await createReminder(user);

    await user.api.post(`/v1/reminders/${reminder.id}/cancel`);
    await runReminderJobs(server);

    expect(listSentPushes(server, user)).toEqual([]);
  });

  it('refuses to cancel a sent reminder', async () => {
    const user = await server.createUser();
    const { id } = await createReminder(user);
    await runReminderJobs(server);

    const { status } = await user.api.post(`/v1/reminders/${id}/cancel`);

    expect(status).toBe(400);
  });

  it('never sends a deleted reminder', async () => {
    const user = await server.createUser();
    const { id } = await createReminder(user);

    await user.api.delete(`/v1/reminders/${id}`);
    await runReminderJobs(server);

    expect(listSentPushes(server, user)).toEqual([]);
  });

  it('never sends the reminder of a deleted item', async () => {
    const user = await server.createUser();
    const { itemId } = await createReminder(user);

    await user.api.delete(`/v1/items/${itemId}`);
    await runReminderJobs(server);

    expect(listSentPushes(server, user)).toEqual([]);
  });
});
