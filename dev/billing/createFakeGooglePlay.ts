import { randomUUID } from 'node:crypto';
import { APPLICATION_ID } from '@tuckaway/contract';
import { Router } from 'express';
import { createFakeGoogleAuthentication } from './createFakeGoogleAuthentication';
import { getFirstPeriodEnd, type Order } from './order';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

/** Returns a SubscriptionPurchaseV2 resource. */
function buildSubscription(order: Order) {
  const { productId, accountId } = order;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: accountId
      ? { obfuscatedExternalAccountId: accountId }
      : undefined,
    lineItems: [
      {
        productId,
        expiryTime: getFirstPeriodEnd(order).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: true },
      },
    ],
  };
}

/** Simulates Google Play. `router`, served at `baseUrl`, is its Developer API. */
export async function createFakeGooglePlay(baseUrl: string) {
  const authentication = await createFakeGoogleAuthentication(baseUrl);
  const subscriptions = new Map<string, ReturnType<typeof buildSubscription>>();

  const purchaseRouter = Router();
  purchaseRouter.get('/subscriptionsv2/tokens/:token', (request, response) => {
    const subscription = subscriptions.get(request.params.token);
    if (subscription) response.json(subscription);
    else response.sendStatus(400);
  });
  purchaseRouter.post<{ productId: string; token: string }>(
    '/subscriptions/:productId/tokens/:token\\:acknowledge',
    ({ params }, response) => {
      const subscription = subscriptions.get(params.token);
      if (
        !subscription?.lineItems.some(
          item => item.productId === params.productId,
        )
      ) {
        response.sendStatus(400);
        return;
      }
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.sendStatus(204);
    },
  );

  return {
    router: Router()
      .use(authentication.router)
      .use(PURCHASES_PATH, authentication.requireAccessToken, purchaseRouter),
    environment: {
      ...authentication.environment,
      GOOGLE_PLAY_API_URL: baseUrl,
    },
    signPushToken: authentication.signPushToken,

    /** Changing the returned `subscription` changes what the API reports. */
    createPurchase(order: Order) {
      const receipt = randomUUID();
      const subscription = buildSubscription(order);
      subscriptions.set(receipt, subscription);
      return { subscription, receipt };
    },
  };
}
