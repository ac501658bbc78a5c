import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import {
  AutoRenewStatus,
  Environment,
  Status,
  Type,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type StatusResponse,
} from '@apple/app-store-server-library';
import { APPLICATION_ID } from '@tuckaway/contract';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import { getBearerToken } from '../../apps/server/src/http/getBearerToken';
import { createFakeCertificateAuthority } from './createFakeCertificateAuthority';
import { getFirstPeriodEnd, type Order } from './order';

const APP_ID = 1234567890;
const ISSUER_ID = 'test-issuer';

interface AppleSubscription {
  status: Status;
  transaction: JWSTransactionDecodedPayload;
  renewalInfo: JWSRenewalInfoDecodedPayload;
}

function buildSubscription(
  id: string,
  order: Order,
  environment: Environment,
): AppleSubscription {
  const commonFields = {
    originalTransactionId: id,
    productId: order.productId,
    environment,
  };
  return {
    status: Status.ACTIVE,
    transaction: {
      ...commonFields,
      transactionId: id,
      bundleId: APPLICATION_ID,
      type: Type.AUTO_RENEWABLE_SUBSCRIPTION,
      appAccountToken: order.accountId,
      expiresDate: getFirstPeriodEnd(order).getTime(),
    },
    renewalInfo: { ...commonFields, autoRenewStatus: AutoRenewStatus.ON },
  };
}

/** Simulates the App Store. `router`, served at `baseUrl`, is its Server API. */
export function createFakeAppStore(baseUrl: string) {
  const authority = createFakeCertificateAuthority(baseUrl);
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map<string, AppleSubscription>();

  async function signStatus({
    status,
    transaction,
    renewalInfo,
  }: AppleSubscription) {
    return {
      status,
      signedTransactionInfo: await authority.signPayload(transaction),
      signedRenewalInfo: await authority.signPayload(renewalInfo),
    };
  }

  const router = Router().use(authority.router);
  router.get(
    '/:environment/inApps/v1/subscriptions/:id',
    async (request, response) => {
      await jwtVerify(getBearerToken(request) ?? '', apiKey.publicKey, {
        issuer: ISSUER_ID,
        audience: 'appstoreconnect-v1',
        requiredClaims: ['bid', 'iat', 'exp'],
      });
      const { id, environment } = request.params;
      const subscription = subscriptions.get(id);
      if (subscription?.transaction.environment !== environment) {
        response.sendStatus(404);
        return;
      }
      const status = {
        originalTransactionId: id,
        ...(await signStatus(subscription)),
      };
      response.json({
        data: [{ lastTransactions: [status] }],
      } satisfies StatusResponse);
    },
  );

  return {
    router,
    authority,
    environment: {
      APP_STORE_APP_ID: String(APP_ID),
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: 'test-key',
      APP_STORE_PRIVATE_KEY: apiKey.privateKey
        .export({ type: 'pkcs8', format: 'pem' })
        .toString(),
      APP_STORE_ROOT_CERTIFICATES: authority.rootCertificate,
      APP_STORE_API_URL: `${baseUrl}/${Environment.PRODUCTION}`,
      APP_STORE_SANDBOX_API_URL: `${baseUrl}/${Environment.SANDBOX}`,
    },

    /** Changing the returned `subscription` changes what the API reports. */
    async createPurchase(order: Order, environment = Environment.PRODUCTION) {
      const id = String(randomInt(2 ** 47));
      const subscription = buildSubscription(id, order, environment);
      subscriptions.set(id, subscription);
      return {
        subscription,
        receipt: await authority.signPayload(subscription.transaction),
      };
    },

    /** Returns the payload of an App Store Server Notification V2, not yet signed. */
    async buildNotification(
      notificationType: string,
      subscription?: AppleSubscription,
    ) {
      return {
        notificationType,
        notificationUUID: randomUUID(),
        version: '2.0',
        data: {
          appAppleId: APP_ID,
          bundleId: APPLICATION_ID,
          environment:
            subscription?.transaction.environment ?? Environment.PRODUCTION,
          ...(subscription && (await signStatus(subscription))),
        },
      };
    },
  };
}
