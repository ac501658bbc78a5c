import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import { Worker } from 'node:worker_threads';
import type { WatchdogOptions } from './memoryWatchdog.worker';
import { BACKGROUND_NICE_INCREMENT } from './taskPool';

export interface TaskRequest {
  name: string;
  input: unknown;
}

export type TaskMessage =
  TaskRequest | { name: string; stdinByteCount: number };

type TaskOutcome = { result: unknown } | { error: Error };

export type TaskResponse = TaskOutcome & { growthBytes: number };

type Tasks = Record<string, (input: never) => unknown>;

async function readStdin(byteCount: number): Promise<Buffer> {
  const bytes = Buffer.alloc(byteCount);
  let offset = 0;
  while (offset < byteCount) {
    const chunk = process.stdin.read() as Buffer | null;
    if (chunk) offset += chunk.copy(bytes, offset);
    else await once(process.stdin, 'readable');
  }
  return bytes;
}

async function runTask(
  tasks: Tasks,
  message: TaskMessage,
): Promise<TaskOutcome> {
  const { name } = message;
  const input =
    'stdinByteCount' in message
      ? await readStdin(message.stdinByteCount)
      : message.input;
  try {
    return { result: await tasks[name]?.(input as never) };
  } catch (error) {
    return { error: new Error(`Task ${name} failed: ${String(error)}`) };
  }
}

async function startWatchdog(options: WatchdogOptions): Promise<void> {
  const watchdog = new Worker(
    new URL('./memoryWatchdog.worker.js', import.meta.url),
    { workerData: options },
  );
  await once(watchdog, 'message');
  watchdog.unref();
}

function lowerPriority(): void {
  const priority = Math.min(
    getPriority() + BACKGROUND_NICE_INCREMENT,
    constants.priority.PRIORITY_LOW,
  );
  // On Linux each thread has its own priority, and sharp and Tesseract work in threads.
  const ids =
    process.platform === 'linux'
      ? readdirSync('/proc/self/task')
      : [process.pid];
  for (const id of ids) setPriority(Number(id), priority);
}

/** Answers the requests of `createProcessPool` in its child process. */
export async function serveTasks(tasks: Tasks): Promise<void> {
  const initialBytes = process.memoryUsage.rss();
  const [maxGrowthBytes, parentPid] = process.argv.slice(2);
  await startWatchdog({
    maxResidentBytes: initialBytes + Number(maxGrowthBytes),
    parentPid: Number(parentPid),
  });
  lowerPriority();
  // At a memory cap, Linux then kills this process instead of the server. Other systems lack the file.
  await writeFile('/proc/self/oom_score_adj', '1000').catch(() => undefined);

  process.on('message', (message: TaskMessage) => {
    void runTask(tasks, message).then(outcome =>
      process.send?.({
        ...outcome,
        growthBytes: process.memoryUsage.rss() - initialBytes,
      } satisfies TaskResponse),
    );
  });
}
