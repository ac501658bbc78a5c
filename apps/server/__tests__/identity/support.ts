import { randomUUID } from 'node:crypto';
import { APPLICATION_ID } from '@tuckaway/contract';
import { getSuccessBody } from '../../../../test/support/createTestUser';

export function createEmail(domain = 'users.example') {
  return `${randomUUID()}@${domain}`;
}

export function parseRedirect(url) {
  return Object.fromEntries(new URL(url).searchParams);
}

/** `flow` is `google`, `apple` (the web flow) or `apple-native`. */
export function createSignInClient(server, flow) {
  const provider = flow === 'google' ? 'google' : 'apple';
  const getIssuer = () => server.standIns.identity[provider];

  function getClient(attempt) {
    if (flow === 'apple-native') return { clientId: APPLICATION_ID };
    const query = parseRedirect(attempt.authorizationUrl);
    return { clientId: query.client_id, redirectUri: query.redirect_uri };
  }

  async function startAttempt() {
    return getSuccessBody(
      await server.api.post('/v1/auth/sign-in-attempts', { provider }),
    );
  }

  /** The token is valid for `attempt` unless `claims` or `signingKey` say otherwise. */
  function signIdToken(attempt, claims = {}, signingKey = undefined) {
    const validClaims = {
      aud: getClient(attempt).clientId,
      sub: randomUUID(),
      nonce: attempt.nonce,
    };
    return getIssuer().signIdToken({ ...validClaims, ...claims }, signingKey);
  }

  async function sendCallback(fields) {
    const parameters = new URLSearchParams(fields);
    const { headers } = await (provider === 'google'
      ? server.api.get(`/v1/auth/google/callback?${parameters}`)
      : server.api.post('/v1/auth/apple/callback', parameters));
    return parseRedirect(headers.location);
  }

  /** Returns `{ code }` or `{ error: 'failed' }`. */
  async function submitIdToken(attempt, idToken) {
    const { state } = attempt;
    const code = getIssuer().issueCode({ ...getClient(attempt), idToken });
    if (flow !== 'apple-native') return sendCallback({ state, code });

    const { status, data } = await server.api.post(
      '/v1/auth/apple/credentials',
      {
        state,
        identityToken: idToken,
        authorizationCode: code,
      },
    );
    return status === 401 ? { error: 'failed' } : data;
  }

  async function obtainCode(claims) {
    const attempt = await startAttempt();
    const { code } = await submitIdToken(
      attempt,
      await signIdToken(attempt, claims),
    );
    return { code, verifier: attempt.verifier };
  }

  const redeemCode = body =>
    server.api.post('/v1/auth/provider-sessions', body);

  return {
    startAttempt,
    signIdToken,
    sendCallback,
    submitIdToken,
    obtainCode,
    redeemCode,
    signIn: async claims =>
      getSuccessBody(await redeemCode(await obtainCode(claims))),
  };
}
