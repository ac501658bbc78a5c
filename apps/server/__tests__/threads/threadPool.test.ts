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

test('a task that never ends does not delay another', async () => {
  const pool = createTestPool({ taskTimeoutMs: 200_000 });
  pool.runTask('countForever', createCounter()).catch(() => undefined);

  expect(await pool.runTask('echoInput', 'done')).toBe('done');
});
