import {
  AutoRenewStatus,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { isProductId, type SubscriptionStatus } from '@tuckaway/contract';
import { z } from 'zod';
import type { AppStoreConfig } from '../config';
import { createAppleVerifier } from './createAppleVerifier';
import { fetchAppleStatus } from './fetchAppleStatus';
import type { StoreClient, SubscriptionLookup } from './storeClient';

const STATUS_BY_APPLE_STATUS: Record<Status, SubscriptionStatus> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace_period',
  [Status.BILLING_RETRY]: 'on_hold',
  [Status.EXPIRED]: 'expired',
  [Status.REVOKED]: 'expired',
};

const notificationBodySchema = z.object({ signedPayload: z.string() });

function convertSubscription(
  appleStatus: Status,
  { productId, expiresDate, appAccountToken }: JWSTransactionDecodedPayload,
  { autoRenewStatus, gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload,
): SubscriptionLookup {
  const status = STATUS_BY_APPLE_STATUS[appleStatus];
  const expiryTime =
    status === 'grace_period' ? gracePeriodExpiresDate : expiresDate;
  if (!isProductId(productId) || !expiryTime) return 'unknown';
  return {
    productId,
    status,
    expiresAt: new Date(expiryTime).toISOString(),
    isRenewing: autoRenewStatus === AutoRenewStatus.ON,
    accountId: appAccountToken,
  };
}

export function createAppStoreClient(config: AppStoreConfig): StoreClient {
  const verifier = createAppleVerifier(config);

  async function readExternalId(signedTransaction: string) {
    const { environment, originalTransactionId } =
      (await verifier.verifyTransaction(signedTransaction)) ?? {};
    if (!environment || !originalTransactionId) return undefined;
    return `${environment}:${originalTransactionId}`;
  }

  return {
    readExternalId,

    async verifyNotification({ body }) {
      const { signedPayload } = notificationBodySchema.parse(body);
      const notification = await verifier.verifyNotification(signedPayload);
      if (!notification) return undefined;

      const signedTransaction = notification.data?.signedTransactionInfo;
      if (!signedTransaction) return {};
      return { externalId: await readExternalId(signedTransaction) };
    },

    async readSubscription(externalId) {
      const latest = await fetchAppleStatus(config, externalId);
      if (!latest) return 'unknown';

      const transaction = await verifier.verifyTransaction(
        latest.signedTransactionInfo,
      );
      const renewalInfo = await verifier.verifyRenewalInfo(
        latest.signedRenewalInfo,
      );
      if (!transaction || !renewalInfo) {
        throw new Error(
          'An App Store response does not verify against APP_STORE_ROOT_CERTIFICATES',
        );
      }
      return convertSubscription(latest.status, transaction, renewalInfo);
    },
  };
}
