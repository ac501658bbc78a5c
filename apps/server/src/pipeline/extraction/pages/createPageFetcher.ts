import type { Readable } from 'node:stream';
import { BYTES_PER_MEGABYTE, MAX_FILE_BYTES } from '@tuckaway/contract';
import axios from 'axios';
import { parse as parseContentDisposition } from 'content-disposition';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';
import { isAllowedAddress, type AddressPolicy } from './addressPolicy';
import type { FetchedResource, PageFetcher } from './pageFetcher';
import { parseContentType } from './parseContentType';

const MAX_PAGE_BYTES = 10 * BYTES_PER_MEGABYTE;
const MAX_REDIRECTS = 10;
const DEFAULT_TIMEOUT_MS = 15_000;

// These hold no text to extract, and a live one never ends.
const STREAM_MIME_TYPE = /^(audio\/|video\/|multipart\/|text\/event-stream)/;

const REQUEST_HEADERS = {
  'User-Agent': 'Mozilla/5.0 (compatible; TuckawayBot/1.0; link preview)',
  Accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
  'Accept-Language': 'en,*;q=0.5',
};

interface PageFetcherOptions extends AddressPolicy {
  /** Covers the whole request: redirects, headers and body. */
  timeoutMs?: number;
}

type ResponseBody = Pick<FetchedResource, 'bytes' | 'isTruncated'>;

function getMaxBytes(mimeType: string): number {
  // The beginning of a PDF is useless without its end.
  return mimeType === 'application/pdf' ? MAX_FILE_BYTES : MAX_PAGE_BYTES;
}

async function readResponseBody(
  stream: Readable,
  mimeType: string,
  maxBytes = getMaxBytes(mimeType),
): Promise<ResponseBody> {
  if (STREAM_MIME_TYPE.test(mimeType)) {
    stream.destroy();
    return { bytes: Buffer.alloc(0), isTruncated: true };
  }
  const chunks: Buffer[] = [];
  let byteCount = 0;
  try {
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        return { bytes: Buffer.concat(chunks, maxBytes), isTruncated: true };
      }
    }
  } catch (error) {
    // After a timeout or a reset, the part that arrived may hold the title.
    if (byteCount === 0) throw error;
    return { bytes: Buffer.concat(chunks), isTruncated: true };
  }
  return { bytes: Buffer.concat(chunks), isTruncated: false };
}

function getHeaderValue(header: unknown): string {
  return typeof header === 'string' ? header : '';
}

/** Keeps only the code: the HTTP client's errors hold the URL, which must not be logged. */
function createRequestError(error: unknown): Error {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  const reason = typeof code === 'string' ? code : 'address not allowed';
  return new Error(
    `Request failed: ${axios.isCancel(error) ? 'timeout' : reason}.`,
  );
}

/**
 * The agents check the resolved address of each connection, so `agentOptions`
 * also cover redirects and host names that resolve to a private address.
 */
export function createFilteredPageFetcher(
  agentOptions: RequestFilteringAgentOptions,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): PageFetcher {
  const client = axios.create({
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // A proxy would resolve the host itself, outside the address policy.
    proxy: false,
    headers: REQUEST_HEADERS,
    maxRedirects: MAX_REDIRECTS,
    responseType: 'stream',
    validateStatus: null,
  });

  async function requestUrl(
    url: string,
    maxBytes?: number,
  ): Promise<FetchedResource> {
    let finalUrl = url;
    const { status, headers, data } = await client.get<Readable>(url, {
      signal: AbortSignal.timeout(timeoutMs),
      beforeRedirect(options) {
        finalUrl = String(options.href);
      },
    });
    const contentType = getHeaderValue(headers['content-type']);
    const { mimeType } = parseContentType(contentType);
    const body = await readResponseBody(data, mimeType, maxBytes);
    const { parameters } = parseContentDisposition(
      getHeaderValue(headers['content-disposition']),
    );
    return {
      ...body,
      url: finalUrl,
      status,
      contentType,
      fileName: parameters.filename,
    };
  }

  return {
    fetchUrl: (url, maxBytes) =>
      requestUrl(url, maxBytes).catch((error: unknown) => {
        throw createRequestError(error);
      }),
  };
}

export function createPageFetcher(options: PageFetcherOptions): PageFetcher {
  return createFilteredPageFetcher(
    {
      allowPrivateIPAddress: options.allowLoopback,
      filter: address => isAllowedAddress(address, options),
    },
    options.timeoutMs,
  );
}
