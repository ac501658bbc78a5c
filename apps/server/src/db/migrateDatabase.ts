import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrationFiles } from 'node-pg-migrate';
import pg from 'pg';
import { StartupError } from '../logging/StartupError';
import type { Logger } from '../logging/logger';
import { MIGRATIONS_DIRECTORY } from '../paths';

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || String(code)}). Start it, or set DATABASE_URL to its address.`,
    );
  }
}

async function assertPgvectorAvailable(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(`
    SELECT FROM pg_available_extensions
    WHERE name = 'vector' AND default_version !~ '^0\\.[0-6]\\.'`);
  if (rowCount === 0) {
    throw new StartupError(
      `PostgreSQL at ${client.host}:${client.port} lacks pgvector 0.7 or later. Install it there: https://github.com/pgvector/pgvector#installation`,
    );
  }
}

/** Processes that start together take turns: the lock lasts until `client` disconnects. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await assertPgvectorAvailable(client);
    await client.query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
    await migrateJobQueue({ connectionString: databaseUrl });
    await runMigrationFiles({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      log: message => logger.debug(message),
    });
  } finally {
    await client.end();
  }
}
