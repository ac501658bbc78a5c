import type { ItemSummary } from '@tuckaway/contract';
import sql from 'sql-template-tag';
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
export function listMoveTargets(
  queryable: Queryable,
  { spaceId, categoryId }: ItemSummary,
): Promise<MoveTarget[]> {
  return queryable.queryRows(sql`
    SELECT category.id AS category_id, concat_ws(' › ', parent.name, category.name) AS label
    FROM categories AS category
    LEFT JOIN categories AS parent ON parent.id = category.parent_id
    WHERE category.space_id = ${spaceId} AND category.id IS DISTINCT FROM ${categoryId}
    ORDER BY parent.sequence_number NULLS FIRST, category.sequence_number
    LIMIT ${MAX_MOVE_TARGET_COUNT}`);
}
