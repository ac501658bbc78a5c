import { enqueueReplyEdit } from '../agent/replies/enqueueReplyEdit';
import { lockSpaceCategories } from '../categories/queries';
import type { Transaction } from '../db/database';
import { assignCategory } from './classification/queries';
import { findPipelineItem, setItemStatus, type PipelineItem } from './queries';
import { runSteps } from './runSteps';
import {
  categorizeStep,
  embedNewItemStep,
  extractStep,
  suggestStep,
  summarizeStep,
  tagStep,
  type PipelineDependencies,
  type PipelineStep,
} from './steps';

const MAX_FULL_ATTEMPTS = 3;

/**
 * A step that throws causes no further attempt; only a lost worker or database
 * does. The item may be the cause, so later attempts do less and finally nothing.
 */
function selectSteps(attempt: number): PipelineStep[] {
  const sortingSteps = [tagStep, embedNewItemStep, categorizeStep];
  if (attempt <= MAX_FULL_ATTEMPTS)
    return [extractStep, ...sortingSteps, summarizeStep, suggestStep];
  return attempt === MAX_FULL_ATTEMPTS + 1 ? sortingSteps : [];
}

async function finishItem(
  transaction: Transaction,
  item: PipelineItem,
  status: 'ready' | 'failed',
): Promise<void> {
  await lockSpaceCategories(transaction, item.spaceId);
  const finishedItem = await setItemStatus(transaction, item.id, status);
  if (!finishedItem) return;
  if (!finishedItem.categoryId)
    await assignCategory(transaction, item, { categorizedBy: 'classifier' });
  await enqueueReplyEdit(transaction, item);
}

/** Takes an item from `processing` to `ready` or `failed`. */
export async function processItem(
  dependencies: PipelineDependencies,
  { itemId, attempt }: { itemId: string; attempt: number },
): Promise<void> {
  const { database } = dependencies;
  const item = await findPipelineItem(database, itemId);
  if (item?.status !== 'processing') return;

  const hasSucceeded = await runSteps(
    dependencies,
    itemId,
    selectSteps(attempt),
  );
  const status =
    hasSucceeded && attempt <= MAX_FULL_ATTEMPTS ? 'ready' : 'failed';
  await database.runTransaction(transaction =>
    finishItem(transaction, item, status),
  );
}
