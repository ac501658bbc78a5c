import { createJobHandler, enqueueJob, type JobHandler } from '../../jobs/job';
import { findPipelineItem } from '../../pipeline/queries';
import { runRequiredSteps } from '../../pipeline/runSteps';
import {
  categorizeStep,
  embedStep,
  suggestStep,
  type PipelineDependencies,
} from '../../pipeline/steps';
import { sortMovedItemJob } from './jobs';

const PROCESSING_RECHECK_DELAY_MS = 1000;

/** Does not extract again: a page that has gone offline since it was saved would fail the item. */
async function sortMovedItem(
  dependencies: PipelineDependencies,
  itemId: string,
): Promise<void> {
  const { database } = dependencies;
  const item = await findPipelineItem(database, itemId);

  // Classifying before the text is extracted could overwrite the pipeline's better result.
  if (item?.status === 'processing') {
    const runAt = new Date(Date.now() + PROCESSING_RECHECK_DELAY_MS);
    await enqueueJob(database, sortMovedItemJob, { itemId }, { runAt });
    return;
  }

  await runRequiredSteps(dependencies, itemId, [
    categorizeStep,
    embedStep,
    suggestStep,
  ]);
}

export function createMovedItemJobHandlers(
  dependencies: PipelineDependencies,
): JobHandler[] {
  return [
    createJobHandler(sortMovedItemJob, ({ itemId }) =>
      sortMovedItem(dependencies, itemId),
    ),
  ];
}
