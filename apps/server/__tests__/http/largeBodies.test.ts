import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../../../test/support/createTestUser';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createJsonParser } from '../../src/http/createJsonParser';
import { startHttpServer } from '../../src/http/startHttpServer';

const LARGE_BODY = { text: 'a'.repeat(1_000_000) };

/** Starts a server whose `/block` never responds, and sends it four large requests. */
async function startBlockedServer() {
  const blockedResponses = [];
  const app = express()
    .use(createJsonParser())
    .post('/block', (_request, response) => blockedResponses.push(response))
    .post('/echo', (request, response) => response.json(request.body));
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const api = createApiClient(`http://127.0.0.1:${server.port}`);
  const controller = new AbortController();
  onTestFinished(() => {
    controller.abort();
    return server.stop();
  });

  for (let index = 0; index < 4; index++) {
    api
      .post('/block', LARGE_BODY, { signal: controller.signal })
      .catch(() => undefined);
  }
  await waitUntil(() => blockedResponses.length >= 2);
  return { api, blockedResponses, disconnectClients: () => controller.abort() };
}

it('handles an ordinary request while large ones wait', async () => {
  const { api, blockedResponses } = await startBlockedServer();

  expect((await api.post('/echo', { text: 'a' })).data).toEqual({ text: 'a' });
  expect(blockedResponses).toHaveLength(2);
});

it('handles the next large request when one has its response', async () => {
  const { blockedResponses } = await startBlockedServer();

  blockedResponses[0].end();

  expect(await waitUntil(() => blockedResponses[2]?.req.body)).toEqual(
    LARGE_BODY,
  );
});

it('handles a large request after the earlier clients have disconnected', async () => {
  const { api, disconnectClients } = await startBlockedServer();

  disconnectClients();

  expect((await api.post('/echo', LARGE_BODY)).data).toEqual(LARGE_BODY);
});
