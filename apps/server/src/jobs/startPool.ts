import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import sql from 'sql-template-tag';
import type { Database } from '../db/database';
import type { Logger } from '../logging/logger';
import { unlockPoolJobs } from './heartbeats';
import { startRunner, type RunnerOptions } from './startRunner';

const RETRY_DELAY_MS = 1000;

interface RunningPool {
  /** Returns the id that locks the pool's jobs. It changes at each restart. */
  getId(): string;
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

/** Starts a runner, and replaces it after each database outage. */
export async function startPool(
  { database, logger }: { database: Database; logger: Logger },
  options: RunnerOptions,
): Promise<RunningPool> {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');

  /** Repeats `operation` until it succeeds. Returns false if the pool is stopped first. */
  async function retryOperation(
    operation: () => Promise<unknown>,
  ): Promise<boolean> {
    while (!signal.aborted) {
      try {
        await operation();
        return true;
      } catch (error) {
        logger.warn({ err: error }, 'Job pool is waiting for the database');
        await sleep(RETRY_DELAY_MS);
      }
    }
    return false;
  }

  async function waitForDatabase(): Promise<void> {
    // At the start of an outage, some connections still respond.
    await Promise.race([sleep(RETRY_DELAY_MS), stopRequest]);
    await retryOperation(() => database.execute(sql`SELECT`));
  }

  let runner = await startRunner(options, waitForDatabase);

  async function replaceRunner(): Promise<void> {
    await unlockPoolJobs(database, runner.poolId);
    runner = await startRunner(options, waitForDatabase);
  }

  async function superviseRunner(): Promise<void> {
    do {
      await Promise.race([runner.shutdown, stopRequest]);
      await runner.stop();
    } while (await retryOperation(replaceRunner));
  }

  const supervision = superviseRunner();
  return {
    getId: () => runner.poolId,
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
