import type { Category } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { StoredPlan } from '../account/user';
import type { Queryable, Transaction } from '../db/database';

export function listCategories(
  queryable: Queryable,
  spaceId: string,
): Promise<Category[]> {
  return queryable.queryRows(sql`
    SELECT id, space_id, parent_id, name, icon, created_by,
      system_key IS NOT DISTINCT FROM 'other' AS is_fallback,
      CASE
        WHEN parent_id IS NULL THEN sum(item_count) OVER (PARTITION BY coalesce(parent_id, id))
        ELSE item_count
      END AS item_count
    FROM categories
    WHERE space_id = ${spaceId}
    ORDER BY is_fallback, sequence_number`);
}

export function findCategorySpace(
  queryable: Queryable,
  categoryId: string,
): Promise<{ spaceId: string } | undefined> {
  return queryable.queryFirstRow(
    sql`SELECT space_id FROM categories WHERE id = ${categoryId}`,
  );
}

/**
 * Every change to a Space's categories, or to the category of one of its items,
 * holds the Space's lock. A request takes it through `requireLockedSpace`.
 */
export async function lockSpaceCategories(
  transaction: Transaction,
  spaceId: string,
): Promise<void> {
  await transaction.execute(
    sql`SELECT FROM spaces WHERE id = ${spaceId} FOR NO KEY UPDATE`,
  );
}

export function getOwnerPlan(
  queryable: Queryable,
  spaceId: string,
): Promise<StoredPlan> {
  return queryable.queryOneRow(sql`
    SELECT plan, pro_expires_at FROM spaces JOIN users ON users.id = spaces.owner_id
    WHERE spaces.id = ${spaceId}`);
}

export type NewCategory = Pick<
  Category,
  'spaceId' | 'parentId' | 'name' | 'icon' | 'createdBy'
>;

export function insertCategory(
  queryable: Queryable,
  { spaceId, parentId, name, icon, createdBy }: NewCategory,
): Promise<Category> {
  return queryable.queryOneRow(sql`
    INSERT INTO categories (space_id, parent_id, name, icon, created_by)
    VALUES (${spaceId}, ${parentId}, ${name}, ${icon}, ${createdBy})
    RETURNING id, space_id, parent_id, name, icon, created_by, false AS is_fallback, item_count`);
}

export async function updateCategoryRow(
  queryable: Queryable,
  categoryId: string,
  { name, icon }: Pick<Category, 'name' | 'icon'>,
): Promise<void> {
  await queryable.execute(sql`
    UPDATE categories SET name = ${name}, icon = ${icon} WHERE id = ${categoryId}`);
}

/** Moves the items of a category and of its sub-categories to its parent, or else to Other. */
export async function reassignCategoryItems(
  queryable: Queryable,
  { id, spaceId, parentId }: Category,
): Promise<void> {
  await queryable.execute(sql`
    UPDATE items SET
      category_id = coalesce(
        ${parentId},
        (SELECT id FROM categories WHERE space_id = ${spaceId} AND system_key = 'other')
      )
    WHERE category_id IN (
      SELECT id FROM categories WHERE space_id = ${spaceId} AND ${id} IN (id, parent_id)
    )`);
}

export async function deleteCategoryRow(
  queryable: Queryable,
  categoryId: string,
): Promise<void> {
  await queryable.execute(sql`DELETE FROM categories WHERE id = ${categoryId}`);
}
