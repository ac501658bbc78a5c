import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as QueueLogger,
  parseCronItems,
  run as startRunner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import { createPool, type Database } from '../db/database';
import type { Logger } from '../logging/logger';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeats,
  unlockExpiredPools,
} from './heartbeats';
import type { JobHandler, JobPool } from './job';

// Jobs mostly wait for the network or for a thread, so these exceed the core count.
const CONCURRENCY_BY_POOL: Record<JobPool, number> = {
  messaging: 16,
  reminders: 8,
  pipeline: 16,
  backlog: 4,
  background: 4,
};

interface WorkerDependencies {
  config: { databaseUrl: string };
  database: Database;
  logger: Logger;
}

export interface Worker {
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

function createTaskList(handlers: JobHandler[]): TaskList {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.job.name] = (payload, { job }) =>
      handler.run(payload, {
        attempt: job.attempts,
        isLastAttempt: job.attempts >= job.max_attempts,
      });
  }
  return taskList;
}

function createCronItems(handlers: JobHandler[]) {
  return parseCronItems(
    handlers.flatMap(({ job: { name, schedule, maxAttempts } }) =>
      schedule
        ? [{ task: name, match: schedule, options: { maxAttempts } }]
        : [],
    ),
  );
}

function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

export async function startWorker(
  { config, database, logger }: WorkerDependencies,
  handlers: JobHandler[],
): Promise<Worker> {
  const poolIds: string[] = [];

  async function sendHeartbeat(): Promise<void> {
    try {
      await recordHeartbeats(database, poolIds);
      await unlockExpiredPools(database);
    } catch (error) {
      logger.warn({ err: error }, 'Worker heartbeat failed');
    }
  }

  const pgPool = createPool({ connectionString: config.databaseUrl }, logger);

  function startPool(pool: JobPool) {
    const poolHandlers = handlers.filter(({ job }) => job.pool === pool);
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
    return startRunner({
      pgPool,
      events,
      taskList: createTaskList(poolHandlers),
      parsedCronItems: createCronItems(poolHandlers),
      concurrency: CONCURRENCY_BY_POOL[pool],
      logger: createQueueLogger(logger),
      noHandleSignals: true,
    });
  }

  const pools = [...new Set(handlers.map(({ job }) => job.pool))];
  const runners = await Promise.all(pools.map(startPool));
  await sendHeartbeat();
  const heartbeatTimer = setInterval(
    () => void sendHeartbeat(),
    HEARTBEAT_INTERVAL_MS,
  );

  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      clearInterval(heartbeatTimer);
      // A stopped runner may still wait for a connection to record a finished job.
      while (pgPool.waitingCount > 0) await sleep(10);
      await pgPool.end();
    },
  };
}
