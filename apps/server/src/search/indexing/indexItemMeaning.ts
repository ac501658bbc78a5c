import type { Queryable } from '../../db/database';
import type { Embedder } from '../../nlp/embedder';
import type { IndexableItem } from './listItemChunks';
import { replaceEmbeddings } from './queries';
import { selectEmbeddedChunks } from './selectEmbeddedChunks';

/** The pipeline's part of indexing. Returns the item's main vector. */
export async function indexItemMeaning(
  { database, embedder }: { database: Queryable; embedder: Embedder },
  item: IndexableItem,
): Promise<Float32Array> {
  const chunks = selectEmbeddedChunks(item);
  const embeddings = await embedder.embedTexts(chunks.map(chunk => chunk.text));
  const [mainEmbedding] = embeddings;
  if (!mainEmbedding) throw new Error('embedTexts returned no embedding.');

  await replaceEmbeddings(database, item.id, {
    modelId: embedder.modelId,
    chunkIndexes: chunks.map(chunk => chunk.chunkIndex),
    embeddings,
  });
  return mainEmbedding;
}
