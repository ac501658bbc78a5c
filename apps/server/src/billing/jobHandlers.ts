import { createJobHandler, type JobHandler } from '../jobs/job';
import type { BillingDependencies } from './dependencies';
import {
  acknowledgePurchaseJob,
  enqueueSubscriptionSync,
  syncStaleSubscriptionsJob,
  syncSubscriptionJob,
} from './jobs';
import { listStaleSubscriptions } from './queries';
import { syncSubscription } from './syncSubscription';

export function createBillingJobHandlers(
  dependencies: BillingDependencies,
): JobHandler[] {
  const { database, clock, storeClients } = dependencies;
  return [
    createJobHandler(syncSubscriptionJob, async key => {
      await syncSubscription(dependencies, key);
    }),

    createJobHandler(acknowledgePurchaseJob, async ({ purchaseToken }) => {
      await storeClients.google?.acknowledgePurchase(purchaseToken);
    }),

    createJobHandler(syncStaleSubscriptionsJob, async () => {
      const keys = await listStaleSubscriptions(
        database,
        clock.getCurrentTime(),
      );
      for (const key of keys) await enqueueSubscriptionSync(database, key);
    }),
  ];
}
