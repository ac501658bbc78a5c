import {
  getDisplayName,
  MAX_LIVE_INVITES_PER_SPACE,
  MAX_MEMBERS_PER_SPACE,
} from '@tuckaway/contract';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createInvite,
  createSharedSpace,
} from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();
let owner, invitee, space, invite;

beforeEach(async () => {
  owner = await server.createUser();
  invitee = await server.createUser();
  space = await createSharedSpace(owner);
  invite = await createInvite(owner, space);
});

const acceptInvite = user =>
  user.api.post(`/v1/invites/${invite.token}/accept`);
const revokeInvite = () =>
  owner.api.delete(`/v1/spaces/${space.id}/invites/${invite.id}`);
const expireInvite = () => server.clock.advanceTime({ days: 7 });
const listInvites = async () =>
  (await owner.api.get(`/v1/spaces/${space.id}/invites`)).data.invites;

test('accepting makes the user an editor', async () => {
  const { data } = await acceptInvite(invitee);

  expect(data).toMatchObject({ id: space.id, role: 'editor', memberCount: 2 });
});

test('several people can use one invite', async () => {
  await acceptInvite(await server.createUser());

  expect((await acceptInvite(invitee)).data.memberCount).toBe(3);
});

test('accepting twice at once adds one member', async () => {
  const responses = await Promise.all([
    acceptInvite(invitee),
    acceptInvite(invitee),
  ]);

  expect(responses.map(({ data }) => data.memberCount)).toEqual([2, 2]);
});

test('the owner stays the owner after accepting', async () => {
  expect((await acceptInvite(owner)).data.role).toBe('owner');
});

test('the preview describes the Space without joining it', async () => {
  const { data } = await invitee.api.get(`/v1/invites/${invite.token}`);

  expect(data).toEqual({
    spaceId: space.id,
    spaceName: 'Flat',
    ownerName: getDisplayName(owner.email),
    memberCount: 1,
    isMember: false,
  });
});

test('the owner can read the same link again', async () => {
  expect(await listInvites()).toEqual([invite]);
});

test('the token is not stored', async () => {
  const row = await server.database.queryOneRow(
    sql`SELECT * FROM invites WHERE id = ${invite.id}`,
  );

  expect(JSON.stringify(row)).not.toContain(invite.token);
});

test('an invite works until the end of its seventh day', async () => {
  server.clock.advanceTime({ days: 6, hours: 23 });

  expect((await acceptInvite(invitee)).status).toBe(200);
});

describe.each([
  ['expired', expireInvite, 'This invite has expired'],
  ['revoked', revokeInvite, 'This invite was revoked'],
])('an invite that is %s', (_state, invalidateInvite, expectedMessage) => {
  test('is refused with the reason', async () => {
    await invalidateInvite();

    const { data } = await acceptInvite(invitee);

    expect(data.error).toEqual({
      code: 'gone',
      message: expect.stringContaining(expectedMessage),
    });
  });

  test('has a web page that gives the reason', async () => {
    await invalidateInvite();

    const response = await server.api.get(`/invite/${invite.token}`);

    expect(response).toMatchObject({
      status: 410,
      data: expect.stringContaining(expectedMessage),
    });
  });

  test('is not listed', async () => {
    await invalidateInvite();

    expect(await listInvites()).toEqual([]);
  });

  test('still leads a member to the Space', async () => {
    await acceptInvite(invitee);
    await invalidateInvite();

    const { data } = await invitee.api.get(`/v1/invites/${invite.token}`);

    expect(data).toMatchObject({ spaceId: space.id, isMember: true });
  });
});

test.each(['unknown', '%00'])('the token %s is not found', async token => {
  const response = await invitee.api.post(`/v1/invites/${token}/accept`);

  expect(response.status).toBe(404);
});

test("an invite cannot be revoked through another Space's path", async () => {
  const otherSpace = await createSharedSpace(invitee);

  await invitee.api.delete(`/v1/spaces/${otherSpace.id}/invites/${invite.id}`);

  expect(await listInvites()).toEqual([invite]);
});

test('a full Space refuses a new member', async () => {
  await server.database.execute(sql`
    WITH editors AS (
      INSERT INTO users (email, auth_provider, timezone)
      SELECT number || '@editors.example', 'email', 'UTC'
      FROM generate_series(2, ${MAX_MEMBERS_PER_SPACE}::integer) AS number
      RETURNING id
    )
    INSERT INTO space_members (space_id, user_id, role) SELECT ${space.id}, id, 'editor' FROM editors`);

  const { data } = await acceptInvite(invitee);

  expect(data.error.message).toBe('This Space is full: it has 200 members.');
});

test('an invite past the limit is refused', async () => {
  await server.database.execute(sql`
    INSERT INTO invites (id, space_id, token_hash, created_at, expires_at)
    SELECT gen_random_uuid(), space_id, number, created_at, expires_at
    FROM invites, generate_series(2, ${MAX_LIVE_INVITES_PER_SPACE}::integer) AS number
    WHERE id = ${invite.id}`);

  const response = await owner.api.post(`/v1/spaces/${space.id}/invites`);

  expect(response.status).toBe(409);
});
