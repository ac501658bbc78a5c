import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import {
  renderBookmarkFile,
  renderLink,
  renderNumberedLinks,
} from '../../../../test/fixtures/bookmarks';
import { getSuccessBody } from '../../../../test/support/createTestUser';
import {
  getImport,
  postImport,
  waitUntilImported,
} from '../../../../test/support/imports';
import { listStoredFiles } from '../../../../test/support/listStoredFiles';
import { listTablesContaining } from '../../../../test/support/listTablesContaining';
import { spawnWorker } from '../../../../test/support/spawnWorker';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import {
  createImportJobHandlers,
  MAX_BATCH_ATTEMPTS,
} from '../../src/imports/jobHandlers';
import {
  findRunningImport,
  MAX_BATCH_ENTRY_COUNT,
} from '../../src/imports/saving/batchQueries';
import { saveNextBatch } from '../../src/imports/saving/saveNextBatch';
import { deleteAccount } from '../accountDeletion/support';

const POLL_OPTIONS = { timeout: 60_000, interval: 250 };

// Each test starts its own worker, or saves the batches itself.
const server = useTestServer({ environment: { ROLE: 'api' } });

async function uploadLinks(links, plan = 'pro') {
  const user = await server.createUser({ plan });
  const { id: importId } = getSuccessBody(
    await postImport(user, renderBookmarkFile(links)),
  );
  const { fileRef } = await findRunningImport(server.database, importId);
  const isUploadStored = async () =>
    (await listStoredFiles(server.services.config.fileDirectory)).some(path =>
      path.endsWith(fileRef),
    );
  return { user, importId, isUploadStored };
}

/** Saves every batch without a worker, and returns the user. */
async function importLinks(links) {
  const { user, importId } = await uploadLinks(links);
  let isRunning = true;
  while (isRunning) isRunning = await saveNextBatch(server.services, importId);
  return user;
}

function waitForFirstProcessedItem(user) {
  return waitUntil(() =>
    server.database.queryFirstRow(
      sql`SELECT FROM items WHERE creator_id = ${user.id} AND status <> 'processing'`,
    ),
  );
}

it('reports progress after each batch', async () => {
  const { user, importId } = await uploadLinks(renderNumberedLinks(30));

  await saveNextBatch(server.services, importId);

  expect(await getImport(user, importId)).toMatchObject({
    state: 'running',
    totalCount: 30,
    createdCount: MAX_BATCH_ENTRY_COUNT,
  });
});

it('counts a batch once when two jobs run it at the same time', async () => {
  const { user, importId } = await uploadLinks(renderNumberedLinks(10));

  await Promise.all([
    saveNextBatch(server.services, importId),
    saveNextBatch(server.services, importId),
  ]);

  expect(await getImport(user, importId)).toMatchObject({
    createdCount: 10,
    duplicateCount: 0,
  });
});

it('fails the entries whose quota a new save has used meanwhile', async () => {
  const { user, importId } = await uploadLinks(renderNumberedLinks(40), 'free');

  await saveNextBatch(server.services, importId);
  await user.saveItem({ title: 'New save' });
  await saveNextBatch(server.services, importId);

  expect(await getImport(user, importId)).toMatchObject({
    createdCount: 39,
    failures: [
      {
        label: 'Page 39',
        reason: expect.stringContaining('Monthly limit reached'),
      },
    ],
  });
});

it('ends as failed when a batch keeps failing, and keeps what it has saved', async () => {
  const { user, importId } = await uploadLinks(
    renderNumberedLinks(MAX_BATCH_ENTRY_COUNT + 5),
  );
  await saveNextBatch(server.services, importId);

  const [handler] = createImportJobHandlers(server.services);
  await handler.run({ importId }, { attempt: MAX_BATCH_ATTEMPTS + 1 });

  expect(await getImport(user, importId)).toMatchObject({
    state: 'failed',
    createdCount: MAX_BATCH_ENTRY_COUNT,
    failedCount: 5,
  });
});

it('starts sorting a later import before an earlier one is sorted', async () => {
  const earlierUser = await importLinks(renderNumberedLinks(400));
  const worker = await spawnWorker(server);
  await waitForFirstProcessedItem(earlierUser);
  await worker.stop();

  const laterUser = await importLinks(renderNumberedLinks(200));
  await spawnWorker(server);
  await waitForFirstProcessedItem(laterUser);

  const waitingItems = await earlierUser.listItems({ status: 'processing' });
  expect(waitingItems.length).toBeGreaterThan(MAX_BATCH_ENTRY_COUNT);
});

it('deletes the upload when the import has ended', async () => {
  const { isUploadStored } = await uploadLinks(renderNumberedLinks(1));
  expect(await isUploadStored()).toBe(true);

  await spawnWorker(server);

  await expect.poll(isUploadStored, POLL_OPTIONS).toBe(false);
});

it('deletes a running import and its upload with the account', async () => {
  const { user, importId, isUploadStored } = await uploadLinks([
    renderLink('https://private.example'),
  ]);

  await deleteAccount(server, user);
  await spawnWorker(server);

  await expect.poll(isUploadStored, POLL_OPTIONS).toBe(false);
  await expect
    .poll(
      () =>
        listTablesContaining(server.database, [importId, 'private.example']),
      POLL_OPTIONS,
    )
    .toEqual([]);
});

it('continues after its worker is killed, and saves and counts each link once', async () => {
  const linkCount = 500;
  const { user, importId } = await uploadLinks(renderNumberedLinks(linkCount));
  const worker = await spawnWorker(server);
  await waitUntil(
    async () => (await getImport(user, importId)).createdCount > 0,
  );

  await worker.stop('SIGKILL');
  await server.database.execute(
    sql`UPDATE worker_heartbeats SET recorded_at = now() - interval '1 minute'`,
  );
  await spawnWorker(server);

  expect(await waitUntilImported(user, importId)).toMatchObject({
    createdCount: linkCount,
    duplicateCount: 0,
    failedCount: 0,
  });
  expect((await user.getAccount()).usage.saveCount).toBe(linkCount);
});
