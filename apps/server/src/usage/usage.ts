import type { Usage } from '@tuckaway/contract';
import { getPlanLimits, type UserRecord } from '../account/user';
import type { Queryable, Transaction } from '../db/database';
import { getCurrentPeriod, type UsageMetric } from './period';
import {
  listUsagePeriods,
  tryIncrementUsage,
  upsertUsagePeriod,
} from './queries';

const LIMIT_NAME_BY_METRIC = {
  saves: 'savesPerMonth',
  agentMessages: 'agentMessagesPerDay',
} as const;

export async function getUsage(
  queryable: Queryable,
  user: UserRecord,
  now: Date,
): Promise<Usage> {
  const { timezone } = user;
  const periods = await listUsagePeriods(queryable, user.id);
  const saves = getCurrentPeriod(periods, { metric: 'saves', timezone, now });
  const agentMessages = getCurrentPeriod(periods, {
    metric: 'agentMessages',
    timezone,
    now,
  });
  const limits = getPlanLimits(user, now);
  return {
    saveCount: saves.count,
    saveLimit: limits.savesPerMonth,
    savesResetAt: saves.endsAt,
    agentMessageCount: agentMessages.count,
    agentMessageLimit: limits.agentMessagesPerDay,
  };
}

/**
 * Counts one unit of `metric`, or returns false and counts nothing at the
 * plan's limit. `user` must come from `lockUser` in the same transaction.
 */
export async function tryConsumeUsage(
  transaction: Transaction,
  { user, metric, now }: { user: UserRecord; metric: UsageMetric; now: Date },
): Promise<boolean> {
  const { id: userId, timezone } = user;
  const limit = getPlanLimits(user, now)[LIMIT_NAME_BY_METRIC[metric]];
  if (await tryIncrementUsage(transaction, { userId, metric, limit, now }))
    return true;

  const periods = await listUsagePeriods(transaction, userId);
  const period = getCurrentPeriod(periods, { metric, timezone, now });
  const isNewPeriod = period.count === 0;
  if (isNewPeriod)
    await upsertUsagePeriod(transaction, userId, { ...period, count: 1 });
  return isNewPeriod;
}
