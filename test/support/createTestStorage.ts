import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/databases';

/** Creates an empty database on the PostgreSQL server at `postgresUrl`, and an empty file directory. */
export async function createTestStorage(postgresUrl = getDatabaseUrl()) {
  const databaseUrl = replaceDatabaseName(
    postgresUrl,
    `tuckaway_test_${randomUUID()}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'tuckaway-test-'));

  return {
    environment: { DATABASE_URL: databaseUrl, FILE_DIRECTORY: fileDirectory },
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(fileDirectory, { recursive: true });
    },
  };
}
