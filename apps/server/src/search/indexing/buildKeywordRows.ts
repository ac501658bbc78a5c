import { splitCompoundToken } from '../analysis/splitCompoundToken';
import { tokenizeText } from '../analysis/tokenizeText';
import {
  listLabelChunks,
  listTextChunks,
  type Chunk,
  type IndexableItem,
} from './listItemChunks';

/** Shorter words are never the result of a completion or a correction. */
const MIN_VOCABULARY_WORD_LENGTH = 3;

export interface KeywordRows {
  /** `terms` is the text form of a `tsvector`. */
  chunks: (Chunk & { terms: string })[];
  words: string[];
}

export function buildKeywordRows(item: IndexableItem): KeywordRows {
  const words = new Set<string>();
  const chunks = [...listLabelChunks(item), ...listTextChunks(item)].map(
    chunk => {
      const lexemes: string[] = [];
      tokenizeText(chunk.text).forEach((token, index) => {
        for (const { word, term } of [
          token,
          ...splitCompoundToken(chunk.text, token),
        ]) {
          lexemes.push(`'${term}':${index + 1}`);
          if (word.length >= MIN_VOCABULARY_WORD_LENGTH) words.add(word);
        }
      });
      return { ...chunk, terms: lexemes.join(' ') };
    },
  );
  return { chunks, words: [...words] };
}
