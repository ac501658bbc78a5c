import type { Item, ItemKind, Source } from '@tuckaway/contract';
import type { Queryable } from '../../db/database';
import type { Embedder } from '../../nlp/embedder';
import { buildRelatedTermRows } from './buildRelatedTermRows';
import { computeSearchEmbedding } from './computeSearchEmbedding';
import type { IndexableItem } from './listItemChunks';
import { replaceEmbeddings, replaceRelatedTerms } from './queries';
import { selectEmbeddedChunks } from './selectEmbeddedChunks';
import { findConcepts } from './thesaurus/findConcepts';

export type DescribedItem = IndexableItem & Pick<Item, 'kind' | 'source'>;

/** What people call a save, whatever it is about: "that pasta video". */
const FORMAT_WORDS: Partial<Record<ItemKind | Source, string>> = {
  image: 'photo picture image',
  screenshot: 'screenshot picture image',
  document: 'document file',
  youtube: 'video',
  tiktok: 'video',
  instagram: 'post',
  linkedin: 'post',
  web: 'article website',
};

/** The encoder gives nearly the same vector to all texts in another script. */
function isMostlyLatin(text: string): boolean {
  const letters = text.replace(/\P{L}/gu, '');
  return letters.replace(/\P{sc=Latin}/gu, '').length > letters.length / 2;
}

/** The pipeline's part of indexing. The related terms stay if the embedder fails. */
export async function indexItemMeaning(
  { database, embedder }: { database: Queryable; embedder: Embedder },
  item: DescribedItem,
  { maxChunkCount }: { maxChunkCount?: number } = {},
): Promise<void> {
  const chunks = selectEmbeddedChunks(item)
    .slice(0, maxChunkCount)
    .filter(chunk => isMostlyLatin(chunk.text));
  const texts = chunks.map(chunk => chunk.text);
  const formatWords =
    FORMAT_WORDS[item.kind] ?? FORMAT_WORDS[item.source] ?? '';
  const relatedTermRows = await buildRelatedTermRows({
    text: texts.join(' '),
    // A passing mention late in a long text does not describe the item.
    impliedText: [formatWords, ...findConcepts(texts[0] ?? '')].join(' '),
  });
  await replaceRelatedTerms(database, item.id, relatedTermRows);

  const embeddings = await embedder.embedTexts(texts);
  await replaceEmbeddings(database, item.id, {
    modelId: embedder.modelId,
    chunkIndexes: chunks.map(chunk => chunk.chunkIndex),
    embeddings,
    searchEmbeddings: embeddings.map((embedding, index) =>
      computeSearchEmbedding(texts[index] ?? '', embedding),
    ),
  });
}
