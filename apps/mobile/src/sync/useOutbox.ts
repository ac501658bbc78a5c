import { useEffect } from 'react';
import { hasSaveQuota } from '../offline/hasSaveQuota';
import { isRefusal } from '../offline/isRefusal';
import { retryFailedSaves } from '../offline/outboxActions';
import { selectSession } from '../session/session';
import { selectUser } from '../store/accountCache';
import { useAppSelector, useAppStore } from '../store/hooks';
import { runOutbox } from './runOutbox';
import { useIsForeground } from './useIsForeground';

const FAILED_SAVE_RETRY_INTERVAL_MS = 5 * 60_000;

/** Sends the outbox, and retries failed saves once their cause may be gone. */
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
    const retrySaves = () =>
      store.dispatch(retryFailedSaves(failure => !isRefusal(failure)));
    retrySaves();
    const timer = setInterval(retrySaves, FAILED_SAVE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, isForeground]);

  useEffect(() => {
    if (!canSave) return;
    store.dispatch(
      retryFailedSaves(({ code }) => code === 'save_limit_reached'),
    );
  }, [store, canSave]);
}
