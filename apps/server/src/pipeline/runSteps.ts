import pTimeout from 'p-timeout';
import type { Database } from '../db/database';
import type { Logger } from '../logging/logger';
import { LargeContentError } from './extraction/largeContent';
import { enqueueItemRefresh } from './jobs';
import { findPipelineItem, type PipelineItem } from './queries';

/** A step stores its own result, can run again, and never overwrites a user's edit. */
export interface Step<Dependencies> {
  name: string;
  timeoutMs: number;
  run(dependencies: Dependencies, item: PipelineItem): Promise<unknown>;
}

interface StepDependencies {
  database: Database;
  logger: Logger;
}

/** Runs each step on the item's current state, also after a failed one. Returns whether all succeeded. */
export async function runSteps<Dependencies extends StepDependencies>(
  dependencies: Dependencies,
  itemId: string,
  steps: Step<Dependencies>[],
): Promise<boolean> {
  const { database, logger } = dependencies;
  let item = await findPipelineItem(database, itemId);
  const initialEditCount = item?.editCount;
  let hasSucceeded = true;

  for (const step of steps) {
    if (!item) break;
    try {
      await pTimeout(step.run(dependencies, item), {
        milliseconds: step.timeoutMs,
      });
    } catch (error) {
      if (error instanceof LargeContentError) throw error;
      logger.warn(
        { err: error, itemId, step: step.name },
        'Pipeline step failed',
      );
      hasSucceeded = false;
    }
    item = await findPipelineItem(database, itemId);
  }

  // A result from the earlier text may have overwritten that of the edit's own refresh.
  if (item && item.editCount !== initialEditCount)
    await enqueueItemRefresh(database, itemId);
  return hasSucceeded;
}

/** Like `runSteps`, but throws after a failed step, so that the job is retried. */
export async function runRequiredSteps<Dependencies extends StepDependencies>(
  dependencies: Dependencies,
  itemId: string,
  steps: Step<Dependencies>[],
): Promise<void> {
  if (!(await runSteps(dependencies, itemId, steps)))
    throw new Error(`A pipeline step failed for item ${itemId}.`);
}
