import { selectChildren } from '../../categories/categoryRules';
import { deleteCategoryRow, listCategories } from '../../categories/queries';
import { hasStartingName } from '../../categories/startingCategories';
import type { Transaction } from '../../db/database';
import type { ExportedCategory } from '../../exports/exportFormat';
import { listEmptyStartingCategories } from './queries';

/**
 * Deletes the unused starting categories that the export lacks: all of them in
 * a Space without items, else only as many as the exported ones need to fit `limit`.
 */
export async function deleteReplacedCategories(
  transaction: Transaction,
  exportedCategories: ExportedCategory[],
  { spaceId, limit }: { spaceId: string; limit: number },
): Promise<void> {
  const existing = selectChildren(
    await listCategories(transaction, spaceId),
    null,
  );
  const exported = exportedCategories.filter(({ parentId }) => !parentId);
  const unused = (
    await listEmptyStartingCategories(transaction, spaceId)
  ).filter(hasStartingName);
  const exportedIconByName = new Map(
    exported.map(({ name, icon }) => [name, icon]),
  );

  const mergedNames = new Set(
    [...existing, ...exported].map(({ name }) => name.toLowerCase()),
  );
  const excessCount = Math.max(mergedNames.size - limit, 0);
  const replaced = existing.some(({ itemCount }) => itemCount > 0)
    ? unused
        .filter(({ name }) => !exportedIconByName.has(name))
        .slice(0, excessCount)
    : unused.filter(({ name, icon }) => exportedIconByName.get(name) !== icon);

  for (const { id } of replaced) await deleteCategoryRow(transaction, id);
}
