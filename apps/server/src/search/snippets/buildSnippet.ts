import type { Snippet } from '@tuckaway/contract';
import { hasParts, listTokenForms } from '../analysis/listTokenForms';
import {
  splitIntoTokens,
  stemToken,
  type UnstemmedToken,
} from '../analysis/tokenizeText';
import type { Chunk } from '../indexing/listItemChunks';

type Range = Snippet['highlights'][number];

const MAX_SNIPPET_LENGTH = 160;
/** Keeps the first highlight on the first line of a narrow phone. */
const MAX_LEADING_LENGTH = 30;
const ELLIPSIS = '…';

function findHighlights(
  text: string,
  tokens: UnstemmedToken[],
  phrases: string[][],
): Range[] {
  const highlights: Range[] = [];

  function addHighlight(start: number, end: number) {
    const previous = highlights.at(-1);
    if (previous && start <= previous.end)
      previous.end = Math.max(previous.end, end);
    else highlights.push({ start, end });
  }

  const initials = new Set(phrases.map(([firstTerm]) => firstTerm?.[0]));
  tokens.forEach((token, index) => {
    // Stemming every token would take most of a snippet's time.
    if (!initials.has(token.word[0]) && !hasParts(text, token)) return;
    const forms = listTokenForms(text, stemToken(token), tokens[index + 1]);
    for (const form of forms) {
      for (const terms of phrases) {
        if (terms[0] !== form.term) continue;
        const phraseTokens = [
          form,
          ...tokens.slice(index + 1, index + terms.length).map(stemToken),
        ];
        const isMatch = terms.every(
          (term, offset) => phraseTokens[offset]?.term === term,
        );
        if (isMatch)
          addHighlight(form.start, (phraseTokens.at(-1) ?? form).end);
      }
    }
  });
  return highlights;
}

/** Returns the start of the highlight that is followed by the most different matched words. */
function findAnchorOffset(text: string, highlights: Range[]): number {
  let best = { offset: 0, wordCount: 0 };
  for (const { start: offset } of highlights) {
    const maxEnd = offset + MAX_SNIPPET_LENGTH - MAX_LEADING_LENGTH;
    const words = highlights
      .filter(({ start, end }) => start >= offset && end <= maxEnd)
      .map(({ start, end }) => text.slice(start, end).toLowerCase());
    const wordCount = new Set(words).size;
    if (wordCount > best.wordCount) best = { offset, wordCount };
  }
  return best.offset;
}

/** Cuts only between words. */
function selectWindow(
  text: string,
  tokens: UnstemmedToken[],
  anchorOffset: number,
): Range {
  const minStart = anchorOffset - MAX_LEADING_LENGTH;
  const start =
    minStart <= 0
      ? 0
      : (tokens.find(token => token.start >= minStart)?.start ?? minStart);
  const maxEnd = start + MAX_SNIPPET_LENGTH;
  const end =
    maxEnd >= text.length
      ? text.length
      : (tokens.findLast(token => token.end <= maxEnd)?.end ?? maxEnd);
  return { start: Math.min(start, anchorOffset), end };
}

/**
 * Returns the part of `chunk` around its matches of `phrases`, each a sequence
 * of terms, or else its start. A title is never shortened.
 */
export function buildSnippet(
  { field, text }: Pick<Chunk, 'field' | 'text'>,
  phrases: string[][],
): Snippet {
  const tokens = splitIntoTokens(text);
  const highlights = findHighlights(text, tokens, phrases);
  if (field === 'title') return { field, text, highlights };

  const window = selectWindow(text, tokens, findAnchorOffset(text, highlights));
  const prefix = window.start > 0 ? ELLIPSIS : '';
  const suffix = window.end < text.length ? ELLIPSIS : '';
  const shift = prefix.length - window.start;
  return {
    field,
    text: prefix + text.slice(window.start, window.end).toWellFormed() + suffix,
    highlights: highlights
      .filter(({ start }) => start >= window.start && start < window.end)
      .map(({ start, end }) => ({
        start: start + shift,
        end: Math.min(end, window.end) + shift,
      })),
  };
}
