import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { readZip } from '../../../../test/fixtures/zipFiles';
import { downloadExport } from '../../../../test/support/imports';
import {
  createSharedSpace,
  removeMember,
} from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createExportStream } from '../../src/exports/createExportStream';
import { parseItems } from '../imports/support';
import { createCategory, saveEditedItem } from './support';

const server = useTestServer();

async function readExport(user) {
  const files = await readZip(await downloadExport(user));
  const lines = String(files['items.jsonl']).split('\n').filter(Boolean);
  return { files, items: lines.map(line => JSON.parse(line)) };
}

it('writes a versioned manifest, also for an empty account', async () => {
  const { files, items } = await readExport(await server.createUser());

  expect(JSON.parse(files['tuckaway.json'])).toMatchObject({
    version: 1,
    spaces: [{ isPersonal: true }],
  });
  expect(items).toEqual([]);
});

it('writes links as bookmark HTML, in a folder for each category', async () => {
  const user = await server.createUser();
  const food = await createCategory(user, { name: 'Food & <Drink>' });
  const soups = await createCategory(user, {
    name: 'Soups',
    parentId: food.id,
  });
  const link = {
    url: 'https://food.example/?a=1&b="2"',
    title: '<script>Soup</script>',
    body: 'Less <salt>',
    savedAt: '2024-03-15T14:30:00.000Z',
  };
  await saveEditedItem(user, link, { categoryId: soups.id, tags: ['winter'] });
  await user.saveItem({ title: 'A note' });

  const { files } = await readExport(user);

  expect(parseItems(files['bookmarks.html'])).toMatchObject([
    { ...link, tags: ['winter', 'food & <drink>', 'soups'] },
  ]);
});

it('stores each file under a safe name of its own', async () => {
  const user = await server.createUser();
  const name = 'CON: a|b?.txt';
  await user.saveItem({ file: new File(['first'], name) });
  await user.saveItem({ file: new File(['second'], name) });

  const { files, items } = await readExport(user);

  expect(items.map(item => item.file.path)).toEqual(
    items.map(item => `files/${item.id}-CON_ a_b_.txt`),
  );
  expect(items.map(item => String(files[item.file.path]))).toEqual([
    'first',
    'second',
  ]);
});

it('writes each item once when long items with one date span several pages', async () => {
  const user = await server.createUser();
  const titles = ['A', 'B', 'C', 'D', 'E'];
  for (const title of titles) {
    await user.saveItem({
      title,
      body: `${'-'.repeat(999_000)} end`,
      savedAt: '2024-01-01T00:00:00Z',
    });
  }

  const { items } = await readExport(user);

  expect(items.map(item => item.title).sort()).toEqual(titles);
});

it("leaves out other members' items, and Spaces that the user has lost", async () => {
  const [owner, user] = await Promise.all([
    server.createUser(),
    server.createUser(),
  ]);
  const [space, lostSpace] = [
    await createSharedSpace(owner, user),
    await createSharedSpace(owner, user),
  ];
  await owner.saveItem({ title: "The owner's", spaceId: space.id });
  await user.saveItem({ title: 'Mine', spaceId: space.id });
  await user.saveItem({ title: 'Left behind', spaceId: lostSpace.id });
  await removeMember(owner, lostSpace, user);

  const { items } = await readExport(user);

  expect(items).toMatchObject([{ title: 'Mine' }]);
});

it("summarizes the export, and names it by the user's own date", async () => {
  const user = await server.createUser({ timezone: 'Pacific/Auckland' });
  await user.saveItem({ title: 'A note' });
  await user.saveItem({ file: new File(['12345'], 'a.txt') });
  server.clock.setTime(new Date('2026-03-01T20:00:00Z'));

  expect((await user.api.get('/v1/export/summary')).data).toEqual({
    fileName: 'tuckaway-2026-03-02.zip',
    itemCount: 2,
    fileCount: 1,
    fileByteCount: 5,
  });
});

it('completes with an empty file for an item that is deleted during the download', async () => {
  const user = await server.createUser();
  await user.saveProcessedItem({
    file: new File([randomBytes(5_000_000)], 'large.bin'),
  });
  const deletedItem = await user.saveProcessedItem({
    file: new File(['text'], 'deleted.txt'),
  });
  const chunks = (await createExportStream(server.services, user.id))[
    Symbol.asyncIterator
  ]();
  let start = Buffer.alloc(0);
  while (!start.includes('large.bin'))
    start = Buffer.concat([start, (await chunks.next()).value]);

  await user.api.delete(`/v1/items/${deletedItem.id}`);
  await server.services.fileStore.deleteFile(deletedItem.fileRef);

  const files = await readZip(Buffer.concat([start, await buffer(chunks)]));
  expect(files[`files/${deletedItem.id}-deleted.txt`]).toHaveLength(0);
});

it('breaks the download off if a stored file is lost', async () => {
  const user = await server.createUser();
  const { fileRef } = await user.saveProcessedItem({
    file: new File(['text'], 'a.txt'),
  });
  await server.services.fileStore.deleteFile(fileRef);

  await expect(downloadExport(user)).rejects.toThrow();
});
