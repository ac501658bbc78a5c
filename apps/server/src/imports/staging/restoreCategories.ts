import type { Category } from '@tuckaway/contract';
import { getSpaceLimits, selectChildren } from '../../categories/categoryRules';
import { deleteCategoryRow, listCategories } from '../../categories/queries';
import type { Transaction } from '../../db/database';
import type {
  ExportedCategory,
  ExportedSpace,
} from '../../exports/exportFormat';
import { canManageCategories, requireLockedSpace } from '../../spaces/access';
import type { CategoryTarget } from '../importEntry';
import { normalizeTags } from '../parsing/entryFields';
import { describeSiblings, insertRestoredCategory } from './queries';

type CategoryTargets = Record<string, CategoryTarget>;

/** An editor can use a Space's categories, but create none. */
const EDITOR_LIMITS = { categoriesPerSpace: 0, subcategoriesPerCategory: 0 };

/** The exporter had deleted or renamed these, and they would use up the plan's limit. */
async function deleteUnusedStartingCategories(
  transaction: Transaction,
  spaceId: string,
  exportedCategories: ExportedCategory[],
): Promise<void> {
  const categories = await listCategories(transaction, spaceId);
  const isUnused = ({ id, createdBy, isFallback, itemCount }: Category) =>
    createdBy === 'system' &&
    !isFallback &&
    itemCount === 0 &&
    selectChildren(categories, id).length === 0;
  const isExported = ({ name, icon }: Category) =>
    exportedCategories.some(
      exported =>
        !exported.parentId && exported.name === name && exported.icon === icon,
    );

  for (const category of categories) {
    if (isUnused(category) && !isExported(category))
      await deleteCategoryRow(transaction, category.id);
  }
}

/** Returns nothing if the category is missing and `limit` leaves no room for it. */
async function findOrCreateCategory(
  transaction: Transaction,
  category: ExportedCategory,
  {
    limit,
    ...parent
  }: { spaceId: string; parentId: string | null; limit: number },
): Promise<string | undefined> {
  const { siblingCount, matchingId } = await describeSiblings(
    transaction,
    parent,
    category.name,
  );
  if (matchingId) return matchingId;
  if (siblingCount >= limit) return undefined;
  const { id } = await insertRestoredCategory(transaction, parent, category);
  return id;
}

async function restoreCategoryTree(
  transaction: Transaction,
  categories: ExportedCategory[],
  { spaceId, limits }: { spaceId: string; limits: typeof EDITOR_LIMITS },
): Promise<CategoryTargets> {
  const targets: CategoryTargets = {};
  for (const parent of categories.filter(category => !category.parentId)) {
    const parentId = await findOrCreateCategory(transaction, parent, {
      spaceId,
      parentId: null,
      limit: limits.categoriesPerSpace,
    });
    const parentTags = parentId ? [] : normalizeTags([parent.name]);
    targets[parent.id] = { categoryId: parentId, tags: parentTags };

    for (const child of categories.filter(
      category => category.parentId === parent.id,
    )) {
      const childId =
        parentId &&
        (await findOrCreateCategory(transaction, child, {
          spaceId,
          parentId,
          limit: limits.subcategoriesPerCategory,
        }));
      targets[child.id] = childId
        ? { categoryId: childId, tags: [] }
        : {
            categoryId: parentId,
            tags: normalizeTags([...parentTags, child.name]),
          };
    }
  }
  return targets;
}

/** Matches the exported categories by name and creates the others, as far as the plan allows. */
export async function restoreCategories(
  transaction: Transaction,
  {
    userId,
    spaces,
    spaceIds,
    now,
  }: {
    userId: string;
    spaces: ExportedSpace[];
    spaceIds: Record<string, string>;
    now: Date;
  },
): Promise<CategoryTargets> {
  const targets: CategoryTargets = {};
  for (const { id, categories } of spaces) {
    const spaceId = spaceIds[id];
    if (!spaceId) continue;

    const canManage = canManageCategories(
      await requireLockedSpace(transaction, userId, spaceId),
    );
    if (canManage)
      await deleteUnusedStartingCategories(transaction, spaceId, categories);
    const limits = canManage
      ? await getSpaceLimits(transaction, spaceId, now)
      : EDITOR_LIMITS;
    Object.assign(
      targets,
      await restoreCategoryTree(transaction, categories, { spaceId, limits }),
    );
  }
  return targets;
}
