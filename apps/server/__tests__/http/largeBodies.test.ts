import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../../../test/support/createTestUser';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createJsonParser } from '../../src/http/createJsonParser';
import { startHttpServer } from '../../src/http/startHttpServer';

const LARGE_BODY = { text: 'a'.repeat(1_000_000) };
// More than the socket buffers hold.
const LARGE_RESPONSE = Buffer.alloc(32_000_000);

async function startServer() {
  const receivedRequests = [];
  const blockedResponses = [];
  const app = express()
    .use((request, _response, next) => {
      receivedRequests.push(request);
      next();
    })
    .use(createJsonParser(request => request.query.userId ?? randomUUID()))
    .post('/block', (_request, response) => blockedResponses.push(response))
    .post('/echo', (request, response) => response.json(request.body))
    .post('/download', (_request, response) => response.end(LARGE_RESPONSE))
    .get('/stream', (_request, response) => response.flushHeaders());
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.stop());
  const url = `http://127.0.0.1:${server.port}`;
  return { url, api: createApiClient(url), receivedRequests, blockedResponses };
}

/** Starts four JSON requests of unknown length, which count as the largest. */
function startRequests(url, method = 'POST') {
  const headers = {
    'Content-Type': 'application/json',
    'Transfer-Encoding': 'chunked',
  };
  return Array.from({ length: 4 }, () => {
    const request = createRequest(url, { method, headers });
    request.on('error', () => undefined).write('{}');
    onTestFinished(() => request.destroy());
    return request;
  });
}

async function startBlockedServer() {
  const server = await startServer();
  const requests = startRequests(`${server.url}/block`);
  for (const request of requests) request.end();
  await waitUntil(() => server.blockedResponses.length >= 2);
  return { ...server, requests };
}

it('handles an ordinary request while large ones wait', async () => {
  const { api, blockedResponses } = await startBlockedServer();

  expect((await api.post('/echo', { text: 'a' })).data).toEqual({ text: 'a' });
  expect(blockedResponses).toHaveLength(2);
});

it('handles the next large request when one has its response', async () => {
  const { blockedResponses } = await startBlockedServer();

  blockedResponses[0].end();

  expect(await waitUntil(() => blockedResponses[2]?.req.body)).toEqual({});
});

it('handles a large request after the earlier clients have disconnected', async () => {
  const { api, requests } = await startBlockedServer();

  for (const request of requests) request.destroy();

  expect((await api.post('/echo', LARGE_BODY)).data).toEqual(LARGE_BODY);
});

it.each([
  ['POST', '/download'],
  ['GET', '/stream'],
])(
  'handles a large request while the responses to %s %s stay unread',
  async (method, path) => {
    const { url, api } = await startServer();

    await Promise.all(
      startRequests(url + path, method).map(request =>
        once(request.end(), 'response'),
      ),
    );

    expect((await api.post('/echo', LARGE_BODY)).data).toEqual(LARGE_BODY);
  },
);

it("handles a large request while another user's uploads stall", async () => {
  const { url, api, receivedRequests } = await startServer();

  const requests = startRequests(`${url}/echo?userId=stalled`);
  await waitUntil(() => receivedRequests.length === requests.length);

  expect((await api.post('/echo', LARGE_BODY)).data).toEqual(LARGE_BODY);
});
