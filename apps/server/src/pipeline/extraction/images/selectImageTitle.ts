import { truncateText } from '@tuckaway/contract';
import type { OcrLine } from './ocr';

const MAX_IMAGE_TITLE_LENGTH = 80;
// Heights within this ratio belong to the same font size.
const SAME_SIZE_RATIO = 0.82;
const MAX_WRAPPED_LINE_SPACING = 1.7;

const STATUS_BAR_BOTTOM = 0.1;
const STATUS_BAR_TEXT = /\d:\d\d|\d%/;

function isTitleCandidate({ text, top }: OcrLine): boolean {
  const isStatusBar = top < STATUS_BAR_BOTTOM && STATUS_BAR_TEXT.test(text);
  return !isStatusBar && /\p{L}{3}/u.test(text);
}

function isWrappedFrom(line: OcrLine, previousLine: OcrLine): boolean {
  const spacing = (line.top - previousLine.top) / previousLine.height;
  return (
    spacing > 0 &&
    spacing < MAX_WRAPPED_LINE_SPACING &&
    !/[.!?]$/.test(previousLine.text)
  );
}

function joinWrappedLines(lines: OcrLine[]): string[] {
  const phrases: string[][] = [];
  for (const [index, line] of lines.entries()) {
    const previousLine = lines[index - 1];
    if (previousLine && isWrappedFrom(line, previousLine)) {
      phrases.at(-1)?.push(line.text);
    } else {
      phrases.push([line.text]);
    }
  }
  return phrases.map(phrase => phrase.join(' '));
}

/** Returns the first phrase in the largest font; a single word is often a button. */
export function selectImageTitle(lines: OcrLine[]): string | undefined {
  const candidates = lines.filter(isTitleCandidate);
  const maxHeight = Math.max(...candidates.map(line => line.height));
  const phrases = joinWrappedLines(
    candidates.filter(line => line.height >= maxHeight * SAME_SIZE_RATIO),
  );
  const title = phrases.find(phrase => phrase.includes(' ')) ?? phrases[0];
  return title && truncateText(title, MAX_IMAGE_TITLE_LENGTH);
}
