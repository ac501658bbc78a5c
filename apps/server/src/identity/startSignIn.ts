import type { IdentityProvider, SignInAttempt } from '@tuckaway/contract';
import { generateToken, hashText } from '../crypto/secrets';
import { enforceRateLimit, type RateLimit } from '../http/rateLimit';
import { addDuration } from '../time/addDuration';
import type { IdentityDependencies } from './dependencies';
import { requireClient } from './providers/identityClients';
import { insertAttempt } from './signInQueries';

// Leaves time to recover a password or to find a second factor.
const ATTEMPT_LIFETIME = { minutes: 30 };

const ATTEMPTS_PER_IP_ADDRESS: RateLimit = {
  name: 'sign-in-attempts-per-ip',
  maxCount: 300,
  windowMinutes: 10,
};

export async function startSignIn(
  dependencies: IdentityDependencies,
  { provider, ipAddress }: { provider: IdentityProvider; ipAddress: string },
): Promise<SignInAttempt> {
  const { database, clock, identityClients } = dependencies;
  const client = requireClient(identityClients, provider);
  await enforceRateLimit(dependencies, ATTEMPTS_PER_IP_ADDRESS, ipAddress);

  const state = generateToken();
  const nonce = generateToken();
  const verifier = generateToken();
  await insertAttempt(database, {
    provider,
    stateHash: hashText(state),
    nonceHash: hashText(nonce),
    verifierHash: hashText(verifier),
    expiresAt: addDuration(clock.getCurrentTime(), ATTEMPT_LIFETIME),
  });

  const authorizationUrl = client.buildAuthorizationUrl({ state, nonce });
  return { authorizationUrl, state, nonce, verifier };
}
