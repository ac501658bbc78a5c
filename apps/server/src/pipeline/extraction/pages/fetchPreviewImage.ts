import type { ExtractionServices } from '../extractedContent';
import { createThumbnail } from '../images/createThumbnail';
import { isLargeImage, readImageMetadata } from '../images/readImageMetadata';
import { fetchResource, LargeContentError } from '../largeContent';

// Anything smaller is an icon or a tracking pixel.
const MIN_SIDE = 64;

async function fetchThumbnail(services: ExtractionServices, url: string) {
  const { status, bytes, isTruncated } = await fetchResource(services, url);
  if (status !== 200 || isTruncated) return undefined;

  const metadata = await readImageMetadata(bytes);
  if (!metadata || isLargeImage(metadata)) return undefined;
  return Math.min(metadata.width, metadata.height) >= MIN_SIDE
    ? createThumbnail(bytes)
    : undefined;
}

/** Returns a thumbnail of the first usable image. A link is complete without one. */
export async function fetchPreviewImage(
  services: ExtractionServices,
  imageUrls: (string | null | undefined)[],
): Promise<Buffer | undefined> {
  for (const url of new Set(imageUrls)) {
    if (!url) continue;
    const thumbnail = await fetchThumbnail(services, url).catch(
      (error: unknown) => {
        if (error instanceof LargeContentError) throw error;
        return undefined;
      },
    );
    if (thumbnail) return thumbnail;
  }
  return undefined;
}
