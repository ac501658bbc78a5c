import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

const SAMPLE_DURATION_MS = 50;
// Above this, a messaging job waits for the event loop at most of its statements.
const MAX_UTILIZATION = 0.5;

async function sampleEventLoopUtilization(): Promise<number> {
  const start = performance.eventLoopUtilization();
  await sleep(SAMPLE_DURATION_MS);
  return performance.eventLoopUtilization(start).utilization;
}

interface FetchThrottleOptions {
  maxDelayMs: number;
  getMessagingJobCount: () => number;
  sampleUtilization?: () => Promise<number>;
}

/**
 * Returns a function that resolves when a pool may fetch its next job. All
 * pools share one event loop, and every new job wakes all of them. While
 * messages arrive, a pool thus fetches at most once per sample, and only if the
 * loop has spare capacity or `maxDelayMs` has passed.
 */
export function createFetchThrottle({
  maxDelayMs,
  getMessagingJobCount,
  sampleUtilization = sampleEventLoopUtilization,
}: FetchThrottleOptions): () => Promise<void> {
  const limitConcurrency = pLimit(1);
  let previousJobCount = getMessagingJobCount();

  async function waitForCapacity(): Promise<void> {
    for (let delayMs = 0; delayMs < maxDelayMs; delayMs += SAMPLE_DURATION_MS) {
      if (getMessagingJobCount() === previousJobCount) return;
      previousJobCount = getMessagingJobCount();
      if ((await sampleUtilization()) <= MAX_UTILIZATION) return;
    }
  }

  return () => limitConcurrency(waitForCapacity);
}
