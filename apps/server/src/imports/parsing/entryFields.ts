import {
  collapseWhitespace,
  MAX_TAG_LENGTH,
  normalizeTag,
  sanitizeText,
  truncateText,
} from '@tuckaway/contract';
import type { EntryOrigin } from '../importEntry';

const MAX_LABEL_LENGTH = 100;

export function formatLine(text: string, maxLength = MAX_LABEL_LENGTH): string {
  return truncateText(collapseWhitespace(sanitizeText(text)), maxLength);
}

/** `fileName` is given for a file inside a ZIP file. */
export function createOrigin({
  lineNumber,
  fileName,
  label,
}: {
  lineNumber: number;
  fileName?: string;
  label: string;
}): EntryOrigin {
  const line = `Line ${lineNumber}`;
  return {
    location: fileName ? `${line} of ${formatLine(fileName)}` : line,
    label: formatLine(label),
  };
}

/** Shortens long tags, and removes empty and repeated ones. */
export function normalizeTags(tags: string[]): string[] {
  const normalizedTags = tags.map(tag =>
    sanitizeText(normalizeTag(tag).slice(0, MAX_TAG_LENGTH)).trim(),
  );
  return [...new Set(normalizedTags)].filter(Boolean);
}
