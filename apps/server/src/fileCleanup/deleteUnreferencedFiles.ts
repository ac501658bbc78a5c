import type { Database } from '../db/database';
import type { FileStore } from '../files/fileStore';
import { addDuration } from '../time/addDuration';
import type { Clock } from '../time/clock';
import { getDatabaseCreationTime, listUnreferencedFiles } from './queries';

// Far longer than any request or job takes from writing a file to committing its row.
const MIN_AGE_HOURS = 24;
// Each batch scans the items table.
const BATCH_SIZE = 100_000;

export interface FileCleanupDependencies {
  database: Database;
  fileStore: FileStore;
  clock: Clock;
}

async function* listCandidateBatches({
  database,
  fileStore,
  clock,
}: FileCleanupDependencies): AsyncGenerator<string[]> {
  // An older file is another database's, such as one that has yet to be restored.
  const startTime = await getDatabaseCreationTime(database);
  const endTime = addDuration(clock.getCurrentTime(), {
    hours: -MIN_AGE_HOURS,
  });

  let refs: string[] = [];
  for await (const { ref, writtenAt } of fileStore.listFiles()) {
    if (writtenAt > startTime && writtenAt < endTime) refs.push(ref);
    if (refs.length === BATCH_SIZE) {
      yield refs;
      refs = [];
    }
  }
  yield refs;
}

/** Deletes the files whose rows were never committed, as after a crash or a database error. */
export async function deleteUnreferencedFiles(
  dependencies: FileCleanupDependencies,
): Promise<void> {
  const { database, fileStore } = dependencies;
  for await (const refs of listCandidateBatches(dependencies)) {
    for (const { ref } of await listUnreferencedFiles(database, refs)) {
      await fileStore.deleteFile(ref);
    }
  }
}
