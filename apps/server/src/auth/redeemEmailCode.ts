import { hashCode } from '../crypto/secrets';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { countEmailCodeAttempt, deleteEmailCode } from './emailCodeQueries';
import type { EmailCodeDependencies } from './sendEmailCode';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Throws unless `code` was sent to `email`. Runs `callback` in the transaction that deletes the code. */
export async function redeemEmailCode<Result>(
  { config, database, clock }: EmailCodeDependencies,
  { email, code }: { email: string; code: string },
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  // Outside the transaction, so that a wrong code does not roll the count back.
  const attempt = await countEmailCodeAttempt(
    database,
    email,
    clock.getCurrentTime(),
  );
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
    return callback(transaction);
  });
}
