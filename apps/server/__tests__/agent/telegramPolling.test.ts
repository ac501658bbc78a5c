import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { buildMessageUpdate } from '../../../../dev/chat/buildTelegramUpdates';
import { startTelegramPolling } from '../../../../dev/chat/startTelegramPolling';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { useTestServer } from '../../../../test/support/useTestServer';
import { startHttpServer } from '../../src/http/startHttpServer';

const server = useTestServer();

async function startPollingApi({ webhookUrl = '', updates = [] }) {
  const results = {
    getMe: { id: 1, username: 'example_bot' },
    getWebhookInfo: { url: webhookUrl },
    deleteWebhook: true,
  };
  const app = express().post(
    '/:bot/:method',
    express.json(),
    ({ params, body }, response) => {
      const result = results[params.method] ?? updates.splice(0);
      const isIdleLongPoll = body?.timeout > 0 && result.length === 0;
      if (!isIdleLongPoll) response.json({ ok: true, result });
    },
  );
  const api = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  onTestFinished(() => api.stop());
  return { apiUrl: `http://127.0.0.1:${api.port}`, botToken: '1:token' };
}

it('a polled update is saved like one from the webhook', async () => {
  const chat = await createLinkedChat(server, await server.createUser());
  const config = await startPollingApi({
    updates: [buildMessageUpdate(chat.externalId, { text: 'Buy stamps' })],
  });

  const polling = await startTelegramPolling(server.services, config);
  onTestFinished(() => polling.stop());

  expect(await chat.readReply()).toBe('Saved');
});

it('a bot that has a webhook is not polled', async () => {
  const config = await startPollingApi({
    webhookUrl: 'https://tuckaway.example/webhooks/telegram',
  });

  await expect(startTelegramPolling(server.services, config)).rejects.toThrow(
    'has a webhook',
  );
});
