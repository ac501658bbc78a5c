import { cp, readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { beforeAll, expect, it } from 'vitest';
import { connectClient } from '../../apps/server/src/db/migrateDatabase';
import { createFakeClock } from '../fakes/createFakeClock';
import { createSortingClient } from '../support/createSortingClient';
import { createTestStorage } from '../support/createTestStorage';
import { createApiClient } from '../support/createTestUser';
import { listReminders } from '../support/reminders';
import { searchTitles } from '../support/runSearch';
import { startTestServer } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';

// The file directory and a plain `pg_dump --rows-per-insert` of release 1.0.0, with jobs
// waiting. It stands for deployed data, so never change it.
const RELEASE_DIRECTORY = 'test/production/release-1.0.0';
const DUMP_TIME = '2027-01-08T10:15:00Z';
const SESSION_TOKEN = 'zEzRsUesgs5CjdrketHJ1LhiPVtwklOpSHAqAQ0v4Cg';
const BROWSER_TOKEN = 'Zun9hmpHWyzb35pp-V3o8SQBd010F2-kHQ_r4jY2NcY';
const SHARE_PATH = '/s/bEAA5i4SoF';
const INVITE_TOKEN = '105920ef2cb8e6533a1fc98453da5fee';
// A job of the release that has no handler now.
const REPLACED_JOB_NAME = 'delete_expired_credentials';

let server;
let user;

async function restoreRelease({ DATABASE_URL, FILE_DIRECTORY }) {
  const dump = await readFile(`${RELEASE_DIRECTORY}/database.sql.gz`);
  const client = await connectClient(DATABASE_URL);
  await client.query(gunzipSync(dump).toString());
  await client.query(sql`SELECT graphile_worker.add_job(${REPLACED_JOB_NAME})`);
  await client.end();
  await cp(`${RELEASE_DIRECTORY}/files`, FILE_DIRECTORY, { recursive: true });
}

beforeAll(async () => {
  const storage = await createTestStorage();
  await restoreRelease(storage.environment);
  const clock = createFakeClock();
  clock.setTime(DUMP_TIME);
  server = await startTestServer({
    environment: storage.environment,
    hasRealModels: true,
    clock,
  });
  user = await server.createUser({ email: 'owner@users.example' });

  return async () => {
    await server.stop();
    await storage.remove();
  };
});

async function waitForItem(title) {
  const { id } = await waitUntil(async () =>
    (await user.listItems()).find(item => item.title === title),
  );
  return user.waitUntilProcessed(id);
}

async function downloadFile(path) {
  return (await user.api.get(path, { responseType: 'arraybuffer' })).data;
}

it.each([
  { kind: 'link', title: 'Guacamole', categoryName: 'Dips', liked: true },
  { kind: 'note', title: 'Lisbon trip', tags: ['autumn'], liked: false },
  { kind: 'note', title: 'Buy stamps', agentChannel: 'telegram' },
  { kind: 'image', title: 'Wall paint', source: 'photos' },
  { kind: 'screenshot', title: 'Training plan', categoryName: 'Marathon' },
  { kind: 'document', title: 'Lease', categoryName: 'Household' },
])('lists the $kind $title', async expectedFields => {
  expect(await user.listItems()).toContainEqual(
    expect.objectContaining({ status: 'ready', ...expectedFields }),
  );
});

it("keeps a note's text", async () => {
  expect((await waitForItem('Lisbon trip')).body).toBe(
    'Flights and a hotel near the Praça do Comércio. 東京 next. 🧳',
  );
});

it.each([
  ['tempo', 'Training plan'],
  ['東京', 'Lisbon trip'],
  ['tortila', 'Guacamole'],
  ['that avocado recipe', 'Guacamole'],
  ['liked', 'Guacamole'],
  ['from telegram stamps', 'Buy stamps'],
])('answers the search "%s" with %s', async (query, expectedTitle) => {
  const [firstTitle] = await searchTitles(user, query);

  expect(firstTitle).toBe(expectedTitle);
});

it("serves another member's file", async () => {
  const { id } = await waitForItem('Lease');

  expect(String(await downloadFile(`/v1/items/${id}/file`))).toBe(
    'Rent is due on the first of each month.',
  );
});

it('serves a thumbnail', async () => {
  const { thumbnailPath } = await waitForItem('Wall paint');

  const thumbnail = sharp(await downloadFile(thumbnailPath));

  expect(await thumbnail.metadata()).toMatchObject({ width: 64, height: 48 });
});

it.each([
  ['phone', SESSION_TOKEN],
  ['browser', BROWSER_TOKEN],
])("lists the Spaces for the %s's session", async (_client, token) => {
  const { data } = await createApiClient(server.url, token).get('/v1/spaces');

  expect(data.spaces).toMatchObject([{ isPersonal: true }, { name: 'Flat' }]);
});

it("keeps a category's count", async () => {
  const category = await createSortingClient(user).getCategory('Dips');

  expect(category.itemCount).toBe(1);
});

it('keeps a scheduled reminder', async () => {
  expect(await listReminders(user)).toContainEqual(
    expect.objectContaining({
      state: 'scheduled',
      fireAt: '2120-01-01T09:00:00.000Z',
    }),
  );
});

it('serves a share link', async () => {
  expect((await server.api.get(SHARE_PATH)).data).toContain('Guacamole');
});

it('accepts an invite', async () => {
  const invitee = await server.createUser();

  await invitee.api.post(`/v1/invites/${INVITE_TOKEN}/accept`);

  expect(await invitee.listItems()).toMatchObject([{ title: 'Lease' }]);
});

it('processes a waiting upload', async () => {
  expect(await waitForItem('Boiler')).toMatchObject({
    status: 'ready',
    pageText: 'The boiler warranty lasts five years.',
  });
});

it('processes a save from the backlog', async () => {
  expect((await waitForItem('Return the library books')).status).toBe('ready');
});

it('saves a waiting chat message', async () => {
  expect((await waitForItem('Call the dentist')).savedVia).toBe('agent');
});

it('continues a waiting import', async () => {
  expect((await waitForItem('Cycle routes')).savedVia).toBe('import');
});

it('deletes a waiting job that has been replaced', async () => {
  const jobs = await server.database.queryRows(
    sql`SELECT id FROM graphile_worker.jobs WHERE task_identifier = ${REPLACED_JOB_NAME}`,
  );

  expect(jobs).toEqual([]);
});

it('sends a due reminder', async () => {
  const email = await waitUntil(() => server.standIns.smtpCapture.emails[0]);

  expect(email.subject).toContain('Training plan');
});

it('recognizes a stored link as a duplicate', async () => {
  const { data } = await user.postItem({
    url: 'https://recipes.example/guacamole',
  });

  expect(data.isDuplicate).toBe(true);
});

it('finds a new save beside a stored one', async () => {
  await user.saveProcessedItem({ title: 'Lisbon trams', body: 'Take the 28.' });

  expect(await searchTitles(user, 'lisbon')).toEqual(
    expect.arrayContaining(['Lisbon trams', 'Lisbon trip']),
  );
});
