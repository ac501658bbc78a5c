import { beforeEach, expect, it } from 'vitest';
import { createApiClient } from '../../../../test/support/createTestUser';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createEmail, createSignInClient } from './support';

const server = useTestServer({ environment: { ROLE: 'api' } });
let api, email, userId;

beforeEach(async () => {
  const { token, user } = await createSignInClient(server, 'google').signIn();
  api = createApiClient(server.url, token);
  email = createEmail();
  userId = user.id;
});

async function receiveCode(address) {
  await server.api.post('/v1/auth/email-codes', { email: address });
  const { text } = server.standIns.smtpCapture.emails.findLast(
    ({ to }) => to === address,
  );
  return /\d{6}/.exec(text)[0];
}

async function addEmail(address) {
  return api.put('/v1/me/email', {
    email: address,
    code: await receiveCode(address),
  });
}

const getStoredEmail = async () => (await api.get('/v1/me')).data.email;

it('stores an address that its code proves', async () => {
  await addEmail(email);

  expect(await getStoredEmail()).toBe(email);
});

it('lets an email sign-in open the same account', async () => {
  await addEmail(email);

  expect((await server.createUser({ email })).id).toBe(userId);
});

it('accepts the same request again', async () => {
  const body = { email, code: await receiveCode(email) };
  await api.put('/v1/me/email', body);

  expect((await api.put('/v1/me/email', body)).status).toBe(200);
});

it("refuses another address's code", async () => {
  const code = await receiveCode(createEmail());

  const response = await api.put('/v1/me/email', { email, code });

  expect(response.status).toBe(400);
  expect(await getStoredEmail()).toBeNull();
});

it("refuses another account's address", async () => {
  await server.createUser({ email });

  expect((await addEmail(email)).status).toBe(409);
  expect(await getStoredEmail()).toBeNull();
});

it("does not replace an account's address", async () => {
  await addEmail(email);

  expect((await addEmail(createEmail())).status).toBe(409);
  expect(await getStoredEmail()).toBe(email);
});
