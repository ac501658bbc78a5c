import { enqueueJob } from '../jobs/job';
import { backfillSummariesJob, type SummaryBackfillPayload } from './jobs';
import { runSteps } from './runSteps';
import { summarizeStep, type PipelineDependencies } from './steps';
import { listUnsummarizedItems } from './summaries/queries';

const BATCH_SIZE = 50;

/** Summarizes one batch of a user's earlier long articles, and enqueues the next batch. */
export async function backfillSummaries(
  dependencies: PipelineDependencies,
  { userId, afterItemId }: SummaryBackfillPayload,
): Promise<void> {
  const { database } = dependencies;
  const items = await listUnsummarizedItems(database, {
    userId,
    afterItemId,
    limit: BATCH_SIZE,
  });
  for (const { id } of items) await runSteps(dependencies, id, [summarizeStep]);

  if (items.length === BATCH_SIZE) {
    await enqueueJob(database, backfillSummariesJob, {
      userId,
      afterItemId: items.at(-1)?.id,
    });
  }
}
