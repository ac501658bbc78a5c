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
import type { Database, Queryable } from '../db/database';
import { getPhraseKey } from '../nlp/getPhraseKey';
import { canManageCategories, requireSpace } from '../spaces/access';
import { addDuration } from '../time/addDuration';
import {
  findCategorizedItem,
  findOpenSuggestion,
  hasOpenSuggestion,
  listClosedSuggestions,
  listSharedTags,
  replaceOpenSuggestion,
  type CategorizedItem,
  type NewSuggestion,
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

async function findDueSuggestion(
  queryable: Queryable,
  item: CategorizedItem,
  now: Date,
): Promise<NewSuggestion | undefined> {
  const { spaceId, categoryId } = item;
  if (await hasOpenSuggestion(queryable, categoryId)) return undefined;
  const categories = await listCategories(queryable, spaceId);
  if (!(await canAddSubcategory(queryable, { categories, categoryId, now })))
    return undefined;

  const [tag] = await listSharedTags(queryable, {
    categoryId,
    tags: await listUnusedTags(queryable, item, categories),
    since: addDuration(now, { days: -WINDOW_DAYS }),
  });
  if (!tag) return undefined;
  const proposedName = truncateText(
    tag.charAt(0).toUpperCase() + tag.slice(1),
    MAX_CATEGORY_NAME_LENGTH,
  );
  return { spaceId, categoryId, tag, proposedName };
}

/** Opens a suggestion in the item's category if enough recent items there share one of its tags. */
export async function suggestSubcategory(
  database: Database,
  itemId: string,
  now: Date,
): Promise<void> {
  const item = await findCategorizedItem(database, itemId);
  // Few items raise a suggestion, so the others skip the lock, which delays saves.
  if (!item || !(await findDueSuggestion(database, item, now))) return;

  await database.runTransaction(async transaction => {
    await lockSpaceCategories(transaction, item.spaceId);
    const suggestion = await findDueSuggestion(transaction, item, now);
    if (suggestion) await replaceOpenSuggestion(transaction, suggestion);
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
