import type { ExtractionServices } from '../extractedContent';
import { fetchResource, LargeContentError } from '../largeContent';
import type { FetchedResource } from './pageFetcher';
import { parseContentType } from './parseContentType';
import type { ParsedPage } from './parsePage';
import { unwrapUrl } from './unwrapUrl';

// The site is up but refuses this client. LinkedIn answers 999.
const REFUSAL_STATUSES = [401, 402, 403, 429, 451, 999];
const MAX_MARKUP_REDIRECTS = 2;

const HTML_MIME_TYPES = ['text/html', 'application/xhtml+xml'];
const HTML_START = /^\s*<(!|html|head|body|title|meta)/i;
const SNIFFED_BYTE_COUNT = 512;

/** `url` is the furthest that the link could be followed. */
type LinkTarget = { url: string } & (
  | { type: 'page'; page: ParsedPage }
  | { type: 'file'; resource: FetchedResource }
  | { type: 'interstitial' }
  | { type: 'unreachable'; error: unknown }
);

async function parseIfHtml(
  { contentParser }: ExtractionServices,
  { url, bytes, contentType }: FetchedResource,
): Promise<ParsedPage | undefined> {
  const { mimeType, charset } = parseContentType(contentType);
  const isHtml = mimeType
    ? HTML_MIME_TYPES.includes(mimeType)
    : HTML_START.test(bytes.toString('utf8', 0, SNIFFED_BYTE_COUNT));
  return isHtml ? contentParser.parsePage({ url, bytes, charset }) : undefined;
}

function classifyResponse(
  resource: FetchedResource,
  page: ParsedPage | undefined,
): LinkTarget {
  const { status } = resource;
  const url = unwrapUrl(resource.url);
  const isSuccess = status >= 200 && status < 300;
  // Some challenge pages are served as 503, which otherwise means an outage.
  const isChallenge = status === 503 && Boolean(page?.title);

  if (
    REFUSAL_STATUSES.includes(status) ||
    (page?.isInterstitial && (isSuccess || isChallenge))
  ) {
    return { url, type: 'interstitial' };
  }
  if (!isSuccess) {
    const error = new Error(`Page responded with HTTP status ${status}.`);
    return { url, type: 'unreachable', error };
  }
  return page ? { url, type: 'page', page } : { url, type: 'file', resource };
}

/** Follows wrappers, HTTP redirects and redirects in markup, and reads what is at the end. */
export async function fetchLinkTarget(
  services: ExtractionServices,
  linkUrl: string,
  remainingRedirects = MAX_MARKUP_REDIRECTS,
): Promise<LinkTarget> {
  const url = unwrapUrl(linkUrl);
  try {
    const resource = await fetchResource(services, url);
    const page = await parseIfHtml(services, resource);
    return page?.redirectUrl && remainingRedirects > 0
      ? await fetchLinkTarget(
          services,
          page.redirectUrl,
          remainingRedirects - 1,
        )
      : classifyResponse(resource, page);
  } catch (error) {
    if (error instanceof LargeContentError) throw error;
    return { url, type: 'unreachable', error };
  }
}
