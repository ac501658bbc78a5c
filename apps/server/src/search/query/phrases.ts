/** UTF-16 offsets into the query; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** Unlike `\b`, these boundaries do not occur inside a URL, hashtag or file name. */
export const WORD_START = String.raw`(?<=^|[ ,;(])`;
export const WORD_END = String.raw`(?=[.:]*(?:$|[ ,;!?)]))`;

/**
 * Matches where a name is not the first word of a longer one, as it is in
 * "march madness" and "instagram marketing".
 */
export const PHRASE_END = String.raw`(?= ?(?:$|[,;.!?()"])| (?:about|and|for|from|i|i've|in|liked|of|on|or|saved|that|via|where|which|with)${WORD_END})`;

// An unclosed quotation runs to the end. The inch mark in `27" screen` opens none.
const QUOTATION = /(?<![\p{L}\p{N}])["“”„][^"“”]*(?:["“”]|$)/gu;

/**
 * Returns the text that phrase patterns run on. It has the offsets of `query`,
 * lower-case ASCII letters, and no words inside quotations.
 */
export function createMatchText(query: string): string {
  return query
    .replace(QUOTATION, quotation => '"'.repeat(quotation.length))
    .replace(/[A-Z]/g, letter => letter.toLowerCase())
    .replaceAll('’', "'");
}

/** Overwrites `spans` with commas, which later patterns read as a phrase boundary. */
export function maskSpans(matchText: string, spans: Span[]): string {
  return spans.reduce(
    (text, { start, end }) =>
      text.slice(0, start) + ','.repeat(end - start) + text.slice(end),
    matchText,
  );
}

/** Compiles a global pattern that matches any of `alternatives` as whole words. */
export function createPhrasePattern(alternatives: string[]): RegExp {
  return new RegExp(
    `${WORD_START}(?:${alternatives.join('|')})${WORD_END}`,
    'g',
  );
}

export function findSpans(matchText: string, pattern: RegExp): Span[] {
  return [...matchText.matchAll(pattern)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}
