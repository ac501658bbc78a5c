import { Piscina } from 'piscina';
import type { Embedder } from '../embedder';

/** Starts its thread on the first task, then keeps the model loaded. */
function createEncoderThread(): Piscina<string, Float32Array> {
  return new Piscina({
    filename: new URL('./sentenceEncoder.worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
  });
}

export function createSentenceEncoder(): Embedder {
  const documentThread = createEncoderThread();
  const queryThread = createEncoderThread();

  return {
    modelId: 'universal-sentence-encoder-lite-1',
    embedTexts: texts =>
      Promise.all(texts.map(text => documentThread.run(text))),
    embedQuery: text => queryThread.run(text),
    async close() {
      await Promise.all([documentThread.destroy(), queryThread.destroy()]);
    },
  };
}
