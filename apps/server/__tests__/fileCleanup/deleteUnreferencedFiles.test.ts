import { utimes } from 'node:fs/promises';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { beforeEach, expect, it } from 'vitest';
import { listStoredFiles } from '../../../../test/support/listStoredFiles';
import { useTestServer } from '../../../../test/support/useTestServer';
import { insertImport } from '../../src/imports/staging/queries';
import { createJobHandlers } from '../../src/jobHandlers';

const server = useTestServer();
let file;

beforeEach(async () => {
  file = await server.services.fileStore.writeFile(Buffer.from('Content'));
});

async function findFilePath(ref) {
  const filePaths = await listStoredFiles(server.services.config.fileDirectory);
  return filePaths.find(filePath => filePath.endsWith(ref));
}

async function runJobAfter(duration) {
  server.clock.advanceTime(duration);
  await createJobHandlers(server.services)
    .find(({ job }) => job.name === 'delete_unreferenced_files')
    .run();
}

it('deletes a file that no row refers to after a day', async () => {
  await runJobAfter({ hours: 25 });

  expect(await findFilePath(file.ref)).toBeUndefined();
});

it('keeps a recent file, whose row may not be committed yet', async () => {
  await runJobAfter({ hours: 23 });

  expect(await findFilePath(file.ref)).toBeDefined();
});

it('keeps a file that is older than the database', async () => {
  await utimes(await findFilePath(file.ref), 0, 0);

  await runJobAfter({ hours: 25 });

  expect(await findFilePath(file.ref)).toBeDefined();
});

it("keeps a running import's upload", async () => {
  const { id: userId } = await server.createUser();
  await insertImport(server.database, {
    userId,
    upload: file,
    fileName: 'links.csv',
    now: new Date(),
  });

  await runJobAfter({ hours: 25 });

  expect(await findFilePath(file.ref)).toBeDefined();
});

it("keeps an item's file and thumbnail", async () => {
  const user = await server.createUser();
  const image = sharp({
    create: { width: 64, height: 64, channels: 3, background: 'teal' },
  });
  const item = await user.saveProcessedItem({
    file: new File([await image.png().toBuffer()], 'photo.png', {
      type: 'image/png',
    }),
  });

  await runJobAfter({ hours: 25 });

  expect(await findFilePath(item.fileRef)).toBeDefined();
  expect((await user.api.get(item.thumbnailPath)).status).toBe(200);
});

it('has no ref column that listUnreferencedFiles does not account for', async () => {
  const columns = await server.database.queryRows(sql`
    SELECT table_name || '.' || column_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name ~ '_refs?$' ORDER BY name`);

  expect(columns.map(({ name }) => name)).toEqual([
    'imports.file_ref',
    // A chat channel's media id, not a stored file.
    'items.attachment_ref',
    'items.file_ref',
    'items.thumbnail_ref',
  ]);
});
