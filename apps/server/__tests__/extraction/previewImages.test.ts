import { expect, test } from 'vitest';
import { createSolidImage } from '../../../../test/fixtures/images';
import { ARTICLE_PARAGRAPH, createPage } from './support/pages';
import { useExtractionServer } from './support/useExtractionServer';

const { sites, savePage, getThumbnailMetadata } = useExtractionServer();

async function serveImage(path, width = 600, height = 400) {
  sites.serve(`https://site.example${path}`, {
    body: await createSolidImage(width, height),
    contentType: 'image/png',
  });
}

function savePageWithImages({ meta = {}, body = '' }) {
  return savePage(createPage({ title: 'Harbour', meta, body }));
}

test('a relative Open Graph image is stored as a JPEG thumbnail', async () => {
  await serveImage('/cover.png', 1200, 630);

  const item = await savePageWithImages({ meta: { 'og:image': 'cover.png' } });

  expect(await getThumbnailMetadata(item)).toMatchObject({
    format: 'jpeg',
    width: 1200,
    height: 630,
  });
});

test("the article's picture replaces a missing preview image, and a logo does not", async () => {
  await serveImage('/logo.png', 300);
  await serveImage('/boats.png', 700);

  const item = await savePageWithImages({
    meta: { 'og:image': '/missing.png' },
    body: `<article><img src="/logo.png"><img src="/boats.png"><p>${ARTICLE_PARAGRAPH}</p></article>`,
  });

  expect(await getThumbnailMetadata(item)).toMatchObject({ width: 700 });
});

test("a video page's loading animation is not its thumbnail", async () => {
  await serveImage('/loading.gif');

  const item = await savePageWithImages({
    body: '<video></video><img src="/loading.gif">',
  });

  expect(item).toMatchObject({ status: 'ready', thumbnailPath: null });
});

test.each([
  ['a placeholder', '/placeholder-600x400.png', 600],
  ['a tracking pixel', '/t.png', 1],
])('%s named as the preview image is ignored', async (_name, path, side) => {
  await serveImage(path, side, side);

  const item = await savePageWithImages({ meta: { 'og:image': path } });

  expect(item).toMatchObject({ status: 'ready', thumbnailPath: null });
});

test('a picture whose name only begins like a placeholder is kept', async () => {
  await serveImage('/loading-a-kiln.png');

  const item = await savePageWithImages({
    meta: { 'og:image': '/loading-a-kiln.png' },
  });

  expect(item.thumbnailPath).not.toBeNull();
});

test("a client's preview image makes an unreachable link ready", async () => {
  await serveImage('/clip.png', 500);

  const item = await savePage(
    { body: '', status: 500 },
    { previewImageUrl: 'https://site.example/clip.png' },
  );

  expect(item.status).toBe('ready');
  expect(await getThumbnailMetadata(item)).toMatchObject({ width: 500 });
});
