import { fileURLToPath } from 'node:url';
import { emailSchema } from '@tuckaway/contract';
import { Eta } from 'eta';
import { Router } from 'express';
import type { JWTPayload } from 'jose';
import { z } from 'zod';
import { hashText } from '../../apps/server/src/crypto/secrets';
import { renderTemplate } from '../../apps/server/src/http/renderTemplate';
import type { FakeIssuer, Form } from './createFakeIssuer';

interface ConsentOptions {
  providerName: string;
  clientId: string;
  redirectUri: string;
  responseMode: 'query' | 'form_post';
  cancellationError: string;
  /** The claims with which the provider vouches for an address. */
  emailProofClaims: JWTPayload;
}

const UNPROVEN_EMAIL_SUFFIX = '@unproven.example';

const eta = new Eta({
  views: fileURLToPath(new URL('./templates', import.meta.url)),
});

/** A page that signs anyone in as any address. Submitting no address cancels. */
export function createConsentRouter(
  issuer: FakeIssuer,
  options: ConsentOptions,
): Router {
  const { providerName, clientId, redirectUri, responseMode } = options;
  const querySchema = z.object({
    client_id: z.literal(clientId),
    redirect_uri: z.literal(redirectUri),
    response_type: z.literal('code'),
    response_mode: z.literal(responseMode).prefault('query'),
    state: z.string(),
    nonce: z.string(),
  });
  const consentSchema = z.object({ email: emailSchema.optional() });

  async function buildResponse(query: unknown, body: unknown): Promise<Form> {
    const { state, nonce } = querySchema.parse(query);
    const { email } = consentSchema.parse(body ?? {});
    if (!email) return { state, error: options.cancellationError };

    const idToken = await issuer.signIdToken({
      aud: clientId,
      sub: hashText(email),
      nonce,
      email,
      ...(email.endsWith(UNPROVEN_EMAIL_SUFFIX)
        ? {}
        : options.emailProofClaims),
    });
    return {
      state,
      code: issuer.issueCode({ clientId, redirectUri, idToken }),
    };
  }

  function buildCallbackUrl(fields: Form): string {
    return `${redirectUri}?${new URLSearchParams(fields).toString()}`;
  }

  async function fetchAppUrl(fields: Form): Promise<string | null> {
    const response = await (responseMode === 'query'
      ? fetch(buildCallbackUrl(fields), { redirect: 'manual' })
      : fetch(redirectUri, {
          method: 'POST',
          body: new URLSearchParams(fields),
          redirect: 'manual',
        }));
    return response.headers.get('Location');
  }

  const router = Router();

  router.get('/authorize', (request, response) => {
    querySchema.parse(request.query);
    const styles = renderTemplate('pages/styles.css', {});
    response.send(eta.render('consent', { providerName, styles }));
  });

  router.post('/authorize', async (request, response) => {
    const fields = await buildResponse(request.query, request.body);
    if (request.get('Sec-Fetch-Dest') === 'iframe') {
      // The preview cannot see its frame's redirect to the app's scheme, so it gets the URL as a message.
      const appUrl = await fetchAppUrl(fields);
      response.send(eta.render('postMessage', { appUrl }));
    } else if (responseMode === 'form_post') {
      response.send(eta.render('formPost', { redirectUri, fields }));
    } else {
      response.redirect(303, buildCallbackUrl(fields));
    }
  });

  return router;
}
