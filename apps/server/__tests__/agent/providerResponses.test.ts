import { inspect } from 'node:util';
import express from 'express';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTelegramAdapter } from '../../src/agent/telegram/createTelegramAdapter';
import { createWhatsAppAdapter } from '../../src/agent/whatsapp/createWhatsAppAdapter';
import { isTrustedMediaUrl } from '../../src/agent/whatsapp/isTrustedMediaUrl';
import { startHttpServer } from '../../src/http/startHttpServer';
import { readFixture } from './support';

let provider, respond, requestBody, telegram, whatsapp;
beforeAll(async () => {
  const app = express().use(express.json(), (request, response) => {
    requestBody = request.body;
    respond(response);
  });
  provider = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const apiUrl = `http://127.0.0.1:${provider.port}`;
  telegram = createTelegramAdapter(
    { apiUrl, botToken: '1:secret' },
    'https://tuckaway.example',
  );
  whatsapp = createWhatsAppAdapter({
    apiUrl,
    accessToken: 'secret',
    phoneNumberId: '1',
  });
});
afterAll(() => provider.stop());

function respondWithFixture(status, name) {
  respond = response =>
    response.status(status).type('json').send(readFixture(name));
}

describe('the Telegram adapter', () => {
  it('reports flood control as temporary, with its retry_after', async () => {
    respondWithFixture(429, 'telegram/response-429-retry-after');

    await expect(telegram.sendText('1', 'Saved')).rejects.toMatchObject({
      kind: 'temporary',
      retryAfterSeconds: 7,
    });
  });

  it('reports a lost connection as temporary, without the bot token', async () => {
    respond = response => response.destroy();

    const error = await telegram.sendText('1', 'Saved').catch(reason => reason);

    expect(error.kind).toBe('temporary');
    expect(inspect(error, { depth: null })).not.toContain('1:secret');
  });
});

describe('the WhatsApp adapter', () => {
  it('returns the id of an accepted message', async () => {
    respondWithFixture(200, 'whatsapp/response-send-accepted');

    expect(await whatsapp.sendText('+12025550101', 'Saved')).toEqual({
      messageId: 'wamid.EXAMPLEOUT0002',
    });
  });

  it.each([
    ['+12025550101', 'to'],
    ['US.10000000000000000002', 'recipient'],
  ])('addresses %s in the field "%s"', async (externalId, field) => {
    respondWithFixture(200, 'whatsapp/response-send-accepted');

    await whatsapp.sendText(externalId, 'Saved');

    expect(requestBody).toEqual({
      messaging_product: 'whatsapp',
      recipient_type: 'individual',
      [field]: externalId,
      type: 'text',
      text: { body: 'Saved', preview_url: false },
    });
  });

  it('reports a rate limit as temporary despite its status 400', async () => {
    respondWithFixture(400, 'whatsapp/response-error-pair-rate-limit');

    await expect(
      whatsapp.sendText('+12025550101', 'Saved'),
    ).rejects.toMatchObject({ kind: 'temporary' });
  });
});

describe('a WhatsApp media URL', () => {
  it.each([
    ['https://lookaside.fbsbx.com/attachments/?mid=1', true],
    ['http://lookaside.fbsbx.com/attachments/?mid=1', false],
    ['https://lookaside.fbsbx.com.media.example/', false],
    [JSON.parse(readFixture('whatsapp/response-media-url')).url, false],
  ])('%s is trusted with the access token: %s', (url, expected) => {
    expect(isTrustedMediaUrl(url, 'https://graph.example/v25.0')).toBe(
      expected,
    );
  });
});
