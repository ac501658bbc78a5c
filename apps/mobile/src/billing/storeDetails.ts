import {
  APPLICATION_ID,
  type BillingPeriod,
  type Store,
  type Subscription,
} from '@tuckaway/contract';

/** Each name is written for the middle of a sentence. */
export const STORE_NAMES: Record<Store, string> = {
  apple: 'the App Store',
  google: 'Google Play',
};

export const PERIOD_LABELS: Record<BillingPeriod, string> = {
  month: 'Monthly',
  year: 'Yearly',
};

/** Returns the store's page for changing or cancelling `subscription`. */
export function getManagementUrl({ store, productId }: Subscription): string {
  return store === 'apple'
    ? 'https://apps.apple.com/account/subscriptions'
    : `https://play.google.com/store/account/subscriptions?sku=${productId}&package=${APPLICATION_ID}`;
}
