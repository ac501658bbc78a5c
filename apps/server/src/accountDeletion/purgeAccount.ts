import type { Database, Transaction } from '../db/database';
import { enqueueJob } from '../jobs/job';
import { pruneVocabularies } from '../search/indexing/pruneVocabularies';
import { purgeSpaceBatch } from '../spaces/deletion/purgeSpaceBatch';
import { tryDeleteItemBatch } from '../spaces/deletion/queries';
import { purgeAccountJob } from './jobs';
import {
  deleteUserRow,
  findUnpurgedSpace,
  tryDeleteSaveRequestBatch,
} from './purgeQueries';

/** Returns false when the tables that grow with every save have no row of the user. */
async function tryDeleteBatch(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  const space = await findUnpurgedSpace(transaction, userId);
  if (!space) return tryDeleteSaveRequestBatch(transaction, userId);

  const { spaceId, isOwned } = space;
  if (isOwned) await purgeSpaceBatch(transaction, spaceId);
  else await tryDeleteItemBatch(transaction, { spaceId, creatorId: userId });
  return true;
}

/** Deletes one batch and enqueues the next, or deletes the user when none is left. */
export async function purgeAccount(
  database: Database,
  userId: string,
): Promise<void> {
  const isComplete = await database.runTransaction(async transaction => {
    const hasDeletedBatch = await tryDeleteBatch(transaction, userId);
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
