import { createThumbnail } from '../images/createThumbnail';
import {
  isMemoryIntensive,
  readImageMetadata,
} from '../images/readImageMetadata';
import type { PageFetcher } from './pageFetcher';

// Anything smaller is an icon or a tracking pixel.
const MIN_SIDE = 64;

async function fetchThumbnail(pageFetcher: PageFetcher, url: string) {
  const { status, bytes, isTruncated } = await pageFetcher.fetchUrl(url);
  if (status !== 200 || isTruncated) return undefined;

  const metadata = await readImageMetadata(bytes);
  if (!metadata || isMemoryIntensive(metadata)) return undefined;
  return Math.min(metadata.width, metadata.height) >= MIN_SIDE
    ? createThumbnail(bytes)
    : undefined;
}

/** Returns a thumbnail of the first usable image. A link is complete without one. */
export async function fetchPreviewImage(
  pageFetcher: PageFetcher,
  imageUrls: (string | null | undefined)[],
): Promise<Buffer | undefined> {
  for (const url of new Set(imageUrls)) {
    if (!url) continue;
    const thumbnail = await fetchThumbnail(pageFetcher, url).catch(() => null);
    if (thumbnail) return thumbnail;
  }
  return undefined;
}
