import {
  collapseWhitespace,
  convertMarkdownToText,
  deriveTitle,
  isMarkdownFileName,
  SUMMARY_WORD_THRESHOLD,
  truncateText,
  type SharePreview,
} from '@tuckaway/contract';
import { countWords } from '../pipeline/summaries/countWords';
import type { PreviewSource } from './queries';

const MAX_EXCERPT_LENGTH = 400;

// On anything but a note, `body` is the saver's private note and is never shown.

/** Until a title is extracted or typed, an item is titled with the first line of its private note. */
function getPublicTitle(source: PreviewSource): string {
  const isPublic =
    source.kind === 'note' || source.hasUserTitle || source.hasExtractedTitle;
  return isPublic ? source.title : deriveTitle({ ...source, body: null });
}

/** Without a long page or image text, the pipeline summarizes a long private note. */
function getPublicSummary({
  kind,
  summary,
  pageText,
  ocrText,
}: PreviewSource): string | null {
  if (!summary || kind === 'note') return summary;
  const hasLongPublicText = [pageText, ocrText].some(
    text => countWords(text ?? '') > SUMMARY_WORD_THRESHOLD,
  );
  return hasLongPublicText ? summary : null;
}

function getPublicText(source: PreviewSource): string {
  const { kind, fileName, body, description, pageText, ocrText } = source;
  if (kind === 'note') return convertMarkdownToText(body ?? '');
  const text = description ?? pageText ?? ocrText ?? '';
  return isMarkdownFileName(fileName) ? convertMarkdownToText(text) : text;
}

function getExcerpt(source: PreviewSource): string | null {
  const lines = getPublicText(source)
    .split('\n')
    .map(collapseWhitespace)
    .filter(Boolean);
  if (lines[0] === source.title) lines.shift();
  return truncateText(lines.join('\n'), MAX_EXCERPT_LENGTH) || null;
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
    excerpt: getPublicSummary(source) ?? getExcerpt(source),
    sourceUrl: source.url && removeCredentials(source.url),
    imagePath: source.thumbnailRef && imagePath,
  };
}
