import { useSyncExternalStore } from 'react';
import { formatElapsedTime } from '../utils/formatDate';

const UPDATE_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `formatElapsedTime(timestamp)`, and renders again when that text changes. */
export function useElapsedTime(timestamp: string): string {
  return useSyncExternalStore(subscribeToClock, () =>
    formatElapsedTime(timestamp),
  );
}
