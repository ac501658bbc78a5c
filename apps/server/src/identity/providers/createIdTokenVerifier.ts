import { emailSchema } from '@tuckaway/contract';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../time/clock';

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  // Apple sends either a boolean or the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  /** The domain of a Google Workspace account. */
  hd: z.string().optional(),
});
export type IdTokenClaims = z.output<typeof claimsSchema>;

interface VerifierOptions {
  keysUrl: string;
  issuers: string[];
  clock: Clock;
}

export function createIdTokenVerifier({
  keysUrl,
  issuers,
  clock,
}: VerifierOptions) {
  // Caches the keys for 10 minutes, and reloads them for an unknown key id.
  const keySet = createRemoteJWKSet(new URL(keysUrl));

  return async (idToken: string, audience: string): Promise<IdTokenClaims> => {
    const { payload } = await jwtVerify(idToken, keySet, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience,
      requiredClaims: ['exp'],
      currentDate: clock.getCurrentTime(),
    });
    return claimsSchema.parse(payload);
  };
}
