import { randomUUID } from 'node:crypto';
import express, { Router, type RequestHandler } from 'express';
import {
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  SignJWT,
  type JWTPayload,
} from 'jose';
import { z } from 'zod';
import { getBearerToken } from '../../apps/server/src/http/getBearerToken';

const SERVICE_ACCOUNT = 'billing@service-accounts.example';
const TOKEN_LIFETIME_SECONDS = 3600;

const tokenRequestSchema = z.object({
  grant_type: z.literal('urn:ietf:params:oauth:grant-type:jwt-bearer'),
  assertion: z.string(),
});

// RSA keys are slow to generate, so one serves the service account and Google, in every test.
const keyPair = generateKeyPair('RS256', { extractable: true });

/** Simulates Google's OAuth token endpoint and the signer of Pub/Sub's push tokens. */
export async function createFakeGoogleAuthentication(baseUrl: string) {
  const { publicKey, privateKey } = await keyPair;
  const accessToken = randomUUID();
  const tokenUrl = `${baseUrl}/token`;

  const router = Router();
  router.get('/keys', async (_request, response) => {
    response.json({ keys: [await exportJWK(publicKey)] });
  });
  router.post('/token', express.urlencoded(), async (request, response) => {
    const { assertion } = tokenRequestSchema.parse(request.body);
    await jwtVerify(assertion, publicKey, {
      issuer: SERVICE_ACCOUNT,
      audience: tokenUrl,
      requiredClaims: ['scope', 'iat', 'exp'],
    });
    response.json({
      access_token: accessToken,
      expires_in: TOKEN_LIFETIME_SECONDS,
    });
  });

  const requireAccessToken: RequestHandler = (request, response, next) => {
    if (getBearerToken(request) === accessToken) next();
    else response.sendStatus(401);
  };

  return {
    router,
    requireAccessToken,
    environment: {
      GOOGLE_PLAY_SERVICE_ACCOUNT: SERVICE_ACCOUNT,
      GOOGLE_PLAY_PRIVATE_KEY: await exportPKCS8(privateKey),
      GOOGLE_PLAY_TOKEN_URL: tokenUrl,
      GOOGLE_PLAY_KEYS_URL: `${baseUrl}/keys`,
    },
    signPushToken: (claims: JWTPayload) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        email: SERVICE_ACCOUNT,
        email_verified: true,
        exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey),
  };
}
