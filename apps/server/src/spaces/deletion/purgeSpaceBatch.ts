import type { Transaction } from '../../db/database';
import {
  deleteSpaceRow,
  tryDeleteItemBatch,
  tryDeleteVocabularyBatch,
} from './queries';

/**
 * Deletes one batch from the tables that grow with every save, or the Space once
 * they are empty. Triggers enqueue the deletion of each item's files.
 */
export async function purgeSpaceBatch(
  transaction: Transaction,
  spaceId: string,
): Promise<{ isComplete: boolean }> {
  const hasDeletedBatch =
    (await tryDeleteItemBatch(transaction, { spaceId })) ||
    (await tryDeleteVocabularyBatch(transaction, spaceId));
  if (!hasDeletedBatch) await deleteSpaceRow(transaction, spaceId);
  return { isComplete: !hasDeletedBatch };
}
