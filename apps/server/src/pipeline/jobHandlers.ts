import pLimit from 'p-limit';
import { createJobHandler, type JobHandler } from '../jobs/job';
import {
  createCachingEmbedder,
  createLowPriorityEmbedder,
} from '../nlp/decorateEmbedder';
import { suggestSubcategoryJob } from '../suggestions/jobs';
import { suggestSubcategory } from '../suggestions/suggestSubcategory';
import { backfillSummaries } from './backfillSummaries';
import { completeRestoredItem } from './completeRestoredItem';
import {
  backfillSummariesJob,
  completeRestoredItemJob,
  embedItemJob,
  processBacklogItemJob,
  processItemJob,
  refreshItemJob,
} from './jobs';
import {
  completeLargeRestoredItemJob,
  deferLargeContent,
  processLargeItemJob,
} from './largeContentJobs';
import { processItem } from './processItem';
import { refreshItem } from './refreshItem';
import { runRequiredSteps } from './runSteps';
import { embedStep, type PipelineDependencies } from './steps';

/** The backlog submits one task at a time to each model, so a new save waits for at most one. */
function createBacklogDependencies(
  services: PipelineDependencies,
): PipelineDependencies {
  const { embedder, tagger, summarizer } = services;
  const limitTagger = pLimit(1);
  const limitSummarizer = pLimit(1);
  return {
    ...services,
    embedder: createCachingEmbedder(createLowPriorityEmbedder(embedder)),
    tagger: {
      ...tagger,
      generateTags: input => limitTagger(() => tagger.generateTags(input)),
    },
    summarizer: {
      ...summarizer,
      summarizeArticle: article =>
        limitSummarizer(() => summarizer.summarizeArticle(article)),
    },
  };
}

export function createPipelineJobHandlers(
  services: PipelineDependencies,
): JobHandler[] {
  const { database, clock, embedder } = services;
  // Several steps need the same embedding, and the cache lets each ask for it.
  const dependencies = {
    ...services,
    embedder: createCachingEmbedder(embedder),
  };
  const backlogDependencies = createBacklogDependencies(services);
  const largeContentDependencies = { ...dependencies, allowLargeContent: true };

  return [
    deferLargeContent(
      database,
      processLargeItemJob,
      createJobHandler(processItemJob, ({ itemId }, { attempt }) =>
        processItem(dependencies, { itemId, attempt }),
      ),
    ),
    deferLargeContent(
      database,
      processLargeItemJob,
      createJobHandler(processBacklogItemJob, ({ itemId }, { attempt }) =>
        processItem(backlogDependencies, { itemId, attempt }),
      ),
    ),
    createJobHandler(processLargeItemJob, ({ itemId }, { attempt }) =>
      processItem(largeContentDependencies, { itemId, attempt }),
    ),
    createJobHandler(embedItemJob, ({ itemId }) =>
      runRequiredSteps(backlogDependencies, itemId, [embedStep]),
    ),
    createJobHandler(refreshItemJob, ({ itemId }) =>
      refreshItem(backlogDependencies, itemId),
    ),
    deferLargeContent(
      database,
      completeLargeRestoredItemJob,
      createJobHandler(completeRestoredItemJob, ({ itemId }) =>
        completeRestoredItem(backlogDependencies, itemId),
      ),
    ),
    createJobHandler(completeLargeRestoredItemJob, ({ itemId }) =>
      completeRestoredItem(largeContentDependencies, itemId),
    ),
    createJobHandler(backfillSummariesJob, payload =>
      backfillSummaries(backlogDependencies, payload),
    ),
    createJobHandler(suggestSubcategoryJob, ({ itemId }) =>
      suggestSubcategory(database, itemId, clock.getCurrentTime()),
    ),
  ];
}
