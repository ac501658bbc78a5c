import sql, { raw } from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';
import { postWebhook } from '../../../../dev/chat/postWebhook';
import {
  createLinkedChat,
  createTestChat,
  requestLinkCode,
} from '../../../../test/support/createTestChat';
import { listStoredFiles } from '../../../../test/support/listStoredFiles';
import { useTestServer } from '../../../../test/support/useTestServer';
import { deleteExpiredAgentData } from '../../src/agent/deleteExpiredAgentData';
import { createLogger } from '../../src/logging/logger';
import { addDuration } from '../../src/time/addDuration';
import {
  drainQueues,
  postInbound,
  readFixture,
  waitUntilQueuesEmpty,
} from './support';

let log = '';
const server = useTestServer({
  logger: createLogger('debug', { write: line => (log += line) }),
});
let user;
beforeEach(async () => {
  log = '';
  user = await server.createUser();
});

const countRows = table =>
  server.database.execute(sql`SELECT FROM ${raw(table)}`);
const runCleanupAfter = duration =>
  deleteExpiredAgentData(server.database, addDuration(new Date(), duration));

describe('the log', () => {
  it.each([
    ['telegram', 'TELEGRAM_BOT_TOKEN'],
    ['whatsapp', 'WHATSAPP_ACCESS_TOKEN'],
  ])(
    'of failed %s calls holds no token, code, sender or content',
    async (channel, tokenVariable) => {
      const chat = createTestChat(server, channel);
      const { code } = await requestLinkCode(user, channel);
      await chat.requestReply(code);
      server.standIns.chat.queuedErrors.set(chat.externalId, [
        {
          status: 502,
          body: { ok: false, error_code: 502, description: 'Bad Gateway' },
        },
      ]);

      await postInbound(server, {
        channel,
        externalId: chat.externalId,
        text: 'Private caption',
        attachmentRef: 'missing',
      });
      await drainQueues(server);

      expect(log).toMatch(/Attachment download failed.*Agent reply failed/s);
      for (const secret of [
        server.environment[tokenVariable],
        code,
        chat.externalId,
        'Private caption',
      ]) {
        expect(log).not.toContain(secret);
      }
    },
  );

  it('names the error code of an undelivered WhatsApp message', async () => {
    await postWebhook(
      server.url,
      'whatsapp',
      readFixture('whatsapp/status-failed-outside-24-hour-window'),
    );

    expect(log).toContain('"errorCode":131047');
  });
});

describe('stored data', () => {
  it('includes no second copy of a file that is already saved', async () => {
    const chat = await createLinkedChat(server, user);
    const file = new File(['Tempo run'], 'plan.txt');
    await chat.sendFiles([file]);
    await chat.readReply();
    const storedFiles = await listStoredFiles(
      server.environment.FILE_DIRECTORY,
    );

    await chat.sendFiles([file]);

    expect(await chat.readReply()).toBe('Already saved');
    await expect
      .poll(() => listStoredFiles(server.environment.FILE_DIRECTORY), {
        timeout: 60_000,
      })
      .toEqual(storedFiles);
  });

  it.each([
    ['agent_albums', { minutes: 30 }, { hours: 2 }],
    ['channel_link_codes', { hours: 23 }, { hours: 25 }],
    ['agent_receipts', { days: 7 }, { days: 9 }],
  ])(
    'in %s is kept for %j and deleted after %j',
    async (table, keptDuration, expiredDuration) => {
      const chat = await createLinkedChat(server, user);
      await chat.sendFiles(
        [new File(['a'], 'a.txt'), new File(['b'], 'b.txt')],
        'Caption',
      );
      await waitUntilQueuesEmpty(server);

      await runCleanupAfter(keptDuration);
      expect(await countRows(table)).toBeGreaterThan(0);
      await runCleanupAfter(expiredDuration);
      expect(await countRows(table)).toBe(0);
    },
  );
});
