import { describe, expect, it } from 'vitest';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import {
  listSentEmails,
  listSentPushes,
  runReminderJobs,
} from '../../../../test/support/reminderDelivery';
import { createReminder } from '../../../../test/support/reminders';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

const MARKUP_TITLE = '<b>Sale</b> & *more* [link](x) {{2}}';

async function deliverEmail(fields, login = {}) {
  const user = await server.createUser(login);
  const reminder = await createReminder(user, { channel: 'email', ...fields });
  await runReminderJobs(server);
  return { reminder, email: listSentEmails(server, user)[0] };
}

async function deliverChatMessage(channel, title) {
  const user = await server.createUser({ plan: 'pro' });
  const chat = await createLinkedChat(server, user, channel);
  const { itemId } = await createReminder(user, { channel, title });
  await runReminderJobs(server);
  return {
    text: await chat.readReply(),
    itemLink: `${server.url}/item/${itemId}`,
  };
}

it('sends a push notification whose link opens the item', async () => {
  const user = await server.createUser();
  const { itemId } = await createReminder(user, { title: 'Book the ferry' });

  await runReminderJobs(server);

  expect(listSentPushes(server, user)).toMatchObject([
    {
      title: 'Reminder',
      body: 'Book the ferry',
      deepLink: expect.stringContaining(`tuckaway://item/${itemId}`),
    },
  ]);
});

describe('email', () => {
  it.each(['text', 'html'])(
    'has the title and both links in its %s part',
    async part => {
      const { reminder, email } = await deliverEmail({
        title: 'Book the ferry',
      });

      expect(email[part]).toContain('Book the ferry');
      expect(email[part]).toContain(`${server.url}/item/${reminder.itemId}`);
      expect(email[part]).toContain(`${server.url}/reminder/${reminder.id}`);
    },
  );

  it('links to a page that opens the reminder in the app', async () => {
    const { reminder } = await deliverEmail({});

    const { data: html } = await server.api.get(`/reminder/${reminder.id}`);

    expect(html).toContain(`tuckaway://reminder/${reminder.id}`);
  });

  it('gives the time in the user’s time zone', async () => {
    const { email } = await deliverEmail(
      { fireAt: '2099-05-01T23:30:00Z' },
      { timezone: 'Asia/Tokyo' },
    );

    expect(email.text).toContain('Saturday 2 May at 8:30 AM');
  });

  it('keeps markup in a title as text', async () => {
    const { email } = await deliverEmail({ title: MARKUP_TITLE });

    expect(email.subject).toBe(`Reminder: “${MARKUP_TITLE}”`);
    expect(email.html).toContain('&lt;b&gt;Sale&lt;/b&gt; &amp; *more*');
    expect(email.html).not.toContain('<b>');
  });

  it('keeps a title with a line break within the subject header', async () => {
    const { email } = await deliverEmail({
      title: 'Café\r\nBcc: other@users.example',
    });

    expect(email.subject).toBe('Reminder: “Café Bcc: other@users.example”');
  });

  it('does not let a title act as a MIME encoded word in the subject', async () => {
    const { email } = await deliverEmail({ title: '=?UTF-8?B?SGk=?=' });

    expect(email.subject).toBe('Reminder: “=?UTF-8?B?SGk=?=”');
  });
});

describe('chat', () => {
  it('sends a Telegram message with the title and the link', async () => {
    const { text, itemLink } = await deliverChatMessage('telegram', 'Ferry');

    expect(text).toBe(`Reminder: Ferry\n${itemLink}`);
  });

  it('sends the WhatsApp template with the title and the link', async () => {
    const { text, itemLink } = await deliverChatMessage('whatsapp', 'Ferry');

    expect(text).toBe(
      `You asked Tuckaway to remind you about “Ferry”. Open ${itemLink} to see what you saved.`,
    );
  });

  it('shortens a title to one line that WhatsApp accepts as a parameter', async () => {
    const { text } = await deliverChatMessage(
      'whatsapp',
      `A\n\tB      ${'c'.repeat(400)}`,
    );

    expect(text).toContain(`“A B ${'c'.repeat(195)}…”`);
  });

  it.each(['telegram', 'whatsapp'])(
    'sends markup in a title unchanged on %s',
    async channel => {
      const { text } = await deliverChatMessage(channel, MARKUP_TITLE);

      expect(text).toContain(MARKUP_TITLE);
    },
  );
});
