import { APPLICATION_ID } from '@tuckaway/contract';
import express from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { z } from 'zod';
import { hashText } from '../../apps/server/src/crypto/secrets';
import { APPLE_ISSUER } from '../../apps/server/src/identity/providers/createAppleTokenApi';
import { createConsentRouter } from './createConsentRouter';
import { createFakeIssuer } from './createFakeIssuer';

const SERVICES_ID = 'app.tuckaway.web';
const KEY_ID = 'FAKEKEY001';
const EMAIL_PROOF_CLAIMS = { email_verified: 'true' };

const nativeRequestSchema = z.object({ email: z.string(), nonce: z.string() });

export async function createFakeApple(
  publicUrl: string,
  teamId = 'FAKETEAM01',
) {
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const issuer = await createFakeIssuer({
    issuer: APPLE_ISSUER,
    isKnownClient: ({ client_id = '', client_secret = '' }) =>
      jwtVerify(client_secret, clientKeys.publicKey, {
        issuer: teamId,
        subject: client_id,
        audience: APPLE_ISSUER,
        requiredClaims: ['iat', 'exp'],
      }).then(
        ({ protectedHeader }) => protectedHeader.kid === KEY_ID,
        () => false,
      ),
  });

  // Responds with what the native sheet of iOS gives the app.
  issuer.router.post(
    '/native-credentials',
    express.json(),
    async (request, response) => {
      const { email, nonce } = nativeRequestSchema.parse(request.body);
      const idToken = await issuer.signIdToken({
        aud: APPLICATION_ID,
        sub: hashText(email),
        nonce,
        email,
        ...EMAIL_PROOF_CLAIMS,
      });
      const authorizationCode = issuer.issueCode({
        clientId: APPLICATION_ID,
        idToken,
      });
      response.json({ identityToken: idToken, authorizationCode });
    },
  );

  issuer.router.use(
    createConsentRouter(issuer, {
      providerName: 'Apple',
      clientId: SERVICES_ID,
      redirectUri: `${publicUrl}/v1/auth/apple/callback`,
      responseMode: 'form_post',
      cancellationError: 'user_cancelled_authorize',
      emailProofClaims: EMAIL_PROOF_CLAIMS,
    }),
  );

  return {
    ...issuer,
    environment: {
      APPLE_TEAM_ID: teamId,
      APPLE_SERVICES_ID: SERVICES_ID,
      APPLE_SIGN_IN_KEY_ID: KEY_ID,
      APPLE_SIGN_IN_PRIVATE_KEY: await exportPKCS8(clientKeys.privateKey),
      APPLE_SIGN_IN_URL: `${publicUrl}/dev/apple`,
    },
  };
}
