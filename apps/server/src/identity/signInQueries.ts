import type { IdentityProvider } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';
import type { Identity } from './identityQueries';

interface AttemptKey {
  provider: IdentityProvider;
  stateHash: string;
}

interface AttemptSecrets {
  nonceHash: string;
  verifierHash: string;
}

interface CodeKey {
  codeHash: string;
  verifierHash: string;
}

export async function insertAttempt(
  queryable: Queryable,
  attempt: AttemptKey & AttemptSecrets & { expiresAt: Date },
): Promise<void> {
  const { stateHash, provider, nonceHash, verifierHash, expiresAt } = attempt;
  await queryable.execute(sql`
    INSERT INTO sign_in_attempts (state_hash, provider, nonce_hash, verifier_hash, expires_at)
    VALUES (${stateHash}, ${provider}, ${nonceHash}, ${verifierHash}, ${expiresAt})`);
}

/** Deletes and returns an unexpired attempt, so that its nonce is accepted at most once. */
export function consumeAttempt(
  queryable: Queryable,
  { provider, stateHash }: AttemptKey,
  now: Date,
): Promise<AttemptSecrets | undefined> {
  return queryable.queryFirstRow(sql`
    DELETE FROM sign_in_attempts
    WHERE state_hash = ${stateHash} AND provider = ${provider} AND expires_at > ${now}
    RETURNING nonce_hash, verifier_hash`);
}

export async function insertSignInCode(
  queryable: Queryable,
  code: CodeKey & Identity & { expiresAt: Date },
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO sign_in_codes
      (code_hash, verifier_hash, provider, subject, proven_email, encrypted_grant, expires_at)
    VALUES (
      ${code.codeHash}, ${code.verifierHash}, ${code.provider}, ${code.subject},
      ${code.provenEmail}, ${code.encryptedGrant}, ${code.expiresAt}
    )`);
}

export function consumeSignInCode(
  queryable: Queryable,
  { codeHash, verifierHash }: CodeKey,
  now: Date,
): Promise<Identity | undefined> {
  return queryable.queryFirstRow(sql`
    DELETE FROM sign_in_codes
    WHERE code_hash = ${codeHash} AND verifier_hash = ${verifierHash} AND expires_at > ${now}
    RETURNING provider, subject, proven_email, encrypted_grant`);
}

export async function deleteExpiredSignIns(
  queryable: Queryable,
  now: Date,
): Promise<void> {
  await queryable.execute(
    sql`DELETE FROM sign_in_attempts WHERE expires_at <= ${now}`,
  );
  await queryable.execute(
    sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`,
  );
}
