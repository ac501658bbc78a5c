import pLimit from 'p-limit';
import { openImage } from './openImage';

// Item detail shows the thumbnail at the full width of a phone. The height
// leaves a phone screenshot at its own size.
const MAX_WIDTH = 1280;
const MAX_HEIGHT = 2800;
const JPEG_QUALITY = 80;

// Bounds the decoders' memory, and leaves libuv's other threads to file reads and writes.
const limitConcurrency = pLimit(1);

/** Returns an upright JPEG. sharp copies no metadata, so it holds no location. */
export function createThumbnail(image: Uint8Array): Promise<Buffer> {
  return limitConcurrency(() =>
    openImage(image)
      .resize(MAX_WIDTH, MAX_HEIGHT, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer(),
  );
}
