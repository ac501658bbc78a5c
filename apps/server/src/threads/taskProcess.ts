import { fork, type ChildProcess } from 'node:child_process';
import pTimeout from 'p-timeout';
import type { TaskMessage, TaskRequest, TaskResponse } from './serveTasks';

// The watchdog and the kernel send SIGKILL; V8 aborts when its heap is full.
const MEMORY_LIMIT_SIGNALS = ['SIGKILL', 'SIGABRT'];
// glibc otherwise raises this threshold, and then keeps freed image buffers: see mallopt(3).
const ALLOCATOR_SETTINGS = { MALLOC_MMAP_THRESHOLD_: String(128 * 1024) };

export class MemoryLimitError extends Error {
  constructor() {
    super('The process exceeded its memory limit.');
  }
}

export function startTaskProcess({
  workerUrl,
  maxGrowthBytes,
  signal,
}: {
  workerUrl: URL;
  maxGrowthBytes: number;
  signal: AbortSignal;
}): ChildProcess {
  const child = fork(workerUrl, [maxGrowthBytes, process.pid].map(String), {
    env: { ...process.env, ...ALLOCATOR_SETTINGS },
    serialization: 'advanced',
    // Libraries print warnings, which would corrupt the JSON log.
    stdio: ['pipe', 'ignore', 'ignore', 'ipc'],
    signal,
    killSignal: 'SIGKILL',
  });
  // A write fails only if the process has exited, which `sendRequest` reports.
  child.stdin?.on('error', () => undefined);
  return child;
}

/** Bytes go through standard input, because a message is copied several times in both processes. */
function writeRequest(child: ChildProcess, { name, input }: TaskRequest): void {
  if (input instanceof Uint8Array) {
    child.send({ name, stdinByteCount: input.length } satisfies TaskMessage);
    child.stdin?.write(input);
  } else {
    child.send({ name, input } satisfies TaskMessage);
  }
}

function receiveResponse(child: ChildProcess) {
  return new Promise<TaskResponse>((resolve, reject) => {
    const rejectOnExit = (code: number | null, signal: string | null) =>
      reject(
        signal && MEMORY_LIMIT_SIGNALS.includes(signal)
          ? new MemoryLimitError()
          : new Error(`The process exited with ${String(signal ?? code)}.`),
      );
    child.once('close', rejectOnExit);
    child.once('message', (response: TaskResponse) => {
      child.off('close', rejectOnExit);
      resolve(response);
    });
  });
}

/** When this rejects, the process has exited or been killed. */
export async function sendRequest(
  child: ChildProcess,
  request: TaskRequest,
  timeoutMs: number,
): Promise<TaskResponse> {
  try {
    writeRequest(child, request);
    return await pTimeout(receiveResponse(child), { milliseconds: timeoutMs });
  } catch (error) {
    child.kill('SIGKILL');
    throw error;
  }
}
