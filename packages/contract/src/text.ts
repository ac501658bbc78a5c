import * as z from 'zod';

// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Removes what PostgreSQL cannot store: NUL and unpaired surrogates. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(UNPAIRED_SURROGATE, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Shortens `text` to at most `maxLength` UTF-16 code units, ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${sanitizeText(text.slice(0, maxLength - 1)).trimEnd()}…`;
}

/** Schema of a free-text request field. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(
      maxLength,
      `Use at most ${maxLength.toLocaleString('en-US')} characters.`,
    )
    .overwrite(sanitizeText);
}
