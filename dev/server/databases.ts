import { userInfo } from 'node:os';
import pg from 'pg';
import { connectClient } from '../../apps/server/src/db/migrateDatabase';
import { StartupError } from '../../apps/server/src/logging/StartupError';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/tuckaway_dev';

export function getDatabaseUrl(): string {
  const { DATABASE_URL = DEFAULT_DATABASE_URL, PGUSER = userInfo().username } =
    process.env;
  if (!URL.canParse(DATABASE_URL)) {
    throw new StartupError(
      `DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}.`,
    );
  }
  const url = new URL(DATABASE_URL);
  url.username ||= PGUSER;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function queryMaintenanceDatabase(
  databaseUrl: string,
  text: string,
  values?: string[],
) {
  const client = await connectClient(
    replaceDatabaseName(databaseUrl, 'postgres'),
  );
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(
    databaseUrl,
    `DROP DATABASE ${name} WITH (FORCE)`,
  );
}
