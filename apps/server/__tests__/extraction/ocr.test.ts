import { readFile } from 'node:fs/promises';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createScreenshot,
  drawText,
  renderImage,
  renderNoise,
} from '../../../../test/fixtures/images';
import { createPdf, createScannedPage } from '../../../../test/fixtures/pdfs';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createTesseractOcr } from '../../src/pipeline/extraction/images/createTesseractOcr';
import { createProcessPool } from '../../src/threads/createProcessPool';
import { useExtractionServer } from './support/useExtractionServer';

const processPool = createProcessPool();
afterAll(() => processPool.close());

const { server, saveFile, searchItemIds, getThumbnailMetadata } =
  useExtractionServer({ ocr: createTesseractOcr(processPool) });

function saveImage(bytes, name = 'IMG_0001') {
  return saveFile(name, bytes, { kind: 'image' });
}

// sharp cannot encode HEIC, so these files were made with ImageMagick and libheif.
function readFixture(name) {
  return readFile(new URL(`./fixtures/${name}`, import.meta.url));
}

function drawBubble(text, { y, fill, color }) {
  const bubble = `<rect x="40" y="${y - 72}" width="640" height="112" rx="54" fill="${fill}"/>`;
  return bubble + drawText(text, { y, color });
}

describe('screenshots', () => {
  test('light text on a dark ground and dark text in a white bubble are both searchable', async () => {
    const shapes = [
      drawText('tempo run', { color: '#fff' }),
      drawBubble('easy pace', { y: 700, fill: '#fff', color: '#000' }),
    ];

    const item = await saveImage(await createScreenshot(shapes, '#111'));

    expect(await searchItemIds('tempo run')).toEqual([item.id]);
    expect(await searchItemIds('easy pace')).toEqual([item.id]);
  });

  test('gray, blue and green chat bubbles are read', async () => {
    const shapes = [
      drawBubble('Dinner on Friday?', {
        y: 400,
        fill: '#e9e9eb',
        color: '#000',
      }),
      drawBubble('Book the terrace', {
        y: 560,
        fill: '#0a84ff',
        color: '#fff',
      }),
      drawBubble('Table for seven', { y: 720, fill: '#34c759', color: '#fff' }),
    ];

    const item = await saveImage(await createScreenshot(shapes));

    expect(item.ocrText).toBe(
      'Dinner on Friday?\nBook the terrace\nTable for seven',
    );
  });

  test('a crop of one line is read', async () => {
    const crop = renderImage(
      [drawText('Order 4471 shipped', { x: 8, y: 22, size: 18 })],
      { width: 200, height: 32 },
    );

    expect((await saveImage(await crop.png().toBuffer())).ocrText).toBe(
      'Order 4471 shipped',
    );
  });

  test.each([
    [1, 1],
    [20_000, 2],
    [2, 20_000],
  ])('an image of %i by %i pixels becomes ready', async (width, height) => {
    const item = await saveImage(
      await renderNoise({ width, height }).png().toBuffer(),
    );

    expect(item.status).toBe('ready');
  });

  test('the title is the whole heading, and not the text above or below it', async () => {
    const shapes = [
      drawText('9:41 Carrier', { y: 90 }),
      drawText('All recipes', { y: 240 }),
      drawText('Lemon ricotta', { y: 420, size: 90, weight: 'bold' }),
      drawText('pancakes', { y: 530, size: 90, weight: 'bold' }),
      drawText('Whisk the egg whites until soft peaks form', { y: 680 }),
    ];

    const item = await saveImage(await createScreenshot(shapes));

    expect(item).toMatchObject({
      kind: 'screenshot',
      title: 'Lemon ricotta pancakes',
    });
  });
});

describe('photos', () => {
  const PORTRAIT = { width: 600, height: 800 };

  test('a HEIC photo has a JPEG thumbnail', async () => {
    const item = await saveImage(
      await readFixture('garden-plan.heic'),
      'IMG_0001.HEIC',
    );

    expect(await getThumbnailMetadata(item)).toMatchObject({
      format: 'jpeg',
      width: 800,
    });
  });

  test('a HEIC photo is found by its words', async () => {
    const item = await saveImage(
      await readFixture('garden-plan.heic'),
      'IMG_0001.HEIC',
    );

    expect(await searchItemIds('garden')).toEqual([item.id]);
  });

  test('a HEIC photo with a container rotation and EXIF orientation 6 is turned once', async () => {
    const item = await saveImage(await readFixture('platform-9-rotated.heic'));

    expect(item).toMatchObject({ kind: 'image', ocrText: 'PLATFORM 9' });
    expect(await getThumbnailMetadata(item)).toMatchObject(PORTRAIT);
  });

  test('a JPEG photo with EXIF orientation 6 is turned once', async () => {
    const photo = renderImage([drawText('PLATFORM 9')], PORTRAIT)
      .rotate(-90)
      .withMetadata({ orientation: 6 });

    const item = await saveImage(await photo.jpeg().toBuffer());

    expect(item).toMatchObject({ kind: 'image', ocrText: 'PLATFORM 9' });
    expect(await getThumbnailMetadata(item)).toMatchObject({
      autoOrient: PORTRAIT,
      ...PORTRAIT,
    });
  });

  test('lettering that fills the photo is read', async () => {
    const lettering = drawText('SALE', {
      x: 160,
      y: 760,
      size: 480,
      color: '#fff',
      weight: 'bold',
    });
    const photo = renderImage([lettering], {
      width: 1600,
      height: 1200,
      background: '#a11',
    });

    expect((await saveImage(await photo.jpeg().toBuffer())).ocrText).toBe(
      'SALE',
    );
  });

  test.each([20, 80, 320])(
    'a texture of %i cells a row has no text',
    async cellCount => {
      const texture = renderNoise({
        width: cellCount,
        height: cellCount,
      }).resize(1600, 1200);

      const item = await saveImage(await texture.jpeg().toBuffer());

      expect(item).toMatchObject({
        status: 'ready',
        title: 'Photo',
        ocrText: null,
      });
    },
  );
});

describe('PDFs', () => {
  test('only the scanned page of a PDF has OCR text', async () => {
    const pdf = await createPdf([
      { text: 'Cover letter' },
      await createScannedPage('Warranty certificate'),
    ]);

    expect(await saveFile('scan.pdf', pdf)).toMatchObject({
      pageText: 'Cover letter',
      ocrText: 'Warranty certificate',
    });
  });

  test("another user's screenshot is read between the pages of a long scan", async () => {
    const pdf = await createPdf(
      Array(20).fill(await createScannedPage('Warranty certificate')),
    );
    const screenshot = await createScreenshot([drawText('tempo run')]);
    const otherUser = await server.createUser();
    const scan = await otherUser.saveItem({
      file: new File([pdf], 'scan.pdf'),
    });
    await waitUntil(async () => (await otherUser.getItem(scan.id)).ocrText);

    const item = await saveImage(screenshot);

    expect(item.ocrText).toBe('tempo run');
    expect((await otherUser.getItem(scan.id)).status).toBe('processing');
    await otherUser.api.delete(`/v1/items/${scan.id}`);
  });
});
