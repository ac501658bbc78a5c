import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import sharp, { type Metadata } from 'sharp';
import { MAX_IMAGE_PIXELS } from './openImage';

// Enough for a progressive JPEG of 64 megapixels, the largest that phones commonly take.
const MAX_DECODER_BYTES = 400 * BYTES_PER_MEGABYTE;
// libheif needs 12 bytes a pixel. An iPhone's largest photo has 49 megapixels.
const MAX_HEIC_PIXELS = 51_000_000;
// Enough for a progressive JPEG of 12 megapixels.
const MAX_IN_PROCESS_DECODER_BYTES = 80 * BYTES_PER_MEGABYTE;
const MAX_IN_PROCESS_PIXELS = 64_000_000;
// Resizing buffers hundreds of whole rows.
const MAX_IN_PROCESS_WIDTH = 10_000;

export function isHeic({ compression }: Metadata): boolean {
  return compression === 'hevc';
}

/** Baseline JPEG and non-interlaced PNG are decoded a few rows at a time; anything else whole. */
function estimateDecoderBytes(metadata: Metadata): number {
  const { format, isProgressive, width, height, channels, depth } = metadata;
  if (['jpeg', 'png'].includes(format) && !isProgressive) return 0;
  // A JPEG decoder holds 16-bit coefficients, and the others hold four channels.
  const bytesPerPixel =
    format === 'jpeg' ? 2 * channels : 4 * (depth === 'uchar' ? 1 : 2);
  return width * height * bytesPerPixel;
}

/** Whether decoding takes too much memory or time for the server's own process. */
export function isLargeImage(metadata: Metadata): boolean {
  const { width, height } = metadata;
  return (
    width > MAX_IN_PROCESS_WIDTH ||
    width * height > MAX_IN_PROCESS_PIXELS ||
    estimateDecoderBytes(metadata) > MAX_IN_PROCESS_DECODER_BYTES
  );
}

function isDecodable(metadata: Metadata): boolean {
  const { format, width, height } = metadata;
  if (isHeic(metadata)) return width * height <= MAX_HEIC_PIXELS;
  return (
    format !== 'svg' && estimateDecoderBytes(metadata) <= MAX_DECODER_BYTES
  );
}

/** Reads the header only. Returns nothing unless it is a raster image within the pixel and memory limits. */
export async function readImageMetadata(
  bytes: Uint8Array,
): Promise<Metadata | undefined> {
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_IMAGE_PIXELS });
    const metadata = await image.metadata();
    return isDecodable(metadata) ? metadata : undefined;
  } catch {
    return undefined;
  }
}
