import { defineJob } from '../jobs/job';

export const continueImportJob = defineJob<{ importId: string }>({
  name: 'continue_import',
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
