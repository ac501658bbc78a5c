import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  run,
  type RunnerOptions as GraphileRunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';

// How long a runner gets to record the outcomes of its last jobs.
const FLUSH_TIMEOUT_MS = 2000;

export interface RunnerOptions extends GraphileRunnerOptions {
  /** Called each time that a free slot finds no job. */
  onEmptyFetch?: () => void;
}

export interface Runner {
  /** The id that locks the runner's jobs. */
  poolId: string;
  /** Resolves when the runner has shut down and its jobs have finished. */
  shutdown: Promise<void>;
  stop(): Promise<void>;
}

/**
 * Starts a graphile-worker runner that shuts down after a database outage: a
 * runner that lost a statement can hold locks on jobs that it will never run.
 */
export async function startRunner(
  { onEmptyFetch, ...options }: RunnerOptions,
  waitForDatabase: () => Promise<void>,
): Promise<Runner> {
  // If a fetch fails during a shutdown, graphile-worker bypasses its logger with `console.trace`.
  const deferShutdownPlugin: GraphileConfig.Plugin = {
    name: 'DeferShutdownPlugin',
    worker: {
      middleware: {
        poolGracefulShutdown: next => waitForDatabase().then(next),
      },
    },
  };

  let poolId = '';
  const events: WorkerEvents = new EventEmitter();
  if (onEmptyFetch) events.on('worker:getJob:empty', onEmptyFetch);
  events.once('pool:create', ({ workerPool }) => (poolId = workerPool.id));
  events.once(
    'pool:listen:error',
    ({ workerPool }) => void workerPool.gracefulShutdown(),
  );
  const flushTimeout = once(events, 'pool:gracefulShutdown:complete').then(() =>
    sleep(FLUSH_TIMEOUT_MS),
  );

  const runner = await run({
    ...options,
    preset: { ...options.preset, plugins: [deferShutdownPlugin] },
    events,
  });
  // In graphile-worker 0.17, `runner.promise` never settles after several failed batches.
  const shutdown = Promise.race([runner.promise, flushTimeout]);

  return {
    poolId,
    shutdown,
    stop() {
      // It rejects if the runner has already stopped itself.
      runner.stop().catch(() => undefined);
      return shutdown;
    },
  };
}
