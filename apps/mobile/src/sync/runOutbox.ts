import { isRefusal } from '@tuckaway/contract';
import { createAuthorizationHeaders } from '../api/httpClient';
import { toRequestError, type RequestError } from '../api/requestError';
import type { Operation } from '../offline/outbox';
import { selectNextOperation } from '../offline/selectNextOperation';
import { sendOperation } from '../offline/sendOperation';
import { confirmOperation, failOperation } from '../offline/settleOperation';
import { selectSession, type Session } from '../session/session';
import type { AppStore } from '../store/types';
import { waitForState } from '../store/waitForState';
import { checkServerHealth } from './connectionActions';
import { waitBeforeRetry } from './waitBeforeRetry';

/** Long enough to send a 3 MB note over a slow connection. */
const SEND_TIMEOUT_MS = 60_000;

/** An operation that fails this often on a healthy server stops blocking the rest. */
const MAX_FAULT_COUNT = 3;

interface OutboxContext {
  store: AppStore;
  session: Session;
  signal: AbortSignal;
}

function isActive({ store, session, signal }: OutboxContext): boolean {
  return !signal.aborted && selectSession(store.getState()) === session;
}

/** Sends `operation` once. Resolves with the failure, or with `null` on success. */
async function attemptOperation(
  context: OutboxContext,
  operation: Operation,
): Promise<RequestError | null> {
  const { store, session, signal } = context;
  // The explicit token keeps the request with the account that queued it.
  const headers = createAuthorizationHeaders(session.token);
  try {
    const result = await store.dispatch(
      sendOperation(operation, { headers, timeout: SEND_TIMEOUT_MS, signal }),
    );
    if (isActive(context)) store.dispatch(confirmOperation(operation, result));
    return null;
  } catch (error) {
    return toRequestError(error);
  }
}

/** An outage or a rate limit would have failed any other operation too. */
async function isCausedByOperation(
  { store, signal }: OutboxContext,
  failure: RequestError,
): Promise<boolean> {
  return (
    failure.code !== 'rate_limited' &&
    (await store.dispatch(checkServerHealth(signal)))
  );
}

/** Sends `operation` until it is confirmed, has failed or is no longer the next one. */
async function deliverOperation(
  context: OutboxContext,
  operation: Operation,
): Promise<void> {
  const { store, signal } = context;
  let failureCount = 0;
  let faultCount = 0;

  while (
    isActive(context) &&
    selectNextOperation(store.getState()) === operation
  ) {
    const failure = await attemptOperation(context, operation);
    if (!failure) return;

    failureCount++;
    const isRefused = isRefusal(failure);
    if (!isRefused && (await isCausedByOperation(context, failure)))
      faultCount++;
    if (!isActive(context)) return;

    if (isRefused || faultCount === MAX_FAULT_COUNT) {
      store.dispatch(failOperation(operation, failure));
      return;
    }
    await waitBeforeRetry(store, { failureCount, signal });
  }
}

/** Sends the outbox's operations one at a time, until the session ends or `signal` aborts. */
export async function runOutbox(context: OutboxContext): Promise<void> {
  const { store, signal } = context;
  while (isActive(context)) {
    await waitForState(store, {
      until: state => selectNextOperation(state) !== undefined,
      signal,
    });
    const operation = selectNextOperation(store.getState());
    if (operation) await deliverOperation(context, operation);
  }
}
