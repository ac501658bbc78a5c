import { describe, expect, it, onTestFinished } from 'vitest';
import { submitConsentPage } from '../../../../dev/identity/submitConsentPage';
import { listTablesContaining } from '../../../../test/support/listTablesContaining';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createEmail, createSignInClient, parseRedirect } from './support';

const server = useTestServer();

describe.each(['apple', 'google'])('the %s web flow', provider => {
  const client = createSignInClient(server, provider);

  it("creates an account in the device's time zone", async () => {
    const email = createEmail();
    const { authorizationUrl, verifier } = await client.startAttempt();
    const { code } = parseRedirect(
      await submitConsentPage(authorizationUrl, email),
    );

    const { data } = await client.redeemCode({
      code,
      verifier,
      timezone: 'Europe/Lisbon',
    });

    expect(data.user).toMatchObject({
      email,
      authProvider: provider,
      timezone: 'Europe/Lisbon',
    });
  });

  it('tells the app of a cancellation', async () => {
    const { authorizationUrl } = await client.startAttempt();

    expect(await submitConsentPage(authorizationUrl)).toBe(
      'tuckaway://sign-in?error=cancelled',
    );
  });

  it.each([
    {},
    { error: 'server_error' },
    { state: 'unknown', code: 'unknown' },
  ])('tells the app that the callback %j failed', async fields => {
    expect(await client.sendCallback(fields)).toEqual({ error: 'failed' });
  });

  it('tells the app of a failure when the token endpoint is down', async () => {
    const issuer = server.standIns.identity[provider];
    issuer.setAvailable(false);
    onTestFinished(() => issuer.setAvailable(true));
    const { authorizationUrl } = await client.startAttempt();

    expect(await submitConsentPage(authorizationUrl, createEmail())).toBe(
      'tuckaway://sign-in?error=failed',
    );
  });
});

describe('a one-time code', () => {
  const { startAttempt, obtainCode, redeemCode } = createSignInClient(
    server,
    'google',
  );

  it('opens only one session', async () => {
    const credentials = await obtainCode();

    const responses = await Promise.all([
      redeemCode(credentials),
      redeemCode(credentials),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 401]);
  });

  it("is refused with another attempt's verifier", async () => {
    const { code } = await obtainCode();
    const { verifier } = await startAttempt();

    expect((await redeemCode({ code, verifier })).status).toBe(401);
  });

  it('expires after 2 minutes', async () => {
    const credentials = await obtainCode();
    server.clock.advanceTime({ minutes: 2 });

    expect((await redeemCode(credentials)).status).toBe(401);
  });

  it('is stored hashed, like its verifier', async () => {
    const { code, verifier } = await obtainCode();

    expect(
      await listTablesContaining(server.database, [code, verifier]),
    ).toEqual([]);
  });
});

it("does not store Apple's refresh token in plain text", async () => {
  const { refreshTokens } = server.standIns.identity.apple;
  refreshTokens.clear();

  await createSignInClient(server, 'apple-native').signIn();

  expect(refreshTokens.size).toBe(1);
  expect(
    await listTablesContaining(server.database, [...refreshTokens.keys()]),
  ).toEqual([]);
});
