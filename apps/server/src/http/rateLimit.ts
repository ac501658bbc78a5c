import sql, { type Sql } from 'sql-template-tag';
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

export interface RateLimitState {
  isExceeded: boolean;
  remainingSeconds: number;
}

/**
 * Counts one event for the hash that `keyHashQuery` selects, in a fixed window
 * that starts with its first event. The statement returns a `RateLimitState`.
 */
export function buildCountStatement(
  limit: RateLimit,
  keyHashQuery: Sql,
  now: Date,
): Sql {
  const windowEnd = addDuration(now, { minutes: limit.windowMinutes });
  return sql`
    INSERT INTO rate_limits AS stored (name, key_hash, count, expires_at)
    SELECT ${limit.name}, key_hash, 1, ${windowEnd} FROM (${keyHashQuery}) AS keys (key_hash)
    ON CONFLICT (name, key_hash) DO UPDATE SET
      count = CASE WHEN stored.expires_at > ${now} THEN stored.count + 1 ELSE 1 END,
      expires_at = CASE WHEN stored.expires_at > ${now} THEN stored.expires_at ELSE excluded.expires_at END
    RETURNING count > ${limit.maxCount}::bigint AS is_exceeded,
      ceil(extract(epoch FROM expires_at - ${now}))::integer AS remaining_seconds`;
}

export function countRateLimitedEvent(
  { database, clock }: RateLimitDependencies,
  limit: RateLimit,
  key: string,
): Promise<RateLimitState> {
  return database.queryOneRow(
    buildCountStatement(
      limit,
      sql`SELECT ${hashText(key)}`,
      clock.getCurrentTime(),
    ),
  );
}

export function assertWithinRateLimit({
  isExceeded,
  remainingSeconds,
}: RateLimitState): void {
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

/** Counts one request for `key`, and throws `rate_limited` past the limit. */
export async function enforceRateLimit(
  dependencies: RateLimitDependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  assertWithinRateLimit(await countRateLimitedEvent(dependencies, limit, key));
}

export async function deleteExpiredRateLimits(
  queryable: Queryable,
  now: Date,
): Promise<void> {
  await queryable.execute(
    sql`DELETE FROM rate_limits WHERE expires_at <= ${now}`,
  );
}
