export function echoInput(input) {
  return input;
}

/** Increments the shared `counter` without end. */
export function countForever(counter) {
  for (;;) Atomics.add(counter, 0, 1);
}
