import { selectIsOffline } from '../store/connection';
import type { AppStore } from '../store/types';
import { waitForState } from '../store/waitForState';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Backs off exponentially, and ends early when the connection returns. */
export function waitBeforeRetry(
  store: AppStore,
  { failureCount, signal }: { failureCount: number; signal: AbortSignal },
): Promise<void> {
  const wasOffline = selectIsOffline(store.getState());
  return waitForState(store, {
    until: state => wasOffline && !selectIsOffline(state),
    timeoutMs: Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
      MAX_RETRY_DELAY_MS,
    ),
    signal,
  });
}
