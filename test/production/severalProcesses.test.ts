import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { PLAN_LIMITS } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import { beforeAll, expect, it } from 'vitest';
import { createDatabase } from '../../apps/server/src/db/database';
import { createLogger } from '../../apps/server/src/logging/logger';
import { MIGRATIONS_DIRECTORY } from '../../apps/server/src/paths';
import { createTestStorage } from '../support/createTestStorage';
import { createTestUser } from '../support/createTestUser';
import { spawnServer } from '../support/spawnServer';

const ROLES = ['api', 'api', 'worker', 'worker'];

let apiUrls;
let database;

// The four processes start together on an empty database.
beforeAll(async () => {
  const storage = await createTestStorage();
  const processes = await Promise.all(
    ROLES.map(role =>
      spawnServer({
        ...storage.environment,
        PUBLIC_URL: 'http://127.0.0.1',
        LOG_LEVEL: 'error',
        ROLE: role,
      }),
    ),
  );
  apiUrls = processes.slice(0, 2).map(({ url }) => url);
  database = createDatabase(
    storage.environment.DATABASE_URL,
    createLogger('error'),
  );

  return async () => {
    await Promise.all(processes.map(serverProcess => serverProcess.stop()));
    await database.close();
    await storage.remove();
  };
});

/** Returns one new account's client for each API process. */
function signInToEachProcess() {
  const email = `${randomUUID()}@users.example`;
  return Promise.all(apiUrls.map(url => createTestUser(url, { email })));
}

it('applies each migration once', async () => {
  const rows = await database.queryRows(
    sql`SELECT name FROM migrations ORDER BY id`,
  );

  expect(rows.map(row => `${row.name}.sql`)).toEqual(
    await readdir(MIGRATIONS_DIRECTORY),
  );
});

it('serves a file from the API process that did not receive it', async () => {
  const [uploader, downloader] = await signInToEachProcess();
  const item = await uploader.saveItem({
    file: new File(['Rent is due'], 'lease.txt'),
  });

  const response = await downloader.api.get(`/v1/items/${item.id}/file`);

  expect(response.data).toBe('Rent is due');
});

it('creates one item for a save that reaches both API processes', async () => {
  const clients = await signInToEachProcess();
  const note = { id: randomUUID(), body: 'Buy stamps' };

  const responses = await Promise.all(
    clients.map(client => client.postItem(note)),
  );

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 201]);
});

it('enforces one monthly quota across the API processes', async () => {
  const clients = await signInToEachProcess();
  const saveLimit = PLAN_LIMITS.free.savesPerMonth;

  const responses = await Promise.all(
    Array.from({ length: saveLimit + 20 }, (_, index) =>
      clients[index % 2].postItem({ body: `Note ${index}` }),
    ),
  );

  expect(responses.filter(({ status }) => status === 201)).toHaveLength(
    saveLimit,
  );
});

it('processes the uploads of both API processes', async () => {
  const clients = await signInToEachProcess();
  const texts = Array.from({ length: 20 }, (_, index) => `Receipt ${index}`);

  const items = await Promise.all(
    texts.map((text, index) =>
      clients[index % 2].saveProcessedItem({
        file: new File([text], 'receipt.txt'),
      }),
    ),
  );

  expect(items).toMatchObject(
    texts.map(pageText => ({ status: 'ready', pageText })),
  );
});
