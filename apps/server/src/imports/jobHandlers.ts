import { createJobHandler, type JobHandler } from '../jobs/job';
import type { ImportDependencies } from './dependencies';
import { enqueueImportedItemsJob, saveImportBatchJob } from './jobs';
import { endImport } from './saving/endImport';
import { enqueueImportedItems } from './saving/enqueueImportedItems';
import { saveNextBatch } from './saving/saveNextBatch';

// With the queue's backoff, these attempts span about ten minutes.
export const MAX_BATCH_ATTEMPTS = 7;

export function createImportJobHandlers(
  dependencies: ImportDependencies,
): JobHandler[] {
  const { database } = dependencies;
  return [
    createJobHandler(saveImportBatchJob, ({ importId }, { attempt }) =>
      attempt <= MAX_BATCH_ATTEMPTS
        ? saveNextBatch(dependencies, importId)
        : endImport(database, importId, 'failed'),
    ),
    createJobHandler(enqueueImportedItemsJob, ({ itemIds }) =>
      database.runTransaction(transaction =>
        enqueueImportedItems(transaction, itemIds),
      ),
    ),
  ];
}
