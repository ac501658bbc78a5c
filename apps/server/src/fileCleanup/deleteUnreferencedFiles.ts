import type { Database } from '../db/database';
import type { FileStore } from '../files/fileStore';
import { addDuration } from '../time/addDuration';
import type { Clock } from '../time/clock';
import { deleteFileWrites, listUnreferencedFiles } from './queries';

// Far longer than any request or job takes from writing a file to committing its row.
const MIN_AGE_HOURS = 24;

export interface FileCleanupDependencies {
  database: Database;
  fileStore: FileStore;
  clock: Clock;
}

/** Deletes the files whose rows were never committed, as after a crash or a database error. */
export async function deleteUnreferencedFiles({
  database,
  fileStore,
  clock,
}: FileCleanupDependencies): Promise<void> {
  const startedBefore = addDuration(clock.getCurrentTime(), {
    hours: -MIN_AGE_HOURS,
  });
  const files = await listUnreferencedFiles(database, startedBefore);
  for (const { fileRef } of files) await fileStore.deleteFile(fileRef);
  await deleteFileWrites(database, startedBefore);
}
