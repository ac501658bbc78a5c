import {
  CHANGE_POLL_TIMEOUT_MS,
  type ChangesResponse,
} from '@tuckaway/contract';
import { api } from '../api/baseApi';
import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import { selectIsOffline } from '../store/connection';
import type { AppStore, AppThunk } from '../store/types';
import { waitForState } from '../store/waitForState';
import { waitBeforeRetry } from './waitBeforeRetry';

/** Limits refetching during a burst of changes, such as an import. */
const MIN_POLL_INTERVAL_MS = 1_000;

function fetchChanges(
  cursor: string | undefined,
  signal: AbortSignal,
): AppThunk<Promise<ChangesResponse>> {
  return async (_dispatch, _getState, { httpClient }) => {
    const response = await httpClient.get<ChangesResponse>('/v1/changes', {
      params: { cursor },
      timeout: REQUEST_TIMEOUT_MS + (cursor ? CHANGE_POLL_TIMEOUT_MS : 0),
      signal,
    });
    return response.data;
  };
}

/** Rejects when the connection drops, which an idle socket would not report. */
async function waitForChanges(
  store: AppStore,
  { cursor, signal }: { cursor: string | undefined; signal: AbortSignal },
): Promise<ChangesResponse> {
  if (!cursor) return store.dispatch(fetchChanges(cursor, signal));

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal.addEventListener('abort', abortRequest);
  void waitForState(store, {
    until: selectIsOffline,
    signal: controller.signal,
  }).then(abortRequest);
  try {
    return await store.dispatch(fetchChanges(cursor, controller.signal));
  } finally {
    signal.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}

/** Refetches the queries whose topics change on the server, until `signal` aborts. */
export async function pollChanges(
  store: AppStore,
  signal: AbortSignal,
): Promise<void> {
  let cursor: string | undefined;
  let failureCount = 0;

  while (!signal.aborted) {
    try {
      const changes = await waitForChanges(store, { cursor, signal });
      cursor = changes.cursor;
      failureCount = 0;
      store.dispatch(api.util.invalidateTags(changes.topics));
      // An outage ends the pause, so that the next poll fails even if it is short.
      await waitForState(store, {
        until: selectIsOffline,
        timeoutMs: MIN_POLL_INTERVAL_MS,
        signal,
      });
    } catch {
      // Without a cursor the next response names every topic, which also
      // refetches the queries that failed during the outage.
      cursor = undefined;
      failureCount++;
      await waitBeforeRetry(store, { failureCount, signal });
    }
  }
}
