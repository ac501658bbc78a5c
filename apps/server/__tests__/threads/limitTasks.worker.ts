import { threadId } from 'node:worker_threads';

export function getThreadId() {
  return threadId;
}

export function echoInput(input) {
  return input;
}

/** Increments the shared `counter` without end. */
export function countForever(counter) {
  for (;;) Atomics.add(counter, 0, 1);
}

/** Counts its calls in the shared `counter`. The first call never returns. */
export function blockFirstCall(counter) {
  if (Atomics.add(counter, 0, 1) === 0) Atomics.wait(counter, 0, 1);
  return 'done';
}

export function allocateBuffers(megabyteCount) {
  const buffers = Array.from({ length: megabyteCount }, () =>
    Buffer.alloc(1024 * 1024, 1),
  );
  return new Promise(resolve =>
    setTimeout(() => resolve(buffers.length), 60_000),
  );
}
