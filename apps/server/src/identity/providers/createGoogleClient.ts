import { z } from 'zod';
import type { Clock } from '../../time/clock';
import type { GoogleSignInConfig } from '../config';
import {
  createIdTokenVerifier,
  type IdTokenClaims,
} from './createIdTokenVerifier';
import { postForm } from './postForm';
import type { ProviderClient } from './providerClient';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const tokenResponseSchema = z.object({ id_token: z.string() });

/**
 * Google is authoritative only for the mailboxes that it hosts. Any other
 * address was verified once, and may have another owner now.
 */
function isEmailProven({ email, email_verified, hd }: IdTokenClaims): boolean {
  return email_verified && Boolean(hd ?? email?.endsWith('@gmail.com'));
}

export function createGoogleClient(
  config: GoogleSignInConfig,
  { redirectUri, clock }: { redirectUri: string; clock: Clock },
): ProviderClient {
  const verifyIdToken = createIdTokenVerifier({
    keysUrl: config.keysUrl,
    issuers: ISSUERS,
    clock,
  });

  return {
    buildAuthorizationUrl({ state, nonce }) {
      const query = new URLSearchParams({
        client_id: config.clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        scope: 'openid email',
        // Without a prompt, the browser's Google session would sign in unasked.
        prompt: 'select_account',
        state,
        nonce,
      });
      return `${config.authorizationUrl}?${query.toString()}`;
    },

    async exchangeCode(code) {
      const response = await postForm(config.tokenUrl, {
        client_id: config.clientId,
        client_secret: config.clientSecret,
        grant_type: 'authorization_code',
        redirect_uri: redirectUri,
        code,
      });
      const tokens = tokenResponseSchema.parse(await response.json());
      const claims = await verifyIdToken(tokens.id_token, config.clientId);
      return {
        subject: claims.sub,
        nonce: claims.nonce,
        provenEmail: isEmailProven(claims) ? claims.email : null,
      };
    },
  };
}
