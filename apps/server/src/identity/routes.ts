import {
  appleCredentialRequestSchema,
  IDENTITY_PROVIDERS,
  redeemSignInCodeRequestSchema,
  SIGN_IN_REDIRECT_URL,
  startSignInRequestSchema,
  type IdentityProviderListResponse,
  type SignInRedirect,
} from '@tuckaway/contract';
import express, { Router, type Response } from 'express';
import type { IdentityDependencies } from './dependencies';
import { handleCallback } from './handleCallback';
import { issueSignInCode } from './issueSignInCode';
import { requireClient } from './providers/identityClients';
import { redeemSignInCode } from './redeemSignInCode';
import { startSignIn } from './startSignIn';

function redirectToApp(response: Response, redirect: SignInRedirect): void {
  const query = new URLSearchParams(redirect).toString();
  response.redirect(303, `${SIGN_IN_REDIRECT_URL}?${query}`);
}

export function createProviderSignInRouter(
  dependencies: IdentityDependencies,
): Router {
  const { identityClients } = dependencies;
  const router = Router();

  router.get('/providers', (_request, response) => {
    const providers = IDENTITY_PROVIDERS.filter(name => identityClients[name]);
    response.json({ providers } satisfies IdentityProviderListResponse);
  });

  router.post('/sign-in-attempts', async (request, response) => {
    const { provider } = startSignInRequestSchema.parse(request.body);
    const ipAddress = request.ip ?? '';
    const attempt = await startSignIn(dependencies, { provider, ipAddress });
    response.status(201).json(attempt);
  });

  router.get('/google/callback', async (request, response) => {
    redirectToApp(
      response,
      await handleCallback(dependencies, 'google', request.query),
    );
  });

  router.post(
    '/apple/callback',
    express.urlencoded(),
    async (request, response) => {
      redirectToApp(
        response,
        await handleCallback(dependencies, 'apple', request.body),
      );
    },
  );

  router.post('/apple/credentials', async (request, response) => {
    const client = requireClient(identityClients, 'apple');
    const credential = appleCredentialRequestSchema.parse(request.body);
    const code = await issueSignInCode(dependencies, {
      provider: 'apple',
      state: credential.state,
      fetchAuthorization: () => client.exchangeNativeCredential(credential),
    });
    response.status(201).json({ code });
  });

  router.post('/provider-sessions', async (request, response) => {
    const credentials = redeemSignInCodeRequestSchema.parse(request.body);
    const session = await redeemSignInCode(dependencies, credentials);
    response.status(201).json(session);
  });

  return router;
}
