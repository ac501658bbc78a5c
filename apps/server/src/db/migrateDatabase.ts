import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrationFiles } from 'node-pg-migrate';
import pg from 'pg';
import { StartupError } from '../logging/StartupError';
import type { Logger } from '../logging/logger';
import { MIGRATIONS_DIRECTORY } from '../paths';

const INSUFFICIENT_PRIVILEGE_CODE = '42501';

function createClient(databaseUrl: string): pg.Client {
  try {
    return new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 10_000,
    });
  } catch (error) {
    // pg reads the certificate files that the URL names.
    throw new StartupError(`DATABASE_URL is invalid (${String(error)}).`);
  }
}

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = createClient(databaseUrl);
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const advice = message.includes('certificate')
      ? 'Its certificate must name that host, and a private authority needs sslrootcert in DATABASE_URL.'
      : 'Start it, or correct DATABASE_URL.';
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || String(code)}). ${advice}`,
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

/** PostgreSQL checks no privilege if the extension exists. */
async function createVectorExtension(client: pg.Client): Promise<void> {
  try {
    await client.query('CREATE EXTENSION IF NOT EXISTS vector');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== INSUFFICIENT_PRIVILEGE_CODE)
      throw error;
    throw new StartupError(
      'The role of DATABASE_URL may not create pgvector. Run `CREATE EXTENSION vector` in that database as a superuser.',
    );
  }
}

/** Serializes processes that start together: the lock lasts until `client` disconnects. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await assertPgvectorAvailable(client);
    await client.query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
    await createVectorExtension(client);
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
