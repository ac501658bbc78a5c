import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import { describe, expect, it } from 'vitest';
import {
  renderBookmarkFile,
  renderLink,
  renderNumberedLinks,
} from '../../../../test/fixtures/bookmarks';
import { createSolidImage } from '../../../../test/fixtures/images';
import { createZip } from '../../../../test/fixtures/zipFiles';
import { postImport } from '../../../../test/support/imports';
import { listStoredFiles } from '../../../../test/support/listStoredFiles';
import { useTestServer } from '../../../../test/support/useTestServer';
import { readFixture } from './support';

// Without a worker, an accepted import stays running.
const server = useTestServer({ environment: { ROLE: 'api' } });

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNPACKED_SIZE_OFFSET = 24;

async function createZipWithDeclaredSize(byteCount) {
  const zip = await createZip({ 'links.csv': readFixture('pocket.csv') });
  zip.writeUInt32LE(
    byteCount,
    zip.indexOf(CENTRAL_HEADER_SIGNATURE) + UNPACKED_SIZE_OFFSET,
  );
  return zip;
}

const createLargeText = () =>
  Buffer.alloc(100 * BYTES_PER_MEGABYTE + 1, 'url\n');

it.each([
  ['an empty file', () => '', 400, 'This file is empty.'],
  ['a photo', createSolidImage, 400, "can't read this kind of file"],
  [
    'a CSV file without a URL column',
    () => 'name,price\nTea,3',
    400,
    'with a URL column',
  ],
  [
    'a ZIP file of other things',
    () => createZip({ 'letter.txt': 'Hello' }),
    400,
    "can't read this kind of file",
  ],
  ['a header without rows', () => 'title,url\n', 400, 'no saves in it'],
  [
    'an incomplete ZIP file',
    async () => (await createZip({ 'a.csv': 'url' })).subarray(0, 50),
    400,
    'damaged, incomplete',
  ],
  [
    'a ZIP file that inflates past its declared size',
    () => createZipWithDeclaredSize(10),
    400,
    'damaged',
  ],
  [
    'a ZIP file that unpacks to more than 2 GB',
    () => createZipWithDeclaredSize(3e9),
    413,
    '2 GB, packed or unpacked',
  ],
  ['more than 100 MB of CSV', createLargeText, 413, '100 MB'],
  [
    'more than 100 MB of CSV in a ZIP file',
    () => createZip({ 'a.csv': createLargeText() }),
    413,
    '100 MB',
  ],
  [
    'more than 100,000 rows',
    () => `url\n${'a.example\n'.repeat(100_001)}`,
    413,
    '100,000 saves',
  ],
  [
    'an export of a later version',
    () => createZip({ 'tuckaway.json': '{"version":2}' }),
    400,
    'newer version',
  ],
  [
    'an export without its items',
    () =>
      createZip({
        'tuckaway.json': readFixture('exportVersion1/tuckaway.json'),
      }),
    400,
    'items.jsonl is missing',
  ],
])(
  'refuses %s, and keeps nothing of it',
  async (_name, createContent, status, message) => {
    const user = await server.createUser({ plan: 'pro' });
    const listFiles = () =>
      listStoredFiles(server.services.config.fileDirectory);
    const earlierFiles = await listFiles();

    const response = await postImport(user, await createContent());

    expect(response.data.error.message).toContain(message);
    expect(response.status).toBe(status);
    expect((await user.api.get('/v1/imports')).data.imports).toEqual([]);
    expect(await listFiles()).toEqual(earlierFiles);
  },
);

it('accepts a CSV file at both limits, with text that doubles its size in memory', async () => {
  const user = await server.createUser({ plan: 'pro' });
  const row = `https://a.example,家${'word '.repeat(200)}\r\n`;

  const response = await postImport(user, `url,note\r\n${row.repeat(100_000)}`);

  expect(response.data).toMatchObject({ totalCount: 100_000 });
});

it('refuses a request without a file', async () => {
  const user = await server.createUser();

  expect((await user.api.post('/v1/imports', {})).status).toBe(400);
});

it('refuses a sixth concurrent import', async () => {
  const user = await server.createUser();
  for (let index = 0; index < 5; index++)
    await postImport(user, readFixture('pocket.csv'));

  expect((await postImport(user, readFixture('pocket.csv'))).status).toBe(409);
});

describe("a free user's quota", () => {
  const postLinks = (user, links) =>
    postImport(user, renderBookmarkFile(links));

  it('refuses a file that exceeds it, with the numbers', async () => {
    const user = await server.createUser();
    await user.saveItem({ title: 'First save' });

    const response = await postLinks(user, renderNumberedLinks(40));

    expect(response.status).toBe(402);
    expect(response.data.error).toEqual({
      code: 'save_limit_reached',
      message:
        'This file has 40 new saves, and you have 39 of 40 left this month. Nothing was imported. Pro has no limit.',
    });
  });

  it('leaves out saved links, repeated links and invalid entries', async () => {
    const user = await server.createUser();
    await user.saveItem({ url: 'https://pages.example/0' });
    const links = renderNumberedLinks(40);

    const response = await postLinks(user, [
      ...links,
      ...links,
      renderLink('about:blank'),
    ]);

    expect(response.data).toMatchObject({ state: 'running', totalCount: 81 });
  });

  it('includes what a running import has yet to save', async () => {
    const user = await server.createUser();
    const links = renderNumberedLinks(45);
    await postLinks(user, links.slice(0, 30));

    const response = await postLinks(user, links.slice(25));

    expect(response.data.error.message).toContain(
      '15 new saves, and you have 10 of 40 left',
    );
  });
});
