import { createHmac } from 'node:crypto';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/support/startTestServer';
import { createRequestFixture } from './createRequestFixture';
import { listRoutes } from './listRoutes';
import { createRequestArbitrary } from './requestArbitraries';

// Starts before the tests are collected, because they are generated from its routes.
const server = await startTestServer({ environment: { ROLE: 'api' } });
afterAll(() => server.stop());
const routes = listRoutes(server.services);

/** Sends every credential, so that a request reaches its route's own parsing. */
async function sendRequest(user, { method, path, query = '', body }) {
  const { AGENT_INBOUND_SECRET, TELEGRAM_WEBHOOK_SECRET, WHATSAPP_APP_SECRET } =
    server.environment;
  const data = body && Buffer.from(body.text);
  const signature = createHmac('sha256', WHATSAPP_APP_SECRET)
    .update(data ?? '')
    .digest('hex');
  const response = await server.api.request({
    method,
    url: `${path}?${query}`,
    data,
    headers: {
      Authorization: `Bearer ${path.startsWith('/agent/') ? AGENT_INBOUND_SECRET : user.token}`,
      'Content-Type': body?.contentType,
      'X-Hub-Signature-256': `sha256=${signature}`,
      'X-Telegram-Bot-Api-Secret-Token': TELEGRAM_WEBHOOK_SECRET,
    },
  });
  if (response.status === 429)
    await server.database.execute(sql`DELETE FROM rate_limits`);
  return response;
}

it('finds the routes under every mount path', () => {
  expect(routes).toEqual(
    expect.arrayContaining([
      'POST /webhooks/telegram',
      'POST /v1/auth/email-codes',
      'PATCH /v1/items/:id',
    ]),
  );
});

it.each(routes)(
  'answers malformed requests to %s without a server error',
  async route => {
    const fixture = await createRequestFixture(server);

    await fc.assert(
      fc.asyncProperty(
        createRequestArbitrary(route, fixture),
        async request => {
          const response = await sendRequest(fixture.user, request);
          expect(response.status).toBeLessThan(500);
        },
      ),
      { seed: 1, numRuns: 60, unbiased: true },
    );
  },
);
