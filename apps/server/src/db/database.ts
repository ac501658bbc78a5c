import pg from 'pg';
import type { Logger } from '../logging/logger';
import { createQueryable, type Queryable } from './queryable';

export type { Queryable };

/** Names a parameter that must be the argument of a `runTransaction` callback. */
export type Transaction = Queryable;

export interface Database extends Queryable {
  /** Commits if `callback` resolves, and rolls back if it throws. */
  runTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

const CONNECTION_TIMEOUT_MS = 20_000;
// Prepared statements belong to a connection, so idle connections are kept.
const IDLE_TIMEOUT_MS = 10 * 60_000;

export function createPool(poolConfig: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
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

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = createPool(
    {
      connectionString: databaseUrl,
      types: createTypeParsers(),
      // JIT compilation adds hundreds of milliseconds to a search of a large account.
      options: '-c jit=off',
    },
    logger,
  );

  return {
    ...createQueryable(pool),
    async runTransaction(callback) {
      const client = await pool.connect();
      try {
        await client.query('BEGIN');
        const result = await callback(createQueryable(client));
        await client.query('COMMIT');
        return result;
      } catch (error) {
        await client.query('ROLLBACK');
        throw error;
      } finally {
        client.release();
      }
    },
    close: () => pool.end(),
  };
}
