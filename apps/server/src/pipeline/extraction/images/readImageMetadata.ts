import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import sharp, { type Metadata } from 'sharp';
import { MAX_IMAGE_PIXELS } from './openImage';

// Enough for a progressive JPEG of 64 megapixels, the largest that phones commonly take.
const MAX_DECODER_BYTES = 400 * BYTES_PER_MEGABYTE;
// sharp decodes up to four images at a time.
const MAX_IN_PROCESS_DECODER_BYTES = 80 * BYTES_PER_MEGABYTE;

/** Baseline JPEG and non-interlaced PNG are decoded a few rows at a time; anything else whole. */
function estimateDecoderBytes(metadata: Metadata): number {
  const { format, isProgressive, width, height, channels, depth } = metadata;
  if (['jpeg', 'png'].includes(format) && !isProgressive) return 0;
  // A JPEG decoder holds 16-bit coefficients, and the others hold four channels.
  const bytesPerPixel =
    format === 'jpeg' ? 2 * channels : 4 * (depth === 'uchar' ? 1 : 2);
  return width * height * bytesPerPixel;
}

/** Whether decoding takes too much memory for the server's own process. */
export function isMemoryIntensive(metadata: Metadata): boolean {
  return estimateDecoderBytes(metadata) > MAX_IN_PROCESS_DECODER_BYTES;
}

/** Reads the header only. Returns nothing unless it is a raster image within the pixel and memory limits. */
export async function readImageMetadata(
  bytes: Uint8Array,
): Promise<Metadata | undefined> {
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_IMAGE_PIXELS });
    const metadata = await image.metadata();
    const isDecodable =
      metadata.format !== 'svg' &&
      estimateDecoderBytes(metadata) <= MAX_DECODER_BYTES;
    return isDecodable ? metadata : undefined;
  } catch {
    return undefined;
  }
}
