import { hashText } from '../crypto/secrets';
import type { Queryable } from '../db/database';
import { defineJob, enqueueJob } from '../jobs/job';
import type { SubscriptionKey } from './queries';

// The retries span about four days, past Google's three days for an acknowledgement.
const MAX_STORE_ATTEMPTS = 25;

export const syncSubscriptionJob = defineJob<SubscriptionKey>({
  name: 'sync_subscription',
  pool: 'background',
  maxAttempts: MAX_STORE_ATTEMPTS,
});

export const acknowledgePurchaseJob = defineJob<{ purchaseToken: string }>({
  name: 'acknowledge_purchase',
  pool: 'background',
  maxAttempts: MAX_STORE_ATTEMPTS,
});

/** Catches the changes whose notifications were lost. */
export const syncStaleSubscriptionsJob = defineJob({
  name: 'sync_stale_subscriptions',
  pool: 'background',
  maxAttempts: 1,
  schedule: '41 * * * *',
});

export function enqueueSubscriptionSync(
  queryable: Queryable,
  key: SubscriptionKey,
): Promise<void> {
  return enqueueJob(queryable, syncSubscriptionJob, key, {
    // A purchase token can exceed the 512 characters of a job key.
    jobKey: `${syncSubscriptionJob.name}:${key.store}:${hashText(key.externalId)}`,
  });
}
