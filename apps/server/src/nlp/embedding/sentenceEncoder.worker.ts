import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import { normalizeVector, sumVectors } from '../vectors';
import { encodeTokens } from './encodeTokens';
import { loadVocabulary, loadWeights } from './loadModelFiles';
import { selectModelParameters } from './modelParameters';
import { createTokenizer } from './tokenizer';

/** Short texts without a topic: their mean embedding is what all queries have in common. */
const TOPICLESS_QUERIES = [
  'thing',
  'that one',
  'some stuff',
  'word',
  'the item',
  'name',
  'blorp',
  'zindle maten',
  'quorva',
  'tasket lorrin',
];
const QUERY_BIAS_SHARE = 0.3;

tf.enableProdMode();
await tf.setBackend('wasm');
const model = selectModelParameters(await loadWeights());
const tokenizeText = createTokenizer(await loadVocabulary());

export function embedDocument(text: string): Float32Array {
  return encodeTokens(tokenizeText(text), model);
}

/** The model was trained on sentences, and ranks better when a query ends like one. */
function embedAsSentence(text: string): Float32Array {
  return embedDocument(`${text.trim()}.`);
}

const queryBias = sumVectors(
  TOPICLESS_QUERIES.map(query => ({
    vector: embedAsSentence(query),
    weight: 1 / TOPICLESS_QUERIES.length,
  })),
);

/** Without the correction, every query is close to every short note. */
export function embedQuery(text: string): Float32Array {
  return normalizeVector(
    sumVectors([
      { vector: embedAsSentence(text), weight: 1 },
      { vector: queryBias, weight: -QUERY_BIAS_SHARE },
    ]),
  );
}
