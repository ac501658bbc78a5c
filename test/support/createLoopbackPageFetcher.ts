import { createPageFetcher } from '../../apps/server/src/pipeline/extraction/pages/createPageFetcher';
import type { PageFetcher } from '../../apps/server/src/pipeline/extraction/pages/pageFetcher';

/** The real fetcher for 127.0.0.1. Any other host is unreachable, without a request. */
export function createLoopbackPageFetcher(): PageFetcher {
  const pageFetcher = createPageFetcher({ allowLoopback: true });
  return {
    fetchUrl: (url, maxBytes) =>
      new URL(url).hostname === '127.0.0.1'
        ? pageFetcher.fetchUrl(url, maxBytes)
        : Promise.reject(new Error('Tests fetch only from 127.0.0.1.')),
  };
}
