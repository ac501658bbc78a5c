import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { spawnWorker } from '../../../../test/support/spawnWorker';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { startStalledSite } from './startStalledSite';

const server = useTestServer({ environment: { ROLE: 'api' } });

async function killWorkerDuringItem() {
  const [user, site, worker] = await Promise.all([
    server.createUser(),
    startStalledSite(),
    spawnWorker(server),
  ]);
  const item = await user.saveItem({ url: site.url });
  await waitUntil(site.getRequestCount);
  await worker.stop('SIGKILL');
  site.resume();
  return { user, item };
}

it("the next worker processes a killed worker's item once its heartbeat has expired", async () => {
  const { user, item } = await killWorkerDuringItem();
  await server.database.execute(
    sql`UPDATE worker_heartbeats SET recorded_at = now() - interval '1 minute'`,
  );

  await spawnWorker(server);

  expect((await user.waitUntilProcessed(item.id)).status).toBe('ready');
});

it('the next worker processes the item of a pool that was killed before its first heartbeat', async () => {
  const { user, item } = await killWorkerDuringItem();
  await server.database.execute(sql`DELETE FROM worker_heartbeats`);
  await server.database.execute(
    sql`UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'`,
  );

  await spawnWorker(server);

  expect((await user.waitUntilProcessed(item.id)).status).toBe('ready');
});

it.each([
  [3, { tags: ['soup', 'recipe'], categoryName: 'Recipes' }],
  [4, { tags: [], categoryName: 'Other' }],
])(
  'an item that has lost %i workers fails without another fetch',
  async (attemptCount, expectedFields) => {
    const [user, site] = await Promise.all([
      server.createUser(),
      startStalledSite(),
    ]);
    const { id } = await user.saveItem({ url: site.url, title: 'Soup recipe' });
    await server.database.execute(sql`
    SELECT FROM graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'process_item'),
      attempts => ${attemptCount}
    )`);

    await spawnWorker(server);

    expect(await user.waitUntilProcessed(id)).toMatchObject({
      status: 'failed',
      ...expectedFields,
    });
    expect(site.getRequestCount()).toBe(0);
  },
);
