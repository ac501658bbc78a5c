import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';
import { BACKGROUND_NICE_INCREMENT } from '../../threads/taskPool';
import type { Embedder } from '../embedder';

/** Changing a filter or loading a page repeats the query. 2 MB in all. */
const CACHED_QUERY_COUNT = 1000;

/** Starts its thread on the first task, then keeps the model loaded. */
function createEncoderThread(
  name: 'embedDocument' | 'embedQuery',
  niceIncrement = 0,
): Piscina<string, Float32Array> {
  return new Piscina({
    filename: new URL('./sentenceEncoder.worker.js', import.meta.url).href,
    name,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    niceIncrement,
  });
}

export function createSentenceEncoder(): Embedder {
  const documentThread = createEncoderThread(
    'embedDocument',
    BACKGROUND_NICE_INCREMENT,
  );
  const queryThread = createEncoderThread('embedQuery');
  const queryCache = new LRUCache<string, Float32Array>({
    max: CACHED_QUERY_COUNT,
    fetchMethod: text => queryThread.run(text),
  });

  return {
    modelId: 'use-lite-1',
    embedTexts: texts =>
      Promise.all(texts.map(text => documentThread.run(text))),
    embedQuery: text => queryCache.forceFetch(text),
    async close() {
      await Promise.all([documentThread.destroy(), queryThread.destroy()]);
    },
  };
}
