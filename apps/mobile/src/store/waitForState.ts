import type { AppStore, RootState } from './types';

interface WaitOptions {
  until: (state: RootState) => boolean;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Resolves when `until` holds, `signal` aborts or `timeoutMs` has passed. */
export function waitForState(
  store: AppStore,
  { until, signal, timeoutMs }: WaitOptions,
): Promise<void> {
  if (signal?.aborted || until(store.getState())) return Promise.resolve();

  return new Promise(resolve => {
    const timer = timeoutMs && setTimeout(finishWait, timeoutMs);
    const unsubscribe = store.subscribe(() => {
      if (until(store.getState())) finishWait();
    });
    signal?.addEventListener('abort', finishWait);

    function finishWait() {
      clearTimeout(timer);
      unsubscribe();
      signal?.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}
