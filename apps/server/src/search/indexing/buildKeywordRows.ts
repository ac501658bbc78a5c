import { setImmediate } from 'node:timers/promises';
import { listTokenForms } from '../analysis/listTokenForms';
import { tokenizeText } from '../analysis/tokenizeText';
import type { Chunk } from './listItemChunks';

/** About 5 ms of work; a long text lets other requests run in between. */
const CHUNKS_PER_BATCH = 16;

export interface KeywordRows {
  /** `terms` is the text form of a `tsvector`. */
  chunks: (Chunk & { terms: string })[];
  words: string[];
}

function analyzeChunk({ text }: Chunk): { terms: string; words: string[] } {
  const lexemes: string[] = [];
  const words: string[] = [];
  tokenizeText(text).forEach((token, index, tokens) => {
    for (const { word, term } of listTokenForms(
      text,
      token,
      tokens[index + 1],
    )) {
      lexemes.push(`'${term}':${index + 1}`);
      // A single character is never the result of a completion or a correction.
      if (word.length > 1) words.push(word);
    }
  });
  return { terms: lexemes.join(' '), words };
}

export async function buildKeywordRows(chunks: Chunk[]): Promise<KeywordRows> {
  const chunkRows: KeywordRows['chunks'] = [];
  const vocabulary = new Set<string>();
  for (const chunk of chunks) {
    const { terms, words } = analyzeChunk(chunk);
    chunkRows.push({ ...chunk, terms });
    for (const word of words) vocabulary.add(word);
    if (chunkRows.length % CHUNKS_PER_BATCH === 0) await setImmediate();
  }
  return { chunks: chunkRows, words: [...vocabulary] };
}
