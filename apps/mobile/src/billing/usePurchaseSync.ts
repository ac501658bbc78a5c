import { useEffect, useEffectEvent } from 'react';
import { useDeviceServices } from '../device/deviceServices';
import { selectUser } from '../store/accountCache';
import { selectIsOffline } from '../store/connection';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { showSnackbar } from '../store/snackbar';
import { useIsForeground } from '../sync/useIsForeground';
import { submitUnfinishedPurchases } from './purchaseActions';
import { selectIsPurchaseUnconfirmed } from './purchaseState';

const RETRY_INTERVAL_MS = 30_000;

/**
 * Submits the store's unfinished purchases at launch, on return to the
 * foreground, on reconnection and when one arrives, until the server answers.
 */
export function usePurchaseSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useDeviceServices();
  const isForeground = useIsForeground();
  const isOffline = useAppSelector(selectIsOffline);
  const isUnconfirmed = useAppSelector(selectIsPurchaseUnconfirmed);
  const plan = useAppSelector(state => selectUser(state)?.plan);

  const syncPurchases = useEffectEvent(async () => {
    // Apple delivers each renewal as a purchase too.
    const isUpgrade = plan === 'free';
    const { status } = await dispatch(submitUnfinishedPurchases());
    if (isUpgrade && status === 'active') {
      dispatch(
        showSnackbar({ text: 'Your purchase is confirmed. Welcome to Pro.' }),
      );
    }
  });

  useEffect(
    () => billing.addPurchaseListener(() => void syncPurchases()),
    [billing],
  );

  useEffect(() => {
    if (isForeground && !isOffline) void syncPurchases();
  }, [isForeground, isOffline]);

  useEffect(() => {
    if (!isUnconfirmed) return;
    const timer = setInterval(() => void syncPurchases(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isUnconfirmed]);
}
