import { expect, it } from 'vitest';
import {
  renderBookmarkFile,
  renderFolder,
  renderLink,
} from '../../../../test/fixtures/bookmarks';
import { createPdf } from '../../../../test/fixtures/pdfs';
import { createZip } from '../../../../test/fixtures/zipFiles';
import { runImport } from '../../../../test/support/imports';
import { searchTitles } from '../../../../test/support/runSearch';
import { useTestServer } from '../../../../test/support/useTestServer';
import { useTestSites } from '../../../../test/support/useTestSites';
import { readFixture } from './support';

const sites = useTestSites();
const server = useTestServer({ pageFetcher: sites.pageFetcher });

/** Imports into a new account, and waits for the pipeline. */
async function importFile(content) {
  const user = await server.createUser();
  const result = await runImport(user, content);
  const items = await Promise.all(
    (await user.listItems()).map(({ id }) => user.waitUntilProcessed(id)),
  );
  return { user, result, items };
}

function importBookmarks(...entries) {
  return importFile(renderBookmarkFile(entries));
}

it('keeps the title, date, tags, note and favorite through the pipeline', async () => {
  sites.serve('https://food.example/creme', {
    body: '<title>Another title</title><p>Custard</p>',
  });

  const { items } = await importFile(readFixture('raindrop.csv'));

  expect(items[1]).toMatchObject({
    status: 'ready',
    savedVia: 'import',
    title: 'Crème brûlée',
    savedAt: '2023-11-14T22:13:20.000Z',
    tags: ['dessert', 'to try', 'food', 'baking'],
    body: expect.stringContaining('Chill overnight'),
    liked: true,
  });
});

it('titles and tags a bare link from its page', async () => {
  sites.serve('https://run.example/bare', {
    body: '<title>Marathon plan</title><p>Weekly runs</p>',
  });

  const { items } = await importBookmarks(
    renderLink('https://run.example/bare'),
  );

  expect(items).toMatchObject([
    { title: 'Marathon plan', tags: ['marathon', 'plan'] },
  ]);
});

it("finds a link by its folder's name", async () => {
  const { user } = await importBookmarks(
    renderFolder('Woodwork', [renderLink('https://a.example/1', 'Joints')]),
  );

  expect(await searchTitles(user, 'woodwork')).toEqual(['Joints']);
});

it('counts a final slash as a duplicate', async () => {
  const { result, items } = await importBookmarks(
    renderLink('https://shop.example'),
    renderLink('https://shop.example/'),
  );

  expect(result).toMatchObject({
    state: 'completed',
    createdCount: 1,
    duplicateCount: 1,
    failedCount: 0,
  });
  expect(items).toHaveLength(1);
});

it('can edit an item that was imported with and without a final slash', async () => {
  const { user, items } = await importBookmarks(
    renderLink('https://shop.example'),
    renderLink('https://shop.example/'),
  );

  const edit = await user.api.patch(`/v1/items/${items[0].id}`, {
    title: 'Shop',
  });

  expect(edit.data).toMatchObject({
    title: 'Shop',
    url: 'https://shop.example',
  });
});

it('keeps two folders with the same name apart', async () => {
  const { items } = await importBookmarks(
    renderFolder('Work', [
      renderFolder('Ideas', [renderLink('https://a.example/1', 'Pitch')]),
    ]),
    renderFolder('Home', [
      renderFolder('Ideas', [renderLink('https://a.example/2', 'Shelf')]),
    ]),
  );

  expect(
    Object.fromEntries(items.map(item => [item.title, item.tags])),
  ).toEqual({
    Pitch: ['work', 'ideas'],
    Shelf: ['home', 'ideas'],
  });
});

it('tags a link that is in two folders with both', async () => {
  const link = renderLink('https://a.example/1');

  const { items } = await importBookmarks(
    renderFolder('Work', [link]),
    renderFolder('Home', [link]),
  );

  expect(items).toMatchObject([{ tags: ['work', 'home'] }]);
});

it('imports a link to a protected PDF as unreadable, and finds it by its file name', async () => {
  const url = 'https://bank.example/mortgage-statement.pdf';
  const body = await createPdf([{ text: 'Balance' }], {
    userPassword: 'secret',
  });
  sites.serve(url, { body, contentType: 'application/pdf' });

  const { user, items } = await importBookmarks(
    renderLink('https://a.example/1'),
    renderLink(url),
    renderLink('https://a.example/3'),
  );

  const pdfItem = items.find(item => item.url === url);
  expect(items).toHaveLength(3);
  expect(pdfItem).toMatchObject({
    fileName: 'mortgage-statement.pdf',
    isUnreadable: true,
  });
  expect(await searchTitles(user, 'mortgage statement')).toEqual([
    pdfItem.title,
  ]);
});

it("reads every part of Pocket's ZIP, and names the part of a failed row", async () => {
  const zip = await createZip({
    'part_000000.csv': readFixture('pocket.csv'),
    'part_000001.csv':
      'title,url,time_added,tags,status\nTea,https://a.example/tea,1700000000,,unread\nOdd,nonsense,0,,unread',
    'annotations/part_000000.json': '[]',
    '__MACOSX/._part_000000.csv': '\0\x05\x16\x07',
  });

  const { result } = await importFile(zip);

  expect(result).toMatchObject({
    createdCount: 3,
    failedCount: 1,
    failures: [
      {
        location: 'Line 3 of part_000001.csv',
        label: 'Odd',
        reason: '“nonsense” is not a web address.',
      },
    ],
  });
});

it('reports a date that could not be read', async () => {
  const { result } = await importFile(
    'url,title,created\nhttps://a.example,Tea,last spring',
  );

  expect(result).toMatchObject({
    createdCount: 1,
    warningCount: 1,
    warnings: [
      {
        location: 'Line 2',
        label: 'Tea',
        reason: expect.stringContaining('“last spring”'),
      },
    ],
  });
});

it('counts every failure, and lists the first 100', async () => {
  const { result } = await importBookmarks(
    ...Array(130).fill(renderLink('javascript:void(0)')),
  );

  expect(result.failedCount).toBe(130);
  expect(result.failures).toHaveLength(100);
});

it('hides an import from other users', async () => {
  const { result } = await importFile(readFixture('pocket.csv'));
  const otherUser = await server.createUser();

  expect((await otherUser.api.get(`/v1/imports/${result.id}`)).status).toBe(
    404,
  );
  expect((await otherUser.api.get('/v1/imports')).data).toEqual({
    imports: [],
    nextCursor: null,
  });
});
