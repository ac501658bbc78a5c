import { defineJob } from '../jobs/job';

/** Saves one batch, and enqueues itself for the next, so that concurrent imports take turns. */
export const saveImportBatchJob = defineJob<{ importId: string }>({
  name: 'save_import_batch',
  pool: 'background',
  // Far more than a batch gets, so that a database outage leaves no import running.
  maxAttempts: 25,
});

/** Hands the items of one batch to the pipeline. */
export const enqueueImportedItemsJob = defineJob<{ itemIds: string[] }>({
  name: 'enqueue_imported_items',
  pool: 'backlog',
  maxAttempts: 25,
});
