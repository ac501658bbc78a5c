import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';
import { tokenizeText } from './analysis/tokenizeText';

/**
 * All of the caller's Spaces, whatever the filters, so that no score depends on
 * a filter. No lookup reads words or counts from any other Space.
 */
export interface SearchScope {
  database: Queryable;
  spaceIds: string[];
  /** `terms` are those of the category's name. */
  categories: { id: string; terms: string[] }[];
}

export async function loadSearchScope(
  database: Queryable,
  userId: string,
): Promise<SearchScope> {
  const spaces = await database.queryRows<{
    id: string;
    categoryNamesById: Record<string, string> | null;
  }>(sql`
    SELECT space_id AS id, (
      SELECT json_object_agg(id, name) FROM categories WHERE space_id = space_members.space_id
    ) AS category_names_by_id
    FROM space_members WHERE user_id = ${userId}`);
  return {
    database,
    spaceIds: spaces.map(space => space.id),
    categories: spaces
      .flatMap(space => Object.entries(space.categoryNamesById ?? {}))
      .map(([id, name]) => ({
        id,
        terms: tokenizeText(name).map(token => token.term),
      })),
  };
}
