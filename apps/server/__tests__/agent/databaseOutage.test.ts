import { expect, it } from 'vitest';
import {
  getDatabaseName,
  queryMaintenanceDatabase,
} from '../../../../dev/server/databases';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createLogger } from '../../src/logging/logger';
import { createStalledFile, listFullItems } from './support';

const logLines = [];
const server = useTestServer({
  logger: createLogger('warn', { write: line => logLines.push(line) }),
});

/** Closes and refuses every connection to the server's database while `operation` runs. */
async function runDuringOutage(operation) {
  const databaseUrl = server.environment.DATABASE_URL;
  const name = getDatabaseName(databaseUrl);
  const allowConnections = isAllowed =>
    queryMaintenanceDatabase(
      databaseUrl,
      `ALTER DATABASE "${name}" ALLOW_CONNECTIONS ${isAllowed}`,
    );
  const terminateConnections = () =>
    queryMaintenanceDatabase(
      databaseUrl,
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name],
    );

  await allowConnections(false);
  try {
    await waitUntil(async () => (await terminateConnections()).rowCount === 0);
    await operation();
  } finally {
    await allowConnections(true);
  }
}

it('a database outage during a download loses neither that message nor the next', async () => {
  const user = await server.createUser();
  const chat = await createLinkedChat(server, user);
  const file = createStalledFile('Tempo run');
  await chat.sendFiles([file], 'First');
  await chat.sendText('Second');
  await waitUntil(() => file.isRequested);

  await runDuringOutage(async () => {
    file.resumeDownload();
    await waitUntil(() =>
      logLines.some(line => line.includes('handle_agent_event')),
    );
  });

  expect([await chat.readReply(), await chat.readReply()]).toEqual([
    'Saved',
    'Saved',
  ]);
  expect(await listFullItems(user)).toMatchObject([
    { body: 'First' },
    { body: 'Second' },
  ]);
});

it('a webhook during a database outage is not acknowledged, so that the provider repeats it', async () => {
  const chat = await createLinkedChat(server, await server.createUser());

  await runDuringOutage(() =>
    expect(chat.sendText('Buy stamps')).rejects.toThrow(/responded with 5\d\d/),
  );
});
