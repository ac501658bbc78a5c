import { createJobHandler, type JobHandler } from '../jobs/job';
import {
  createCachingEmbedder,
  createLowPriorityEmbedder,
} from '../nlp/decorateEmbedder';
import { suggestSubcategoryJob } from '../suggestions/jobs';
import { suggestSubcategory } from '../suggestions/suggestSubcategory';
import { backfillSummaries } from './backfillSummaries';
import {
  backfillSummariesJob,
  processBacklogItemJob,
  processItemJob,
  refreshItemJob,
} from './jobs';
import { processItem } from './processItem';
import { refreshItem } from './refreshItem';
import type { PipelineDependencies } from './steps';

export function createPipelineJobHandlers(
  services: PipelineDependencies,
): JobHandler[] {
  const { database, clock, embedder } = services;
  // Several steps need the same embedding, and the cache lets each ask for it.
  const dependencies = {
    ...services,
    embedder: createCachingEmbedder(embedder),
  };
  const backlogDependencies = {
    ...services,
    embedder: createCachingEmbedder(createLowPriorityEmbedder(embedder)),
  };

  return [
    createJobHandler(processItemJob, ({ itemId }, { attempt }) =>
      processItem(dependencies, { itemId, attempt }),
    ),
    createJobHandler(processBacklogItemJob, ({ itemId }, { attempt }) =>
      processItem(backlogDependencies, { itemId, attempt }),
    ),
    createJobHandler(refreshItemJob, ({ itemId }) =>
      refreshItem(backlogDependencies, itemId),
    ),
    createJobHandler(backfillSummariesJob, payload =>
      backfillSummaries(backlogDependencies, payload),
    ),
    createJobHandler(suggestSubcategoryJob, ({ itemId }) =>
      database.runTransaction(transaction =>
        suggestSubcategory(transaction, itemId, clock.getCurrentTime()),
      ),
    ),
  ];
}
