import type { Subscription } from '@tuckaway/contract';
import { addDuration } from '../time/addDuration';
import type { PlanFields } from './queries';

// A store can charge a renewal, and report it, some hours after the period ends.
const MAX_RENEWAL_DELAY = { hours: 24 };

type SubscriptionState = Pick<
  Subscription,
  'status' | 'expiresAt' | 'isRenewing'
>;

function getAccessEnd({
  status,
  expiresAt,
  isRenewing,
}: SubscriptionState): Date {
  const periodEnd = new Date(expiresAt);
  return status === 'active' && isRenewing
    ? addDuration(periodEnd, MAX_RENEWAL_DELAY)
    : periodEnd;
}

export function grantsPro(subscription: SubscriptionState, now: Date): boolean {
  const { status } = subscription;
  return (
    (status === 'active' || status === 'grace_period') &&
    getAccessEnd(subscription) > now
  );
}

export function derivePlan(
  subscriptions: Subscription[],
  now: Date,
): PlanFields {
  const proSubscriptions = subscriptions.filter(subscription =>
    grantsPro(subscription, now),
  );
  if (proSubscriptions.length === 0)
    return { plan: 'free', proExpiresAt: null, isProRenewing: false };

  const endTimes = proSubscriptions.map(subscription =>
    getAccessEnd(subscription).getTime(),
  );
  return {
    plan: 'pro',
    proExpiresAt: new Date(Math.max(...endTimes)).toISOString(),
    isProRenewing: proSubscriptions.some(({ isRenewing }) => isRenewing),
  };
}

/** Returns the subscription that grants Pro, or else one that the store may still resume. */
export function selectCurrentSubscription(
  subscriptions: Subscription[],
  now: Date,
): Subscription | undefined {
  return (
    subscriptions.find(subscription => grantsPro(subscription, now)) ??
    subscriptions.find(
      ({ status }) => status === 'on_hold' || status === 'paused',
    )
  );
}
