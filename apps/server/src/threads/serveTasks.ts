import { Worker } from 'node:worker_threads';

export interface TaskRequest {
  name: string;
  input: unknown;
}

type TaskOutcome = { result: unknown } | { error: Error };

export type TaskResponse = TaskOutcome & { growthBytes: number };

type Tasks = Record<string, (input: never) => unknown>;

async function runTask(
  tasks: Tasks,
  { name, input }: TaskRequest,
): Promise<TaskOutcome> {
  try {
    return { result: await tasks[name]?.(input as never) };
  } catch (error) {
    return { error: new Error(`Task ${name} failed: ${String(error)}`) };
  }
}

/** Answers the requests of `createProcessPool` in its child process. */
export function serveTasks(tasks: Tasks): void {
  const initialBytes = process.memoryUsage.rss();
  const maxGrowthBytes = Number(process.argv[2]);
  const watchdog = new Worker(
    new URL('./memoryWatchdog.worker.js', import.meta.url),
    { workerData: initialBytes + maxGrowthBytes },
  );
  // The process then ends by itself when its parent disconnects.
  watchdog.unref();

  process.on('message', (request: TaskRequest) => {
    void runTask(tasks, request).then(outcome =>
      process.send?.({
        ...outcome,
        growthBytes: process.memoryUsage.rss() - initialBytes,
      } satisfies TaskResponse),
    );
  });
}
