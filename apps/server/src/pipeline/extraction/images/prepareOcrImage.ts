import sharp, { type Sharp } from 'sharp';
import { openImage } from './openImage';

// A tall image is a phone screen or a receipt, with about 50 characters a
// line. Pages and desktop screens have smaller text.
const MIN_TALL_ASPECT_RATIO = 1.7;
const TALL_IMAGE_SHORT_SIDE = 900;
const DEFAULT_SHORT_SIDE = 1600;
const MAX_UPSCALE = 2;
const MAX_LONG_SIDE = 16_000;
const MAX_PIXEL_COUNT = 12_000_000;

// The median window spans 68 pixels: wider than a letter's stroke, and
// narrower than a chat bubble.
const BACKGROUND_DOWNSCALE = 4;
const BACKGROUND_MEDIAN_SIZE = 17;
const CONTRAST_GAIN = 1.5;

export interface GrayscaleImage {
  pixels: Buffer;
  width: number;
  height: number;
}

async function readGrayscale(pipeline: Sharp): Promise<GrayscaleImage> {
  const { data, info } = await pipeline
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function openGrayscale({ pixels, width, height }: GrayscaleImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

function getOcrScale(width: number, height: number): number {
  const isTall = height / width >= MIN_TALL_ASPECT_RATIO;
  const shortSide = isTall ? TALL_IMAGE_SHORT_SIDE : DEFAULT_SHORT_SIDE;
  return Math.min(
    shortSide / Math.min(width, height),
    MAX_UPSCALE,
    MAX_LONG_SIDE / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
}

/** Decodes `image` at the size where Tesseract reads body text best. */
export async function decodeForOcr(image: Uint8Array): Promise<GrayscaleImage> {
  const pipeline = openImage(image);
  const { width, height } = (await pipeline.metadata()).autoOrient;
  const scale = getOcrScale(width, height);
  return readGrayscale(
    pipeline.resize(Math.ceil(width * scale), Math.ceil(height * scale), {
      fit: 'fill',
    }),
  );
}

export function downscaleImage(
  image: GrayscaleImage,
  factor: number,
): Promise<GrayscaleImage> {
  return readGrayscale(
    openGrayscale(image).resize(
      Math.ceil(image.width / factor),
      Math.ceil(image.height / factor),
      { fit: 'fill' },
    ),
  );
}

async function estimateBackground(image: GrayscaleImage): Promise<Buffer> {
  const downscaled = await downscaleImage(image, BACKGROUND_DOWNSCALE);
  const { width, height } = downscaled;
  const medianSize = Math.min(BACKGROUND_MEDIAN_SIZE, width, height);
  const filtered = await readGrayscale(
    openGrayscale(downscaled).median(medianSize),
  );
  const { pixels } = await readGrayscale(
    openGrayscale(filtered).resize(image.width, image.height, { fit: 'fill' }),
  );
  return pixels;
}

/**
 * Returns a PNG of each pixel's distance from its local background. Tesseract
 * expects dark text on white, and this turns text of any color into that.
 */
export async function removeBackground(image: GrayscaleImage): Promise<Buffer> {
  const background = await estimateBackground(image);
  const pixels = Buffer.alloc(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const contrast = (image.pixels[index] ?? 0) - (background[index] ?? 0);
    pixels[index] = Math.max(0, 255 - Math.abs(contrast) * CONTRAST_GAIN);
  }
  return openGrayscale({ ...image, pixels })
    .toColorspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}
