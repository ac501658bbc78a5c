import { expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { loadConfig } from '../../src/config';

const server = useTestServer({ environment: { GOOGLE_CLIENT_ID: '' } });

it('lists only the configured providers', async () => {
  const { data } = await server.api.get('/v1/auth/providers');

  expect(data).toEqual({ providers: ['apple'] });
});

it('starts no attempt with a disabled provider', async () => {
  const { status } = await server.api.post('/v1/auth/sign-in-attempts', {
    provider: 'google',
  });

  expect(status).toBe(404);
});

it.each([
  ['APPLE_TEAM_ID', ''],
  ['APPLE_SIGN_IN_KEY_ID', ''],
  ['APPLE_SIGN_IN_PRIVATE_KEY', ''],
  ['APPLE_SIGN_IN_PRIVATE_KEY', 'not a key'],
  ['GOOGLE_CLIENT_SECRET', ''],
])('refuses to start when %s is %j', (name, value) => {
  const environment = {
    ...server.environment,
    GOOGLE_CLIENT_ID: 'client',
    [name]: value,
  };

  expect(() => loadConfig(environment)).toThrow(name);
});

it("reads Apple's key from a single line with escaped line breaks", () => {
  const pem = server.environment.APPLE_SIGN_IN_PRIVATE_KEY;

  const { identity } = loadConfig({
    ...server.environment,
    APPLE_SIGN_IN_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
  });

  expect(identity.apple.privateKey.asymmetricKeyType).toBe('ec');
});
