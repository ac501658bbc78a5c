import type { Queryable } from '../../db/database';
import type { Embedder } from '../../nlp/embedder';
import { buildRelatedTermRows } from './buildRelatedTermRows';
import type { IndexableItem } from './listItemChunks';
import { replaceEmbeddings, replaceRelatedTerms } from './queries';
import { selectEmbeddedChunks } from './selectEmbeddedChunks';

/** The pipeline's part of indexing. Returns the item's main vector. */
export async function indexItemMeaning(
  { database, embedder }: { database: Queryable; embedder: Embedder },
  item: IndexableItem,
): Promise<Float32Array> {
  const chunks = selectEmbeddedChunks(item);
  const texts = chunks.map(chunk => chunk.text);
  await replaceRelatedTerms(
    database,
    item.id,
    await buildRelatedTermRows(texts.join(' ')),
  );

  const embeddings = await embedder.embedTexts(texts);
  const [mainEmbedding] = embeddings;
  if (!mainEmbedding) throw new Error('embedTexts returned no embedding.');

  await replaceEmbeddings(database, item.id, {
    modelId: embedder.modelId,
    chunkIndexes: chunks.map(chunk => chunk.chunkIndex),
    embeddings,
  });
  return mainEmbedding;
}
