import { describe, expect, it } from 'vitest';
import { FAKE_WHATSAPP_ENVIRONMENT } from '../../../../dev/chat/createFakeWhatsAppApi';
import { postWebhook } from '../../../../dev/chat/postWebhook';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { useTestServer } from '../../../../test/support/useTestServer';
import {
  agentEnvironmentSchema,
  buildAgentConfig,
} from '../../src/agent/config';
import {
  createImageFile,
  postInbound,
  readFixture,
  waitUntilQueuesEmpty,
} from './support';

const MESSAGE = { channel: 'telegram', externalId: '42', text: 'Buy stamps' };

describe('with both channels enabled', () => {
  const server = useTestServer();

  const requestHandshake = verifyToken =>
    server.api.get('/webhooks/whatsapp', {
      params: {
        'hub.mode': 'subscribe',
        'hub.verify_token': verifyToken,
        'hub.challenge': '<b>7</b>',
      },
    });

  it.each([
    ['telegram', 'voice-note', {}],
    ['telegram', 'voice-note', { 'X-Telegram-Bot-Api-Secret-Token': 'wrong' }],
    ['whatsapp', 'text-link-code', {}],
    [
      'whatsapp',
      'text-link-code',
      { 'X-Hub-Signature-256': `sha256=${'0'.repeat(64)}` },
    ],
  ])(
    'the %s webhook refuses %s with the headers %j',
    async (channel, name, headers) => {
      const body = JSON.parse(readFixture(`${channel}/${name}`));

      expect(
        (await server.api.post(`/webhooks/${channel}`, body, { headers }))
          .status,
      ).toBe(401);
    },
  );

  it.each(['telegram', 'whatsapp'])(
    'the %s webhook acknowledges a payload of an unknown kind',
    async channel => {
      await expect(
        postWebhook(server.url, channel, '{"update_id":1,"poll":{}}'),
      ).resolves.toBeUndefined();
    },
  );

  it('the WhatsApp handshake returns the challenge as plain text', async () => {
    const response = await requestHandshake(
      FAKE_WHATSAPP_ENVIRONMENT.WHATSAPP_VERIFY_TOKEN,
    );

    expect(response.data).toBe('<b>7</b>');
    expect(response.headers['content-type']).toMatch(/^text\/plain/);
  });

  it('the WhatsApp handshake refuses a wrong verify token', async () => {
    expect((await requestHandshake('wrong')).status).toBe(403);
  });

  it('/agent/inbound refuses a wrong secret', async () => {
    expect((await postInbound(server, MESSAGE, 'wrong')).status).toBe(401);
  });

  it.each([
    { channel: 'sms' },
    { externalId: '' },
    { externalId: 'a\0b' },
    { attachmentRef: '../notes.txt' },
    { attachmentRef: 'https://files.example/a.png' },
  ])('/agent/inbound refuses %j', async fields => {
    expect((await postInbound(server, { ...MESSAGE, ...fields })).status).toBe(
      400,
    );
  });

  it('/agent/inbound saves a repeated messageId once', async () => {
    const user = await server.createUser();
    const { externalId } = await createLinkedChat(server, user);

    await postInbound(server, { ...MESSAGE, externalId, messageId: '1' });
    await postInbound(server, { ...MESSAGE, externalId, messageId: '1' });
    await waitUntilQueuesEmpty(server);

    expect(await user.listItems()).toHaveLength(1);
  });

  it('/agent/inbound detects the type of an attachment from its bytes', async () => {
    const user = await server.createUser();
    const { externalId } = await createLinkedChat(server, user);
    server.standIns.chat.files.set('media-1', await createImageFile());

    await postInbound(server, {
      ...MESSAGE,
      externalId,
      attachmentRef: 'media-1',
    });
    await waitUntilQueuesEmpty(server);

    const [{ id }] = await user.listItems();
    expect(await user.waitUntilProcessed(id)).toMatchObject({
      status: 'ready',
      fileMimeType: 'image/png',
    });
  });

  it.each([
    ['telegram', 'any id'],
    ['whatsapp', '+12025550101'],
    ['whatsapp', '12025550102'],
  ])(
    '/dev/sent-messages lists the reply to the %s sender "%s"',
    async (channel, externalId) => {
      await postInbound(server, { channel, externalId, text: 'Hello' });
      await waitUntilQueuesEmpty(server);

      const { replies } = (await server.api.get('/dev/sent-messages')).data;
      expect(replies.at(-1)).toEqual({
        channel,
        externalId,
        text: expect.stringMatching(/Get your code/),
      });
    },
  );
});

describe('without a WhatsApp token and an inbound secret', () => {
  const server = useTestServer({
    environment: {
      ROLE: 'api',
      WHATSAPP_ACCESS_TOKEN: '',
      AGENT_INBOUND_SECRET: '',
    },
  });

  it('the app is offered only Telegram', async () => {
    const user = await server.createUser();

    expect((await user.api.get('/v1/channels')).data).toMatchObject({
      channels: [{ channel: 'telegram', state: 'disconnected' }],
    });
  });

  it('a WhatsApp link code is refused', async () => {
    const user = await server.createUser();

    expect(
      (await user.api.post('/v1/channel-link-codes', { channel: 'whatsapp' }))
        .status,
    ).toBe(400);
  });

  it.each(['/webhooks/whatsapp', '/agent/inbound'])(
    '%s does not exist',
    async path => {
      expect((await server.api.post(path, MESSAGE)).status).toBe(404);
    },
  );
});

it('a bot token without a webhook secret stops the server from starting', () => {
  const variables = agentEnvironmentSchema.parse({
    TELEGRAM_BOT_TOKEN: '1:token',
  });

  expect(() => buildAgentConfig(variables)).toThrow(
    'TELEGRAM_WEBHOOK_SECRET is required',
  );
});
