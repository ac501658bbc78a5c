import { expect, test } from 'vitest';
import { createFakeOcr } from '../../../../test/fakes/createFakeOcr';
import { createSolidImage } from '../../../../test/fixtures/images';
import { createPdf } from '../../../../test/fixtures/pdfs';
import { createEndlessResponse } from './support/pages';
import { useExtractionServer } from './support/useExtractionServer';

const { sites, saveLink, savePage, downloadBytes, searchItemIds } =
  useExtractionServer({
    ocr: createFakeOcr('Tram network map'),
  });

const PAGES = [
  { text: 'The tenant pays the deposit before the first of March.' },
];

test('a link to a PDF keeps its title, text and a copy of the file', async () => {
  const pdf = await createPdf(PAGES, { info: { Title: 'Lease terms' } });

  const item = await savePage({ body: pdf, contentType: 'application/pdf' });

  expect(item).toMatchObject({
    kind: 'link',
    title: 'Lease terms',
    pageText: PAGES[0].text,
    fileName: '1.pdf',
  });
  expect(await downloadBytes(`/v1/items/${item.id}/file`)).toEqual(pdf);
});

test('a PDF sent as a generic download is recognized and named from the header', async () => {
  const item = await savePage({
    body: await createPdf(PAGES, {
      info: { Title: 'Microsoft Word - draft.docx' },
    }),
    contentType: 'application/octet-stream',
    headers: {
      'Content-Disposition':
        "attachment; filename*=UTF-8''bail%20sign%C3%A9.pdf",
    },
  });

  expect(item).toMatchObject({
    title: 'bail signé.pdf',
    fileMimeType: 'application/pdf',
  });
});

test('a link to a protected PDF is marked unreadable and found by its file name', async () => {
  const url = 'https://files.example/payslip.pdf';
  sites.serve(url, {
    body: await createPdf(PAGES, { userPassword: 'secret' }),
    contentType: 'application/pdf',
  });

  const item = await saveLink(url);

  expect(item).toMatchObject({
    status: 'ready',
    title: 'payslip.pdf',
    isUnreadable: true,
  });
  expect(await searchItemIds('payslip')).toEqual([item.id]);
});

test('a link to an image has a thumbnail and OCR text', async () => {
  const item = await savePage({
    body: await createSolidImage(),
    contentType: 'image/png',
  });

  expect(item).toMatchObject({
    kind: 'link',
    ocrText: 'Tram network map',
    fileMimeType: 'image/png',
    thumbnailPath: expect.any(String),
  });
});

test('a link to plain text keeps the text', async () => {
  const item = await savePage({
    body: 'if a <b then swap',
    contentType: 'text/plain',
  });

  expect(item).toMatchObject({ pageText: 'if a <b then swap', fileRef: null });
});

test.each(['audio/mpeg', 'text/event-stream', 'application/octet-stream'])(
  'a link to an endless %s stream becomes ready without a file',
  async contentType => {
    const url = 'https://radio.example/night-jazz';
    sites.setHandler(
      url,
      createEndlessResponse({ contentType, chunk: Buffer.alloc(65_536) }),
    );

    expect(await saveLink(url)).toMatchObject({
      status: 'ready',
      title: 'Night jazz',
      fileRef: null,
    });
  },
);
