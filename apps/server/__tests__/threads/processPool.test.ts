import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import { expect, onTestFinished, test } from 'vitest';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createProcessPool } from '../../src/threads/createProcessPool';

const MAX_GROWTH_BYTES = 300 * BYTES_PER_MEGABYTE;

function createTestPool(options) {
  const pool = createProcessPool({
    workerUrl: new URL('./processTasks.worker.js', import.meta.url),
    taskTimeoutMs: 200_000,
    maxGrowthBytes: MAX_GROWTH_BYTES,
    ...options,
  });
  onTestFinished(() => pool.close());
  return pool;
}

function hasExited(processId) {
  try {
    // Signal 0 only checks that the process exists.
    return !process.kill(processId, 0);
  } catch {
    return true;
  }
}

test("a task's error rejects the call", async () => {
  await expect(createTestPool().runTask('parseJson', '{')).rejects.toThrow(
    'SyntaxError',
  );
});

test('a task past its timeout is rejected', async () => {
  const pool = createTestPool({ taskTimeoutMs: 100 });

  await expect(pool.runTask('blockForever')).rejects.toThrow('timed out');
});

test('a task past the memory limit is rejected, and a concurrent one continues', async () => {
  const pool = createTestPool();
  const concurrentTask = pool.runTask('blockForever').catch(() => 'rejected');

  await expect(
    pool.runTask('allocateAndBlock', 2 * MAX_GROWTH_BYTES),
  ).rejects.toThrow('memory limit');

  expect(await Promise.race([concurrentTask, 'running'])).toBe('running');
});

test('consecutive tasks share a process', async () => {
  const pool = createTestPool();

  expect(await pool.runTask('getProcessId')).toBe(
    await pool.runTask('getProcessId'),
  );
});

test('an idle process ends, and the next task starts another', async () => {
  const pool = createTestPool({ idleTimeoutMs: 1 });
  const processId = await pool.runTask('getProcessId');

  await waitUntil(() => hasExited(processId));

  expect(await pool.runTask('getProcessId')).not.toBe(processId);
});

test('closing the pool ends its processes', async () => {
  const pool = createTestPool();
  const processId = await pool.runTask('getProcessId');

  await pool.close();

  expect(await waitUntil(() => hasExited(processId))).toBe(true);
});
