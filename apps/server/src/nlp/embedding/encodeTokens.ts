import * as tf from '@tensorflow/tfjs-core';
import { normalizeVector } from '../vectors';
import type {
  DenseParameters,
  LayerNormParameters,
  LayerParameters,
  ModelParameters,
} from './modelParameters';

const ATTENTION_HEAD_COUNT = 4;
const LAYER_NORM_EPSILON = 1e-6;

function applyDense(
  input: tf.Tensor,
  { kernel, bias }: DenseParameters,
  activation: 'linear' | 'relu' = 'linear',
): tf.Tensor {
  return tf.fused.matMul({ a: input, b: kernel, bias, activation });
}

function applyLayerNorm(
  input: tf.Tensor,
  { scale, bias }: LayerNormParameters,
): tf.Tensor {
  const centered = tf.sub(input, tf.mean(input, -1, true));
  const variance = tf.mean(tf.square(centered), -1, true);
  const inverseDeviation = tf.rsqrt(tf.add(variance, LAYER_NORM_EPSILON));
  return tf.add(tf.mul(tf.mul(centered, inverseDeviation), scale), bias);
}

function applySelfAttention(
  input: tf.Tensor,
  layer: LayerParameters,
): tf.Tensor {
  const projection = applyDense(input, layer.queryKeyValue);
  const headSize = layer.attentionNorm.scale.size / ATTENTION_HEAD_COUNT;
  // The columns hold the queries of all heads, then the keys, then the values.
  const sliceHead = (partIndex: number, headIndex: number) =>
    tf.slice(
      projection,
      [0, (partIndex * ATTENTION_HEAD_COUNT + headIndex) * headSize],
      [-1, headSize],
    );
  const heads = Array.from({ length: ATTENTION_HEAD_COUNT }, (_, headIndex) => {
    const queries = tf.mul(sliceHead(0, headIndex), headSize ** -0.5);
    const keys = tf.transpose(sliceHead(1, headIndex));
    const values = sliceHead(2, headIndex);
    return tf.matMul(tf.softmax(tf.matMul(queries, keys)), values);
  });
  return applyDense(tf.concat(heads, 1), layer.attentionOutput);
}

/** `poolTokens` is linear, so it can precede the last matrix product and save most of it. */
function applyLayer(
  input: tf.Tensor,
  layer: LayerParameters,
  poolTokens = (states: tf.Tensor) => states,
): tf.Tensor {
  const residual = layer.residualProjection
    ? applyDense(input, layer.residualProjection)
    : input;
  const attended = tf.add(
    residual,
    applySelfAttention(applyLayerNorm(input, layer.attentionNorm), layer),
  );
  const hidden = applyDense(
    applyLayerNorm(attended, layer.feedForwardNorm),
    layer.feedForwardHidden,
    'relu',
  );
  return tf.add(
    poolTokens(attended),
    applyDense(poolTokens(hidden), layer.feedForwardOutput),
  );
}

function embedTokens(tokenIds: number[], model: ModelParameters): tf.Tensor {
  const tokens = tf.gather(model.tokenEmbeddings, tokenIds);
  const positions = tf.expandDims(tf.range(0, tokenIds.length), 1);
  const angles = tf.mul(positions, model.positionFrequencies);
  const positionSignal = tf.concat([tf.sin(angles), tf.cos(angles)], 1);
  // The published graph adds the token embeddings twice.
  return tf.add(tf.mul(tokens, 2), positionSignal);
}

/**
 * The forward pass of Universal Sentence Encoder lite, a two-layer transformer,
 * for one text. It gives the published graph's result without the graph's
 * padding, masking and unfused operations, which take most of its time.
 */
export function encodeTokens(
  tokenIds: number[],
  model: ModelParameters,
): Float32Array {
  // Returns a tensor, because `tidy` would inspect each element of an array.
  const output = tf.tidy(() => {
    const tokenStates = applyLayer(
      embedTokens(tokenIds, model),
      model.firstLayer,
    );
    const meanState = applyLayer(tokenStates, model.secondLayer, states =>
      tf.mean(states, 0, true),
    );
    return tf.tanh(applyDense(meanState, model.output));
  });
  const embedding = normalizeVector(output.dataSync<'float32'>());
  output.dispose();
  return embedding;
}
