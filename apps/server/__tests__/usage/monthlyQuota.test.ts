import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer({ environment: { ROLE: 'api' } });

function postNotes(user, noteCount) {
  return Promise.all(
    Array.from({ length: noteCount }, (_, index) =>
      user.postItem({ body: `Note ${index}` }),
    ),
  );
}

async function createUserAtQuota(login) {
  const user = await server.createUser(login);
  await postNotes(user, 40);
  return user;
}

const getNextSaveStatus = async user =>
  (await user.postItem({ body: 'One more' })).status;

it('refuses the 41st save of a free user', async () => {
  const user = await createUserAtQuota();

  const response = await user.postItem({ body: 'One more' });

  expect(response.status).toBe(402);
  expect(response.data.error.code).toBe('save_limit_reached');
});

it('accepts exactly 40 of 60 concurrent saves', async () => {
  const user = await server.createUser();

  const responses = await postNotes(user, 60);

  expect(responses.filter(response => response.status === 201)).toHaveLength(
    40,
  );
  expect((await user.getAccount()).usage).toMatchObject({
    saveCount: 40,
    saveLimit: 40,
  });
});

it('does not refund a deleted item', async () => {
  const user = await createUserAtQuota();
  const [item] = await user.listItems();

  await user.api.delete(`/v1/items/${item.id}`);

  expect(await getNextSaveStatus(user)).toBe(402);
});

it('counts a save on arrival, whatever its capture time', async () => {
  const user = await createUserAtQuota();

  expect(
    (await user.postItem({ body: 'Old', savedAt: '2020-01-01T00:00:00Z' }))
      .status,
  ).toBe(402);
});

it('does not limit a Pro user', async () => {
  expect(
    await getNextSaveStatus(await createUserAtQuota({ plan: 'pro' })),
  ).toBe(201);
});

it('applies again once Pro has lapsed', async () => {
  const user = await createUserAtQuota({ plan: 'pro' });

  await server.database.execute(
    sql`UPDATE users SET pro_expires_at = '2020-01-01' WHERE id = ${user.id}`,
  );

  expect(await getNextSaveStatus(user)).toBe(402);
});

it("resets at the start of the month in the user's time zone", async () => {
  server.clock.setTime('2026-03-31T23:30:00+09:00');
  const user = await createUserAtQuota({ timezone: 'Asia/Tokyo' });

  server.clock.setTime('2026-04-01T00:00:00+09:00');

  expect(await getNextSaveStatus(user)).toBe(201);
});

it('does not reset after a move to a zone where the next month has begun', async () => {
  server.clock.setTime('2026-03-31T20:00:00Z');
  const user = await createUserAtQuota({ timezone: 'America/Los_Angeles' });

  await user.api.patch('/v1/me', { timezone: 'Asia/Tokyo' });

  expect(await getNextSaveStatus(user)).toBe(402);
});

it('does not open the ended month again after a move to a zone where it still lasts', async () => {
  server.clock.setTime('2026-03-31T23:30:00+09:00');
  const user = await createUserAtQuota({ timezone: 'Asia/Tokyo' });
  server.clock.advanceTime({ hours: 1 });

  const { data: account } = await user.api.patch('/v1/me', {
    timezone: 'America/Los_Angeles',
  });

  expect(account.usage.savesResetAt).toBe('2026-05-01T07:00:00.000Z');
});
