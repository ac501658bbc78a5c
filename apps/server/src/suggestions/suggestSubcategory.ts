import {
  MAX_CATEGORY_NAME_LENGTH,
  truncateText,
  type Category,
  type SubcategorySuggestion,
} from '@tuckaway/contract';
import { getSpaceLimits, selectChildren } from '../categories/categoryRules';
import { listCategories, lockSpaceCategories } from '../categories/queries';
import {
  requireCategorySpaceId,
  type CategoryKey,
} from '../categories/requireCategory';
import type { Queryable, Transaction } from '../db/database';
import { getPhraseKey } from '../nlp/getPhraseKey';
import { canManageCategories, requireSpace } from '../spaces/access';
import { addDuration } from '../time/addDuration';
import {
  findCategorizedItem,
  findOpenSuggestion,
  listClosedSuggestions,
  listSharedTags,
  replaceOpenSuggestion,
  type CategorizedItem,
} from './queries';

const WINDOW_DAYS = 30;

async function canAddSubcategory(
  queryable: Queryable,
  {
    categories,
    categoryId,
    now,
  }: { categories: Category[]; categoryId: string; now: Date },
): Promise<boolean> {
  const parent = selectChildren(categories, null).find(
    ({ id }) => id === categoryId,
  );
  if (!parent) return false;
  const limits = await getSpaceLimits(queryable, parent.spaceId, now);
  return (
    selectChildren(categories, categoryId).length <
    limits.subcategoriesPerCategory
  );
}

/** Returns the item's tags that name no category and no earlier suggestion. */
async function listUnusedTags(
  queryable: Queryable,
  { categoryId, tags }: CategorizedItem,
  categories: Category[],
): Promise<string[]> {
  const closedSuggestions = await listClosedSuggestions(queryable, categoryId);
  const usedKeys = new Set([
    ...categories.map(({ name }) => getPhraseKey(name)),
    ...closedSuggestions.map(({ tag }) => getPhraseKey(tag)),
  ]);
  return tags.filter(tag => !usedKeys.has(getPhraseKey(tag)));
}

/** Opens a suggestion in the item's category if enough recent items there share one of its tags. */
export async function suggestSubcategory(
  transaction: Transaction,
  itemId: string,
  now: Date,
): Promise<void> {
  const item = await findCategorizedItem(transaction, itemId);
  if (!item) return;
  const { spaceId, categoryId } = item;

  await lockSpaceCategories(transaction, spaceId);
  if (await findOpenSuggestion(transaction, categoryId)) return;
  const categories = await listCategories(transaction, spaceId);
  if (!(await canAddSubcategory(transaction, { categories, categoryId, now })))
    return;

  const [tag] = await listSharedTags(transaction, {
    categoryId,
    tags: await listUnusedTags(transaction, item, categories),
    since: addDuration(now, { days: -WINDOW_DAYS }),
  });
  if (!tag) return;
  const proposedName = truncateText(
    tag.charAt(0).toUpperCase() + tag.slice(1),
    MAX_CATEGORY_NAME_LENGTH,
  );
  await replaceOpenSuggestion(transaction, {
    spaceId,
    categoryId,
    tag,
    proposedName,
  });
}

/** Returns the category's open suggestion if `userId` could accept it now. */
export async function findOfferedSuggestion(
  queryable: Queryable,
  { userId, categoryId }: CategoryKey,
  now: Date,
): Promise<SubcategorySuggestion | undefined> {
  const spaceId = await requireCategorySpaceId(queryable, categoryId);
  const space = await requireSpace(queryable, userId, spaceId);
  const categories = await listCategories(queryable, spaceId);
  const canAccept =
    canManageCategories(space) &&
    (await canAddSubcategory(queryable, { categories, categoryId, now }));
  return canAccept ? findOpenSuggestion(queryable, categoryId) : undefined;
}
