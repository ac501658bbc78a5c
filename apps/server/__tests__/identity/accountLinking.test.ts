import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createEmail, createSignInClient } from './support';

const server = useTestServer();
const apple = createSignInClient(server, 'apple');
const google = createSignInClient(server, 'google');

describe.each([
  ['apple', 'users.example', { email_verified: true }],
  ['apple', 'users.example', { email_verified: 'true' }],
  ['google', 'gmail.com', { email_verified: true }],
  ['google', 'users.example', { email_verified: true, hd: 'users.example' }],
])('a proven address (%s, %s, %j)', (flow, domain, claims) => {
  const { signIn } = createSignInClient(server, flow);

  it('joins the existing account, whatever its letter case', async () => {
    const owner = await server.createUser({ email: createEmail(domain) });

    const { user } = await signIn({
      ...claims,
      email: owner.email.toUpperCase(),
    });

    expect(user.id).toBe(owner.id);
  });

  it('lets a later email sign-in open the same account', async () => {
    const email = createEmail(domain);
    const { user } = await signIn({ ...claims, email });

    expect((await server.createUser({ email })).id).toBe(user.id);
  });
});

describe.each([
  ['apple', 'users.example', { email_verified: false }],
  ['apple', 'users.example', { email_verified: 'false' }],
  ['apple', 'users.example', {}],
  ['google', 'users.example', { email_verified: true }],
  ['google', 'gmail.com.example', { email_verified: true }],
  ['google', 'users.example', { email_verified: false, hd: 'users.example' }],
])('an unproven address (%s, %s, %j)', (flow, domain, claims) => {
  const { signIn } = createSignInClient(server, flow);

  it("does not join its owner's account", async () => {
    const owner = await server.createUser({ email: createEmail(domain) });

    const { user } = await signIn({ ...claims, email: owner.email });

    expect(user.id).not.toBe(owner.id);
  });

  it('leaves its owner an account of their own', async () => {
    const email = createEmail(domain);
    const identity = { ...claims, email, sub: randomUUID() };
    await signIn(identity);

    const owner = await server.createUser({ email });

    expect((await signIn(identity)).user.id).not.toBe(owner.id);
  });
});

it('creates an account without an address for an identity without one', async () => {
  const { user } = await apple.signIn();

  expect(user).toMatchObject({
    email: null,
    personalSpaceId: expect.any(String),
  });
});

it("keeps an identity's account when its address changes to another account's", async () => {
  const identity = { sub: randomUUID(), email_verified: true };
  const first = await apple.signIn({ ...identity, email: createEmail() });
  const { email } = await server.createUser();

  const second = await apple.signIn({ ...identity, email });

  expect(second.user.id).toBe(first.user.id);
});

it("opens one account through Apple's native and web flows", async () => {
  const sub = randomUUID();
  const first = await createSignInClient(server, 'apple-native').signIn({
    sub,
  });

  expect((await apple.signIn({ sub })).user.id).toBe(first.user.id);
});

it('keeps equal subjects of different providers apart', async () => {
  const sub = randomUUID();
  const first = await apple.signIn({ sub });

  expect((await google.signIn({ sub })).user.id).not.toBe(first.user.id);
});

it('creates one account for concurrent first sign-ins', async () => {
  const sub = randomUUID();
  const codes = await Promise.all(
    Array.from({ length: 4 }, () => google.obtainCode({ sub })),
  );

  const responses = await Promise.all(codes.map(google.redeemCode));

  expect(new Set(responses.map(({ data }) => data.user.id)).size).toBe(1);
});
