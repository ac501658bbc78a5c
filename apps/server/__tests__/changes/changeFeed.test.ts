import sql from 'sql-template-tag';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../../../test/support/createTestUser';
import { spawnServer } from '../../../../test/support/spawnServer';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';

const server = useTestServer({ environment: { ROLE: 'api' } });
let user;
beforeEach(async () => {
  user = await server.createUser();
});

const pollChanges = async (cursor, api = user.api) =>
  (await api.get('/v1/changes', { params: { cursor } })).data;

/** Returns a cursor that is past every change so far. */
async function getLatestCursor() {
  const { id } = await server.database.queryOneRow(sql`
    SELECT id, publish_change('account', id) FROM gen_random_uuid() AS id`);
  return waitUntil(async () => {
    const { cursor } = await pollChanges();
    return cursor.includes(id) && cursor;
  });
}

it('reports every topic for an unknown cursor', async () => {
  expect((await pollChanges('unknown')).topics).toEqual(
    expect.arrayContaining(['account', 'items', 'spaces']),
  );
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

it('reports every topic after its database connection was lost', async () => {
  const cursor = await getLatestCursor();

  await server.database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'tuckaway-change-feed'`);
  await waitUntil(async () => (await pollChanges()).cursor !== cursor);

  expect((await pollChanges(cursor)).topics).toContain('items');
});
