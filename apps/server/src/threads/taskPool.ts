// With two workers, one slow task leaves the other free for everyone else.
export const DEFAULT_WORKER_COUNT = 2;
export const DEFAULT_IDLE_TIMEOUT_MS = 5 * 60_000;

export interface TaskPoolOptions {
  workerUrl: URL;
  /** Counted from the start of a task, so time in the queue is excluded. */
  taskTimeoutMs: number;
  workerCount?: number;
  /** A worker starts with its first task, and ends after this long without one. */
  idleTimeoutMs?: number;
}

export interface TaskPool {
  /**
   * Calls the worker module's function `name`. When the task exceeds the time
   * or memory limit, its worker is terminated and the call rejects.
   */
  runTask<Result>(name: string, input: unknown): Promise<Result>;
  close(): Promise<void>;
}

/** On Linux, lets requests and chat replies take the CPU ahead of processing. */
export const BACKGROUND_NICE_INCREMENT = 10;
