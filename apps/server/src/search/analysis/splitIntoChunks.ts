import { sanitizeText } from '@tuckaway/contract';

const MIN_CHUNK_LENGTH = 300;
const MAX_CHUNK_LENGTH = 700;
/** A text up to this length is one chunk, which halves the vectors of a typical note. */
const MAX_UNSPLIT_LENGTH = 1200;
/** A chunk repeats the start of the next one, so that a phrase can cross the cut. */
const OVERLAP_LENGTH = 80;

/** Returns the offset after the last `separator` between `minOffset` and `maxOffset`. */
function findBoundary(
  text: string,
  separator: RegExp,
  { minOffset, maxOffset }: { minOffset: number; maxOffset: number },
): number | undefined {
  const matches = text.slice(minOffset, maxOffset).matchAll(separator);
  const lastMatch = Array.from(matches).at(-1);
  return lastMatch && minOffset + lastMatch.index + lastMatch[0].length;
}

function findNextChunkStart(text: string, start: number): number {
  const range = {
    minOffset: start + MIN_CHUNK_LENGTH,
    maxOffset: start + MAX_CHUNK_LENGTH,
  };
  return (
    findBoundary(text, /[.!?] |[。！？]/g, range) ??
    findBoundary(text, / /g, range) ??
    range.maxOffset
  );
}

/** Splits text with collapsed whitespace, at the end of a sentence where possible. */
export function splitIntoChunks(text: string): string[] {
  if (text.length <= MAX_UNSPLIT_LENGTH) return text === '' ? [] : [text];

  const chunks: string[] = [];
  let start = 0;
  while (text.length - start > MAX_CHUNK_LENGTH + OVERLAP_LENGTH) {
    const nextStart = findNextChunkStart(text, start);
    const maxOffset = nextStart + OVERLAP_LENGTH;
    const end = findBoundary(text, / /g, { minOffset: nextStart, maxOffset });
    chunks.push(`${text.slice(start, end ?? maxOffset).trimEnd()}…`);
    start = nextStart;
  }
  chunks.push(text.slice(start));
  // A cut in text without spaces can split a surrogate pair.
  return chunks.map(chunk => sanitizeText(chunk).trim());
}
