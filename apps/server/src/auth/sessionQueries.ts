import sql from 'sql-template-tag';
import { USER_COLUMNS } from '../account/queries';
import type { UserRecord } from '../account/user';
import type { Queryable } from '../db/database';
import {
  buildCountStatement,
  type RateLimit,
  type RateLimitState,
} from '../http/rateLimit';

export function insertSession(
  queryable: Queryable,
  { userId, tokenHash, now }: { userId: string; tokenHash: string; now: Date },
): Promise<{ id: string }> {
  return queryable.queryOneRow(sql`
    INSERT INTO sessions (user_id, token_hash, created_at, last_used_at)
    VALUES (${userId}, ${tokenHash}, ${now}, ${now})
    RETURNING id`);
}

interface SessionLookup {
  tokenHash: string;
  usedSince: Date;
  requestLimit: RateLimit;
  now: Date;
}

interface SessionRow extends UserRecord, RateLimitState {
  sessionId: string;
  lastUsedAt: string;
  isExtension: boolean;
}

/** One statement, because every authenticated request starts with it. */
export function findSessionAndCountRequest(
  queryable: Queryable,
  { tokenHash, usedSince, requestLimit, now }: SessionLookup,
): Promise<SessionRow | undefined> {
  const userHashQuery = sql`SELECT encode(sha256(uuid_send(id)), 'base64') FROM session`;
  return queryable.queryFirstRow(sql`
    WITH session AS (
      SELECT sessions.id AS session_id, sessions.last_used_at, ${USER_COLUMNS},
        EXISTS (SELECT FROM paired_browsers WHERE session_id = sessions.id) AS is_extension
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE sessions.token_hash = ${tokenHash} AND sessions.last_used_at >= ${usedSince}
        AND users.deleted_at IS NULL
    ), rate_limit AS (
      ${buildCountStatement(requestLimit, userHashQuery, now)}
    )
    SELECT * FROM session, rate_limit`);
}

export async function updateLastUsedAt(
  queryable: Queryable,
  sessionId: string,
  now: Date,
): Promise<void> {
  await queryable.execute(
    sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${sessionId}`,
  );
}

export async function deleteSession(
  queryable: Queryable,
  sessionId: string,
): Promise<void> {
  await queryable.execute(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export async function deleteSessionsUnusedSince(
  queryable: Queryable,
  time: Date,
): Promise<void> {
  await queryable.execute(
    sql`DELETE FROM sessions WHERE last_used_at < ${time}`,
  );
}
