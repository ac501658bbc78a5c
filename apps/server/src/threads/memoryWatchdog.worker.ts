// Runs in a thread of its own, because a task may block the process's main thread.
import { workerData } from 'node:worker_threads';

// Decompression allocates up to 2 GB a second, or 50 MB between two checks.
const CHECK_INTERVAL_MS = 25;

const maxResidentBytes = workerData as number;

setInterval(() => {
  if (process.memoryUsage.rss() > maxResidentBytes)
    process.kill(process.pid, 'SIGKILL');
}, CHECK_INTERVAL_MS);
