import { createLinkedChat } from '../../../../test/support/createTestChat';
import { createReminder } from '../../../../test/support/reminders';

/** Creates a Pro user with a linked chat, and a reminder to that chat in one hour. */
export async function createChatReminder(server, channel) {
  const user = await server.createUser({ plan: 'pro' });
  const chat = await createLinkedChat(server, user, channel);
  const reminder = await createReminder(user, { channel });

  return {
    user,
    chat,
    reminder,
    listSentMessages: () =>
      chat
        .listMessages('reply')
        .filter(({ text }) => text.includes(reminder.itemId)),
  };
}

export function queueTelegramErrors(server, chat, statuses) {
  server.standIns.chat.queuedErrors.set(
    chat.externalId,
    statuses.map(status => ({
      status,
      body: { ok: false, error_code: status, description: 'Refused' },
    })),
  );
}
