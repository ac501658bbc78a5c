import { useBilling } from '../../api/billing';
import { STORE_NAMES } from '../../billing/storeDetails';
import { useDeviceServices } from '../../device/deviceServices';

/** Names the store that bills the subscription, or else this device's store. */
export function useStoreName(): string {
  const { store } = useDeviceServices().billing;
  const subscription = useBilling().data?.subscription;
  return STORE_NAMES[subscription?.store ?? store];
}
