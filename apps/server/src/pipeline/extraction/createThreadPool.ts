import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

// With two threads, one slow task leaves the other free for everyone else.
const THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 5 * 60_000;
const MAX_HEAP_MEGABYTES = 512;
const DEFAULT_MAX_GROWTH_MEGABYTES = 1024;
const MEMORY_CHECK_INTERVAL_MS = 100;

export interface ThreadPoolOptions {
  workerUrl: URL;
  /** Counted from the start of a task, so time in the queue is excluded. */
  taskTimeoutMs: number;
  /** How much the process's resident memory may grow during one task. */
  maxGrowthMegabytes?: number;
}

export interface ThreadPool {
  /**
   * Calls the worker module's export `name`. When the task exceeds the time
   * or memory limit, its thread is terminated and the call rejects.
   */
  runTask<Result>(name: string, input: unknown): Promise<Result>;
  close(): Promise<void>;
}

/** The heap limit excludes buffers and WebAssembly memory, which decompression fills. */
function watchMemoryGrowth(
  maxGrowthMegabytes: number,
  controller: AbortController,
): NodeJS.Timeout {
  const maxBytes =
    process.memoryUsage.rss() + maxGrowthMegabytes * BYTES_PER_MEGABYTE;
  return setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes) {
      controller.abort(
        new Error(`Task allocated more than ${maxGrowthMegabytes} MB.`),
      );
    }
  }, MEMORY_CHECK_INTERVAL_MS);
}

export function createThreadPool({
  workerUrl,
  taskTimeoutMs,
  maxGrowthMegabytes = DEFAULT_MAX_GROWTH_MEGABYTES,
}: ThreadPoolOptions): ThreadPool {
  const limitConcurrency = pLimit(THREAD_COUNT);
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A thread that blocks between tasks would not collect its garbage.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });

  async function runWithLimits<Result>(name: string, input: unknown) {
    const controller = new AbortController();
    const memoryTimer = watchMemoryGrowth(maxGrowthMegabytes, controller);
    const timeoutTimer = setTimeout(() => {
      controller.abort(new Error(`Task timed out after ${taskTimeoutMs} ms.`));
    }, taskTimeoutMs);
    try {
      const { signal } = controller;
      return (await pool.run(input, { name, signal })) as Result;
    } catch (error) {
      controller.signal.throwIfAborted();
      throw error;
    } finally {
      clearInterval(memoryTimer);
      clearTimeout(timeoutTimer);
    }
  }

  return {
    runTask: (name, input) =>
      limitConcurrency(() => runWithLimits(name, input)),
    close: () => pool.destroy(),
  };
}
