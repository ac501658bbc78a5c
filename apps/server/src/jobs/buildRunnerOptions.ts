import {
  Logger as QueueLogger,
  parseCronItems,
  type TaskList,
} from 'graphile-worker';
import type { Database } from '../db/database';
import type { Logger } from '../logging/logger';
import { promoteBacklogJob } from './backlog';
import { createFetchThrottle } from './createFetchThrottle';
import type { JobHandler, JobPool } from './job';
import type { RunnerOptions } from './startRunner';

// `enqueueBacklogJob` sends no notification.
const BACKLOG_POLL_INTERVAL_MS = 250;

interface RunnerDependencies {
  database: Database;
  logger: Logger;
}

interface PoolSettings {
  /** Jobs mostly wait for the network or for a thread, so this exceeds the core count. */
  concurrency: number;
  /** How long each of the pool's fetches can be delayed in favor of messaging. */
  maxFetchDelayMs: number;
}

const SETTINGS_BY_POOL: Record<JobPool, PoolSettings> = {
  messaging: { concurrency: 16, maxFetchDelayMs: 0 },
  reminders: { concurrency: 8, maxFetchDelayMs: 50 },
  pipeline: { concurrency: 16, maxFetchDelayMs: 500 },
  backlog: { concurrency: 4, maxFetchDelayMs: 500 },
  // Each of its jobs can hold a 50 MB file in memory.
  largeContent: { concurrency: 2, maxFetchDelayMs: 500 },
  background: { concurrency: 4, maxFetchDelayMs: 500 },
};

function createTaskList(
  handlers: JobHandler[],
  onJobStart: () => void,
): TaskList {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.job.name] = (payload, { job }) => {
      onJobStart();
      return handler.run(payload, {
        attempt: job.attempts,
        isLastAttempt: job.attempts >= job.max_attempts,
      });
    };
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

function buildBacklogOptions({
  database,
  logger,
}: RunnerDependencies): RunnerOptions {
  return {
    pollInterval: BACKLOG_POLL_INTERVAL_MS,
    onEmptyFetch() {
      promoteBacklogJob(database).catch((error: unknown) =>
        logger.warn({ err: error }, 'Backlog job promotion failed'),
      );
    },
  };
}

/** Returns graphile-worker's options for each pool that has a handler. */
export function buildRunnerOptions(
  dependencies: RunnerDependencies,
  handlers: JobHandler[],
): RunnerOptions[] {
  const pools = [...new Set(handlers.map(({ job }) => job.pool))];
  let messagingJobCount = 0;

  return pools.map(pool => {
    const { concurrency, maxFetchDelayMs } = SETTINGS_BY_POOL[pool];
    const poolHandlers = handlers.filter(({ job }) => job.pool === pool);
    const waitBeforeFetch = createFetchThrottle({
      maxDelayMs: maxFetchDelayMs,
      getMessagingJobCount: () => messagingJobCount,
    });
    return {
      concurrency,
      taskList: createTaskList(poolHandlers, () => {
        if (pool === 'messaging') messagingJobCount++;
      }),
      parsedCronItems: createCronItems(poolHandlers),
      // graphile-worker's hook for rate limits, which it awaits before each fetch.
      forbiddenFlags: () => waitBeforeFetch().then(() => null),
      // If a job's outcome cannot be recorded, a batch stops its runner. Without
      // batches, the rejection is unhandled and terminates the process.
      preset: { worker: { completeJobBatchDelay: 50, failJobBatchDelay: 0 } },
      logger: createQueueLogger(dependencies.logger),
      noHandleSignals: true,
      ...(pool === 'backlog' && buildBacklogOptions(dependencies)),
    };
  });
}
