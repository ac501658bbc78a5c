import sql from 'sql-template-tag';
import { beforeEach, expect, it } from 'vitest';
import { createApiClient } from '../../../../test/support/createTestUser';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';

const server = useTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '10' } });
let user;
beforeEach(async () => {
  user = await server.createUser();
});

const getStatus = async api => (await api.get('/v1/me')).status;
const listSessionRows = () =>
  server.database.queryRows(
    sql`SELECT * FROM sessions WHERE user_id = ${user.id}`,
  );

it.each([undefined, 'unknown-token'])('refuses the token %s', async token => {
  const response = await createApiClient(server.url, token).get('/v1/me');

  expect(response.status).toBe(401);
  expect(response.data.error.code).toBe('unauthenticated');
});

it('stores only a hash of the token', async () => {
  expect(JSON.stringify(await listSessionRows())).not.toContain(user.token);
});

it('ends only the current session at sign-out', async () => {
  const otherDevice = await server.createUser({ email: user.email });

  await user.api.delete('/v1/auth/session');

  expect(await getStatus(user.api)).toBe(401);
  expect(await getStatus(otherDevice.api)).toBe(200);
});

it('ends a session after 180 days without use', async () => {
  server.clock.advanceTime({ days: 181 });

  expect(await getStatus(user.api)).toBe(401);
});

it('extends a session that is used', async () => {
  server.clock.advanceTime({ days: 100 });
  await user.getAccount();
  server.clock.advanceTime({ days: 100 });

  expect(await getStatus(user.api)).toBe(200);
});

it('deletes expired sessions, and only those, in the cleanup job', async () => {
  server.clock.advanceTime({ days: 181 });
  const currentDevice = await server.createUser({ email: user.email });

  await server.database.execute(
    sql`SELECT graphile_worker.add_job('delete_expired_data')`,
  );

  await waitUntil(async () => (await listSessionRows()).length === 1);
  expect(await getStatus(currentDevice.api)).toBe(200);
});

it('refuses requests past the rate limit until the minute has ended', async () => {
  await Promise.all(Array.from({ length: 10 }, () => getStatus(user.api)));
  expect(await getStatus(user.api)).toBe(429);

  server.clock.advanceTime({ minutes: 1 });

  expect(await getStatus(user.api)).toBe(200);
});
