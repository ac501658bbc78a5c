import { lockUser } from '../../account/queries';
import type { Transaction } from '../../db/database';
import type { FileStore } from '../../files/fileStore';
import type { ImportDependencies } from '../dependencies';
import {
  addBatchResult,
  findRunningImport,
  insertSavedBatch,
  listNextBatch,
  tryDeleteBatch,
  type BatchResult,
  type RunningImport,
  type StagedEntry,
} from './batchQueries';
import { endImport } from './endImport';
import { copyExportedFile } from './copyExportedFile';
import { saveEntry, type PreparedEntry, type SaveOutcome } from './saveEntry';

type Outcomes = Map<PreparedEntry, SaveOutcome>;

/** Runs before the transaction, so that no lock is held while a file is copied. */
async function prepareEntry(
  fileStore: FileStore,
  runningImport: RunningImport,
  stagedEntry: StagedEntry,
): Promise<PreparedEntry> {
  const { entry, zipEntry } = stagedEntry;
  if (!('item' in entry) || !entry.item.file || !zipEntry) return stagedEntry;
  const file = await copyExportedFile(fileStore, runningImport, {
    file: entry.item.file,
    zipEntry,
  });
  return { ...stagedEntry, file };
}

function summarizeOutcomes(outcomes: Outcomes): BatchResult {
  const result: BatchResult = {
    createdIds: [],
    duplicateCount: 0,
    failures: [],
    warnings: [],
  };
  for (const [{ entry }, outcome] of outcomes) {
    if (outcome.type === 'failed') {
      result.failures.push({ ...entry.origin, reason: outcome.reason });
    } else if (outcome.type === 'duplicate') {
      result.duplicateCount++;
    } else {
      result.createdIds.push(outcome.itemId);
      if ('item' in entry && entry.warning)
        result.warnings.push({ ...entry.origin, reason: entry.warning });
    }
  }
  return result;
}

/** The items, the counts and the deletion of the entries commit together, so a restart repeats nothing. */
async function saveBatch(
  transaction: Transaction,
  batch: PreparedEntry[],
  { importId, userId, now }: { importId: string; userId: string; now: Date },
): Promise<Outcomes> {
  const outcomes: Outcomes = new Map();
  const user = await lockUser(transaction, userId);
  if (!user || !(await tryDeleteBatch(transaction, importId, batch)))
    return outcomes;

  for (const entry of batch) {
    outcomes.set(entry, await saveEntry(transaction, entry, { user, now }));
  }
  const result = summarizeOutcomes(outcomes);
  await addBatchResult(transaction, importId, result);
  await insertSavedBatch(transaction, importId, result.createdIds);
  return outcomes;
}

/** Returns false if the import has ended, or another job has saved the batch and continues. */
export async function saveNextBatch(
  { database, fileStore, clock }: ImportDependencies,
  importId: string,
): Promise<boolean> {
  const runningImport = await findRunningImport(database, importId);
  if (!runningImport) return false;

  const stagedEntries = await listNextBatch(database, importId);
  if (stagedEntries.length === 0) {
    await endImport(database, importId, 'completed');
    return false;
  }

  const batch = await Promise.all(
    stagedEntries.map(entry => prepareEntry(fileStore, runningImport, entry)),
  );
  const outcomes = await database.runTransaction(transaction =>
    saveBatch(transaction, batch, {
      importId,
      userId: runningImport.userId,
      now: clock.getCurrentTime(),
    }),
  );

  for (const entry of batch) {
    if (entry.file && outcomes.get(entry)?.type !== 'created')
      await fileStore.deleteFile(entry.file.ref);
  }
  return outcomes.size > 0;
}
