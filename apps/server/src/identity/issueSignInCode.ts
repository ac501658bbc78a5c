import {
  SIGN_IN_FAILED_MESSAGE,
  type IdentityProvider,
} from '@tuckaway/contract';
import { generateToken, hashText } from '../crypto/secrets';
import { ApiError } from '../http/ApiError';
import { addDuration } from '../time/addDuration';
import type { IdentityDependencies } from './dependencies';
import { encryptGrant } from './grantEncryption';
import type { Authorization } from './providers/providerClient';
import { consumeAttempt, insertSignInCode } from './signInQueries';

const CODE_LIFETIME = { minutes: 2 };

interface ProviderResponse {
  provider: IdentityProvider;
  state: string;
  /** Is called only for a pending attempt. */
  fetchAuthorization: () => Promise<Authorization>;
}

async function verifyResponse(
  { database, clock }: IdentityDependencies,
  { provider, state, fetchAuthorization }: ProviderResponse,
): Promise<Authorization & { verifierHash: string }> {
  const attempt = await consumeAttempt(
    database,
    { provider, stateHash: hashText(state) },
    clock.getCurrentTime(),
  );
  if (!attempt) throw new Error('state matches no pending sign-in attempt');

  const authorization = await fetchAuthorization();
  if (hashText(authorization.nonce) !== attempt.nonceHash) {
    throw new Error("The ID token's nonce differs from the attempt's");
  }
  return { ...authorization, verifierHash: attempt.verifierHash };
}

/** Verifies the provider's response to an attempt, and returns the app's one-time code. */
export async function issueSignInCode(
  dependencies: IdentityDependencies,
  response: ProviderResponse,
): Promise<string> {
  const { config, database, clock, logger } = dependencies;
  const { provider } = response;
  const { subject, provenEmail, grant, verifierHash } = await verifyResponse(
    dependencies,
    response,
  ).catch((error: unknown) => {
    logger.warn({ err: error, provider }, 'Verifying a sign-in failed');
    throw new ApiError('unauthenticated', SIGN_IN_FAILED_MESSAGE);
  });

  const code = generateToken();
  await insertSignInCode(database, {
    codeHash: hashText(code),
    verifierHash,
    provider,
    subject,
    provenEmail,
    encryptedGrant: grant
      ? await encryptGrant(config.encryptionKey, grant)
      : null,
    expiresAt: addDuration(clock.getCurrentTime(), CODE_LIFETIME),
  });
  return code;
}
