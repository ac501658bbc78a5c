import { randomInt } from 'node:crypto';
import { buildTelegramUpdates } from '../../../../dev/chat/buildTelegramUpdates';
import { serverApi } from '../support';

const HEADERS = { 'X-Telegram-Bot-Api-Secret-Token': 'dev-webhook-secret' };

/** Simulates a Telegram user: each action reaches the test server as Telegram's webhook. */
export function createTelegramChat() {
  const chatId = randomInt(2 ** 47);

  async function postUpdate(update) {
    const { status } = await serverApi.post('/webhooks/telegram', update, {
      headers: HEADERS,
    });
    expect(status).toBe(200);
  }

  const sendText = text =>
    postUpdate(buildTelegramUpdates(String(chatId), { text, files: [] })[0]);
  const setBotStatus = status =>
    postUpdate({
      update_id: randomInt(2 ** 47),
      my_chat_member: {
        chat: { id: chatId, type: 'private' },
        new_chat_member: { status },
      },
    });

  return {
    sendText,
    blockBot: () => setBotStatus('kicked'),
    unblockBot: () => setBotStatus('member'),
    async linkToUser(user) {
      const { data } = await user.api.post('/v1/channel-link-codes', {
        channel: 'telegram',
      });
      await sendText(data.code);
    },
  };
}
