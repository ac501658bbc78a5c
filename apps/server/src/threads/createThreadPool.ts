import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import {
  BACKGROUND_NICE_INCREMENT,
  DEFAULT_IDLE_TIMEOUT_MS,
  DEFAULT_WORKER_COUNT,
  type TaskPool,
  type TaskPoolOptions,
} from './taskPool';

const MAX_HEAP_MEGABYTES = 512;

/** A thread's memory limit covers its heap, but not buffers or WebAssembly memory. */
export function createThreadPool({
  workerUrl,
  taskTimeoutMs,
  workerCount = DEFAULT_WORKER_COUNT,
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
}: TaskPoolOptions): TaskPool {
  const limitConcurrency = pLimit(workerCount);
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: workerCount,
    idleTimeout: idleTimeoutMs,
    niceIncrement: BACKGROUND_NICE_INCREMENT,
    // A thread that blocks between tasks would not collect its garbage.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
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
