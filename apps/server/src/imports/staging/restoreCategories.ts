import { getSpaceLimits } from '../../categories/categoryRules';
import type { Transaction } from '../../db/database';
import type {
  ExportedCategory,
  ExportedSpace,
} from '../../exports/exportFormat';
import { canManageCategories, requireLockedSpace } from '../../spaces/access';
import type { CategoryTarget } from '../importEntry';
import { normalizeTags } from '../parsing/entryFields';
import { deleteReplacedCategories } from './deleteReplacedCategories';
import { describeSiblings, insertRestoredCategory } from './queries';

type CategoryTargets = Record<string, CategoryTarget>;

/** An editor can use a Space's categories, but create none. */
const EDITOR_LIMITS = { categoriesPerSpace: 0, subcategoriesPerCategory: 0 };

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
    const limits = canManage
      ? await getSpaceLimits(transaction, spaceId, now)
      : EDITOR_LIMITS;
    if (canManage) {
      await deleteReplacedCategories(transaction, categories, {
        spaceId,
        limit: limits.categoriesPerSpace,
      });
    }
    Object.assign(
      targets,
      await restoreCategoryTree(transaction, categories, { spaceId, limits }),
    );
  }
  return targets;
}
