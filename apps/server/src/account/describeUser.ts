import type { User } from '@tuckaway/contract';
import type { Queryable } from '../db/database';
import { getUsage } from '../usage/usage';
import { isProUser, type UserRecord } from './user';

/** Returns the user as the API shows it: with the effective plan and the usage. */
export async function describeUser(
  queryable: Queryable,
  user: UserRecord,
  now: Date,
): Promise<User> {
  return {
    ...user,
    plan: isProUser(user, now) ? 'pro' : 'free',
    deletedAt: null,
    usage: await getUsage(queryable, user, now),
  };
}
