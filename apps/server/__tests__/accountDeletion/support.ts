import sql from 'sql-template-tag';
import {
  createApiClient,
  getSuccessBody,
} from '../../../../test/support/createTestUser';
import { waitForDueJobs } from '../../../../test/support/waitForDueJobs';
import { waitUntil } from '../../../../test/support/waitUntil';

export async function deleteAccount(server, { token }) {
  const api = createApiClient(server.url, token);
  getSuccessBody(
    await api.delete('/v1/me', { data: { confirmation: 'DELETE' } }),
  );
}

/** Waits until the user's row is gone and every job that is due has run. */
export async function waitUntilPurged({ database }, userId) {
  const userQuery = sql`SELECT FROM users WHERE id = ${userId}`;
  await waitUntil(async () => (await database.execute(userQuery)) === 0);
  await waitForDueJobs(database);
}
