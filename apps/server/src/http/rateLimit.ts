import sql from 'sql-template-tag';
import { hashText } from '../crypto/secrets';
import type { Queryable } from '../db/database';
import { addDuration } from '../time/addDuration';
import type { Clock } from '../time/clock';
import { ApiError } from './ApiError';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

interface RateLimitDependencies {
  database: Queryable;
  clock: Clock;
}

interface RateLimitState {
  isExceeded: boolean;
  remainingSeconds: number;
}

/** Counts one event for `key` in a fixed window that starts with its first event. */
export async function countRateLimitedEvent(
  { database, clock }: RateLimitDependencies,
  limit: RateLimit,
  key: string,
): Promise<RateLimitState> {
  const now = clock.getCurrentTime();
  const { count, expiresAt } = await database.queryOneRow<{
    count: number;
    expiresAt: string;
  }>(sql`
    INSERT INTO rate_limits AS stored (name, key_hash, count, expires_at)
    VALUES (${limit.name}, ${hashText(key)}, 1, ${addDuration(now, { minutes: limit.windowMinutes })})
    ON CONFLICT (name, key_hash) DO UPDATE SET
      count = CASE WHEN stored.expires_at > ${now} THEN stored.count + 1 ELSE 1 END,
      expires_at = CASE WHEN stored.expires_at > ${now} THEN stored.expires_at ELSE excluded.expires_at END
    RETURNING count, expires_at`);
  return {
    isExceeded: count > limit.maxCount,
    remainingSeconds: Math.ceil((Date.parse(expiresAt) - now.getTime()) / 1000),
  };
}

/** Counts one request for `key`, and throws `rate_limited` past the limit. */
export async function enforceRateLimit(
  dependencies: RateLimitDependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const { isExceeded, remainingSeconds } = await countRateLimitedEvent(
    dependencies,
    limit,
    key,
  );
  if (!isExceeded) return;
  const delay = new Intl.RelativeTimeFormat('en').format(
    Math.ceil(remainingSeconds / 60),
    'minute',
  );
  throw new ApiError(
    'rate_limited',
    `Too many tries. Try again ${delay}.`,
    remainingSeconds,
  );
}

export async function deleteExpiredRateLimits(
  queryable: Queryable,
  now: Date,
): Promise<void> {
  await queryable.execute(
    sql`DELETE FROM rate_limits WHERE expires_at <= ${now}`,
  );
}
