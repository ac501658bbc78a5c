import { collapseWhitespace, sanitizeText } from '@tuckaway/contract';

/** Sanitizes `text` and collapses its whitespace, but keeps its line and paragraph breaks. */
export function normalizeText(text: string): string {
  return sanitizeText(text)
    .split('\n')
    .map(collapseWhitespace)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
