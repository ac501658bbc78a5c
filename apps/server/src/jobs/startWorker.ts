import { createPool, type Database } from '../db/database';
import type { Logger } from '../logging/logger';
import { buildRunnerOptions } from './buildRunnerOptions';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeats,
  unlockExpiredPools,
} from './heartbeats';
import type { JobHandler } from './job';
import { startPool } from './startPool';

interface WorkerDependencies {
  config: { databaseUrl: string };
  database: Database;
  logger: Logger;
}

interface Worker {
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

export async function startWorker(
  dependencies: WorkerDependencies,
  handlers: JobHandler[],
): Promise<Worker> {
  const { config, database, logger } = dependencies;
  const pgPool = createPool(
    {
      connectionString: config.databaseUrl,
      // Fetching a job waits for no disk flush. A database crash can thus
      // repeat a job, as a worker crash can.
      options: '-c synchronous_commit=off',
    },
    logger,
  );

  const pools = await Promise.all(
    buildRunnerOptions(dependencies, handlers).map(options =>
      startPool(dependencies, { ...options, pgPool }),
    ),
  );

  async function sendHeartbeat(): Promise<void> {
    try {
      await recordHeartbeats(
        database,
        pools.map(pool => pool.getId()),
      );
      await unlockExpiredPools(database);
    } catch (error) {
      logger.warn({ err: error }, 'Worker heartbeat failed');
    }
  }

  await sendHeartbeat();
  const heartbeatTimer = setInterval(
    () => void sendHeartbeat(),
    HEARTBEAT_INTERVAL_MS,
  );

  return {
    async stop() {
      await Promise.all(pools.map(pool => pool.stop()));
      clearInterval(heartbeatTimer);
      await pgPool.end();
    },
  };
}
