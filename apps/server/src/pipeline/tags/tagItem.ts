import { getDisplayHost, MAX_TAG_LENGTH } from '@tuckaway/contract';
import type { Database } from '../../db/database';
import type { Embedder } from '../../nlp/embedder';
import { indexItemTags } from '../../search/indexing/indexItemKeywords';
import { createExcerpt } from '../excerpt';
import type { PipelineItem } from '../queries';
import { listSpaceTags, setGeneratedTags } from './queries';
import type { Tagger } from './tagger';

export interface TaggingDependencies {
  database: Database;
  embedder: Embedder;
  tagger: Tagger;
}

/** Every item has a tag. Without usable words, it is the item's site or kind. */
function getFallbackTag({ kind, source, url }: PipelineItem): string {
  if (kind === 'link' && url) {
    return source === 'web'
      ? getDisplayHost(url).slice(-MAX_TAG_LENGTH)
      : source;
  }
  return kind === 'image' ? 'photo' : kind;
}

export async function tagItem(
  { database, embedder, tagger }: TaggingDependencies,
  item: PipelineItem,
): Promise<void> {
  if (item.hasUserTags) return;
  const [excerpt, spaceTags] = await Promise.all([
    createExcerpt(embedder, item),
    listSpaceTags(database, item),
  ]);
  const generatedTags = await tagger.generateTags({ ...excerpt, spaceTags });
  const tags =
    generatedTags.length > 0 ? generatedTags : [getFallbackTag(item)];

  await database.runTransaction(async transaction => {
    const changedItem = await setGeneratedTags(transaction, item.id, tags);
    if (changedItem) await indexItemTags(transaction, changedItem);
  });
}
