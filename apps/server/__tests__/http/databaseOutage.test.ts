import pg from 'pg';
import { afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import {
  getDatabaseName,
  queryMaintenanceDatabase,
} from '../../../../dev/server/databases';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';

const server = useTestServer({ environment: { ROLE: 'api' } });
let user;
beforeAll(async () => {
  user = await server.createUser();
});

async function setConnectionsAllowed(isAllowed) {
  const { databaseUrl } = server.services.config;
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(
    databaseUrl,
    `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}

beforeEach(async () => {
  const { databaseUrl } = server.services.config;
  await setConnectionsAllowed(false);
  await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [getDatabaseName(databaseUrl)],
  );
});
afterEach(() => setConnectionsAllowed(true));

it('answers /health with 503', async () => {
  expect((await server.api.get('/health')).status).toBe(503);
});

it('tells the client when to send a save again', async () => {
  const response = await user.postItem({ body: 'Note' });

  expect(response).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    data: { error: { code: 'service_unavailable' } },
  });
});

it('saves again when the database is back', async () => {
  await setConnectionsAllowed(true);
  await waitUntil(async () => (await server.api.get('/health')).status === 200);

  expect((await user.postItem({ body: 'Note' })).status).toBe(201);
});
