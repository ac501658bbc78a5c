import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';
import { listTablesContaining } from '../../../../test/support/listTablesContaining';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { revokeAppleGrantJob } from '../../src/identity/jobs';
import { createSignInClient } from '../identity/support';
import { deleteAccount, waitUntilPurged } from './support';

const server = useTestServer();
let apple;

beforeEach(() => {
  apple = server.standIns.identity.apple;
  apple.refreshTokens.clear();
  apple.setAvailable(true);
});

it.each(['apple', 'apple-native'])(
  'revokes the token of the %s flow',
  async flow => {
    const session = await createSignInClient(server, flow).signIn();
    expect(apple.refreshTokens.size).toBe(1);

    await deleteAccount(server, session);
    await waitUntilPurged(server, session.user.id);

    expect(apple.refreshTokens.size).toBe(0);
  },
);

describe('while Apple is down', () => {
  let userId;

  beforeEach(async () => {
    const session = await createSignInClient(server, 'apple').signIn();
    userId = session.user.id;
    apple.setAvailable(false);
    await deleteAccount(server, session);
    await waitUntilPurged(server, userId);
  });

  /** Skips the backoff and all attempts but the last. */
  function runLastAttempt() {
    const jobIds = sql`SELECT id FROM graphile_worker.jobs WHERE task_identifier = ${revokeAppleGrantJob.name}`;
    return waitUntil(async () => {
      await server.database.execute(sql`
        SELECT FROM graphile_worker.reschedule_jobs(
          ARRAY(${jobIds}), run_at => now(), attempts => ${revokeAppleGrantJob.maxAttempts - 1})`);
      return (await server.database.execute(jobIds)) === 0;
    });
  }

  it('removes the account all the same', async () => {
    expect(await listTablesContaining(server.database, [userId])).toEqual([]);
  });

  it('revokes the token once Apple is back', async () => {
    expect(apple.refreshTokens.size).toBe(1);
    apple.setAvailable(true);

    await runLastAttempt();

    expect(apple.refreshTokens.size).toBe(0);
  });

  it('discards the token after the last attempt', async () => {
    await runLastAttempt();

    expect(
      await listTablesContaining(server.database, ['encryptedGrant']),
    ).toEqual([]);
  });
});
