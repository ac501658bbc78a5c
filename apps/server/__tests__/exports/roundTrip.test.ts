import { expect, it } from 'vitest';
import { createFakeOcr } from '../../../../test/fakes/createFakeOcr';
import { createSolidImage } from '../../../../test/fixtures/images';
import { createPdf } from '../../../../test/fixtures/pdfs';
import { downloadExport, runImport } from '../../../../test/support/imports';
import { runSearch, searchTitles } from '../../../../test/support/runSearch';
import { useTestServer } from '../../../../test/support/useTestServer';
import { useTestSites } from '../../../../test/support/useTestSites';
import {
  createCategory,
  downloadItemFile,
  listSettledItems,
  restoreIntoNewAccount,
  saveEditedItem,
} from './support';

const SOUP_URL = 'https://food.example/soup';

const ocr = createFakeOcr();
const sites = useTestSites();
const server = useTestServer({ ocr, pageFetcher: sites.pageFetcher });

async function createLibrary() {
  const user = await server.createUser();
  const food = await createCategory(user, { name: 'Food' });
  const soups = await createCategory(user, {
    name: 'Soups',
    parentId: food.id,
  });
  sites.serve(SOUP_URL, {
    body: '<title>Lentil soup</title><p>Simmer the lentils with cumin.</p>',
  });
  ocr.setText('Platform nine');

  await saveEditedItem(
    user,
    { url: SOUP_URL, savedVia: 'share', savedAt: '2024-01-02T03:04:05.678Z' },
    { liked: true, categoryId: soups.id },
  );
  await saveEditedItem(
    user,
    { body: 'Travel list\n\n- "passport" 🛂', savedVia: 'extension' },
    { tags: ['packing'] },
  );
  await user.saveProcessedItem({
    title: 'Station',
    file: new File([await createSolidImage()], 'Café.png', {
      type: 'image/png',
    }),
  });
  return user;
}

/** Returns the user's items without what identifies their account, and with their files' bytes. */
async function describeItems(user) {
  const items = await listSettledItems(server, user);
  return Promise.all(
    items.map(
      async ({
        id,
        spaceId,
        creatorId,
        categoryId,
        updatedAt,
        thumbnailPath,
        fileRef,
        ...fields
      }) => ({
        ...fields,
        hasThumbnail: thumbnailPath !== null,
        fileBytes: fileRef && (await downloadItemFile(user, { id })),
      }),
    ),
  );
}

it('restores the same items, categories, tags, likes, dates, sources, text and file bytes', async () => {
  const user = await createLibrary();

  const restoredItems = await describeItems(
    await restoreIntoNewAccount(server, user),
  );

  expect(restoredItems).toHaveLength(3);
  expect(restoredItems).toEqual(await describeItems(user));
});

it.each([
  [
    'has changed',
    { body: '<title>Domain for sale</title><p>Buy this fitness domain.</p>' },
  ],
  ['is gone', { body: '', status: 404 }],
])('keeps what it restored when the page %s', async (_name, response) => {
  const user = await createLibrary();
  sites.serve(SOUP_URL, response);
  ocr.setText('Another reading');

  const newUser = await restoreIntoNewAccount(server, user);

  expect(await describeItems(newUser)).toEqual(await describeItems(user));
});

it.each([
  ['cumin', 'Lentil soup'],
  ['platform', 'Station'],
])('finds restored text by the keyword %s', async (keyword, expectedTitle) => {
  const newUser = await restoreIntoNewAccount(server, await createLibrary());

  expect(await searchTitles(newUser, keyword)).toEqual([expectedTitle]);
});

it('rebuilds the embeddings, so that a search scores as before', async () => {
  const user = await createLibrary();
  const newUser = await restoreIntoNewAccount(server, user);
  await listSettledItems(server, newUser);

  const [before, after] = await Promise.all(
    [user, newUser].map(searcher => runSearch(searcher, { q: 'lentil soup' })),
  );

  expect(after.results[0].score).toBeCloseTo(before.results[0].score);
});

it("restores a link's copy of a PDF that is no longer online", async () => {
  const url = 'https://docs.example/manual.pdf';
  const pdf = await createPdf([{ text: 'Manual' }]);
  const user = await server.createUser();
  sites.serve(url, { body: pdf, contentType: 'application/pdf' });
  await user.saveProcessedItem({ url });
  sites.serve(url, { body: '', status: 404 });

  const newUser = await restoreIntoNewAccount(server, user);

  expect(await describeItems(newUser)).toMatchObject([
    { kind: 'link', status: 'ready', fileBytes: pdf },
  ]);
});

it('changes nothing when the export is imported into its own account', async () => {
  const user = await createLibrary();
  const expectedItems = await describeItems(user);

  const result = await runImport(user, await downloadExport(user));

  expect(result).toMatchObject({
    createdCount: 0,
    duplicateCount: 3,
    failedCount: 0,
  });
  expect(await describeItems(user)).toEqual(expectedItems);
});
