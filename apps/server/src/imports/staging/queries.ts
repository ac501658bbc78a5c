import type { Category, Import } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { StartingCategoryKey } from '../../categories/startingCategories';
import type { Queryable } from '../../db/database';
import type { ExportedCategory } from '../../exports/exportFormat';
import type { StoredFile } from '../../files/fileStore';
import type { CategoryTarget } from '../importEntry';
import { IMPORT_COLUMNS } from '../queries';
import { SELECT_SAME_NOTE } from '../selectSameNote';

export function insertImport(
  queryable: Queryable,
  {
    userId,
    upload,
    fileName,
    now,
  }: { userId: string; upload: StoredFile; fileName: string; now: Date },
): Promise<{ id: string }> {
  return queryable.queryOneRow(sql`
    INSERT INTO imports (user_id, file_name, file_ref, file_size, created_at)
    VALUES (${userId}, ${fileName}, ${upload.ref}, ${upload.size}, ${now})
    RETURNING id`);
}

export function updateStagedImport(
  queryable: Queryable,
  importId: string,
  {
    totalCount,
    categoryTargets,
  }: { totalCount: number; categoryTargets: Record<string, CategoryTarget> },
): Promise<Import> {
  return queryable.queryOneRow(sql`
    UPDATE imports SET total_count = ${totalCount}, category_targets = ${JSON.stringify(categoryTargets)}
    WHERE id = ${importId}
    RETURNING ${IMPORT_COLUMNS}`);
}

export interface EntryTargets {
  importId: string;
  /** Maps the Space ids of an export to this account's. Any other entry goes to Personal. */
  spaceIds: Record<string, string>;
  personalSpaceId: string;
}

/** Returns the number of entries in `chunk`, a JSON array. */
export function insertEntries(
  queryable: Queryable,
  chunk: string,
  { importId, spaceIds, personalSpaceId }: EntryTargets,
): Promise<number> {
  return queryable.execute(sql`
    INSERT INTO import_entries (import_id, space_id, byte_count, entry)
    SELECT
      ${importId},
      coalesce((${JSON.stringify(spaceIds)}::jsonb ->> (entry #>> '{item,restored,spaceId}'))::uuid, ${personalSpaceId}),
      pg_column_size(entry) + coalesce((entry #>> '{item,file,size}')::bigint, 0),
      entry
    FROM jsonb_array_elements(${chunk}::jsonb) AS entry`);
}

export async function insertImportFiles(
  queryable: Queryable,
  importId: string,
  chunk: string,
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO import_files (import_id, path, zip_entry)
    SELECT ${importId}, zip_entry ->> 'path', zip_entry
    FROM jsonb_array_elements(${chunk}::jsonb) AS zip_entry
    ON CONFLICT DO NOTHING`);
}

/**
 * Counts the items that the user's staged entries will create: those that only
 * `importId` has, and those that another import has.
 */
export function countNewEntries(
  queryable: Queryable,
  userId: string,
  importId: string,
): Promise<{ requiredCount: number; reservedCount: number }> {
  const selectItem = sql`SELECT FROM items WHERE items.space_id = import_entries.space_id`;
  return queryable.queryOneRow(sql`
    SELECT
      count(*) FILTER (WHERE NOT is_reserved) AS required_count,
      count(*) FILTER (WHERE is_reserved) AS reserved_count
    FROM (
      SELECT bool_or(import_id <> ${importId}) AS is_reserved
      FROM import_entries
      WHERE import_id IN (SELECT id FROM imports WHERE user_id = ${userId} AND state = 'running')
        AND entry ? 'item'
        AND NOT EXISTS (
          ${selectItem} AND url_hash = entry ->> 'contentHash'
          UNION ALL ${selectItem} AND resolved_url_hash = entry ->> 'contentHash'
          UNION ALL ${selectItem} AND file_hash = entry ->> 'contentHash'
          UNION ALL ${SELECT_SAME_NOTE}
        )
      GROUP BY space_id, coalesce(entry ->> 'contentHash', sequence_number::text)
    ) AS new_items`);
}

interface StartingCategory extends Pick<Category, 'id' | 'name' | 'icon'> {
  systemKey: StartingCategoryKey;
}

/** Returns those without items and sub-categories, except for Other. */
export function listEmptyStartingCategories(
  queryable: Queryable,
  spaceId: string,
): Promise<StartingCategory[]> {
  return queryable.queryRows(sql`
    SELECT id, name, icon, system_key FROM categories
    WHERE space_id = ${spaceId} AND system_key <> 'other'
      AND NOT EXISTS (SELECT FROM items WHERE category_id = categories.id)
      AND NOT EXISTS (SELECT FROM categories AS child WHERE child.space_id = ${spaceId} AND child.parent_id = categories.id)
    ORDER BY sequence_number`);
}

/** Keeps `systemKey` unless another category of the Space has it. */
export function insertRestoredCategory(
  queryable: Queryable,
  { spaceId, parentId }: { spaceId: string; parentId: string | null },
  { name, icon, createdBy, systemKey }: ExportedCategory,
): Promise<{ id: string }> {
  return queryable.queryOneRow(sql`
    INSERT INTO categories (space_id, parent_id, name, icon, created_by, system_key)
    VALUES (
      ${spaceId}, ${parentId}, ${name}, ${icon}, ${createdBy},
      (SELECT ${systemKey}::text EXCEPT SELECT system_key FROM categories WHERE space_id = ${spaceId})
    )
    RETURNING id`);
}

/** Returns the number of children of `parentId`, and the id of the one called `name`. */
export function describeSiblings(
  queryable: Queryable,
  { spaceId, parentId }: { spaceId: string; parentId: string | null },
  name: string,
): Promise<{ siblingCount: number; matchingId: string | null }> {
  return queryable.queryOneRow(sql`
    SELECT count(*) AS sibling_count, min(id::text) FILTER (WHERE lower(name) = lower(${name})) AS matching_id
    FROM categories
    WHERE space_id = ${spaceId} AND parent_id IS NOT DISTINCT FROM ${parentId}`);
}
