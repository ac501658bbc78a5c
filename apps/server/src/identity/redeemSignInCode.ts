import {
  SIGN_IN_FAILED_MESSAGE,
  type RedeemSignInCodeRequest,
  type SessionResponse,
} from '@tuckaway/contract';
import { findOrCreateUser } from '../account/findOrCreateUser';
import { lockUser } from '../account/queries';
import type { UserRecord } from '../account/user';
import { createSession } from '../auth/sessions';
import { hashText } from '../crypto/secrets';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import type { IdentityDependencies } from './dependencies';
import {
  findLinkedUserId,
  lockIdentity,
  upsertIdentity,
  type Identity,
} from './identityQueries';
import { consumeSignInCode } from './signInQueries';

/** A known identity keeps its account, whatever its email address is now. */
async function resolveUser(
  transaction: Transaction,
  identity: Identity,
  timezone: string | undefined,
): Promise<UserRecord> {
  const linkedUserId = await findLinkedUserId(transaction, identity);
  const linkedUser =
    linkedUserId && (await lockUser(transaction, linkedUserId));
  if (linkedUser) return linkedUser;

  return findOrCreateUser(transaction, {
    email: identity.provenEmail,
    authProvider: identity.provider,
    timezone,
  });
}

/** Exchanges a one-time code for a session; the first sign-in creates the account. */
export function redeemSignInCode(
  { database, clock }: IdentityDependencies,
  { code, verifier, timezone }: RedeemSignInCodeRequest,
): Promise<SessionResponse> {
  const now = clock.getCurrentTime();
  return database.runTransaction(async transaction => {
    const identity = await consumeSignInCode(
      transaction,
      { codeHash: hashText(code), verifierHash: hashText(verifier) },
      now,
    );
    if (!identity)
      throw new ApiError('unauthenticated', SIGN_IN_FAILED_MESSAGE);

    await lockIdentity(transaction, identity);
    const user = await resolveUser(transaction, identity, timezone);
    await upsertIdentity(transaction, user.id, identity);
    return createSession(transaction, user, now);
  });
}
