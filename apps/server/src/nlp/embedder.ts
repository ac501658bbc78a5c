/** The length of every embedding, and of the `item_embeddings.embedding` column. */
export const EMBEDDING_DIMENSIONS = 512;

/**
 * Maps text to unit vectors, so that the dot product of two embeddings is the
 * cosine similarity of their texts.
 */
export interface Embedder {
  /** Only embeddings with the same `modelId` are comparable. */
  modelId: string;
  /** Returns one embedding per text, in order. */
  embedTexts(texts: string[]): Promise<Float32Array[]>;
  /** For a user who is waiting: never queues behind `embedTexts`. */
  embedQuery(text: string): Promise<Float32Array>;
  close(): Promise<void>;
}
