import pg from 'pg';
import type { Logger } from '../logging/logger';
import { DatabaseUnavailableError } from './DatabaseUnavailableError';
import { createQueryable, type Queryable } from './queryable';

export type { Queryable };

/**
 * The argument of a `runTransaction` callback. Statements that are started
 * together, as with `Promise.all`, share a round trip and run in that order.
 */
export type Transaction = Queryable;

export interface Database extends Queryable {
  /** Commits if `callback` resolves, and rolls back if it throws. */
  runTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 20_000,
  // By default, TCP takes two hours to detect a host that has gone away.
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
};
// The SQLSTATE classes of a connection exception and of a server shutdown.
const CONNECTION_ERROR_CODE = /^(08|57P)/;
// Prepared statements belong to a connection, so idle connections are kept.
const IDLE_TIMEOUT_MS = 10 * 60_000;

export function createPool(poolConfig: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    ...poolConfig,
  });
  // Without a listener, a lost connection terminates the process.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/** Parses timestamps as ISO 8601 strings and bigints as numbers, as the API returns them. */
function createTypeParsers(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text =>
    new Date(text).toISOString(),
  );
  return types;
}

async function runQuery(client: pg.PoolClient, query: pg.QueryConfig) {
  try {
    return await client.query<unknown[]>({ ...query, rowMode: 'array' });
  } catch (error) {
    const isStatementError =
      error instanceof pg.DatabaseError &&
      !CONNECTION_ERROR_CODE.test(error.code ?? '');
    throw isStatementError ? error : new DatabaseUnavailableError(error);
  }
}

async function runTransaction<Result>(
  client: pg.PoolClient,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  let hasEnded = false;
  const transaction = createQueryable(async query => {
    // When one branch of a `Promise.all` fails, the others keep running.
    if (hasEnded) throw new Error('The transaction has already ended.');
    return runQuery(client, query);
  });

  try {
    const [, result] = await Promise.all([
      runQuery(client, { text: 'BEGIN' }),
      callback(transaction),
    ]).finally(() => (hasEnded = true));
    await runQuery(client, { text: 'COMMIT' });
    return result;
  } catch (error) {
    await runQuery(client, { text: 'ROLLBACK' });
    throw error;
  }
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = createPool(
    {
      connectionString: databaseUrl,
      types: createTypeParsers(),
      pipeline: true,
      // JIT compilation adds hundreds of milliseconds to a search of a large account.
      options: '-c jit=off',
    },
    logger,
  );

  async function withClient<Result>(
    callback: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailableError(error);
    });
    try {
      return await callback(client);
    } finally {
      client.release();
    }
  }

  return {
    ...createQueryable(query => withClient(client => runQuery(client, query))),
    runTransaction: callback =>
      withClient(client => runTransaction(client, callback)),
    close: () => pool.end(),
  };
}
