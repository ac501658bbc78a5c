import { computeDotProduct, normalizeVector } from '../../nlp/vectors';
import model from './centroids.json';
import type { Topic } from './topics';

function decodeCentroid(base64: string): Float32Array {
  return normalizeVector(
    Float32Array.from(Int8Array.from(Buffer.from(base64, 'base64'))),
  );
}

// `npm run train` writes centroids.json from the examples in dev/training.
export const CENTROID_BY_TOPIC_NAME = new Map(
  Object.entries(model.centroids).map(([name, base64]) => [
    name,
    decodeCentroid(base64),
  ]),
);

/** Returns the cosine similarity of `embedding` to the mean of the topic's examples. */
export function computeTopicSimilarity(
  topic: Topic,
  embedding: Float32Array | undefined,
): number {
  const centroid = CENTROID_BY_TOPIC_NAME.get(topic.name);
  return centroid && embedding ? computeDotProduct(centroid, embedding) : 0;
}
