import type { ItemSummary } from '@tuckaway/contract';
import { listCategories } from '../../categories/queries';
import type { Queryable } from '../../db/database';

// Every category of the free plan: 12, with 3 sub-categories each.
const MAX_MOVE_TARGET_COUNT = 48;

export interface MoveTarget {
  categoryId: string;
  label: string;
}

/** What an edited "Saved" reply shows. */
export interface ItemCard extends Pick<
  ItemSummary,
  'id' | 'title' | 'categoryName' | 'status' | 'liked'
> {
  /** Set while the user chooses a category. */
  moveTargets?: MoveTarget[];
}

export function buildItemCard({
  id,
  title,
  categoryName,
  status,
  liked,
}: ItemSummary): ItemCard {
  return { id, title, categoryName, status, liked };
}

/** Lists the other categories of the item's Space, top-level ones first. */
export async function listMoveTargets(
  queryable: Queryable,
  item: ItemSummary,
): Promise<MoveTarget[]> {
  const categories = await listCategories(queryable, item.spaceId);
  return categories
    .filter(({ id }) => id !== item.categoryId)
    .toSorted(
      (a, b) => Number(a.parentId !== null) - Number(b.parentId !== null),
    )
    .slice(0, MAX_MOVE_TARGET_COUNT)
    .map(({ id, parentId, name }) => {
      const parent = categories.find(category => category.id === parentId);
      return {
        categoryId: id,
        label: parent ? `${parent.name} › ${name}` : name,
      };
    });
}
