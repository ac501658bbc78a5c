import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { GooglePlayConfig } from '../config';
import { requestStoreApi } from './requestStoreApi';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_SECONDS = 60;

const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

async function requestAccessToken(config: GooglePlayConfig) {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(config.serviceAccountEmail)
    .setAudience(config.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(config.privateKey);
  const response = await requestStoreApi(config.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  const token = tokenResponseSchema.parse(await response.json());
  return {
    value: token.access_token,
    expiryTime: Date.now() + (token.expires_in - EXPIRY_MARGIN_SECONDS) * 1000,
  };
}

/** Returns a function that gets the service account's OAuth access token, and caches it. */
export function createAccessTokenProvider(config: GooglePlayConfig) {
  let token = { value: '', expiryTime: 0 };
  return async (): Promise<string> => {
    if (token.expiryTime <= Date.now())
      token = await requestAccessToken(config);
    return token.value;
  };
}

/** Returns a function that tells whether our Pub/Sub subscription sent a push token. */
export function createPushTokenVerifier(config: GooglePlayConfig) {
  const keySet = createRemoteJWKSet(new URL(config.keysUrl));

  return async (pushToken: string): Promise<boolean> => {
    try {
      const { payload } = await jwtVerify(pushToken, keySet, {
        algorithms: ['RS256'],
        issuer: ['https://accounts.google.com', 'accounts.google.com'],
        audience: config.notificationUrl,
        requiredClaims: ['exp'],
      });
      // Any Google account can get a token for our audience.
      return (
        payload.email === config.serviceAccountEmail &&
        payload.email_verified === true
      );
    } catch (error) {
      if (error instanceof errors.JOSEError) return false;
      throw error;
    }
  };
}
