import type { RoutingRule } from '@tuckaway/contract';
import { listCategories } from '../categories/queries';
import { requireCategory } from '../categories/requireCategory';
import type { Transaction } from '../db/database';
import { enqueueJob } from '../jobs/job';
import { suggestSubcategoryJob } from '../suggestions/jobs';
import {
  deleteConflictingRules,
  deleteEarlierMoves,
  insertMove,
  setUserCategory,
  type Move,
} from './moveQueries';
import { listRoutingRules } from './queries';

/** Only an item's latest move counts, so a corrected mistake teaches nothing. */
async function learnFromMove(
  transaction: Transaction,
  move: Move,
): Promise<RoutingRule | undefined> {
  await deleteEarlierMoves(transaction, move);
  const activatedTags = await insertMove(transaction, move);
  if (activatedTags.length === 0) return undefined;

  await deleteConflictingRules(transaction, move, activatedTags);
  const rules = await listRoutingRules(transaction, move.userId);
  const rule = rules.find(
    ({ source, toCategoryId }) =>
      source === move.item.source && toCategoryId === move.categoryId,
  );
  return rule && { ...rule, tags: activatedTags };
}

/**
 * Returns the rule that the move made active, if any. The caller has locked the
 * Space and the item, and has checked the right to edit.
 */
export async function moveItem(
  transaction: Transaction,
  move: Move,
): Promise<RoutingRule | undefined> {
  const { item, categoryId } = move;
  requireCategory(await listCategories(transaction, item.spaceId), categoryId);
  await setUserCategory(transaction, move);
  if (categoryId === item.categoryId) return undefined;

  await enqueueJob(transaction, suggestSubcategoryJob, { itemId: item.id });
  return learnFromMove(transaction, move);
}
