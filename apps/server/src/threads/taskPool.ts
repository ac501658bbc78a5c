// With two workers, one slow task leaves the other free for everyone else.
export const DEFAULT_WORKER_COUNT = 2;

/** Lets requests and chat replies take the CPU ahead of processing. */
export const BACKGROUND_NICE_INCREMENT = 10;

export interface WorkerModule {
  workerUrl: URL;
  /** Counted from the start of a task, so time in the queue is excluded. */
  taskTimeoutMs: number;
}
