import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeEach, expect, it } from 'vitest';
import { createApiClient } from '../../../../test/support/createTestUser';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer({ environment: { ROLE: 'api' } });
let email;
beforeEach(() => {
  email = `${randomUUID()}@users.example`;
});

const requestCode = (address = email) =>
  server.api.post('/v1/auth/email-codes', { email: address });
const submitCode = (code, fields) =>
  server.api.post('/v1/auth/email-sessions', { email, code, ...fields });

async function receiveCode(address) {
  await requestCode(address);
  const { text } = server.standIns.smtpCapture.emails.findLast(
    message => message.to === email,
  );
  return /\d{6}/.exec(text)[0];
}

const getWrongCode = code => (code === '000000' ? '000001' : '000000');

it('gives a working session for the emailed code', async () => {
  const { data } = await submitCode(await receiveCode(), {
    timezone: 'Europe/Lisbon',
  });

  const response = await createApiClient(server.url, data.token).get('/v1/me');

  expect(response.data).toMatchObject({
    email,
    authProvider: 'email',
    plan: 'free',
    timezone: 'Europe/Lisbon',
  });
});

it('signs in to the same account whatever the case and spacing of the address', async () => {
  const first = await submitCode(await receiveCode());

  const second = await submitCode(
    await receiveCode(` ${email.toUpperCase()} `),
  );

  expect(second.data.user.id).toBe(first.data.user.id);
});

it('accepts a code typed with a space', async () => {
  const code = await receiveCode();

  expect(
    (await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`)).status,
  ).toBe(201);
});

it('refuses a wrong code', async () => {
  const response = await submitCode(getWrongCode(await receiveCode()));

  expect(response.data.error.message).toContain("isn't right");
});

it('accepts a code once, even when it is submitted concurrently', async () => {
  const code = await receiveCode();

  const responses = await Promise.all([submitCode(code), submitCode(code)]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 400]);
});

it('refuses a code after 10 minutes', async () => {
  const code = await receiveCode();

  server.clock.advanceTime({ minutes: 10 });

  expect((await submitCode(code)).data.error.message).toContain('expired');
});

it('refuses the right code after five wrong ones', async () => {
  const code = await receiveCode();

  await Promise.all(
    Array.from({ length: 5 }, () => submitCode(getWrongCode(code))),
  );

  expect((await submitCode(code)).status).toBe(429);
});

it('refuses the sixth code for one address within an hour', async () => {
  await Promise.all(Array.from({ length: 5 }, () => requestCode()));

  const response = await requestCode();

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('stores only a hash of the code', async () => {
  const code = await receiveCode();

  const { codeHash } = await server.database.queryOneRow(
    sql`SELECT code_hash FROM email_codes WHERE email = ${email}`,
  );

  expect(codeHash).not.toContain(code);
});

it('says so when the mail server refuses the email', async () => {
  server.standIns.smtpCapture.refusedRecipients.add(email);

  expect((await requestCode()).data.error.code).toBe('service_unavailable');
});

it.each([
  'no address',
  'a@users.example\nBcc: b@users.example',
  'a@users.example, b@users.example',
])('refuses the address %j', async address => {
  expect((await requestCode(address)).status).toBe(400);
});
