import type { ChildProcess } from 'node:child_process';
import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import { Semaphore } from 'async-mutex';
import type { TaskRequest } from './serveTasks';
import { DEFAULT_WORKER_COUNT, type WorkerModule } from './taskPool';
import { MemoryLimitError, sendRequest, startTaskProcess } from './taskProcess';

const MAX_PROCESS_COUNT = DEFAULT_WORKER_COUNT;
// The allocator keeps most of what a large task has freed, so its process is replaced.
const MAX_REUSED_GROWTH_SHARE = 2 / 3;

/** Growth is the resident memory that a process has gained since it loaded its modules. */
const DEFAULT_OPTIONS = {
  maxSharedGrowthBytes: 220 * BYTES_PER_MEGABYTE,
  maxExclusiveGrowthBytes: 660 * BYTES_PER_MEGABYTE,
  idleTimeoutMs: 60_000,
};

/** The module must call `serveTasks`. */
export interface ProcessModule extends WorkerModule {
  /** Higher starts first; the default is 0. */
  priority?: number;
}

export interface ProcessPool {
  /** Calls the module's task `name`. Past the time or memory limit, its process is killed and the call rejects. */
  runTask<Result>(
    module: ProcessModule,
    name: string,
    input: unknown,
  ): Promise<Result>;
  close(): void;
}

/**
 * Runs every task whose memory use the input's size does not bound, so that
 * they share one budget. Unlike a thread, a process can be measured alone, can
 * be stopped inside native code, and returns all its memory when it ends.
 *
 * A task that exceeds the shared limit runs again in the pool's only process,
 * under the exclusive limit.
 */
export function createProcessPool(
  options: Partial<typeof DEFAULT_OPTIONS> = {},
): ProcessPool {
  const { maxSharedGrowthBytes, maxExclusiveGrowthBytes, idleTimeoutMs } = {
    ...DEFAULT_OPTIONS,
    ...options,
  };
  const slots = new Semaphore(MAX_PROCESS_COUNT);
  /** Least recently used first. */
  const idleChildren = new Map<
    ChildProcess,
    { module: ProcessModule; timer: NodeJS.Timeout }
  >();
  const closeController = new AbortController();

  function removeIdleChild(child: ChildProcess): ChildProcess {
    clearTimeout(idleChildren.get(child)?.timer);
    idleChildren.delete(child);
    return child;
  }

  function killChild(child: ChildProcess): void {
    removeIdleChild(child).kill('SIGKILL');
  }

  /** Takes the most recently used, so that a surplus process reaches its idle timeout. */
  function acquireIdleChild(module: ProcessModule): ChildProcess | undefined {
    const [child] =
      [...idleChildren].findLast(([, idle]) => idle.module === module) ?? [];
    return child && removeIdleChild(child);
  }

  function startChild({ workerUrl }: ProcessModule, maxGrowthBytes: number) {
    const { signal } = closeController;
    signal.throwIfAborted();
    // An idle process holds memory too, so it stays only while a slot is free.
    for (const idleChild of idleChildren.keys()) {
      if (idleChildren.size > slots.getValue()) killChild(idleChild);
    }
    const child = startTaskProcess({ workerUrl, maxGrowthBytes, signal });
    const removeChild = () => removeIdleChild(child);
    return child.on('error', removeChild).on('exit', removeChild);
  }

  async function runSharedTask(module: ProcessModule, request: TaskRequest) {
    const child =
      acquireIdleChild(module) ?? startChild(module, maxSharedGrowthBytes);
    const response = await sendRequest(child, request, module.taskTimeoutMs);
    if (response.growthBytes > maxSharedGrowthBytes * MAX_REUSED_GROWTH_SHARE) {
      killChild(child);
    } else {
      const timer = setTimeout(() => killChild(child), idleTimeoutMs);
      idleChildren.set(child, { module, timer });
    }
    return response;
  }

  function runExclusiveTask(module: ProcessModule, request: TaskRequest) {
    const child = startChild(module, maxExclusiveGrowthBytes);
    return sendRequest(child, request, module.taskTimeoutMs).finally(() =>
      killChild(child),
    );
  }

  async function scheduleTask(module: ProcessModule, request: TaskRequest) {
    try {
      return await slots.runExclusive(() => runSharedTask(module, request), {
        priority: module.priority,
      });
    } catch (error) {
      if (!(error instanceof MemoryLimitError)) throw error;
      return slots.runExclusive(() => runExclusiveTask(module, request), {
        weight: MAX_PROCESS_COUNT,
      });
    }
  }

  return {
    async runTask<Result>(module: ProcessModule, name: string, input: unknown) {
      const response = await scheduleTask(module, { name, input });
      if ('error' in response) throw response.error;
      return response.result as Result;
    },
    close: () => closeController.abort(),
  };
}
