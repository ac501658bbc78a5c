import type {
  SubmitPurchaseRequest,
  SubmitPurchaseResponse,
  SubscriptionStatus,
} from '@tuckaway/contract';
import { describeUser } from '../account/describeUser';
import { findUser } from '../account/queries';
import { ApiError } from '../http/ApiError';
import type { BillingDependencies } from './dependencies';
import { grantsPro } from './entitlement';
import { findOwnerId } from './queries';
import type { SubscriptionLookup } from './stores/storeClient';
import { syncSubscription } from './syncSubscription';

interface Submission extends SubmitPurchaseRequest {
  userId: string;
}

function describeInactiveStatus(status: SubscriptionStatus): string {
  if (status === 'on_hold')
    return 'Your last payment failed. Update your payment method in the store.';
  if (status === 'paused')
    return 'Your subscription is paused. Resume it in the store.';
  return 'That subscription has ended.';
}

/** Any failure is `service_unavailable`, so that the app submits the receipt again. */
async function syncReceipt(
  dependencies: BillingDependencies,
  { store, receipt, userId }: Submission,
): Promise<{ lookup: SubscriptionLookup; ownerId?: string }> {
  try {
    const client = dependencies.storeClients[store];
    if (!client) throw new Error(`The store "${store}" is not configured`);
    const externalId = await client.readExternalId(receipt);
    if (!externalId) return { lookup: 'unknown' };

    const key = { store, externalId };
    const lookup = await syncSubscription(dependencies, key, userId);
    return { lookup, ownerId: await findOwnerId(dependencies.database, key) };
  } catch (error) {
    dependencies.logger.error(
      { err: error, store },
      'Receipt validation failed',
    );
    throw new ApiError(
      'service_unavailable',
      "The store can't confirm your purchase right now.",
    );
  }
}

/** Resolves once the purchase has made the user Pro, or if it awaits payment. */
export async function submitPurchase(
  dependencies: BillingDependencies,
  submission: Submission,
): Promise<SubmitPurchaseResponse> {
  const { database, clock } = dependencies;
  const { lookup, ownerId } = await syncReceipt(dependencies, submission);
  if (lookup === 'unknown') {
    throw new ApiError(
      'invalid_request',
      "The store doesn't recognize that purchase.",
    );
  }

  const now = clock.getCurrentTime();
  const userRecord = await findUser(database, submission.userId);
  if (!userRecord) throw new ApiError('unauthenticated', 'Sign in again.');
  const user = await describeUser(database, userRecord, now);
  if (lookup === 'pending') return { status: 'pending', user };

  if (ownerId !== user.id) {
    throw new ApiError(
      'conflict',
      'That subscription belongs to another Tuckaway account. Sign in to that account to use Pro.',
    );
  }
  // A replaced subscription grants nothing, although its store can still call it active.
  if (!grantsPro(lookup, now) || user.plan !== 'pro') {
    throw new ApiError('gone', describeInactiveStatus(lookup.status));
  }
  return { status: 'active', user };
}
