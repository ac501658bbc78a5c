import type { Transaction } from '../db/database';
import { assertIsNotFallback } from './categoryRules';
import { deleteCategoryRow, reassignCategoryItems } from './queries';
import { requireManagedCategory, type CategoryKey } from './requireCategory';

/** Keeps the items. Foreign keys remove the sub-categories, rules and suggestions. */
export async function deleteCategory(
  transaction: Transaction,
  key: CategoryKey,
): Promise<void> {
  const { category } = await requireManagedCategory(transaction, key);
  assertIsNotFallback(category);
  await reassignCategoryItems(transaction, category);
  await deleteCategoryRow(transaction, category.id);
}
