import { isRefusal } from '@tuckaway/contract';
import { useEffect } from 'react';
import type { RequestError } from '../api/requestError';
import { hasSaveQuota } from '../offline/hasSaveQuota';
import { retryFailedOperations } from '../offline/outboxActions';
import { selectSession } from '../session/session';
import { selectUser } from '../store/accountCache';
import { useAppSelector, useAppStore } from '../store/hooks';
import { runOutbox } from './runOutbox';
import { useIsForeground } from './useIsForeground';

const RETRY_INTERVAL_MS = 5 * 60_000;

/** Sends the outbox, and retries failed saves and edits once their cause may be gone. */
export function useOutbox(): void {
  const store = useAppStore();
  const session = useAppSelector(selectSession);
  const isForeground = useIsForeground();
  const canSave = useAppSelector(state => {
    const user = selectUser(state);
    return user !== undefined && hasSaveQuota(user.usage);
  });

  useEffect(() => {
    if (!session) return;
    const controller = new AbortController();
    void runOutbox({ store, session, signal: controller.signal });
    return () => controller.abort();
  }, [store, session]);

  useEffect(() => {
    if (!isForeground) return;
    const shouldRetry = (failure: RequestError) =>
      failure.code === 'save_limit_reached' ? canSave : !isRefusal(failure);
    const retryOperations = () =>
      store.dispatch(retryFailedOperations(shouldRetry));
    retryOperations();
    const timer = setInterval(retryOperations, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, isForeground, canSave]);
}
