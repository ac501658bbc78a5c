import sharp from 'sharp';
import sql from 'sql-template-tag';
import { beforeEach, expect, it } from 'vitest';
import { listStoredFiles } from '../../../../test/support/listStoredFiles';
import { startTestServer } from '../../../../test/support/startTestServer';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { insertImport } from '../../src/imports/staging/queries';
import { createJobHandlers } from '../../src/jobHandlers';

const server = useTestServer();
let file;

async function writeFile({ services, database }) {
  const storedFile = await services.fileStore.writeFile(Buffer.from('Content'));
  await waitUntil(() =>
    database.queryFirstRow(
      sql`SELECT FROM file_writes WHERE file_ref = ${storedFile.ref}`,
    ),
  );
  return storedFile;
}

beforeEach(async () => {
  file = await writeFile(server);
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

it("keeps a file that another database's server wrote to the same directory", async () => {
  const otherServer = await startTestServer({
    environment: {
      FILE_DIRECTORY: server.services.config.fileDirectory,
      ROLE: 'api',
    },
  });
  const otherFile = await writeFile(otherServer);
  await otherServer.stop();

  await runJobAfter({ hours: 25 });

  expect(await findFilePath(otherFile.ref)).toBeDefined();
});

it('keeps a file whose write was restored from a dump', async () => {
  await server.database.execute(
    sql`UPDATE file_writes SET original_table_oid = 1`,
  );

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
    'file_writes.file_ref',
    'imports.file_ref',
    // A chat channel's media id, not a stored file.
    'items.attachment_ref',
    'items.file_ref',
    'items.thumbnail_ref',
  ]);
});
