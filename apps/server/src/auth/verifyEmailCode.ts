import type {
  SessionResponse,
  VerifyEmailCodeRequest,
} from '@tuckaway/contract';
import { findOrCreateUser } from '../account/findOrCreateUser';
import { redeemEmailCode } from './redeemEmailCode';
import type { EmailCodeDependencies } from './sendEmailCode';
import { createSession } from './sessions';

/** Exchanges an emailed code for a session; the first sign-in creates the account. */
export function verifyEmailCode(
  dependencies: EmailCodeDependencies,
  { email, code, timezone }: VerifyEmailCodeRequest,
): Promise<SessionResponse> {
  return redeemEmailCode(dependencies, { email, code }, async transaction => {
    const user = await findOrCreateUser(transaction, {
      email,
      authProvider: 'email',
      timezone,
    });
    return createSession(
      transaction,
      user,
      dependencies.clock.getCurrentTime(),
    );
  });
}
