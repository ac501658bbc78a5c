import {
  MAX_TAGS_PER_ITEM,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
  parseLinkUrl,
  sanitizeText,
} from '@tuckaway/contract';
import { hashUrl } from '../../items/normalizeUrl';
import { convertToUtf8 } from '../../pipeline/extraction/decodeText';
import { MAX_DESCRIPTION_LENGTH } from '../../pipeline/extraction/extractedContent';
import type { ImportedItem, ImportEntry } from '../importEntry';
import type { Bookmark } from './bookmark';
import { createOrigin, formatLine, normalizeTags } from './entryFields';
import { hasDayFirstDates } from './hasDayFirstDates';
import { parseBookmarkCsv } from './parseBookmarkCsv';
import { parseBookmarkHtml } from './parseBookmarkHtml';
import { parseDate, type DateOptions } from './parseDate';

const ABSENT_DATE = /^0?$/;

interface BookmarkFile {
  bytes: Buffer;
  timezone: string;
  /** Given for a file inside a ZIP file. */
  fileName?: string;
}

function describeInvalidUrl(url: string): string {
  if (!url.trim()) return 'It has no web address.';
  return url.length > MAX_URL_LENGTH && url.startsWith('http')
    ? `Its address is longer than the limit of ${MAX_URL_LENGTH.toLocaleString('en-US')} characters.`
    : `“${formatLine(url, 40)}” is not a web address.`;
}

function createLink(
  bookmark: Bookmark,
  url: string,
  dateOptions: DateOptions,
): ImportedItem {
  // Pocket repeats the address when it knows no title. The page's own title is better.
  const hasTitle = bookmark.title.trim() !== bookmark.url.trim();
  return {
    kind: 'link',
    url,
    title: hasTitle ? formatLine(bookmark.title, MAX_TITLE_LENGTH) : '',
    body: sanitizeText(bookmark.note).replace(/\r\n?/g, '\n').trim(),
    description: formatLine(bookmark.description ?? '', MAX_DESCRIPTION_LENGTH),
    previewImageUrl:
      parseLinkUrl(sanitizeText(bookmark.imageUrl ?? '')) ?? undefined,
    savedAt: parseDate(bookmark.date, dateOptions),
    tags: normalizeTags(bookmark.tags),
    liked: bookmark.isFavorite,
  };
}

function findWarning(
  { date }: Bookmark,
  { savedAt, tags }: ImportedItem,
): string | undefined {
  if (!savedAt && !ABSENT_DATE.test(date.trim())) {
    return `“${formatLine(date, 40)}” couldn't be read as a date, so the save is dated the day of the import.`;
  }
  return tags.length > MAX_TAGS_PER_ITEM
    ? `Only its first ${MAX_TAGS_PER_ITEM} tags were kept.`
    : undefined;
}

function createEntry(
  bookmark: Bookmark,
  dateOptions: DateOptions,
  fileName?: string,
): ImportEntry {
  const { lineNumber } = bookmark;
  const origin = createOrigin({
    lineNumber,
    fileName,
    label: bookmark.title.trim() || bookmark.url,
  });
  const url = parseLinkUrl(sanitizeText(bookmark.url));
  if (!url) return { origin, failureReason: describeInvalidUrl(bookmark.url) };
  if (bookmark.note.length > MAX_TEXT_LENGTH) {
    return {
      origin,
      failureReason: `Its note is longer than the limit of ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters.`,
    };
  }

  const link = createLink(bookmark, url, dateOptions);
  return {
    origin,
    item: { ...link, tags: link.tags.slice(0, MAX_TAGS_PER_ITEM) },
    contentHash: hashUrl(url),
    warning: findWarning(bookmark, link),
  };
}

/** One at a time, so that a large file's entries are never all in memory. */
function* generateEntries(
  bookmarks: Bookmark[],
  dateOptions: DateOptions,
  fileName?: string,
): Generator<ImportEntry> {
  for (const bookmark of bookmarks)
    yield createEntry(bookmark, dateOptions, fileName);
}

/** Returns nothing if the file is neither bookmark HTML nor a CSV of links. */
export function parseBookmarkFile({
  bytes,
  timezone,
  fileName,
}: BookmarkFile): Iterable<ImportEntry> | undefined {
  const content = convertToUtf8(bytes);
  const bookmarks = parseBookmarkHtml(content) ?? parseBookmarkCsv(content);
  if (!bookmarks) return undefined;

  const dateOptions = { timezone, isDayFirst: hasDayFirstDates(bookmarks) };
  return generateEntries(bookmarks, dateOptions, fileName);
}
