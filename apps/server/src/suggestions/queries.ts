import { MAX_PAGE_SIZE, type SubcategorySuggestion } from '@tuckaway/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../db/database';

const MIN_ITEM_COUNT = 5;

type SuggestionState = 'open' | 'accepted' | 'dismissed';

export interface SuggestionRecord {
  id: string;
  spaceId: string;
  categoryId: string;
  tag: string;
  proposedName: string;
  state: SuggestionState;
}

const SELECT_SUGGESTIONS = sql`
  SELECT id, space_id, category_id, tag, proposed_name, state FROM subcategory_suggestions`;

export function findSuggestion(
  queryable: Queryable,
  suggestionId: string,
): Promise<SuggestionRecord | undefined> {
  return queryable.queryFirstRow(
    sql`${SELECT_SUGGESTIONS} WHERE id = ${suggestionId}`,
  );
}

export function listClosedSuggestions(
  queryable: Queryable,
  categoryId: string,
): Promise<SuggestionRecord[]> {
  return queryable.queryRows(
    sql`${SELECT_SUGGESTIONS} WHERE category_id = ${categoryId} AND state <> 'open'`,
  );
}

const SUGGESTED_ITEMS = sql`
  items WHERE items.category_id = suggestions.category_id AND tags @> ARRAY[suggestions.tag]`;

/** Ignores a suggestion that is obsolete: too few of its items remain, or its name is taken. */
function selectOpenSuggestion(categoryId: string): Sql {
  return sql`
    ${SELECT_SUGGESTIONS} AS suggestions
    WHERE category_id = ${categoryId} AND state = 'open'
      AND EXISTS (SELECT FROM ${SUGGESTED_ITEMS} OFFSET ${MIN_ITEM_COUNT - 1})
      AND NOT EXISTS (
        SELECT FROM categories
        WHERE space_id = suggestions.space_id AND lower(name) = lower(proposed_name)
      )`;
}

/** Unlike `findOpenSuggestion`, it does not read every item of the suggestion. */
export async function hasOpenSuggestion(
  queryable: Queryable,
  categoryId: string,
): Promise<boolean> {
  const rowCount = await queryable.execute(selectOpenSuggestion(categoryId));
  return rowCount > 0;
}

export function findOpenSuggestion(
  queryable: Queryable,
  categoryId: string,
): Promise<SubcategorySuggestion | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT id, category_id, proposed_name, state, item_count, item_ids[:${MAX_PAGE_SIZE}]
    FROM (${selectOpenSuggestion(categoryId)}) AS suggestions
    CROSS JOIN LATERAL (
      SELECT count(*) AS item_count, array_agg(id ORDER BY saved_at DESC) AS item_ids
      FROM ${SUGGESTED_ITEMS}
    ) AS tagged_items`);
}

export interface CategorizedItem {
  spaceId: string;
  categoryId: string;
  tags: string[];
}

export function findCategorizedItem(
  queryable: Queryable,
  itemId: string,
): Promise<CategorizedItem | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT space_id, category_id, tags FROM items WHERE id = ${itemId} AND category_id IS NOT NULL`);
}

/** Returns those of `tags`, in order, that enough of the category's items saved after `since` have. */
export async function listSharedTags(
  queryable: Queryable,
  {
    categoryId,
    tags,
    since,
  }: { categoryId: string; tags: string[]; since: Date },
): Promise<string[]> {
  const rows = await queryable.queryRows<{ tag: string }>(sql`
    SELECT tag FROM unnest(${tags}::text[]) WITH ORDINALITY AS candidates (tag, position)
    WHERE EXISTS (
      SELECT FROM items
      WHERE category_id = ${categoryId} AND tags @> ARRAY[tag] AND saved_at >= ${since}
      OFFSET ${MIN_ITEM_COUNT - 1}
    )
    ORDER BY position`);
  return rows.map(({ tag }) => tag);
}

export type NewSuggestion = Omit<SuggestionRecord, 'id' | 'state'>;

/** Replaces the category's obsolete open suggestion, if it has one. */
export async function replaceOpenSuggestion(
  queryable: Queryable,
  { spaceId, categoryId, tag, proposedName }: NewSuggestion,
): Promise<void> {
  await queryable.execute(sql`
    DELETE FROM subcategory_suggestions WHERE category_id = ${categoryId} AND state = 'open'`);
  await queryable.execute(sql`
    INSERT INTO subcategory_suggestions (space_id, category_id, tag, proposed_name)
    VALUES (${spaceId}, ${categoryId}, ${tag}, ${proposedName})`);
}

/** Returns false if the suggestion is no longer open. */
export async function closeSuggestionRow(
  queryable: Queryable,
  suggestionId: string,
  state: SuggestionState,
): Promise<boolean> {
  const rowCount = await queryable.execute(sql`
    UPDATE subcategory_suggestions SET state = ${state} WHERE id = ${suggestionId} AND state = 'open'`);
  return rowCount > 0;
}

export function moveSuggestedItems(
  queryable: Queryable,
  { categoryId, tag }: SuggestionRecord,
  subcategoryId: string,
): Promise<number> {
  return queryable.execute(sql`
    UPDATE items SET category_id = ${subcategoryId}, categorized_by = 'user'
    WHERE category_id = ${categoryId} AND tags @> ${[tag]}`);
}
