import { validate as isUuid } from 'uuid';
import { findUser, lockUser } from '../account/queries';
import { isProUser } from '../account/user';
import type { Transaction } from '../db/database';
import { enqueueJob } from '../jobs/job';
import { enqueueSummaryBackfill } from '../pipeline/jobs';
import type { BillingDependencies } from './dependencies';
import { derivePlan } from './entitlement';
import { acknowledgePurchaseJob } from './jobs';
import {
  allocateReadNumber,
  findOwnerId,
  listSubscriptions,
  lockSubscription,
  markLapsedSubscriptionExpired,
  updatePlan,
  upsertSubscription,
  type SubscriptionKey,
  type SubscriptionSnapshot,
} from './queries';
import type { SubscriptionLookup } from './stores/storeClient';

async function refreshPlan(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const user = await lockUser(transaction, userId);
  if (!user) return;

  const plan = derivePlan(await listSubscriptions(transaction, userId), now);
  await updatePlan(transaction, userId, plan);
  if (isProUser(plan, now) && !isProUser(user, now)) {
    await enqueueSummaryBackfill(transaction, userId);
  }
}

/**
 * Returns the accounts that could own the subscription, in order of precedence:
 * the buyer, the stored owner, then the owner of the subscription it replaced.
 * The buyer is first because Apple keeps the external id when one Apple Account
 * subscribes again from another Tuckaway account.
 */
async function listOwnerCandidates(
  transaction: Transaction,
  { store, externalId, accountId, replacedExternalId }: SubscriptionSnapshot,
): Promise<string[]> {
  const buyer =
    accountId && isUuid(accountId)
      ? await findUser(transaction, accountId)
      : undefined;
  const storedOwnerId = await findOwnerId(transaction, { store, externalId });
  const replacedOwnerId = replacedExternalId
    ? await findOwnerId(transaction, { store, externalId: replacedExternalId })
    : undefined;
  return [buyer?.id, storedOwnerId, replacedOwnerId].filter(
    userId => userId !== undefined,
  );
}

async function saveSnapshot(
  transaction: Transaction,
  snapshot: SubscriptionSnapshot,
  submitterId: string | undefined,
): Promise<void> {
  await lockSubscription(transaction, snapshot);
  const candidateIds = await listOwnerCandidates(transaction, snapshot);
  const ownerId = candidateIds[0] ?? submitterId;
  if (!ownerId) return;

  await upsertSubscription(transaction, snapshot, ownerId);
  // A fixed lock order prevents a deadlock.
  const affectedUserIds = [...new Set([ownerId, ...candidateIds])].sort();
  for (const userId of affectedUserIds)
    await refreshPlan(transaction, userId, snapshot.readAt);

  if (snapshot.needsAcknowledgement) {
    await enqueueJob(transaction, acknowledgePurchaseJob, {
      purchaseToken: snapshot.externalId,
    });
  }
}

/**
 * Copies a subscription's current state from its store, and updates its owner's
 * plan. A subscription that no account owns goes to `submitterId`.
 */
export async function syncSubscription(
  { database, clock, storeClients }: BillingDependencies,
  key: SubscriptionKey,
  submitterId?: string,
): Promise<SubscriptionLookup> {
  const client = storeClients[key.store];
  if (!client) return 'unknown';

  const readNumber = await allocateReadNumber(database);
  const lookup = await client.readSubscription(key.externalId);
  const readAt = clock.getCurrentTime();
  if (lookup === 'pending') return lookup;
  if (lookup === 'unknown') {
    // Google drops a purchase token 60 days after its expiry.
    await markLapsedSubscriptionExpired(database, key, readAt);
    return lookup;
  }

  const snapshot = { ...key, ...lookup, readNumber, readAt };
  await database.runTransaction(transaction =>
    saveSnapshot(transaction, snapshot, submitterId),
  );
  return lookup;
}
