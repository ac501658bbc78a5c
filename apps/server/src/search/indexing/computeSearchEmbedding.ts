import { normalizeVector, sumVectors } from '../../nlp/vectors';
import { analyzeTopics } from '../../pipeline/topics/analyzeTopics';
import { CENTROID_BY_TOPIC_NAME } from '../../pipeline/topics/centroids';

/** Relevance is flat from 0.3 to 0.8. */
const TOPIC_WEIGHT = 0.5;
/** Gives nearly all of the softmax to the best two or three topics. */
const SOFTMAX_TEMPERATURE = 0.05;

/** The direction from the mean of all topics to the topics of the text. */
function computeTopicDirection(
  text: string,
  embedding: Float32Array,
): Float32Array {
  const topics = analyzeTopics({ title: '', text, embedding }).topics.flatMap(
    ({ topic, score }) => {
      const vector = CENTROID_BY_TOPIC_NAME.get(topic.name);
      return vector
        ? { vector, weight: Math.exp(score / SOFTMAX_TEMPERATURE) }
        : [];
    },
  );
  const totalWeight = topics.reduce((sum, { weight }) => sum + weight, 0);
  return normalizeVector(
    sumVectors(
      topics.map(({ vector, weight }) => ({
        vector,
        weight: weight / totalWeight - 1 / topics.length,
      })),
    ),
  );
}

/**
 * Moves the embedding of `text` toward its topics. A save is specific ("50 g
 * flour, 2 eggs"), and a query for it mostly names the topic ("baking").
 */
export function computeSearchEmbedding(
  text: string,
  embedding: Float32Array,
): Float32Array {
  return normalizeVector(
    sumVectors([
      { vector: embedding, weight: 1 },
      { vector: computeTopicDirection(text, embedding), weight: TOPIC_WEIGHT },
    ]),
  );
}
