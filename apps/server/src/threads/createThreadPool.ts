import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { MemoryLimitError, watchMemory } from './watchMemory';

// With two threads, one slow task leaves the other free for everyone else.
const DEFAULT_THREAD_COUNT = 2;
const DEFAULT_IDLE_TIMEOUT_MS = 5 * 60_000;
const DEFAULT_MAX_GROWTH_MEGABYTES = 768;
const MAX_HEAP_MEGABYTES = 512;

// Shared by all pools, as the process's memory is.
const limitRetries = pLimit(1);

export interface ThreadPoolOptions {
  workerUrl: URL;
  /** Counted from the start of a task, so time in the queue is excluded. */
  taskTimeoutMs: number;
  threadCount?: number;
  /** A thread without a task for this long ends, which releases its memory. */
  idleTimeoutMs?: number;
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

export function createThreadPool({
  workerUrl,
  taskTimeoutMs,
  threadCount = DEFAULT_THREAD_COUNT,
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
  maxGrowthMegabytes = DEFAULT_MAX_GROWTH_MEGABYTES,
}: ThreadPoolOptions): ThreadPool {
  const limitConcurrency = pLimit(threadCount);
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: idleTimeoutMs,
    // A thread that blocks between tasks would not collect its garbage.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });

  async function runWithLimits<Result>(name: string, input: unknown) {
    const controller = new AbortController();
    const memoryTimer = watchMemory(maxGrowthMegabytes, controller);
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

  async function runTask<Result>(name: string, input: unknown) {
    const runAttempt = () =>
      limitConcurrency(() => runWithLimits<Result>(name, input));
    try {
      return await runAttempt();
    } catch (error) {
      if (!(error instanceof MemoryLimitError)) throw error;
      // The memory limit stops every running task. Retried one at a time, only the cause fails again.
      return limitRetries(runAttempt);
    }
  }

  return { runTask, close: () => pool.destroy() };
}
