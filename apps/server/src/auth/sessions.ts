import type { SessionResponse } from '@tuckaway/contract';
import { describeUser } from '../account/describeUser';
import type { UserRecord } from '../account/user';
import { generateToken, hashText } from '../crypto/secrets';
import type { Queryable } from '../db/database';
import { assertWithinRateLimit, type RateLimit } from '../http/rateLimit';
import { addDuration } from '../time/addDuration';
import {
  deleteSessionsUnusedSince,
  findSessionAndCountRequest,
  insertSession,
  updateLastUsedAt,
} from './sessionQueries';

const MAX_IDLE_DAYS = 180;

export interface Session {
  id: string;
  user: UserRecord;
  /** The session of a paired browser, whose scope is restricted. */
  isExtension: boolean;
}

function getExpiryThreshold(now: Date): Date {
  return addDuration(now, { days: -MAX_IDLE_DAYS });
}

export async function issueSessionToken(
  queryable: Queryable,
  userId: string,
  now: Date,
): Promise<{ sessionId: string; token: string }> {
  const token = generateToken();
  const { id } = await insertSession(queryable, {
    userId,
    tokenHash: hashText(token),
    now,
  });
  return { sessionId: id, token };
}

export async function createSession(
  queryable: Queryable,
  user: UserRecord,
  now: Date,
): Promise<SessionResponse> {
  const { token } = await issueSessionToken(queryable, user.id, now);
  return { token, user: await describeUser(queryable, user, now) };
}

/**
 * Finds the session of `token` and extends it, with at most one write an hour.
 * Throws `rate_limited` if its user is past `requestLimit`.
 */
export async function resumeSession(
  queryable: Queryable,
  token: string,
  { requestLimit, now }: { requestLimit: RateLimit; now: Date },
): Promise<Session | undefined> {
  const row = await findSessionAndCountRequest(queryable, {
    tokenHash: hashText(token),
    usedSince: getExpiryThreshold(now),
    requestLimit,
    now,
  });
  if (!row) return undefined;

  const {
    sessionId,
    lastUsedAt,
    isExtension,
    isExceeded,
    remainingSeconds,
    ...user
  } = row;
  assertWithinRateLimit({ isExceeded, remainingSeconds });
  if (new Date(lastUsedAt) < addDuration(now, { hours: -1 })) {
    await updateLastUsedAt(queryable, sessionId, now);
  }
  return { id: sessionId, user, isExtension };
}

export function deleteExpiredSessions(
  queryable: Queryable,
  now: Date,
): Promise<void> {
  return deleteSessionsUnusedSince(queryable, getExpiryThreshold(now));
}
