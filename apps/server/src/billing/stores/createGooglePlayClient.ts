import { APPLICATION_ID } from '@tuckaway/contract';
import { z } from 'zod';
import type { GooglePlayConfig } from '../config';
import {
  createAccessTokenProvider,
  createPushTokenVerifier,
} from './googleAuthentication';
import { parseGooglePurchase } from './parseGooglePurchase';
import { requestStoreApi } from './requestStoreApi';
import type { StoreClient } from './storeClient';

// A token becomes a URL path segment, so it must not be "." or "..".
const PURCHASE_TOKEN_PATTERN = /^[\w-][!-~]{0,1999}$/;

const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });

const purchaseReferenceSchema = z
  .object({ purchaseToken: z.string() })
  .optional();

const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

function readNotifiedToken(body: unknown): string | undefined {
  const { data } = pushBodySchema.parse(body).message;
  const { packageName, subscriptionNotification, voidedPurchaseNotification } =
    notificationSchema.parse(
      JSON.parse(Buffer.from(data, 'base64').toString()),
    );
  // Several apps can publish to one topic.
  if (packageName !== APPLICATION_ID) return undefined;
  return (subscriptionNotification ?? voidedPurchaseNotification)
    ?.purchaseToken;
}

interface GooglePlayClient extends StoreClient {
  /** Does nothing if the purchase is already acknowledged. */
  acknowledgePurchase(purchaseToken: string): Promise<void>;
}

export function createGooglePlayClient(
  config: GooglePlayConfig,
): GooglePlayClient {
  const getAccessToken = createAccessTokenProvider(config);
  const isValidPushToken = createPushTokenVerifier(config);
  const purchasesUrl = `${config.apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

  async function createHeaders() {
    return {
      Authorization: `Bearer ${await getAccessToken()}`,
      'Content-Type': 'application/json',
    };
  }

  async function readSubscription(purchaseToken: string) {
    const response = await requestStoreApi(
      `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      // 400: malformed, or another app's. 410: expired more than 60 days ago.
      { headers: await createHeaders(), notFoundStatuses: [400, 404, 410] },
    );
    return response.ok ? parseGooglePurchase(await response.json()) : 'unknown';
  }

  return {
    readSubscription,

    readExternalId: receipt =>
      Promise.resolve(
        PURCHASE_TOKEN_PATTERN.test(receipt) ? receipt : undefined,
      ),

    async verifyNotification({ body, bearerToken }) {
      if (!bearerToken || !(await isValidPushToken(bearerToken)))
        return undefined;
      return { externalId: readNotifiedToken(body) };
    },

    async acknowledgePurchase(purchaseToken) {
      const lookup = await readSubscription(purchaseToken);
      if (typeof lookup === 'string' || !lookup.needsAcknowledgement) return;
      await requestStoreApi(
        `${purchasesUrl}/subscriptions/${lookup.productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`,
        { method: 'POST', headers: await createHeaders(), body: '{}' },
      );
    },
  };
}
