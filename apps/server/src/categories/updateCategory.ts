import type { Category, UpdateCategoryRequest } from '@tuckaway/contract';
import type { Transaction } from '../db/database';
import {
  assertIsNotFallback,
  assertNameIsUnique,
  selectChildren,
} from './categoryRules';
import { updateCategoryRow } from './queries';
import { requireManagedCategory, type CategoryKey } from './requireCategory';

export async function updateCategory(
  transaction: Transaction,
  key: CategoryKey,
  changes: UpdateCategoryRequest,
): Promise<Category> {
  const { category, categories } = await requireManagedCategory(
    transaction,
    key,
  );
  const { name = category.name, icon = category.icon } = changes;

  if (name !== category.name) {
    const siblings = selectChildren(categories, category.parentId).filter(
      ({ id }) => id !== category.id,
    );
    assertIsNotFallback(category);
    assertNameIsUnique(siblings, name);
  }
  await updateCategoryRow(transaction, category.id, { name, icon });
  return { ...category, name, icon };
}
