import { MAX_IMAGE_MEGAPIXELS } from '@tuckaway/contract';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { FileStore, StoredFile } from '../files/fileStore';
import { readIntoBuffer } from '../files/readIntoBuffer';
import { ApiError } from '../http/ApiError';

// Each check holds its whole file in memory.
const limitConcurrency = pLimit(1);

/** Decodes only the header. A file that is no readable image passes: it is kept as it is. */
export async function assertImageWithinLimit(
  fileStore: FileStore,
  { ref, size }: StoredFile,
): Promise<void> {
  const megapixelCount = await limitConcurrency(async () =>
    readMegapixelCount(
      await readIntoBuffer(fileStore.createReadStream(ref), size),
    ),
  );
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
