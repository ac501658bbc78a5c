import { collapseWhitespace, sanitizeText } from '@tuckaway/contract';

/** Makes `text` storable and tidy, and keeps its line and paragraph breaks. */
export function normalizeText(text: string): string {
  return sanitizeText(text)
    .split('\n')
    .map(collapseWhitespace)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
