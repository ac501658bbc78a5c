import sql, { empty, type Sql } from 'sql-template-tag';
import type { SearchFilters } from '../filters';

export function selectLikedItemIds(userId: string): Sql {
  return sql`SELECT item_id AS id FROM item_likes WHERE user_id = ${userId}`;
}

/** A condition on `items` that includes the sub-categories of `categoryIds`. */
export function matchCategories(
  spaceIds: string[],
  categoryIds: string[],
): Sql {
  return sql`category_id = ANY (ARRAY(
    SELECT id FROM categories
    WHERE space_id = ANY (${spaceIds}) AND ARRAY[id, parent_id] && ${categoryIds}
  ))`;
}

/** The filters without a facet, as a condition on `items`. */
export function matchItemFilters({
  spaceIds,
  categoryId,
  from,
  to,
}: SearchFilters): Sql {
  return sql`
    space_id = ANY (${spaceIds})
    ${categoryId ? sql`AND ${matchCategories(spaceIds, [categoryId])}` : empty}
    ${from ? sql`AND saved_at >= ${from}` : empty}
    ${to ? sql`AND saved_at < ${to}` : empty}`;
}

export function selectFilteredItemIds(filters: SearchFilters): Sql {
  return sql`SELECT id FROM items WHERE ${matchItemFilters(filters)}`;
}
