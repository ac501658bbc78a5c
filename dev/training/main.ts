// Computes the topic centroids ahead of time, so that a worker embeds no example.
import { writeFile } from 'node:fs/promises';
import { EMBEDDING_DIMENSIONS } from '../../apps/server/src/nlp/embedder';
import { createSentenceEncoder } from '../../apps/server/src/nlp/embedding/createSentenceEncoder';
import { TOPICS } from '../../apps/server/src/pipeline/topics/topics';
import { hashTrainingTexts, listTrainingTexts } from './trainingTexts';

const OUTPUT_URL = new URL(
  '../../apps/server/src/pipeline/topics/centroids.json',
  import.meta.url,
);
const MAX_INT8 = 127;

/** Returns the direction of the mean, as base64 of one signed byte per dimension. */
function encodeCentroid(embeddings: Float32Array[]): string {
  const sums = Array.from({ length: EMBEDDING_DIMENSIONS }, (_, index) =>
    embeddings.reduce((sum, embedding) => sum + (embedding[index] ?? 0), 0),
  );
  const scale = MAX_INT8 / Math.max(...sums.map(Math.abs));
  return Buffer.from(
    Int8Array.from(sums, sum => Math.round(sum * scale)).buffer,
  ).toString('base64');
}

const embedder = createSentenceEncoder();
const centroids: Record<string, string> = {};
for (const topic of TOPICS) {
  centroids[topic.name] = encodeCentroid(
    await embedder.embedTexts(listTrainingTexts(topic)),
  );
}
await embedder.close();

const model = {
  modelId: embedder.modelId,
  trainingHash: hashTrainingTexts(),
  centroids,
};
await writeFile(OUTPUT_URL, `${JSON.stringify(model, null, 2)}\n`);
console.log(`Wrote the centroids of ${TOPICS.length} topics.`);
