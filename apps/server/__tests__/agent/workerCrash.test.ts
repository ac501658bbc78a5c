import sql from 'sql-template-tag';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { spawnServer } from '../../../../test/support/spawnServer';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import {
  createStalledFile,
  getUsageCounts,
  listFullItems,
  waitUntilQueuesEmpty,
} from './support';

const server = useTestServer({ environment: { ROLE: 'api' } });

describe('a worker that is killed', () => {
  const spawnWorker = () =>
    spawnServer({ ...server.environment, ROLE: 'worker' });
  let worker, user, chat;
  beforeAll(async () => {
    worker = await spawnWorker();
  });
  beforeEach(async () => {
    user = await server.createUser();
    chat = await createLinkedChat(server, user);
    await waitUntilQueuesEmpty(server);
  });
  afterAll(() => worker.stop());

  async function resumeWithNewWorker() {
    await server.database.execute(
      sql`UPDATE worker_heartbeats SET recorded_at = now() - interval '1 hour'`,
    );
    worker = await spawnWorker();
    await waitUntilQueuesEmpty(server);
  }

  it('during a download loses neither that message nor the next', async () => {
    const file = createStalledFile('Tempo run');
    await chat.sendFiles([file], 'First');
    await chat.sendText('Second');
    await waitUntil(() => file.isRequested);

    await worker.stop('SIGKILL');
    file.resumeDownload();
    await resumeWithNewWorker();

    expect(await listFullItems(user)).toMatchObject([
      { body: 'First', fileSize: file.size },
      { body: 'Second' },
    ]);
    expect(chat.listReplyTexts().slice(1)).toEqual(['Saved', 'Saved']);
  });

  it('between counting and saving a message counts and saves it once', async () => {
    // The worker counts the message, then waits for this lock on the Space.
    await server.database.runTransaction(async transaction => {
      await transaction.execute(
        sql`SELECT FROM spaces WHERE id = ${user.personalSpaceId} FOR UPDATE`,
      );
      await chat.sendText('Buy stamps');
      await waitUntil(() =>
        server.database.execute(
          sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`,
        ),
      );
      await worker.stop('SIGKILL');
    });
    await resumeWithNewWorker();

    expect(await getUsageCounts(user)).toEqual({
      saveCount: 1,
      agentMessageCount: 1,
    });
    expect(chat.listReplyTexts().slice(1)).toEqual(['Saved']);
  });
});
