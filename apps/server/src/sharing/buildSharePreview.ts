import {
  collapseWhitespace,
  deriveTitle,
  removeMarkdownMarkers,
  truncateText,
  type SharePreview,
} from '@tuckaway/contract';
import type { PreviewSource } from './queries';

const MAX_EXCERPT_LENGTH = 400;

// On anything but a note, `body` is the saver's private note and is never shown.

/** Until a title is extracted or typed, an item is titled with the first line of its private note. */
function getPublicTitle(source: PreviewSource): string {
  const isFromPrivateNote =
    source.kind !== 'note' &&
    !source.hasUserTitle &&
    source.title === deriveTitle(source);
  return isFromPrivateNote
    ? deriveTitle({ ...source, body: null })
    : source.title;
}

function getPublicText(source: PreviewSource): string {
  return source.kind === 'note'
    ? removeMarkdownMarkers(source.body ?? '')
    : (source.description ?? source.pageText ?? source.ocrText ?? '');
}

function getExcerpt(source: PreviewSource): string | null {
  const lines = getPublicText(source)
    .split('\n')
    .map(collapseWhitespace)
    .filter(Boolean);
  const linesAfterTitle = lines[0] === source.title ? lines.slice(1) : lines;
  return truncateText(linesAfterTitle.join('\n'), MAX_EXCERPT_LENGTH) || null;
}

function removeCredentials(url: string): string {
  const parsedUrl = new URL(url);
  parsedUrl.username = '';
  parsedUrl.password = '';
  return parsedUrl.href;
}

/** `imagePath` is where the viewer of this preview can fetch the item's thumbnail. */
export function buildSharePreview(
  source: PreviewSource,
  imagePath: string | null,
): SharePreview {
  return {
    title: getPublicTitle(source),
    excerpt: source.summary ?? getExcerpt(source),
    sourceUrl: source.url && removeCredentials(source.url),
    imagePath: source.thumbnailRef && imagePath,
  };
}
