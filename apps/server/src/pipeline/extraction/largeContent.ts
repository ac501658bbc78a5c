import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import type { ExtractionServices } from './extractedContent';
import type { FetchedResource } from './pages/pageFetcher';

// Each of 20 concurrent jobs can hold this much. A response is in memory twice as its chunks are joined.
export const MAX_ORDINARY_FILE_BYTES = 8 * BYTES_PER_MEGABYTE;
const MAX_ORDINARY_RESPONSE_BYTES = MAX_ORDINARY_FILE_BYTES / 2;

/** Not a failure: the item's job moves to a pool that runs few jobs at a time. */
export class LargeContentError extends Error {}

export function assertLargeContentAllowed({
  allowLargeContent,
}: ExtractionServices): void {
  if (!allowLargeContent) throw new LargeContentError();
}

/** Like `fetchUrl`, but stops early and throws if the response is too large for this job. */
export async function fetchResource(
  { pageFetcher, allowLargeContent }: ExtractionServices,
  url: string,
): Promise<FetchedResource> {
  if (allowLargeContent) return pageFetcher.fetchUrl(url);

  const resource = await pageFetcher.fetchUrl(url, MAX_ORDINARY_RESPONSE_BYTES);
  if (resource.bytes.length >= MAX_ORDINARY_RESPONSE_BYTES)
    throw new LargeContentError();
  return resource;
}
