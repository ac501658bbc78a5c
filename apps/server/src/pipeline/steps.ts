import {
  downloadPendingAttachment,
  type AttachmentDependencies,
} from '../agent/saving/downloadPendingAttachment';
import type { Logger } from '../logging/logger';
import { indexItemMeaning } from '../search/indexing/indexItemMeaning';
import { suggestSubcategory } from '../suggestions/suggestSubcategory';
import {
  categorizeItem,
  type CategorizationDependencies,
} from './classification/categorizeItem';
import { embedNewItem } from './embedNewItem';
import {
  extractItemContent,
  extractItemThumbnail,
  type ExtractionDependencies,
} from './extraction/extractItemContent';
import type { Step } from './runSteps';
import {
  summarizeItem,
  type SummaryDependencies,
} from './summaries/summarizeItem';
import { tagItem, type TaggingDependencies } from './tags/tagItem';

// Extraction has a timeout on each fetch and thread task; this one bounds a whole scanned PDF.
const EXTRACTION_TIMEOUT_MS = 15 * 60_000;
const STEP_TIMEOUT_MS = 90_000;

export type PipelineDependencies = AttachmentDependencies &
  ExtractionDependencies &
  TaggingDependencies &
  CategorizationDependencies &
  SummaryDependencies & { logger: Logger };

export type PipelineStep = Step<PipelineDependencies>;

export const extractStep: PipelineStep = {
  name: 'extract',
  timeoutMs: EXTRACTION_TIMEOUT_MS,
  async run(dependencies, item) {
    if (item.agentChannel)
      await downloadPendingAttachment(dependencies, item.id);
    await extractItemContent(dependencies, item.id);
  },
};

export const thumbnailStep: PipelineStep = {
  name: 'thumbnail',
  timeoutMs: EXTRACTION_TIMEOUT_MS,
  run: (dependencies, item) => extractItemThumbnail(dependencies, item.id),
};

export const tagStep: PipelineStep = {
  name: 'tag',
  timeoutMs: STEP_TIMEOUT_MS,
  run: tagItem,
};

export const embedStep: PipelineStep = {
  name: 'embed',
  timeoutMs: STEP_TIMEOUT_MS,
  run: indexItemMeaning,
};

export const embedNewItemStep: PipelineStep = {
  ...embedStep,
  run: embedNewItem,
};

export const categorizeStep: PipelineStep = {
  name: 'categorize',
  timeoutMs: STEP_TIMEOUT_MS,
  run: categorizeItem,
};

export const summarizeStep: PipelineStep = {
  name: 'summarize',
  timeoutMs: STEP_TIMEOUT_MS,
  run: summarizeItem,
};

export const suggestStep: PipelineStep = {
  name: 'suggest',
  timeoutMs: STEP_TIMEOUT_MS,
  run: ({ database, clock }, item) =>
    suggestSubcategory(database, item.id, clock.getCurrentTime()),
};
