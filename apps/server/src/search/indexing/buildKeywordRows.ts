import { listTokenForms } from '../analysis/listTokenForms';
import { tokenizeText } from '../analysis/tokenizeText';
import type { Chunk } from './listItemChunks';

/** Shorter words are never the result of a completion or a correction. */
const MIN_VOCABULARY_WORD_LENGTH = 2;

export interface KeywordRows {
  /** `terms` is the text form of a `tsvector`. */
  chunks: (Chunk & { terms: string })[];
  words: string[];
}

export function buildKeywordRows(chunks: Chunk[]): KeywordRows {
  const words = new Set<string>();

  function formatTerms(text: string): string {
    const lexemes: string[] = [];
    tokenizeText(text).forEach((token, index, tokens) => {
      for (const { word, term } of listTokenForms(
        text,
        token,
        tokens[index + 1],
      )) {
        lexemes.push(`'${term}':${index + 1}`);
        if (word.length >= MIN_VOCABULARY_WORD_LENGTH) words.add(word);
      }
    });
    return lexemes.join(' ');
  }

  const chunkRows = chunks.map(chunk => ({
    ...chunk,
    terms: formatTerms(chunk.text),
  }));
  return { chunks: chunkRows, words: [...words] };
}
