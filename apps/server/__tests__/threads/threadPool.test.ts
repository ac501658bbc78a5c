import { expect, onTestFinished, test } from 'vitest';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createThreadPool } from '../../src/threads/createThreadPool';

function createTestPool(limits) {
  const pool = createThreadPool({
    workerUrl: new URL('./limitTasks.worker.js', import.meta.url),
    ...limits,
  });
  onTestFinished(() => pool.close());
  return pool;
}

function createCounter() {
  return new Int32Array(new SharedArrayBuffer(4));
}

test('a task past its timeout stops running', async () => {
  const pool = createTestPool({ taskTimeoutMs: 3000 });
  const counter = createCounter();

  await expect(pool.runTask('countForever', counter)).rejects.toThrow(
    'timed out',
  );

  await waitUntil(() => Atomics.exchange(counter, 0, 0) === 0);
});

test('a task past the memory limit is rejected', async () => {
  const pool = createTestPool({
    taskTimeoutMs: 90_000,
    maxGrowthMegabytes: 50,
  });

  await expect(pool.runTask('allocateBuffers', 500)).rejects.toThrow(
    'Resident memory exceeded',
  );
});

test("another task's allocations do not fail a task", async () => {
  const pool = createTestPool({
    taskTimeoutMs: 90_000,
    maxGrowthMegabytes: 300,
  });
  const counter = createCounter();
  const concurrentTask = pool.runTask('blockFirstCall', counter);
  await waitUntil(() => Atomics.load(counter, 0) === 1);

  await pool.runTask('allocateBuffers', 800).catch(() => undefined);

  expect(await concurrentTask).toBe('done');
});

test('an idle thread ends', async () => {
  const pool = createTestPool({ taskTimeoutMs: 90_000, idleTimeoutMs: 1 });
  const firstThreadId = await pool.runTask('getThreadId');

  await waitUntil(
    async () => (await pool.runTask('getThreadId')) !== firstThreadId,
  );
});

test('a task that never ends does not delay another', async () => {
  const pool = createTestPool({ taskTimeoutMs: 200_000 });
  pool.runTask('countForever', createCounter()).catch(() => undefined);

  expect(await pool.runTask('echoInput', 'done')).toBe('done');
});
