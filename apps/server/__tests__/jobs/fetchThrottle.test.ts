import { expect, it, vi } from 'vitest';
import { createFetchThrottle } from '../../src/jobs/createFetchThrottle';

/** Counts the samples that one fetch waits for while messages keep arriving. */
async function countSamplesUnderLoad({ maxDelayMs, utilizations }) {
  let messagingJobCount = 0;
  let sampleCount = 0;
  const waitBeforeFetch = createFetchThrottle({
    maxDelayMs,
    getMessagingJobCount: () => messagingJobCount++,
    sampleUtilization: async () => utilizations[sampleCount++],
  });
  await waitBeforeFetch();
  return sampleCount;
}

it('a fetch waits until messages leave the event loop half idle', async () => {
  expect(
    await countSamplesUnderLoad({
      maxDelayMs: 500,
      utilizations: [0.9, 0.7, 0.4, 0.4],
    }),
  ).toBe(3);
});

it('a fetch waits no longer than maxDelayMs for a busy event loop', async () => {
  expect(
    await countSamplesUnderLoad({
      maxDelayMs: 100,
      utilizations: [1, 1, 1, 0],
    }),
  ).toBe(2);
});

it('a fetch does not wait while no messages arrive', async () => {
  const sampleUtilization = vi.fn();
  const waitBeforeFetch = createFetchThrottle({
    maxDelayMs: 500,
    getMessagingJobCount: () => 7,
    sampleUtilization,
  });

  await waitBeforeFetch();

  expect(sampleUtilization).not.toHaveBeenCalled();
});
