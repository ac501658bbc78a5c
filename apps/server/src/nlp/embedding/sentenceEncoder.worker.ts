import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import { encodeTokens } from './encodeTokens';
import { loadVocabulary, loadWeights } from './loadModelFiles';
import { selectModelParameters } from './modelParameters';
import { createTokenizer } from './tokenizer';

tf.enableProdMode();
await tf.setBackend('wasm');
const model = selectModelParameters(await loadWeights());
const tokenizeText = createTokenizer(await loadVocabulary());

export default function embedText(text: string): Float32Array {
  return encodeTokens(tokenizeText(text), model);
}
