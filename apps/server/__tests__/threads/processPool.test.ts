import { getPriority } from 'node:os';
import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import { expect, onTestFinished, test } from 'vitest';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createProcessPool } from '../../src/threads/createProcessPool';

const MAX_SHARED_BYTES = 200 * BYTES_PER_MEGABYTE;
const MAX_EXCLUSIVE_BYTES = 500 * BYTES_PER_MEGABYTE;
const LARGE_TASK_BYTES = 300 * BYTES_PER_MEGABYTE;

const TASK_MODULE = {
  workerUrl: new URL('./processTasks.worker.js', import.meta.url),
  taskTimeoutMs: 200_000,
};

function createTestPool(options) {
  const pool = createProcessPool({
    maxSharedGrowthBytes: MAX_SHARED_BYTES,
    maxExclusiveGrowthBytes: MAX_EXCLUSIVE_BYTES,
    ...options,
  });
  onTestFinished(() => pool.close());
  return {
    ...pool,
    runTask: (name, input, module = TASK_MODULE) =>
      pool.runTask(module, name, input),
  };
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

test('consecutive tasks each receive their own bytes', async () => {
  const pool = createTestPool();
  const texts = ['a'.repeat(300_000), 'b'];
  const results = [];

  for (const text of texts)
    results.push(
      await pool.runTask('parseJson', Buffer.from(JSON.stringify(text))),
    );

  expect(results).toEqual(texts);
});

test('a crash rejects the call with the exit code', async () => {
  await expect(createTestPool().runTask('exitProcess', 3)).rejects.toThrow(
    'exited with 3',
  );
});

test('a task past its timeout is rejected', async () => {
  const module = { ...TASK_MODULE, taskTimeoutMs: 100 };

  await expect(
    createTestPool().runTask('blockForever', null, module),
  ).rejects.toThrow('timed out');
});

test('a task that never ends does not delay another', async () => {
  const pool = createTestPool();
  pool.runTask('blockForever').catch(() => undefined);

  expect(await pool.runTask('parseJson', '1')).toBe(1);
});

test('a task past the shared memory limit succeeds under the exclusive one', async () => {
  expect(
    await createTestPool().runTask('allocateBytes', LARGE_TASK_BYTES),
  ).toBe(LARGE_TASK_BYTES);
});

test('an exclusive task ends the idle processes', async () => {
  const pool = createTestPool({ idleTimeoutMs: 200_000 });
  const processId = await pool.runTask('getProcessId', null, {
    ...TASK_MODULE,
  });

  await pool.runTask('allocateBytes', LARGE_TASK_BYTES);

  expect(hasExited(processId)).toBe(true);
});

test('a task past the exclusive memory limit is rejected', async () => {
  await expect(
    createTestPool().runTask('allocateBytes', 2 * LARGE_TASK_BYTES),
  ).rejects.toThrow('memory limit');
});

test('consecutive tasks share a process', async () => {
  const pool = createTestPool();

  expect(await pool.runTask('getProcessId')).toBe(
    await pool.runTask('getProcessId'),
  );
});

test("a third module's process replaces the least recently used one", async () => {
  const pool = createTestPool({ idleTimeoutMs: 200_000 });
  const processIds = [];

  for (let index = 0; index < 3; index++)
    processIds.push(
      await pool.runTask('getProcessId', null, { ...TASK_MODULE }),
    );

  expect(processIds.map(hasExited)).toEqual([true, false, false]);
});

test('a task runs at a lower priority than the server', async () => {
  expect(await createTestPool().runTask('getPriority')).toBe(
    Math.min(getPriority() + 10, 19),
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

  pool.close();

  expect(await waitUntil(() => hasExited(processId))).toBe(true);
});
