import { createHash } from 'node:crypto';
import {
  EMBEDDING_DIMENSIONS,
  type Embedder,
} from '../../apps/server/src/nlp/embedder';
import { normalizeVector } from '../../apps/server/src/nlp/vectors';

/** Sums one pseudo-random vector per word, so only shared words make texts similar. */
function embedText(text: string): Float32Array {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [''];
  const sum = new Float32Array(EMBEDDING_DIMENSIONS);
  for (const word of new Set(words)) {
    createHash('shake128', { outputLength: EMBEDDING_DIMENSIONS })
      .update(word)
      .digest()
      .forEach((byte, index) => {
        sum[index] = (sum[index] ?? 0) + byte - 127.5;
      });
  }
  return normalizeVector(sum);
}

export function createFakeEmbedder(): Embedder {
  return {
    modelId: 'fake',
    embedTexts: texts => Promise.resolve(texts.map(embedText)),
    embedQuery: text => Promise.resolve(embedText(text)),
    close: () => Promise.resolve(),
  };
}
