import { PAIRING_CODE_LIFETIME_MINUTES } from '@tuckaway/contract';
import { describe, expect, test } from 'vitest';
import { listTablesContaining } from '../../../../test/support/listTablesContaining';
import { useTestServer } from '../../../../test/support/useTestServer';
import { deleteAccount } from '../accountDeletion/support';
import { createCode, usePairing } from './support';

const server = useTestServer();
const { submitCode, pairBrowser } = usePairing(server);

async function listBrowsers(user) {
  return (await user.api.get('/v1/browsers')).data.browsers;
}

describe('a pairing code', () => {
  test('is accepted in lower case and without its dash', async () => {
    const user = await server.createUser();
    const code = await createCode(user);

    const response = await submitCode(code.toLowerCase().replace('-', ' '));

    expect(response.data).toMatchObject({ userId: user.id, email: user.email });
  });

  test('pairs only one of two browsers that send it at once', async () => {
    const code = await createCode(await server.createUser());

    const responses = await Promise.all([submitCode(code), submitCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
  });

  test('expires', async () => {
    const code = await createCode(await server.createUser());

    server.clock.advanceTime({ minutes: PAIRING_CODE_LIFETIME_MINUTES });

    expect((await submitCode(code)).status).toBe(400);
  });

  test('is replaced by the next one', async () => {
    const user = await server.createUser();
    const firstCode = await createCode(user);

    await createCode(user);

    expect((await submitCode(firstCode)).status).toBe(400);
  });

  test('is refused after ten wrong attempts', async () => {
    const code = await createCode(await server.createUser());

    for (let index = 0; index < 10; index++) await submitCode('AAAA-AAAA');

    expect((await submitCode(code)).status).toBe(429);
  });

  test('is stored only as a hash', async () => {
    const code = await createCode(await server.createUser());

    expect(
      await listTablesContaining(server.database, [
        code,
        code.replace('-', ''),
      ]),
    ).toEqual([]);
  });
});

describe('a paired browser', () => {
  test("is listed without the phone's own session", async () => {
    const user = await server.createUser();

    await pairBrowser(user);

    expect(await listBrowsers(user)).toMatchObject([
      { name: 'Chrome on Linux' },
    ]);
  });

  test('loses access when it is revoked', async () => {
    const user = await server.createUser();
    const browser = await pairBrowser(user);
    const [{ id }] = await listBrowsers(user);

    await user.api.delete(`/v1/browsers/${id}`);

    expect((await browser.get('/v1/spaces')).status).toBe(401);
  });

  test('cannot be revoked by another user', async () => {
    const [user, otherUser] = [
      await server.createUser(),
      await server.createUser(),
    ];
    await pairBrowser(user);
    const [{ id }] = await listBrowsers(user);

    expect((await otherUser.api.delete(`/v1/browsers/${id}`)).status).toBe(404);
  });

  test('loses access when the account is deleted', async () => {
    const user = await server.createUser();
    const browser = await pairBrowser(user);

    await deleteAccount(server, user);

    expect((await browser.get('/v1/spaces')).status).toBe(401);
  });
});
