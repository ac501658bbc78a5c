import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeEach, expect, it } from 'vitest';
import { listTablesContaining } from '../../../../test/support/listTablesContaining';
import {
  createInvite,
  createSharedSpace,
  createShareLink,
} from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';
import { replaceChannelLink } from '../../src/agent/linking/linkQueries';
import { createSignInClient } from '../identity/support';
import { deleteAccount } from './support';

// No worker runs, so these effects do not depend on the purge job.
const server = useTestServer({ environment: { ROLE: 'api' } });
let user;

beforeEach(async () => {
  user = await server.createUser();
});

it('responds with 204', async () => {
  const { status } = await user.api.delete('/v1/me', {
    data: { confirmation: 'DELETE' },
  });

  expect(status).toBe(204);
});

it.each([undefined, {}, { confirmation: 'delete' }])(
  'keeps the account for the body %j',
  async data => {
    const { status } = await user.api.delete('/v1/me', { data });

    expect(status).toBe(400);
    expect((await user.getAccount()).id).toBe(user.id);
  },
);

it('ends the sessions of other devices', async () => {
  const otherDevice = await server.createUser({ email: user.email });

  await deleteAccount(server, user);

  expect((await otherDevice.api.get('/v1/me')).status).toBe(401);
});

it("ends the user's share links", async () => {
  const { slug } = await createShareLink(
    user,
    await user.saveItem({ body: 'Soup' }),
  );

  await deleteAccount(server, user);

  expect((await server.api.get(`/s/${slug}`)).status).toBe(410);
});

it("ends another member's share link to the user's item", async () => {
  const owner = await server.createUser();
  const space = await createSharedSpace(owner, user);
  const item = await user.saveItem({ body: 'Soup', spaceId: space.id });
  const { slug } = await createShareLink(owner, item);

  await deleteAccount(server, user);

  expect((await server.api.get(`/s/${slug}`)).status).toBe(410);
});

it('erases the email address', async () => {
  await deleteAccount(server, user);

  expect(await listTablesContaining(server.database, [user.email])).toEqual([]);
});

it('erases the linked chats', async () => {
  const chat = { channel: 'telegram', externalId: randomUUID() };
  await server.database.runTransaction(transaction =>
    replaceChannelLink(transaction, { userId: user.id, chat, now: new Date() }),
  );

  await deleteAccount(server, user);

  expect(
    await listTablesContaining(server.database, [chat.externalId]),
  ).toEqual([]);
});

it('ends the reminders', async () => {
  const item = await user.saveItem({ body: 'Soup' });
  const fireAt = new Date(Date.now() + 3_600_000).toISOString();
  await user.api.post('/v1/reminders', {
    itemId: item.id,
    fireAt,
    channel: 'email',
  });
  const countReminders = () =>
    server.database.execute(
      sql`SELECT FROM reminders WHERE user_id = ${user.id}`,
    );
  expect(await countReminders()).toBe(1);

  await deleteAccount(server, user);

  expect(await countReminders()).toBe(0);
});

it('gives an owned Space to its oldest editor', async () => {
  const oldestEditor = await server.createUser();
  const newestEditor = await server.createUser();
  const space = await createSharedSpace(user, oldestEditor, newestEditor);

  await deleteAccount(server, user);

  const { data } = await newestEditor.api.get(`/v1/spaces/${space.id}`);
  expect(data).toMatchObject({ ownerId: oldestEditor.id, memberCount: 2 });
});

it("removes the user from another owner's Space", async () => {
  const owner = await server.createUser();
  const space = await createSharedSpace(owner, user);

  await deleteAccount(server, user);

  const { data } = await owner.api.get(`/v1/spaces/${space.id}/members`);
  expect(data.members).toMatchObject([{ userId: owner.id }]);
});

it('lets nobody join an owned Space that had no editor', async () => {
  const invite = await createInvite(user, await createSharedSpace(user));
  const invitee = await server.createUser();
  await deleteAccount(server, user);

  await invitee.api.post(`/v1/invites/${invite.token}/accept`);

  const { data } = await invitee.api.get('/v1/spaces');
  expect(data.spaces.map(({ name }) => name)).toEqual(['Personal']);
});

it('lets the same address sign up again, as an empty account', async () => {
  await user.saveItem({ body: 'Soup' });
  await deleteAccount(server, user);

  const newUser = await server.createUser({ email: user.email });

  expect(newUser.id).not.toBe(user.id);
  expect(await newUser.listItems()).toEqual([]);
});

it('lets the same identity sign up again, as a new account', async () => {
  const { signIn } = createSignInClient(server, 'google');
  const sub = randomUUID();
  const session = await signIn({ sub });

  await deleteAccount(server, session);

  expect((await signIn({ sub })).user.id).not.toBe(session.user.id);
});
