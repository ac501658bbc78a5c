import type { Database } from '../../db/database';
import { enqueueBacklogJob } from '../../jobs/backlog';
import { enqueueImportedItemsJob } from '../jobs';
import { deleteSavedBatches, markImportEnded } from './batchQueries';

// Behind every job for a single item, so that a batch enters the backlog only when it is empty.
const FIRST_BATCH_PRIORITY = 1000;
// Each batch ranks behind the one before, so that a small import does not wait for a large one.
const LAST_BATCH_PRIORITY = 2000;

/** The pipeline starts only now, because it would compete with the batches for the Space's lock. */
export function endImport(
  database: Database,
  importId: string,
  state: 'completed' | 'failed',
): Promise<void> {
  return database.runTransaction(async transaction => {
    await markImportEnded(transaction, importId, state);
    const batches = await deleteSavedBatches(transaction, importId);
    for (const [index, batch] of batches.entries()) {
      const priority = Math.min(
        FIRST_BATCH_PRIORITY + index,
        LAST_BATCH_PRIORITY,
      );
      await enqueueBacklogJob(transaction, enqueueImportedItemsJob, batch, {
        priority,
      });
    }
  });
}
