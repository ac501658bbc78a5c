import type { Database } from '../db/database';
import { enqueueJob } from '../jobs/job';
import type { Embedder } from '../nlp/embedder';
import { indexItemMeaning } from '../search/indexing/indexItemMeaning';
import { selectEmbeddedChunks } from '../search/indexing/selectEmbeddedChunks';
import { embedItemJob } from './jobs';
import type { PipelineItem } from './queries';

// A full chunk takes about 100 ms to embed.
const MAX_IMMEDIATE_CHUNK_COUNT = 2;

/** Of a long text, embeds only the main chunk, which classification needs, and enqueues the rest. */
export async function embedNewItem(
  dependencies: { database: Database; embedder: Embedder },
  item: PipelineItem,
): Promise<void> {
  if (selectEmbeddedChunks(item).length <= MAX_IMMEDIATE_CHUNK_COUNT) {
    await indexItemMeaning(dependencies, item);
    return;
  }
  await indexItemMeaning(dependencies, item, { maxChunkCount: 1 });
  await enqueueJob(dependencies.database, embedItemJob, { itemId: item.id });
}
