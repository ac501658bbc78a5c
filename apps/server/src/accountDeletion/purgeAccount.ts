import type { Database } from '../db/database';
import { enqueueJob } from '../jobs/job';
import { pruneVocabularies } from '../search/indexing/pruneVocabularies';
import { purgeAccountJob } from './jobs';
import {
  deleteUserRow,
  tryDeleteItemBatch,
  tryDeleteSaveRequestBatch,
  tryDeleteVocabularyBatch,
} from './purgeQueries';

/**
 * Deletes one batch from the tables that grow with every save, or the user once
 * they are empty. Triggers enqueue the deletion of each row's files.
 */
export async function purgeAccount(
  database: Database,
  userId: string,
): Promise<void> {
  const isComplete = await database.runTransaction(async transaction => {
    const hasDeletedBatch =
      (await tryDeleteItemBatch(transaction, userId)) ||
      (await tryDeleteSaveRequestBatch(transaction, userId)) ||
      (await tryDeleteVocabularyBatch(transaction, userId));

    if (hasDeletedBatch) {
      await enqueueJob(transaction, purgeAccountJob, { userId });
    } else {
      await deleteUserRow(transaction, userId);
    }
    return !hasDeletedBatch;
  });

  // A surviving Space's vocabulary still has the words of the user's items.
  if (isComplete) await pruneVocabularies(database);
}
