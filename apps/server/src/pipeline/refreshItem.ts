import { runRequiredSteps } from './runSteps';
import {
  embedStep,
  suggestStep,
  summarizeStep,
  tagStep,
  type PipelineDependencies,
} from './steps';

/** Updates what derives from an edited item's text. Its category and status stay. */
export async function refreshItem(
  dependencies: PipelineDependencies,
  itemId: string,
): Promise<void> {
  await runRequiredSteps(dependencies, itemId, [
    tagStep,
    embedStep,
    summarizeStep,
    suggestStep,
  ]);
}
