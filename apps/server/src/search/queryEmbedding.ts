import type { SearchNotice } from '@tuckaway/contract';
import pTimeout from 'p-timeout';
import type { Logger } from '../logging/logger';
import type { Embedder } from '../nlp/embedder';

export interface QueryEmbeddingDependencies {
  embedder: Embedder;
  logger: Logger;
}

export interface QueryEmbedding {
  vector?: Float32Array;
  notices: SearchNotice[];
}

/** An embedding takes about 5 ms once the model is loaded. */
const QUERY_TIMEOUT_MS = 3000;
const MODEL_LOAD_TIMEOUT_MS = 30_000;

const KEYWORD_ONLY_NOTICE: SearchNotice = {
  code: 'keyword_only',
  message:
    "Search by meaning isn't available right now, so these results match your words only.",
};

/** Returns a notice instead of a vector when the embedder fails or times out. */
export async function tryEmbedQuery(
  { embedder, logger }: QueryEmbeddingDependencies,
  text: string,
  timeoutMs = QUERY_TIMEOUT_MS,
): Promise<QueryEmbedding> {
  try {
    const vector = await pTimeout(embedder.embedQuery(text), {
      milliseconds: timeoutMs,
    });
    return { vector, notices: [] };
  } catch (error) {
    logger.warn({ err: error }, 'Query embedding failed');
    return { notices: [KEYWORD_ONLY_NOTICE] };
  }
}

/** Call it before serving requests, so that the first search does not wait for the model. */
export async function loadQueryModel(
  dependencies: QueryEmbeddingDependencies,
): Promise<void> {
  await tryEmbedQuery(dependencies, '', MODEL_LOAD_TIMEOUT_MS);
}
