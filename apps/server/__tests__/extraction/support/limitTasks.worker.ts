export function echoInput(input) {
  return input;
}

/** Increments the shared `counter` without end. */
export function countForever(counter) {
  for (;;) Atomics.add(counter, 0, 1);
}

export function allocateBuffers(megabyteCount) {
  const buffers = Array.from({ length: megabyteCount }, () =>
    Buffer.alloc(1024 * 1024, 1),
  );
  return new Promise(resolve =>
    setTimeout(() => resolve(buffers.length), 60_000),
  );
}
