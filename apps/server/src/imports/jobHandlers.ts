import { createJobHandler, type JobHandler } from '../jobs/job';
import type { ImportDependencies } from './dependencies';
import { saveImportBatchJob } from './jobs';
import { endImport } from './saving/batchQueries';
import { saveNextBatch } from './saving/saveNextBatch';

// With the queue's backoff, these attempts span about ten minutes.
export const MAX_BATCH_ATTEMPTS = 7;

export function createImportJobHandlers(
  dependencies: ImportDependencies,
): JobHandler[] {
  return [
    createJobHandler(saveImportBatchJob, ({ importId }, { attempt }) =>
      attempt <= MAX_BATCH_ATTEMPTS
        ? saveNextBatch(dependencies, importId)
        : endImport(dependencies.database, importId, 'failed'),
    ),
  ];
}
