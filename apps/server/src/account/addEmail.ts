import type { AddEmailRequest } from '@tuckaway/contract';
import { redeemEmailCode } from '../auth/redeemEmailCode';
import type { EmailCodeDependencies } from '../auth/sendEmailCode';
import { ApiError } from '../http/ApiError';
import { isEmailInUse, trySetEmail } from './queries';
import type { UserRecord } from './user';

/** Gives an address to an account whose identity provider has proven none. */
export async function addEmail(
  dependencies: EmailCodeDependencies,
  user: UserRecord,
  { email, code }: AddEmailRequest,
): Promise<void> {
  // A repeated request, whose code is already deleted.
  if (user.email === email) return;

  await redeemEmailCode(dependencies, { email, code }, async transaction => {
    if (await isEmailInUse(transaction, email)) {
      throw new ApiError(
        'conflict',
        'That address already has a Tuckaway account. Go back and use another one.',
      );
    }
    if (!(await trySetEmail(transaction, user.id, email))) {
      throw new ApiError(
        'conflict',
        'Your account already has an email address.',
      );
    }
  });
}
