import { SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleSignInConfig } from '../config';
import { postForm } from './postForm';
import type { AppleGrant } from './providerClient';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const tokenResponseSchema = z.object({
  id_token: z.string(),
  refresh_token: z.string(),
});

export function createAppleTokenApi(config: AppleSignInConfig) {
  async function createClientCredentials(clientId: string) {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
      .setIssuer(config.teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(config.privateKey);
    return { client_id: clientId, client_secret: clientSecret };
  }

  return {
    async requestTokens(
      clientId: string,
      fields: { code: string; redirect_uri?: string },
    ): Promise<{ idToken: string; grant: AppleGrant }> {
      const response = await postForm(`${config.baseUrl}/token`, {
        ...(await createClientCredentials(clientId)),
        grant_type: 'authorization_code',
        ...fields,
      });
      const tokens = tokenResponseSchema.parse(await response.json());
      return {
        idToken: tokens.id_token,
        grant: { clientId, refreshToken: tokens.refresh_token },
      };
    },

    async revokeGrant({ clientId, refreshToken }: AppleGrant): Promise<void> {
      await postForm(`${config.baseUrl}/revoke`, {
        ...(await createClientCredentials(clientId)),
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
