import { beforeEach, expect, test } from 'vitest';
import { createFakeOcr } from '../../../../test/fakes/createFakeOcr';
import { createSolidImage } from '../../../../test/fixtures/images';
import { createPdf } from '../../../../test/fixtures/pdfs';
import { extractItemContent } from '../../src/pipeline/extraction/extractItemContent';
import { createPage } from './support/pages';
import { useExtractionServer } from './support/useExtractionServer';

const ocr = createFakeOcr('Parking permit');
const { server, sites, getUser, savePage, saveFile } = useExtractionServer({
  ocr,
});

const PAGE = createPage({
  title: 'Fetched title',
  body: '<p>Fetched text</p>',
});

beforeEach(() => ocr.setError(null));

test('a title that the user types during the fetch is kept', async () => {
  const url = 'https://slow.example/';
  const pendingResponse = new Promise(resolve =>
    sites.setHandler(url, (_request, response) => resolve(response)),
  );
  const { id } = await getUser().saveItem({ url });
  const response = await pendingResponse;

  await getUser().api.patch(`/v1/items/${id}`, { title: 'My title' });
  sites.serve(url, PAGE);
  response.end(PAGE.body);

  expect(await getUser().waitUntilProcessed(id)).toMatchObject({
    title: 'My title',
    pageText: 'Fetched text',
  });
});

test("a fetch does not overwrite the client's page text", async () => {
  expect(await savePage(PAGE, { pageText: 'Clipped text' })).toMatchObject({
    title: 'Fetched title',
    pageText: 'Clipped text',
  });
});

test.each([403, 500])(
  'a link with client text is ready and readable despite status %i',
  async status => {
    expect(
      await savePage({ body: '', status }, { pageText: 'Clipped text' }),
    ).toMatchObject({
      status: 'ready',
      isUnreadable: false,
    });
  },
);

test('a thumbnail survives an OCR failure', async () => {
  ocr.setError(new Error('OCR failed'));

  expect(await saveFile('permit.png', await createSolidImage())).toMatchObject({
    status: 'failed',
    thumbnailPath: expect.any(String),
  });
});

test('Retry reads the text after an OCR failure', async () => {
  ocr.setError(new Error('OCR failed'));
  const { id } = await saveFile('permit.png', await createSolidImage());
  ocr.setError(null);

  await getUser().api.post(`/v1/items/${id}/retry`);

  expect(await getUser().waitUntilProcessed(id)).toMatchObject({
    status: 'ready',
    ocrText: 'Parking permit',
  });
});

test('a second run that meets a bot check keeps what the first one read', async () => {
  const { id, url } = await savePage(PAGE);
  sites.serve(url, createPage({ title: 'Just a moment...' }));

  await extractItemContent(server.services, id);

  expect(await getUser().getItem(id)).toMatchObject({
    title: 'Fetched title',
    pageText: 'Fetched text',
    isUnreadable: false,
  });
});

test('OCR stops after 20 pages without text', async () => {
  const item = await saveFile('scan.pdf', await createPdf(Array(21).fill({})));

  expect(item.ocrText.match(/Parking permit/g)).toHaveLength(20);
});
