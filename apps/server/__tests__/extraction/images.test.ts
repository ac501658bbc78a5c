import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { createFakeOcr } from '../../../../test/fakes/createFakeOcr';
import {
  createScreenshot,
  createSolidImage,
  renderNoise,
} from '../../../../test/fixtures/images';
import { readImageMetadata } from '../../src/pipeline/extraction/images/readImageMetadata';
import { useExtractionServer } from './support/useExtractionServer';

const ocr = createFakeOcr();
const { saveFile, getThumbnailMetadata, downloadBytes } = useExtractionServer({
  ocr,
});

const PHOTO_SIZE = { width: 400, height: 300 };

function saveImage(bytes, fields = {}) {
  return saveFile('IMG_0001', bytes, { kind: 'image', ...fields });
}

beforeEach(() => ocr.setText(''));

describe('thumbnails', () => {
  test.each(['jpeg', 'png', 'webp', 'gif'])(
    'a %s image has a JPEG thumbnail',
    async format => {
      const item = await saveImage(
        await renderNoise(PHOTO_SIZE).toFormat(format).toBuffer(),
      );

      expect(item.fileMimeType).toBe(`image/${format}`);
      expect(await getThumbnailMetadata(item)).toMatchObject({
        format: 'jpeg',
        ...PHOTO_SIZE,
      });
    },
  );

  test("a large photo's thumbnail is as wide as a phone screen", async () => {
    const item = await saveImage(await createSolidImage(4000, 3000));

    expect(await getThumbnailMetadata(item)).toMatchObject({
      width: 1280,
      height: 960,
    });
  });

  test('a large progressive JPEG is turned upright once', async () => {
    const photo = await sharp(await createSolidImage(5000, 3000))
      .withMetadata({ orientation: 6 })
      .jpeg({ progressive: true })
      .toBuffer();

    expect(await getThumbnailMetadata(await saveImage(photo))).toMatchObject({
      width: 1280,
      height: 2133,
    });
  });

  test('a thumbnail holds no location', async () => {
    const location = { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' };
    const photo = await renderNoise(PHOTO_SIZE)
      .withExif({ IFD3: location })
      .jpeg()
      .toBuffer();

    const metadata = await getThumbnailMetadata(await saveImage(photo));

    expect(metadata.exif).toBeUndefined();
  });

  test('transparency becomes white', async () => {
    const image = await sharp({
      create: { ...PHOTO_SIZE, channels: 4, background: '#0000' },
    })
      .png()
      .toBuffer();

    const thumbnail = await downloadBytes(
      (await saveImage(image)).thumbnailPath,
    );

    expect((await sharp(thumbnail).stats()).channels[0].min).toBe(255);
  });
});

describe('pixel limit', () => {
  /** Rewrites the size in a JPEG's start-of-frame segment. */
  async function createJpegHeader(width, height, { progressive = false } = {}) {
    const jpeg = await renderNoise(PHOTO_SIZE).jpeg({ progressive }).toBuffer();
    const marker = Buffer.from([0xff, progressive ? 0xc2 : 0xc0]);
    const segmentOffset = jpeg.indexOf(marker);
    jpeg.writeUInt16BE(height, segmentOffset + 5);
    jpeg.writeUInt16BE(width, segmentOffset + 7);
    return jpeg;
  }

  test('200 megapixels are accepted', async () => {
    expect(
      await readImageMetadata(await createJpegHeader(20_000, 10_000)),
    ).toBeDefined();
  });

  test('more than 200 megapixels are not decoded', async () => {
    expect(
      await readImageMetadata(await createJpegHeader(20_000, 10_001)),
    ).toBeUndefined();
  });

  test('a progressive JPEG of 64 megapixels is accepted', async () => {
    const jpeg = await createJpegHeader(9248, 6936, { progressive: true });

    expect(await readImageMetadata(jpeg)).toBeDefined();
  });

  test('a progressive JPEG that would exceed the memory limit is not decoded', async () => {
    const jpeg = await createJpegHeader(14_000, 14_000, { progressive: true });

    expect(await readImageMetadata(jpeg)).toBeUndefined();
  });
});

describe('screenshots and photos', () => {
  test('a phone screen with text is a screenshot, titled from the text', async () => {
    ocr.setText('Boarding pass.\nSeat 14C');

    const item = await saveImage(await createScreenshot([]));

    expect(item).toMatchObject({ kind: 'screenshot', title: 'Boarding pass.' });
  });

  test('a caption stays the title of a screenshot', async () => {
    ocr.setText('Boarding pass');

    const item = await saveImage(await createScreenshot([]), {
      body: 'Flight home',
    });

    expect(item.title).toBe('Flight home');
  });

  test('a cropped screen with text is a screenshot', async () => {
    ocr.setText('Order confirmed');

    expect((await saveImage(await createSolidImage(900, 500))).kind).toBe(
      'screenshot',
    );
  });

  test('a picture that iOS has marked as a screenshot is one', async () => {
    const xmp =
      '<x:xmpmeta xmlns:x="adobe:ns:meta/"><UserComment>Screenshot</UserComment></x:xmpmeta>';

    const item = await saveImage(
      await renderNoise(PHOTO_SIZE).withXmp(xmp).png().toBuffer(),
    );

    expect(item).toMatchObject({ kind: 'screenshot', title: 'Screenshot' });
  });

  test('a screenshot sent as a file is a screenshot', async () => {
    expect(
      (await saveFile('attachment.bin', await createScreenshot([]))).kind,
    ).toBe('screenshot');
  });

  test('a square photo with text stays a photo', async () => {
    ocr.setText('Fresh bread');

    const item = await saveImage(
      await renderNoise({ width: 400, height: 400 }).jpeg().toBuffer(),
    );

    expect(item.kind).toBe('image');
  });
});
