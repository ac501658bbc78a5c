import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `readValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  readValue: () =>
    | Promise<Value | false | null | undefined>
    | Value
    | false
    | null
    | undefined,
  timeoutMs = 90_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timeout after ${timeoutMs} ms waiting for ${String(readValue)}`,
  );
}
