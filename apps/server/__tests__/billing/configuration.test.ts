import { expect, test } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { loadConfig } from '../../src/config';
import { MONTHLY_ID, submitReceipt } from './support';

const server = useTestServer({
  environment: { GOOGLE_PLAY_SERVICE_ACCOUNT: '' },
});

test('only a configured store is offered to the app', async () => {
  const user = await server.createUser();

  expect((await user.api.get('/v1/billing')).data.stores).toEqual(['apple']);
});

test("a disabled store's receipt gets an error after which the app retries", async () => {
  const user = await server.createUser();
  const { receipt } = server.standIns.stores.google.createPurchase({
    productId: MONTHLY_ID,
  });

  expect((await submitReceipt(user, { store: 'google', receipt })).status).toBe(
    503,
  );
});

test('a disabled store has no notification route', async () => {
  expect((await server.api.post('/webhooks/google-play', {})).status).toBe(404);
});

test.each([
  'APP_STORE_ROOT_CERTIFICATES',
  'APP_STORE_PRIVATE_KEY',
  'TERMS_URL',
  'PRIVACY_POLICY_URL',
])('an enabled store requires %s', name => {
  expect(() => loadConfig({ ...server.environment, [name]: '' })).toThrow(name);
});

test('a root certificate that does not parse is named at start', () => {
  const environment = {
    ...server.environment,
    APP_STORE_ROOT_CERTIFICATES: 'AppleRootCA-G3.cer',
  };

  expect(() => loadConfig(environment)).toThrow('APP_STORE_ROOT_CERTIFICATES');
});
