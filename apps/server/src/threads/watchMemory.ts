import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';

// Decompression allocates up to 2 GB a second, or 50 MB between two checks.
const CHECK_INTERVAL_MS = 25;
// The rest of a container's limit covers what a thread allocates until it has stopped.
const MAX_CONTAINER_SHARE = 0.85;

export class MemoryLimitError extends Error {}

/**
 * Aborts when the process's resident memory has grown by `maxGrowthMegabytes`
 * or is near its container's limit. A thread's heap limit is not enough: it
 * excludes buffers and WebAssembly memory.
 */
export function watchMemory(
  maxGrowthMegabytes: number,
  controller: AbortController,
): NodeJS.Timeout {
  const containerBytes = process.constrainedMemory() || Infinity;
  let baselineBytes = process.memoryUsage.rss();

  return setInterval(() => {
    const residentBytes = process.memoryUsage.rss();
    // Memory that another thread releases does not add to this task's allowance.
    baselineBytes = Math.min(baselineBytes, residentBytes);
    const maxBytes = Math.min(
      baselineBytes + maxGrowthMegabytes * BYTES_PER_MEGABYTE,
      containerBytes * MAX_CONTAINER_SHARE,
    );
    if (residentBytes <= maxBytes) return;

    const maxMegabytes = Math.round(maxBytes / BYTES_PER_MEGABYTE);
    controller.abort(
      new MemoryLimitError(`Resident memory exceeded ${maxMegabytes} MB.`),
    );
  }, CHECK_INTERVAL_MS);
}
