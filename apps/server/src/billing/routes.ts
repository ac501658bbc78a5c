import {
  STORES,
  submitPurchaseRequestSchema,
  type BillingResponse,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import { enforceRateLimit, type RateLimit } from '../http/rateLimit';
import type { BillingDependencies } from './dependencies';
import { selectCurrentSubscription } from './entitlement';
import { listSubscriptions } from './queries';
import { submitPurchase } from './submitPurchase';

// Each submission uses the store's API quota, which all users share.
const SUBMISSION_LIMIT: RateLimit = {
  name: 'purchase_submissions',
  maxCount: 60,
  windowMinutes: 10,
};

export function createBillingRouter(dependencies: BillingDependencies): Router {
  const { config, database, clock, storeClients } = dependencies;
  const router = Router();

  router.get('/billing', async (request, response) => {
    const subscriptions = await listSubscriptions(
      database,
      getSession(request).user.id,
    );
    response.json({
      stores: STORES.filter(store => storeClients[store]),
      legalLinks: config.billing.legalLinks,
      subscription:
        selectCurrentSubscription(subscriptions, clock.getCurrentTime()) ??
        null,
    } satisfies BillingResponse);
  });

  router.post('/billing/purchases', async (request, response) => {
    const userId = getSession(request).user.id;
    const purchase = submitPurchaseRequestSchema.parse(request.body);
    await enforceRateLimit(dependencies, SUBMISSION_LIMIT, userId);
    response.json(await submitPurchase(dependencies, { ...purchase, userId }));
  });

  return router;
}
