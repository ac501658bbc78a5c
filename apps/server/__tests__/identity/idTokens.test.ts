import { APPLICATION_ID } from '@tuckaway/contract';
import { decodeJwt, generateKeyPair, UnsecuredJWT } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createSignInClient } from './support';

const REFUSAL = { error: 'failed' };

const server = useTestServer();

describe.each(['google', 'apple', 'apple-native'])('the %s flow', flow => {
  const { startAttempt, signIdToken, submitIdToken } = createSignInClient(
    server,
    flow,
  );
  let attempt;

  beforeEach(async () => {
    attempt = await startAttempt();
  });

  it('answers a valid token with a code and nothing else', async () => {
    const idToken = await signIdToken(attempt);

    expect(await submitIdToken(attempt, idToken)).toEqual({
      code: expect.any(String),
    });
  });

  it.each([
    ['has expired', { exp: Math.floor(Date.now() / 1000) - 1 }],
    ['has no expiry', { exp: undefined }],
    ['is for another audience', { aud: 'example.other-app' }],
    ['names another issuer', { iss: 'https://issuer.example' }],
    ['has another nonce', { nonce: 'other-nonce' }],
    ['has no nonce', { nonce: undefined }],
    ['has no subject', { sub: undefined }],
  ])('refuses a token that %s', async (_description, claims) => {
    const idToken = await signIdToken(attempt, claims);

    expect(await submitIdToken(attempt, idToken)).toEqual(REFUSAL);
  });

  it('refuses a token that is signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const idToken = await signIdToken(attempt, {}, privateKey);

    expect(await submitIdToken(attempt, idToken)).toEqual(REFUSAL);
  });

  it('refuses an unsigned token', async () => {
    const claims = decodeJwt(await signIdToken(attempt));
    const idToken = new UnsecuredJWT(claims).encode();

    expect(await submitIdToken(attempt, idToken)).toEqual(REFUSAL);
  });

  it('refuses a token that is replayed in the same attempt', async () => {
    const idToken = await signIdToken(attempt);
    await submitIdToken(attempt, idToken);

    expect(await submitIdToken(attempt, idToken)).toEqual(REFUSAL);
  });

  it('refuses a token that is replayed in a new attempt', async () => {
    const idToken = await signIdToken(attempt);
    await submitIdToken(attempt, idToken);

    expect(await submitIdToken(await startAttempt(), idToken)).toEqual(REFUSAL);
  });

  it('refuses a valid token once the attempt has expired', async () => {
    const idToken = await signIdToken(attempt, {
      exp: Math.floor(Date.now() / 1000) + 3600,
    });
    server.clock.advanceTime({ minutes: 30 });

    expect(await submitIdToken(attempt, idToken)).toEqual(REFUSAL);
  });
});

it("accepts Google's issuer without its scheme", async () => {
  const { user } = await createSignInClient(server, 'google').signIn({
    iss: 'accounts.google.com',
  });

  expect(user.authProvider).toBe('google');
});

it("refuses a native Apple token that comes with another user's authorization code", async () => {
  const { startAttempt, signIdToken } = createSignInClient(
    server,
    'apple-native',
  );
  const attempt = await startAttempt();
  const authorizationCode = server.standIns.identity.apple.issueCode({
    clientId: APPLICATION_ID,
    idToken: await signIdToken(attempt, { sub: 'second-user' }),
  });

  const { status } = await server.api.post('/v1/auth/apple/credentials', {
    state: attempt.state,
    identityToken: await signIdToken(attempt, { sub: 'first-user' }),
    authorizationCode,
  });

  expect(status).toBe(401);
});
