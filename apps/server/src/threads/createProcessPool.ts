import { fork, type ChildProcess } from 'node:child_process';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type { TaskRequest, TaskResponse } from './serveTasks';
import {
  DEFAULT_IDLE_TIMEOUT_MS,
  DEFAULT_WORKER_COUNT,
  type TaskPool,
  type TaskPoolOptions,
} from './taskPool';

// The allocator keeps most of what a large task has freed, so its process is replaced.
const MAX_REUSED_GROWTH_SHARE = 1 / 3;

interface ProcessPoolOptions extends TaskPoolOptions {
  /** A process is killed when its resident memory has grown by this much since it loaded its modules. */
  maxGrowthBytes: number;
}

function sendRequest(child: ChildProcess, request: TaskRequest) {
  return new Promise<TaskResponse>((resolve, reject) => {
    const rejectOnExit = () =>
      reject(new Error('The process crashed or exceeded its memory limit.'));
    child.once('close', rejectOnExit);
    child.once('message', (response: TaskResponse) => {
      child.off('close', rejectOnExit);
      resolve(response);
    });
    child.send(request);
  });
}

/**
 * For tasks whose memory use the input's size does not bound. Unlike a thread, a
 * process can be measured alone, can be stopped inside native code, and returns
 * all its memory when it ends. The worker module must call `serveTasks`.
 */
export function createProcessPool({
  workerUrl,
  taskTimeoutMs,
  maxGrowthBytes,
  workerCount = DEFAULT_WORKER_COUNT,
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
}: ProcessPoolOptions): TaskPool {
  const limitConcurrency = pLimit(workerCount);
  const idleTimerByChild = new Map<ChildProcess, NodeJS.Timeout>();
  const closeController = new AbortController();

  function removeIdleChild(child: ChildProcess): ChildProcess {
    clearTimeout(idleTimerByChild.get(child));
    idleTimerByChild.delete(child);
    return child;
  }

  function addIdleChild(child: ChildProcess): void {
    const killChild = () => removeIdleChild(child).kill('SIGKILL');
    idleTimerByChild.set(child, setTimeout(killChild, idleTimeoutMs));
  }

  function startChild(): ChildProcess {
    const child = fork(workerUrl, [String(maxGrowthBytes)], {
      serialization: 'advanced',
      // Libraries print warnings, which would corrupt the JSON log.
      stdio: 'ignore',
      signal: closeController.signal,
      killSignal: 'SIGKILL',
    });
    const removeChild = () => removeIdleChild(child);
    return child.on('error', removeChild).on('exit', removeChild);
  }

  async function runTask<Result>(name: string, input: unknown) {
    closeController.signal.throwIfAborted();
    // The most recently used, so that a surplus process reaches its idle timeout.
    const idleChild = [...idleTimerByChild.keys()].at(-1);
    const child = idleChild ? removeIdleChild(idleChild) : startChild();
    const response = await pTimeout(sendRequest(child, { name, input }), {
      milliseconds: taskTimeoutMs,
    }).catch((error: unknown) => {
      child.kill('SIGKILL');
      throw error;
    });

    if (response.growthBytes > maxGrowthBytes * MAX_REUSED_GROWTH_SHARE)
      child.kill('SIGKILL');
    else addIdleChild(child);

    if ('error' in response) throw response.error;
    return response.result as Result;
  }

  return {
    runTask: (name, input) => limitConcurrency(() => runTask(name, input)),
    close() {
      closeController.abort();
      return Promise.resolve();
    },
  };
}
