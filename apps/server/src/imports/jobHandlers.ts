import { createJobHandler, type JobHandler } from '../jobs/job';
import type { ImportDependencies } from './dependencies';
import { continueImportJob, enqueueImportedItemsJob } from './jobs';
import { continueImport } from './saving/continueImport';
import { endImport } from './saving/endImport';
import { enqueueImportedItems } from './saving/enqueueImportedItems';

// With the queue's backoff, these attempts span about ten minutes.
export const MAX_BATCH_ATTEMPTS = 7;

export function createImportJobHandlers(
  dependencies: ImportDependencies,
): JobHandler[] {
  const { database } = dependencies;
  return [
    createJobHandler(continueImportJob, ({ importId }, { attempt }) =>
      attempt <= MAX_BATCH_ATTEMPTS
        ? continueImport(dependencies, importId)
        : endImport(database, importId, 'failed'),
    ),
    createJobHandler(enqueueImportedItemsJob, ({ itemIds }) =>
      database.runTransaction(transaction =>
        enqueueImportedItems(transaction, itemIds),
      ),
    ),
  ];
}
