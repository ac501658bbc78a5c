import * as z from 'zod';
import type { User } from './user';

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

/** Both stores sell Pro under these ids. */
export const PRODUCT_IDS = [
  'app.tuckaway.pro.yearly',
  'app.tuckaway.pro.monthly',
] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export type BillingPeriod = 'month' | 'year';

export const PERIOD_BY_PRODUCT_ID: Record<ProductId, BillingPeriod> = {
  'app.tuckaway.pro.yearly': 'year',
  'app.tuckaway.pro.monthly': 'month',
};

export function isProductId(value: unknown): value is ProductId {
  return PRODUCT_IDS.some(productId => productId === value);
}

/**
 * Only `active` and `grace_period` grant Pro. A renewal payment has failed in
 * `grace_period` and `on_hold`. A refunded subscription is `expired`.
 */
export type SubscriptionStatus =
  'active' | 'grace_period' | 'on_hold' | 'paused' | 'expired';

export interface Subscription {
  store: Store;
  productId: ProductId;
  status: SubscriptionStatus;
  /** The end of the paid period, or of the grace period. */
  expiresAt: string;
  isRenewing: boolean;
}

/** The response of `GET /v1/billing`. */
export interface BillingResponse {
  /** The stores whose purchases the server can validate. */
  stores: Store[];
  /** `null` when `stores` is empty. */
  legalLinks: { termsUrl: string; privacyPolicyUrl: string } | null;
  subscription: Subscription | null;
}

// An App Store transaction, with its three certificates, has about 6,000 characters.
const MAX_RECEIPT_LENGTH = 20_000;

export const submitPurchaseRequestSchema = z.object({
  store: z.enum(STORES),
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type SubmitPurchaseRequest = z.infer<typeof submitPurchaseRequestSchema>;

export interface SubmitPurchaseResponse {
  /** `pending` until the store has received the payment. */
  status: 'active' | 'pending';
  user: User;
}
