import { isProductId, type SubscriptionStatus } from '@tuckaway/contract';
import { z } from 'zod';
import type { SubscriptionLookup } from './storeClient';

const accountIdentifiersSchema = z
  .object({ obfuscatedExternalAccountId: z.string().optional() })
  .optional();

/** The fields that we read of the Play Developer API's SubscriptionPurchaseV2. */
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime().optional(),
      autoRenewingPlan: z
        .object({ autoRenewEnabled: z.boolean().optional() })
        .optional(),
    }),
  ),
  externalAccountIdentifiers: accountIdentifiersSchema,
  linkedPurchaseToken: z.string().optional(),
  /** Set for a resubscription made in the Play Store, until it is acknowledged. */
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountIdentifiersSchema,
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
});

const STATUS_BY_STATE: Partial<Record<string, SubscriptionStatus>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Renewal is off, and the paid period has not ended.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace_period',
  SUBSCRIPTION_STATE_ON_HOLD: 'on_hold',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

function getExpiryTime({ expiryTime }: { expiryTime?: string }): number {
  return expiryTime ? Date.parse(expiryTime) : 0;
}

export function parseGooglePurchase(body: unknown): SubscriptionLookup {
  const purchase = purchaseSchema.parse(body);
  if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING')
    return 'pending';

  const status = STATUS_BY_STATE[purchase.subscriptionState];
  // A deferred plan change lists both plans.
  const [lineItem] = purchase.lineItems.toSorted(
    (first, second) => getExpiryTime(second) - getExpiryTime(first),
  );
  if (!status || !lineItem?.expiryTime || !isProductId(lineItem.productId))
    return 'unknown';

  const previous = purchase.outOfAppPurchaseContext;
  const identifiers =
    purchase.externalAccountIdentifiers ??
    previous?.expiredExternalAccountIdentifiers;
  return {
    productId: lineItem.productId,
    status,
    expiresAt: lineItem.expiryTime,
    isRenewing: purchase.lineItems.some(
      item => item.autoRenewingPlan?.autoRenewEnabled,
    ),
    accountId: identifiers?.obfuscatedExternalAccountId,
    replacedExternalId:
      purchase.linkedPurchaseToken ?? previous?.expiredPurchaseToken,
    needsAcknowledgement:
      status === 'active' &&
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
