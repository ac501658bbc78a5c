import { runSteps } from './runSteps';
import {
  embedStep,
  summarizeStep,
  thumbnailStep,
  type PipelineDependencies,
} from './steps';

/** Rebuilds what an export does not hold. The item's text, tags, category and status stay. */
export async function completeRestoredItem(
  dependencies: PipelineDependencies,
  itemId: string,
): Promise<void> {
  const hasSucceeded = await runSteps(dependencies, itemId, [
    embedStep,
    summarizeStep,
  ]);
  // The page may be gone by now, which another attempt would not change.
  await runSteps(dependencies, itemId, [thumbnailStep]);
  if (!hasSucceeded)
    throw new Error(`A step failed for restored item ${itemId}.`);
}
