import * as tf from '@tensorflow/tfjs-core';

export interface DenseParameters {
  kernel: tf.Tensor;
  bias: tf.Tensor;
}

export interface LayerNormParameters {
  scale: tf.Tensor;
  bias: tf.Tensor;
}

export interface LayerParameters {
  attentionNorm: LayerNormParameters;
  queryKeyValue: DenseParameters;
  attentionOutput: DenseParameters;
  /** Only the first layer has one: it widens 256 features to 512. */
  residualProjection?: DenseParameters;
  feedForwardNorm: LayerNormParameters;
  feedForwardHidden: DenseParameters;
  feedForwardOutput: DenseParameters;
}

export interface ModelParameters {
  tokenEmbeddings: tf.Tensor;
  positionFrequencies: tf.Tensor;
  firstLayer: LayerParameters;
  secondLayer: LayerParameters;
  output: DenseParameters;
}

/** Returns the weight whose name in the published graph ends with `nameSuffix`. */
function getWeight(weights: tf.NamedTensorMap, nameSuffix: string): tf.Tensor {
  const entry = Object.entries(weights).find(([name]) =>
    name.endsWith(nameSuffix),
  );
  if (!entry) throw new Error(`The model has no weight "${nameSuffix}".`);
  // The attention kernels are stored as 1 x 1 convolutions.
  return tf.squeeze(entry[1]);
}

function selectLayerParameters(
  weights: tf.NamedTensorMap,
  layerIndex: number,
): LayerParameters {
  const getLayerWeight = (name: string) =>
    getWeight(weights, `Layer_${layerIndex}/TransformerLayer/${name}`);
  const getVariable = (name: string) =>
    getLayerWeight(`${name}/ConcatPartitions/concat`);
  const getLayerNorm = (scope: string) => ({
    scale: getVariable(`${scope}/layer_norm/layer_norm_scale`),
    bias: getVariable(`${scope}/layer_norm/layer_norm_bias`),
  });
  const getAttentionDense = (name: string) => ({
    kernel: getLayerWeight(`MultiheadAttention/${name}/kernel/part_0`),
    bias: getVariable(`MultiheadAttention/${name}/bias`),
  });
  const getFeedForwardDense = (name: string) => ({
    kernel: getLayerWeight(`FFN/${name}/Tensordot/Reshape_1`),
    bias: getVariable(`FFN/${name}/bias`),
  });

  return {
    attentionNorm: getLayerNorm('layer_prepostprocess'),
    queryKeyValue: getAttentionDense('qkv_transform_single'),
    attentionOutput: getAttentionDense('output_transform_single'),
    residualProjection:
      layerIndex === 0
        ? {
            kernel: getVariable('dense/kernel'),
            bias: getVariable('dense/bias'),
          }
        : undefined,
    feedForwardNorm: getLayerNorm('FFN/layer_prepostprocess'),
    feedForwardHidden: getFeedForwardDense('conv1'),
    feedForwardOutput: getFeedForwardDense('conv2'),
  };
}

export function selectModelParameters(
  weights: tf.NamedTensorMap,
): ModelParameters {
  return {
    tokenEmbeddings: getWeight(weights, 'module/Embeddings_en'),
    positionFrequencies: getWeight(weights, 'TimingSignal/ExpandDims_1'),
    firstLayer: selectLayerParameters(weights, 0),
    secondLayer: selectLayerParameters(weights, 1),
    output: {
      kernel: getWeight(weights, 'tanh_layer_0/weights'),
      bias: getWeight(weights, 'tanh_layer_0/bias'),
    },
  };
}
