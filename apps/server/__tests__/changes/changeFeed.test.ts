import { randomUUID } from 'node:crypto';
import { CHANGE_POLL_TIMEOUT_MS, CHANGE_TOPICS } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../../../test/support/createTestUser';
import { spawnServer } from '../../../../test/support/spawnServer';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { hashText } from '../../src/crypto/secrets';

const server = useTestServer({ environment: { ROLE: 'api' } });
let user;
beforeEach(async () => {
  user = await server.createUser();
});

const pollChanges = async (cursor, api = user.api) =>
  (await api.get('/v1/changes', { params: { cursor } })).data;

/** Returns a cursor that is past every change so far. */
async function getLatestCursor() {
  const payload = `account:${randomUUID()}`;
  const cursor = hashText(payload);
  await waitUntil(async () => (await pollChanges()).cursor);
  await server.database.execute(sql`SELECT pg_notify('changes', ${payload})`);
  await waitUntil(async () => (await pollChanges()).cursor === cursor);
  return cursor;
}

it('reports every topic for an unknown cursor', async () => {
  expect((await pollChanges('unknown')).topics).toEqual(CHANGE_TOPICS);
});

it('ends a waiting poll when an item is saved', async () => {
  const poll = pollChanges(await getLatestCursor());

  await user.saveItem({ body: 'Note' });

  expect((await poll).topics).not.toEqual([]);
});

it('reports a change that happened between two polls', async () => {
  const item = await user.saveItem({ body: 'Note' });
  const cursor = await getLatestCursor();

  await user.api.patch(`/v1/items/${item.id}`, { liked: true });

  expect((await pollChanges(cursor)).topics).toEqual(['items']);
});

it("reports no other user's changes", async () => {
  const cursor = await getLatestCursor();

  await (await server.createUser()).saveItem({ body: 'Private' });
  await user.api.patch('/v1/me', { timezone: 'Europe/Lisbon' });

  expect((await pollChanges(cursor)).topics).toEqual(['account']);
});

it("accepts one API process's cursor in another", async () => {
  const otherProcess = await spawnServer(server.environment);
  onTestFinished(() => otherProcess.stop());
  const otherApi = createApiClient(otherProcess.url, user.token);
  await waitUntil(async () => (await pollChanges(undefined, otherApi)).cursor);
  const cursor = await getLatestCursor();
  await waitUntil(
    async () => (await pollChanges(undefined, otherApi)).cursor === cursor,
  );

  await user.api.patch('/v1/me', { timezone: 'Europe/Lisbon' });

  expect((await pollChanges(cursor, otherApi)).topics).toEqual(['account']);
});

it('ends a waiting poll with every topic after a reconnect', async () => {
  const poll = user.api.get('/v1/changes', {
    params: { cursor: await getLatestCursor() },
    timeout: CHANGE_POLL_TIMEOUT_MS - 1000,
  });

  await server.database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'tuckaway-change-feed'`);

  expect((await poll).data.topics).toEqual(CHANGE_TOPICS);
});
