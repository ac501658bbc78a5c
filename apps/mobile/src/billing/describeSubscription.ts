import { PERIOD_BY_PRODUCT_ID, type Subscription } from '@tuckaway/contract';
import { formatDay } from '../utils/formatDate';
import { PERIOD_LABELS, STORE_NAMES } from './storeDetails';

export function describeSubscription({
  store,
  productId,
  status,
  expiresAt,
  isRenewing,
}: Subscription): {
  title: string;
  subtitle: string;
} {
  const day = formatDay(expiresAt);
  const storeName = STORE_NAMES[store];

  switch (status) {
    case 'grace_period':
      return {
        title: 'Your last payment failed',
        subtitle: `Update your payment method in ${storeName} by ${day} to keep Pro.`,
      };
    case 'on_hold':
      return {
        title: 'Pro is on hold',
        subtitle: `Your last payment failed. Update your payment method in ${storeName} to get Pro back.`,
      };
    case 'paused':
      return {
        title: 'Pro is paused',
        subtitle: `Resume it in ${storeName} whenever you like.`,
      };
    default:
      return isRenewing
        ? {
            title: `Renews on ${day}`,
            subtitle: `${PERIOD_LABELS[PERIOD_BY_PRODUCT_ID[productId]]}, through ${storeName}`,
          }
        : {
            title: `Ends on ${day}`,
            subtitle: `Renewal is turned off in ${storeName}.`,
          };
  }
}
