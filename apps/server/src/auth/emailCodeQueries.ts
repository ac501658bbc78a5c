import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';

/** Replaces the address's earlier code. */
export async function upsertEmailCode(
  queryable: Queryable,
  {
    email,
    codeHash,
    expiresAt,
  }: { email: string; codeHash: string; expiresAt: Date },
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO email_codes (email, code_hash, expires_at) VALUES (${email}, ${codeHash}, ${expiresAt})
    ON CONFLICT (email) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
}

/** Returns nothing if the address has no unexpired code. */
export function countEmailCodeAttempt(
  queryable: Queryable,
  email: string,
  now: Date,
): Promise<{ attemptCount: number } | undefined> {
  return queryable.queryFirstRow(sql`
    UPDATE email_codes SET attempt_count = attempt_count + 1
    WHERE email = ${email} AND expires_at > ${now}
    RETURNING attempt_count`);
}

/** Returns whether `codeHash` matched. */
export async function deleteEmailCode(
  queryable: Queryable,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const rowCount = await queryable.execute(sql`
    DELETE FROM email_codes WHERE email = ${email} AND code_hash = ${codeHash}`);
  return rowCount > 0;
}

export async function deleteExpiredEmailCodes(
  queryable: Queryable,
  now: Date,
): Promise<void> {
  await queryable.execute(
    sql`DELETE FROM email_codes WHERE expires_at <= ${now}`,
  );
}
