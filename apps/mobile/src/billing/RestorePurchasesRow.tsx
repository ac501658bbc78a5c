import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import ListRow from '../components/ListRow';
import { useDeviceServices } from '../device/deviceServices';
import { useAppDispatch } from '../store/hooks';
import { showSnackbar } from '../store/snackbar';
import { useColors } from '../theme';
import { restorePurchases, type PurchaseOutcome } from './purchaseActions';
import { STORE_NAMES } from './storeDetails';

function describeOutcome(
  outcome: PurchaseOutcome,
  storeName: string,
): string | undefined {
  if (outcome.status === 'refused') return outcome.message;
  return {
    active: 'Your subscription is restored.',
    pending: `Your payment is still pending in ${storeName}.`,
    empty: `No subscription found in ${storeName}.`,
    unconfirmed: "Your purchase couldn't be checked. Try again in a moment.",
    failed: `Can't reach ${storeName}. Try again.`,
    cancelled: undefined,
  }[outcome.status];
}

export default function RestorePurchasesRow() {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { store } = useDeviceServices().billing;
  const [isRestoring, setIsRestoring] = useState(false);

  async function runRestore() {
    if (isRestoring) return;
    setIsRestoring(true);
    const outcome = await dispatch(restorePurchases());
    setIsRestoring(false);
    const text = describeOutcome(outcome, STORE_NAMES[store]);
    if (text) dispatch(showSnackbar({ text }));
  }

  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchases"
      aria-busy={isRestoring}
      trailing={isRestoring && <ActivityIndicator color={colors.primary} />}
      onPress={() => void runRestore()}
    />
  );
}
