import {
  BYTES_PER_MEGABYTE,
  decodePathSegment,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
  truncateText,
  type CreateItemRequest,
} from '@tuckaway/contract';
import { readImage } from '../page/readImage';
import type { PageContent } from '../page/readPage';
import type { EncodedImage, QueueEntry } from '../shared/storage';

const HTTP_URL = /^https?:\/\//;
// An upload must finish within one request's timeout. A larger image is saved by its URL.
const IMAGE_LIMITS = {
  maxByteCount: 10 * BYTES_PER_MEGABYTE,
  timeoutMs: 10_000,
};

export interface Clip {
  type: Exclude<QueueEntry['type'], 'noteEdit'>;
  fields: Omit<CreateItemRequest, 'id' | 'savedVia'>;
  image?: EncodedImage;
}

/** Its message is for the user. */
export class UnsupportedClipError extends Error {}

function isSaveableUrl(url: string | undefined): url is string {
  return (
    url !== undefined && HTTP_URL.test(url) && url.length <= MAX_URL_LENGTH
  );
}

/** Returns `undefined` where Chrome forbids scripts, as on the Web Store and on error pages. */
async function runInTab<Arguments extends unknown[], Result>(
  injection: chrome.scripting.ScriptInjection<Arguments, Result>,
) {
  // Without `injectImmediately`, a page that never finishes loading is never read.
  const results = await chrome.scripting
    .executeScript({ ...injection, injectImmediately: true })
    .catch(() => []);
  return results[0]?.result;
}

export async function clipTab(tab?: chrome.tabs.Tab): Promise<Clip> {
  if (tab?.id === undefined || !isSaveableUrl(tab.url)) {
    throw new UnsupportedClipError(
      "Browser pages, new tabs and files on this computer can't be saved. Open a web page and try again.",
    );
  }

  const page = await runInTab<[], PageContent | null>({
    target: { tabId: tab.id },
    files: ['readPage.js'],
  });
  const content = page && {
    title: truncateText(page.title, MAX_TITLE_LENGTH) || undefined,
    pageText: truncateText(page.text, MAX_TEXT_LENGTH),
    previewImageUrl: isSaveableUrl(page.imageUrl) ? page.imageUrl : undefined,
  };
  return { type: 'page', fields: { kind: 'link', url: tab.url, ...content } };
}

export async function clipActiveTab(): Promise<Clip> {
  const [tab] = await chrome.tabs.query({
    active: true,
    lastFocusedWindow: true,
  });
  return clipTab(tab);
}

export function clipLink({ linkUrl }: chrome.contextMenus.OnClickData): Clip {
  if (!isSaveableUrl(linkUrl)) {
    throw new UnsupportedClipError('Only links to web pages can be saved.');
  }
  return { type: 'link', fields: { kind: 'link', url: linkUrl } };
}

export function clipSelection({
  selectionText = '',
  editable,
  pageUrl,
}: chrome.contextMenus.OnClickData): Clip {
  if (editable) {
    throw new UnsupportedClipError(
      'Tuckaway never reads what is typed in a form.',
    );
  }
  return {
    type: 'selection',
    fields: {
      kind: 'note',
      body: truncateText(selectionText, MAX_TEXT_LENGTH),
      url: isSaveableUrl(pageUrl) ? pageUrl : undefined,
    },
  };
}

function getImageFileName(imageUrl: string): string {
  const pathSegments = HTTP_URL.test(imageUrl)
    ? new URL(imageUrl).pathname.split('/')
    : [];
  return decodePathSegment(pathSegments.findLast(Boolean) ?? 'Image');
}

/** An image that the tab cannot read is saved as a link, which the server downloads. */
export async function clipImage(
  { srcUrl = '', pageUrl }: chrome.contextMenus.OnClickData,
  tab?: chrome.tabs.Tab,
): Promise<Clip> {
  const dataUrl =
    tab?.id !== undefined &&
    (await runInTab({
      target: { tabId: tab.id },
      func: readImage,
      args: [srcUrl, IMAGE_LIMITS],
    }));
  if (dataUrl) {
    return {
      type: 'image',
      fields: {
        kind: 'image',
        url: isSaveableUrl(pageUrl) ? pageUrl : undefined,
      },
      image: { dataUrl, fileName: getImageFileName(srcUrl) },
    };
  }
  if (!isSaveableUrl(srcUrl)) {
    throw new UnsupportedClipError("This image can't be read from the page.");
  }
  return { type: 'image', fields: { kind: 'link', url: srcUrl } };
}
