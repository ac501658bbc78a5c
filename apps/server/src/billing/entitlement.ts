import type { Subscription } from '@tuckaway/contract';
import { addDuration } from '../time/addDuration';
import type { PlanFields } from './queries';

// A store can charge a renewal, and report it, some hours after the period ends.
const RENEWAL_LEEWAY = { hours: 24 };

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
    ? addDuration(periodEnd, RENEWAL_LEEWAY)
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
  const granting = subscriptions.filter(subscription =>
    grantsPro(subscription, now),
  );
  if (granting.length === 0)
    return { plan: 'free', proExpiresAt: null, isProRenewing: false };

  const endTimes = granting.map(subscription =>
    getAccessEnd(subscription).getTime(),
  );
  return {
    plan: 'pro',
    proExpiresAt: new Date(Math.max(...endTimes)).toISOString(),
    isProRenewing: granting.some(({ isRenewing }) => isRenewing),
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
