import type {
  SessionResponse,
  VerifyEmailCodeRequest,
} from '@tuckaway/contract';
import { findOrCreateUser } from '../account/findOrCreateUser';
import { hashCode } from '../crypto/secrets';
import { ApiError } from '../http/ApiError';
import { countEmailCodeAttempt, deleteEmailCode } from './emailCodeQueries';
import type { EmailCodeDependencies } from './sendEmailCode';
import { createSession } from './sessions';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Exchanges an emailed code for a session; the first sign-in creates the account. */
export async function verifyEmailCode(
  { config, database, clock }: EmailCodeDependencies,
  { email, code, timezone }: VerifyEmailCodeRequest,
): Promise<SessionResponse> {
  const now = clock.getCurrentTime();

  // Outside the transaction, so that a wrong code does not roll the count back.
  const attempt = await countEmailCodeAttempt(database, email, now);
  if (!attempt)
    throw new ApiError(
      'invalid_request',
      'That code has expired. Ask for a new one.',
    );
  if (attempt.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    throw new ApiError(
      'rate_limited',
      'Too many wrong codes. Ask for a new one.',
    );
  }

  return database.runTransaction(async transaction => {
    const isCorrect = await deleteEmailCode(
      transaction,
      email,
      hashCode(config.encryptionKey, code),
    );
    if (!isCorrect)
      throw new ApiError(
        'invalid_request',
        "That code isn't right. Check the email and try again.",
      );

    const user = await findOrCreateUser(transaction, {
      email,
      authProvider: 'email',
      timezone,
    });
    return createSession(transaction, user, now);
  });
}
