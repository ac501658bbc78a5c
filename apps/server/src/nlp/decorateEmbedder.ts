import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Embedder } from './embedder';

const MAX_CACHED_TEXT_COUNT = 5000;

function replaceEmbedText(
  embedder: Embedder,
  embedText: (text: string) => Promise<Float32Array[]>,
): Embedder {
  return {
    ...embedder,
    embedTexts: async texts => (await Promise.all(texts.map(embedText))).flat(),
  };
}

export function createCachingEmbedder(embedder: Embedder): Embedder {
  const cache = new LRUCache<string, Float32Array[]>({
    max: MAX_CACHED_TEXT_COUNT,
  });
  return replaceEmbedText(embedder, async text => {
    const embeddings = cache.get(text) ?? (await embedder.embedTexts([text]));
    cache.set(text, embeddings);
    return embeddings;
  });
}

/** Submits one text at a time, so that other users of `embedder` wait for at most one. */
export function createLowPriorityEmbedder(embedder: Embedder): Embedder {
  const limitConcurrency = pLimit(1);
  return replaceEmbedText(embedder, text =>
    limitConcurrency(() => embedder.embedTexts([text])),
  );
}
