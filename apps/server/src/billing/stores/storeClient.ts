import type { Subscription } from '@tuckaway/contract';

/** A subscription as its store describes it now. */
export interface StoreSubscription extends Omit<Subscription, 'store'> {
  /** The user id that the app attached to the purchase. */
  accountId?: string;
  replacedExternalId?: string;
  /** Google refunds a purchase that is not acknowledged within three days. */
  needsAcknowledgement?: boolean;
}

/** `pending`: not paid yet. `unknown`: the store has no such Pro subscription. */
export type SubscriptionLookup = StoreSubscription | 'pending' | 'unknown';

interface NotificationRequest {
  body: unknown;
  bearerToken: string | undefined;
}

/**
 * A receipt or a notification only names a subscription, by its external id.
 * Its state always comes from `readSubscription`.
 */
export interface StoreClient {
  /** Returns `undefined` for a receipt that is not the store's, or not this app's. */
  readExternalId(receipt: string): Promise<string | undefined>;
  /**
   * Returns `undefined` unless the store sent `request` for this app. Some
   * notifications, such as tests, name no subscription.
   */
  verifyNotification(
    request: NotificationRequest,
  ): Promise<{ externalId?: string } | undefined>;
  readSubscription(externalId: string): Promise<SubscriptionLookup>;
}
