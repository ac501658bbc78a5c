import { useEffect } from 'react';
import { useCategories } from '../api/categories';
import { useSpaces } from '../api/spaces';
import { usePurchaseSync } from '../billing/usePurchaseSync';
import { selectSession } from '../session/session';
import { useAppSelector, useAppStore } from '../store/hooks';
import { pollChanges } from './pollChanges';
import { useIsForeground } from './useIsForeground';
import { useOutbox } from './useOutbox';
import { useReachability } from './useReachability';
import { useTimezoneSync } from './useTimezoneSync';

function useLiveUpdates(): void {
  const store = useAppStore();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    const controller = new AbortController();
    void pollChanges(store, controller.signal);
    return () => controller.abort();
  }, [store, isForeground]);
}

/** Keeps a Space's categories cached, so that Move works offline. */
function CategorySubscription({ spaceId }: { spaceId: string }) {
  useCategories(spaceId);
  return null;
}

function SessionSync() {
  useReachability();
  useLiveUpdates();
  useOutbox();
  usePurchaseSync();
  useTimezoneSync();
  const { data: spaces } = useSpaces();

  return spaces?.map(({ id }) => (
    <CategorySubscription key={id} spaceId={id} />
  ));
}

/** Runs the background work of the signed-in account. It draws nothing. */
export default function AccountSync() {
  const session = useAppSelector(selectSession);
  return session && <SessionSync key={session.token} />;
}
