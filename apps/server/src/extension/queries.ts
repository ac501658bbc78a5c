import type { PairedBrowser } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';

export async function replacePairingCode(
  queryable: Queryable,
  {
    userId,
    codeHash,
    expiresAt,
  }: { userId: string; codeHash: string; expiresAt: string },
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO pairing_codes (user_id, code_hash, expires_at)
    VALUES (${userId}, ${codeHash}, ${expiresAt})
    ON CONFLICT (user_id) DO UPDATE
      SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`);
}

/** Deletes an unexpired code and returns its user. */
export function consumePairingCode(
  queryable: Queryable,
  codeHash: string,
  now: Date,
): Promise<{ userId: string; email: string | null } | undefined> {
  return queryable.queryFirstRow(sql`
    DELETE FROM pairing_codes USING users
    WHERE code_hash = ${codeHash} AND expires_at > ${now}
      AND users.id = user_id AND users.deleted_at IS NULL
    RETURNING user_id, users.email`);
}

export async function deleteExpiredPairingCodes(
  queryable: Queryable,
  now: Date,
): Promise<void> {
  await queryable.execute(
    sql`DELETE FROM pairing_codes WHERE expires_at <= ${now}`,
  );
}

export async function insertPairedBrowser(
  queryable: Queryable,
  {
    sessionId,
    userId,
    name,
  }: { sessionId: string; userId: string; name: string },
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO paired_browsers (session_id, user_id, name)
    VALUES (${sessionId}, ${userId}, ${name})`);
}

export function listPairedBrowsers(
  queryable: Queryable,
  userId: string,
): Promise<PairedBrowser[]> {
  return queryable.queryRows(sql`
    SELECT sessions.id, name, created_at AS paired_at, last_used_at
    FROM paired_browsers JOIN sessions ON sessions.id = session_id
    WHERE paired_browsers.user_id = ${userId}
    ORDER BY created_at DESC, sessions.id`);
}

/** Returns false if `userId` has no paired browser with `browserId`. */
export async function tryDeleteBrowserSession(
  queryable: Queryable,
  { userId, browserId }: { userId: string; browserId: string },
): Promise<boolean> {
  const deletedCount = await queryable.execute(sql`
    DELETE FROM sessions USING paired_browsers
    WHERE sessions.id = session_id AND session_id = ${browserId}
      AND paired_browsers.user_id = ${userId}`);
  return deletedCount > 0;
}
