// Runs in a thread of its own, because a task may block the process's main thread.
import { parentPort, workerData } from 'node:worker_threads';

// Decompression allocates up to 2 GB a second, or 50 MB between two checks.
const CHECK_INTERVAL_MS = 25;

export interface WatchdogOptions {
  maxResidentBytes: number;
  /** A process that outlived the server would take memory from its successor. */
  parentPid: number;
}

const { maxResidentBytes, parentPid } = workerData as WatchdogOptions;

setInterval(() => {
  const isOrphan = process.ppid !== parentPid;
  if (isOrphan || process.memoryUsage.rss() > maxResidentBytes)
    process.kill(process.pid, 'SIGKILL');
}, CHECK_INTERVAL_MS);
parentPort?.postMessage('started');
