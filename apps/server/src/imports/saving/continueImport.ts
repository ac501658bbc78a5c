import { enqueueJob } from '../../jobs/job';
import type { ImportDependencies } from '../dependencies';
import { continueImportJob } from '../jobs';
import { saveNextBatch } from './saveNextBatch';

// Long against the queue's latency, and short enough for a shutdown or another import to wait.
const TIME_SLICE_MS = 3000;

/** Saves batches for one time slice, and enqueues a job for the rest. */
export async function continueImport(
  dependencies: ImportDependencies,
  importId: string,
): Promise<void> {
  const deadline = performance.now() + TIME_SLICE_MS;
  while (performance.now() < deadline) {
    const hasSavedBatch = await saveNextBatch(dependencies, importId);
    if (!hasSavedBatch) return;
  }
  await enqueueJob(dependencies.database, continueImportJob, { importId });
}
