import pg from 'pg';
import {
  getDatabaseName,
  queryMaintenanceDatabase,
} from '../../../../dev/server/databases';
import { waitUntil } from '../../../../test/support/waitUntil';

/** Closes and refuses every connection to one database while `operation` runs. */
export async function runDuringOutage<Result>(
  databaseUrl: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const name = getDatabaseName(databaseUrl);
  const allowConnections = (isAllowed: boolean) =>
    queryMaintenanceDatabase(
      databaseUrl,
      `ALTER DATABASE ${pg.escapeIdentifier(name)} ALLOW_CONNECTIONS ${String(isAllowed)}`,
    );
  const terminateConnections = () =>
    queryMaintenanceDatabase(
      databaseUrl,
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name],
    );

  await allowConnections(false);
  try {
    await waitUntil(async () => (await terminateConnections()).rowCount === 0);
    return await operation();
  } finally {
    await allowConnections(true);
  }
}
