import type { ItemKind } from './item';
import { convertMarkdownToText } from './markdown';
import { collapseWhitespace, sanitizeText, truncateText } from './text';

const MAX_DERIVED_TITLE_LENGTH = 100;
/** Leaves room for the URLs that the conversion to text removes. */
const MAX_MARKDOWN_LENGTH = 2000;

export const ITEM_KIND_LABELS: Record<ItemKind, string> = {
  link: 'Link',
  note: 'Note',
  image: 'Photo',
  screenshot: 'Screenshot',
  document: 'Document',
};

export function getDisplayHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

function getFirstLine(body: string): string {
  const text = convertMarkdownToText(
    truncateText(body.trim(), MAX_MARKDOWN_LENGTH),
  );
  const [firstLine = ''] = text.trim().split('\n', 1);
  return collapseWhitespace(firstLine);
}

export function decodePathSegment(segment: string): string {
  try {
    return sanitizeText(decodeURIComponent(segment));
  } catch {
    return segment;
  }
}

/** Returns the words of the last slug in the URL's path, else its host. */
function getUrlTitle(url: string): string {
  const slugs = new URL(url).pathname
    .split('/')
    .map(segment =>
      decodePathSegment(segment)
        .replace(/\.\w{2,5}$/, '')
        .split(/[-_+\s]/)
        .filter(word => /^(\p{L}+|\d{1,4})$/u.test(word))
        .join(' '),
    )
    .filter(slug => /\p{L} \p{L}/u.test(slug));
  const slug = slugs.at(-1);
  return slug
    ? slug.charAt(0).toUpperCase() + slug.slice(1)
    : getDisplayHost(url);
}

export interface TitleSources {
  kind: ItemKind;
  body?: string | null;
  url?: string | null;
  fileName?: string | null;
}

/** Returns the title of an item that was saved without one, until the pipeline extracts one. */
export function deriveTitle({
  kind,
  body,
  url,
  fileName,
}: TitleSources): string {
  const candidates = [
    body && getFirstLine(body),
    url && getUrlTitle(url),
    kind === 'document' ? fileName : null,
  ];
  return truncateText(
    candidates.find(Boolean) ?? ITEM_KIND_LABELS[kind],
    MAX_DERIVED_TITLE_LENGTH,
  );
}
