import { MAX_IMAGE_MEGAPIXELS } from '@tuckaway/contract';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError';

/** Decodes only the header. A file that is no readable image passes: it is kept as it is. */
export async function assertImageWithinLimit(content: Buffer): Promise<void> {
  const megapixelCount = await readMegapixelCount(content);
  if (megapixelCount > MAX_IMAGE_MEGAPIXELS) {
    throw new ApiError(
      'payload_too_large',
      `This image is larger than the limit of ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    );
  }
}

async function readMegapixelCount(content: Buffer): Promise<number> {
  try {
    const { width, height } = await sharp(content, {
      limitInputPixels: false,
    }).metadata();
    return (width * height) / 1_000_000;
  } catch {
    return 0;
  }
}
