import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { Database } from '../db/database';
import type { Logger } from '../logging/logger';
import { unlockPoolJobs } from './heartbeats';

const RESTART_DELAY_MS = 1000;

interface RunningPool {
  /** Returns the id that locks the pool's jobs. It changes at each restart. */
  getId(): string;
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

/**
 * Starts a graphile-worker runner, and replaces it after a database outage: a
 * runner that lost a statement can hold locks on jobs that it will never run.
 */
export async function startPool(
  { database, logger }: { database: Database; logger: Logger },
  options: RunnerOptions,
): Promise<RunningPool> {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');
  let poolId = '';

  function startRunner(): Promise<Runner> {
    const events: WorkerEvents = new EventEmitter();
    events.once('pool:create', ({ workerPool }) => (poolId = workerPool.id));
    events.once(
      'pool:listen:error',
      ({ workerPool }) => void workerPool.gracefulShutdown(),
    );
    return run({ ...options, events });
  }

  /** Returns nothing if the pool is stopped before the database responds. */
  async function restartRunner(): Promise<Runner | undefined> {
    while (!signal.aborted) {
      try {
        await unlockPoolJobs(database, poolId);
        return await startRunner();
      } catch (error) {
        logger.warn({ err: error }, 'Job pool restart failed');
        await sleep(RESTART_DELAY_MS);
      }
    }
    return undefined;
  }

  async function superviseRunner(runner: Runner | undefined): Promise<void> {
    while (runner) {
      await Promise.race([runner.promise, stopRequest]);
      // `stop` rejects if the runner has already stopped itself.
      await Promise.allSettled([runner.stop(), runner.promise]);
      runner = await restartRunner();
    }
  }

  const supervision = superviseRunner(await startRunner());
  return {
    getId: () => poolId,
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
