import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import {
  BACKGROUND_NICE_INCREMENT,
  DEFAULT_WORKER_COUNT,
  type WorkerModule,
} from './taskPool';

const DEFAULT_IDLE_TIMEOUT_MS = 5 * 60_000;
const RESOURCE_LIMITS = {
  maxOldGenerationSizeMb: 192,
  // By default it grows to 48 MB in each thread.
  maxYoungGenerationSizeMb: 12,
};

interface ThreadPoolOptions extends WorkerModule {
  workerCount?: number;
  /** A thread starts with its first task, and ends after this long without one. */
  idleTimeoutMs?: number;
}

interface ThreadPool {
  /** Calls the module's export `name`. Past the time or memory limit, its thread is terminated and the call rejects. */
  runTask<Result>(name: string, input: unknown): Promise<Result>;
  close(): Promise<void>;
}

/** A thread's memory limit covers its heap, but not buffers or WebAssembly memory. */
export function createThreadPool({
  workerUrl,
  taskTimeoutMs,
  workerCount = DEFAULT_WORKER_COUNT,
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
}: ThreadPoolOptions): ThreadPool {
  const limitConcurrency = pLimit(workerCount);
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: workerCount,
    idleTimeout: idleTimeoutMs,
    niceIncrement: BACKGROUND_NICE_INCREMENT,
    // A thread that blocks between tasks would not collect its garbage.
    atomics: 'disabled',
    resourceLimits: RESOURCE_LIMITS,
  });

  async function runTask<Result>(name: string, input: unknown) {
    const signal = AbortSignal.timeout(taskTimeoutMs);
    try {
      return (await pool.run(input, { name, signal })) as Result;
    } catch (error) {
      if (!signal.aborted) throw error;
      throw new Error(`Task timed out after ${taskTimeoutMs} ms.`, {
        cause: error,
      });
    }
  }

  return {
    runTask: (name, input) => limitConcurrency(() => runTask(name, input)),
    close: () => pool.destroy(),
  };
}
