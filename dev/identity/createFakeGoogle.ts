import { createConsentRouter } from './createConsentRouter';
import { createFakeIssuer } from './createFakeIssuer';

const CLIENT_ID = 'fake-google-client';
const CLIENT_SECRET = 'fake-google-secret';
const ERROR_PATH = '/signin/oauth/error';

export async function createFakeGoogle(publicUrl: string) {
  const baseUrl = `${publicUrl}/dev/google`;
  const issuer = await createFakeIssuer({
    issuer: 'https://accounts.google.com',
    isKnownClient: form =>
      form.client_id === CLIENT_ID && form.client_secret === CLIENT_SECRET,
  });

  // Like Google, it refuses the app's web view.
  issuer.router.get('/authorize', (request, response, next) => {
    if (request.get('User-Agent')?.includes('Tuckaway')) {
      response.redirect(baseUrl + ERROR_PATH);
    } else {
      next();
    }
  });
  issuer.router.get(ERROR_PATH, (_request, response) => {
    response.type('text').send('Error 403: disallowed_useragent');
  });

  issuer.router.use(
    createConsentRouter(issuer, {
      providerName: 'Google',
      clientId: CLIENT_ID,
      redirectUri: `${publicUrl}/v1/auth/google/callback`,
      responseMode: 'query',
      cancellationError: 'access_denied',
      emailProofClaims: { email_verified: true, hd: 'workspace.example' },
    }),
  );

  return {
    ...issuer,
    environment: {
      GOOGLE_CLIENT_ID: CLIENT_ID,
      GOOGLE_CLIENT_SECRET: CLIENT_SECRET,
      GOOGLE_AUTHORIZATION_URL: `${baseUrl}/authorize`,
      GOOGLE_TOKEN_URL: `${baseUrl}/token`,
      GOOGLE_KEYS_URL: `${baseUrl}/keys`,
    },
  };
}
