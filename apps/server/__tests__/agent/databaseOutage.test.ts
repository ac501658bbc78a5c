import { expect, it } from 'vitest';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createLogger } from '../../src/logging/logger';
import { runDuringOutage } from '../jobs/runDuringOutage';
import { createStalledFile, listFullItems } from './support';

const logLines = [];
const server = useTestServer({
  logger: createLogger('warn', { write: line => logLines.push(line) }),
});

it('a database outage during a download loses neither that message nor the next', async () => {
  const user = await server.createUser();
  const chat = await createLinkedChat(server, user);
  const file = createStalledFile('Tempo run');
  await chat.sendFiles([file], 'First');
  await chat.sendText('Second');
  await waitUntil(() => file.isRequested);

  await runDuringOutage(server.environment.DATABASE_URL, async () => {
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

  await runDuringOutage(server.environment.DATABASE_URL, () =>
    expect(chat.sendText('Buy stamps')).rejects.toThrow(/responded with 5\d\d/),
  );
});
