import { PLAN_LIMITS, type PlanLimits, type User } from '@tuckaway/contract';

/** A row of `users`. Its `plan` may have lapsed: ask `isProUser`. */
export type UserRecord = Omit<User, 'deletedAt' | 'usage'>;

export type StoredPlan = Pick<UserRecord, 'plan' | 'proExpiresAt'>;

export function isProUser(
  { plan, proExpiresAt }: StoredPlan,
  now: Date,
): boolean {
  return (
    plan === 'pro' && (proExpiresAt === null || new Date(proExpiresAt) > now)
  );
}

export function getPlanLimits(user: StoredPlan, now: Date): PlanLimits {
  return isProUser(user, now) ? PLAN_LIMITS.pro : PLAN_LIMITS.free;
}
