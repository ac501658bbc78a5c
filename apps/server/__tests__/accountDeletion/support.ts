import sql from 'sql-template-tag';
import {
  createApiClient,
  getSuccessBody,
} from '../../../../test/support/createTestUser';
import { waitUntil } from '../../../../test/support/waitUntil';

export async function deleteAccount(server, { token }) {
  const api = createApiClient(server.url, token);
  getSuccessBody(
    await api.delete('/v1/me', { data: { confirmation: 'DELETE' } }),
  );
}

/** Waits until the user's row is gone and every job that is due has run. */
export function waitUntilPurged(server, userId) {
  return waitUntil(async () => {
    const rowCount = await server.database.execute(sql`
      SELECT FROM users WHERE id = ${userId}
      UNION ALL
      SELECT FROM graphile_worker.jobs WHERE run_at <= now()`);
    return rowCount === 0;
  });
}
