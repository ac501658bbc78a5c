import type { Item } from '@tuckaway/contract';
import type { Queryable } from '../db/database';
import { enqueueBacklogJob } from '../jobs/backlog';
import { defineJob, enqueueJob } from '../jobs/job';
import { countProcessingItems } from './queries';

// Far more than processItem needs, so that a database outage leaves no item in processing.
const MAX_PROCESSING_ATTEMPTS = 25;
const MAX_PIPELINE_JOBS_PER_USER = 4;
// In the backlog pool, a job's priority is its index in its user's backlog, up to this value.
const MAX_BACKLOG_INDEX = 200;

interface ItemPayload {
  itemId: string;
}

export const processItemJob = defineJob<ItemPayload>({
  name: 'process_item',
  pool: 'pipeline',
  maxAttempts: MAX_PROCESSING_ATTEMPTS,
});

export const processBacklogItemJob = defineJob<ItemPayload>({
  name: 'process_backlog_item',
  pool: 'backlog',
  maxAttempts: MAX_PROCESSING_ATTEMPTS,
});

export const embedItemJob = defineJob<ItemPayload>({
  name: 'embed_item',
  pool: 'backlog',
  maxAttempts: 3,
});

export const refreshItemJob = defineJob<ItemPayload>({
  name: 'refresh_item',
  // It runs ahead of the backlog there, and a burst of edits delays no save.
  pool: 'backlog',
  maxAttempts: 3,
});

export const completeRestoredItemJob = defineJob<ItemPayload>({
  name: 'complete_restored_item',
  pool: 'backlog',
  maxAttempts: 3,
});

export interface SummaryBackfillPayload {
  userId: string;
  afterItemId?: string;
}

export const backfillSummariesJob = defineJob<SummaryBackfillPayload>({
  name: 'backfill_summaries',
  pool: 'backlog',
  maxAttempts: 3,
});

/**
 * A user holds only a few slots of the pipeline pool. Further saves go to the
 * backlog pool, and imported items follow them there.
 */
export async function enqueueItemProcessing(
  queryable: Queryable,
  item: Pick<Item, 'id' | 'creatorId' | 'savedVia'>,
): Promise<void> {
  const payload = { itemId: item.id };
  const isImport = item.savedVia === 'import';
  const processingCount = await countProcessingItems(queryable, {
    userId: item.creatorId,
    isImport,
    limit: MAX_BACKLOG_INDEX,
  });

  if (!isImport && processingCount <= MAX_PIPELINE_JOBS_PER_USER) {
    await enqueueJob(queryable, processItemJob, payload);
    return;
  }
  const priority = processingCount + (isImport ? MAX_BACKLOG_INDEX : 0);
  await enqueueBacklogJob(queryable, processBacklogItemJob, payload, {
    priority,
  });
}

export function enqueueItemRefresh(
  queryable: Queryable,
  itemId: string,
): Promise<void> {
  return enqueueJob(
    queryable,
    refreshItemJob,
    { itemId },
    { jobKey: `${refreshItemJob.name}:${itemId}` },
  );
}

/** Runs at the end of the backlog: a restored item is already sorted and keyword-searchable. */
export function enqueueRestoredItem(
  queryable: Queryable,
  itemId: string,
): Promise<void> {
  return enqueueBacklogJob(
    queryable,
    completeRestoredItemJob,
    { itemId },
    { priority: 2 * MAX_BACKLOG_INDEX },
  );
}

/** Summarizes the user's earlier long articles. Call it when the user becomes Pro. */
export function enqueueSummaryBackfill(
  queryable: Queryable,
  userId: string,
): Promise<void> {
  return enqueueJob(queryable, backfillSummariesJob, { userId });
}
