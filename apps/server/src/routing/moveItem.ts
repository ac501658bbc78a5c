import type { Category, RoutingRule } from '@tuckaway/contract';
import { listCategories } from '../categories/queries';
import { requireCategory } from '../categories/requireCategory';
import type { Transaction } from '../db/database';
import { enqueueJob } from '../jobs/job';
import { suggestSubcategoryJob } from '../suggestions/jobs';
import { findBroadTags } from './findBroadTags';
import {
  deleteEarlierMoves,
  deleteRules,
  getRuleGroup,
  insertMove,
  setUserCategory,
  type Move,
} from './moveQueries';

/** Only an item's latest move counts, so a corrected mistake teaches nothing. */
async function learnFromMove(
  transaction: Transaction,
  move: Move,
  categories: Category[],
): Promise<RoutingRule | undefined> {
  await deleteEarlierMoves(transaction, move);
  const activeRules = await insertMove(transaction, move);
  const broadTags = findBroadTags(
    activeRules.map(({ tag }) => tag),
    { categories, targetId: move.categoryId },
  );
  const newTags = activeRules
    .filter(({ wasActive }) => !wasActive)
    .map(({ tag }) => tag);
  await deleteRules(
    transaction,
    move,
    newTags.filter(tag => broadTags.includes(tag)),
  );

  const activatedTags = newTags.filter(tag => !broadTags.includes(tag));
  if (activatedTags.length === 0) return undefined;
  return getRuleGroup(transaction, move, activatedTags);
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
  const categories = await listCategories(transaction, item.spaceId);
  requireCategory(categories, categoryId);
  await setUserCategory(transaction, move);
  if (categoryId === item.categoryId) return undefined;

  await enqueueJob(transaction, suggestSubcategoryJob, { itemId: item.id });
  return learnFromMove(transaction, move, categories);
}
