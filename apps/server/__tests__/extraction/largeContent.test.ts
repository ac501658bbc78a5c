import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import { expect, onTestFinished, test } from 'vitest';
import { renderNoise } from '../../../../test/fixtures/images';
import { downloadExport, runImport } from '../../../../test/support/imports';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createPage } from './support/pages';
import { useExtractionServer } from './support/useExtractionServer';

const PIPELINE_SLOT_COUNT = 16;

let recognizeLines = () => Promise.resolve([]);
const { server, sites, getUser, saveFile, savePage } = useExtractionServer({
  ocr: { recognizeLines: () => recognizeLines() },
});

/** About 9 MB. */
const largePng = await renderNoise({ width: 1750, height: 1750 })
  .png()
  .toBuffer();

/** Makes OCR wait until the test ends. */
function blockOcr() {
  const ocr = { callCount: 0 };
  const lines = new Promise(resolve => onTestFinished(() => resolve([])));
  recognizeLines = () => {
    ocr.callCount++;
    return lines;
  };
  return ocr;
}

test('a large upload is read', async () => {
  expect(await saveFile('large.png', largePng)).toMatchObject({
    status: 'ready',
    thumbnailPath: expect.any(String),
  });
});

test('a large page is read to its end', async () => {
  const script = `<script>${' '.repeat(5 * BYTES_PER_MEGABYTE)}</script>`;

  const item = await savePage(
    createPage({ body: `${script}<p>Last words</p>` }),
  );

  expect(item).toMatchObject({ status: 'ready', pageText: 'Last words' });
});

test('a large preview image becomes the thumbnail', async () => {
  const previewImageUrl = 'https://site.example/large.png';
  sites.serve(previewImageUrl, { body: largePng, contentType: 'image/png' });

  const item = await savePage(createPage({ title: 'Photos' }), {
    previewImageUrl,
  });

  expect(item.thumbnailPath).toEqual(expect.any(String));
});

test('a large image gets its thumbnail again when an export is restored', async () => {
  await saveFile('large.png', largePng);
  const newUser = await server.createUser();

  await runImport(newUser, await downloadExport(getUser()));

  expect(
    await waitUntil(async () => (await newUser.listItems())[0].thumbnailPath),
  ).toEqual(expect.any(String));
});

test('a note is processed while large files of many users wait', async () => {
  const ocr = blockOcr();
  for (let index = 0; index < PIPELINE_SLOT_COUNT; index++) {
    const user = await server.createUser();
    await user.saveItem({ file: new File([largePng], 'large.png') });
  }
  await waitUntil(() => ocr.callCount >= 2);

  const note = await getUser().saveProcessedItem({ body: 'Buy lemons' });

  expect(note.status).toBe('ready');
  expect(ocr.callCount).toBe(2);
});
