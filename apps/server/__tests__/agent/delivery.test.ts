import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { buildTelegramUpdates } from '../../../../dev/chat/buildTelegramUpdates';
import { buildWhatsAppWebhooks } from '../../../../dev/chat/buildWhatsAppWebhooks';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { useTestServer } from '../../../../test/support/useTestServer';
import {
  createStalledFile,
  drainQueues,
  getUsageCounts,
  listFullItems,
  readFixture,
  skipJobDelay,
  waitUntilQueuesEmpty,
} from './support';

const SERVER_ERROR = {
  status: 502,
  body: { ok: false, error_code: 502, description: 'Bad Gateway' },
};

const server = useTestServer();
let user, chat;
beforeEach(async () => {
  user = await server.createUser({ plan: 'pro' });
  chat = await createLinkedChat(server, user);
});

/** The fake provider removes an error from the returned array for each attempt. */
function queueErrors(...errors) {
  server.standIns.chat.queuedErrors.set(chat.externalId, errors);
  return errors;
}

describe('an inbound message', () => {
  it.each([
    ['telegram', buildTelegramUpdates],
    ['whatsapp', buildWhatsAppWebhooks],
  ])(
    'that %s delivers 10 times is saved, counted and answered once',
    async (channel, buildPayloads) => {
      chat = await createLinkedChat(server, user, channel);
      const [payload] = buildPayloads(chat.externalId, {
        text: 'Buy stamps',
        files: [],
      });

      await Promise.all(
        Array.from({ length: 9 }, () => chat.deliverWebhook(payload)),
      );
      await chat.readReply();
      await chat.deliverWebhook(payload);
      await waitUntilQueuesEmpty(server);

      expect(await getUsageCounts(user)).toEqual({
        saveCount: 1,
        agentMessageCount: 1,
      });
      expect(chat.listReplyTexts().slice(1)).toEqual(['Saved']);
    },
  );

  it('waits for the earlier messages of its sender, and for no other sender', async () => {
    const otherChat = await createLinkedChat(server, await server.createUser());
    const file = createStalledFile('Plan');
    await chat.sendFiles([file], 'First');
    await chat.sendText('Second');
    await chat.sendText('Third');

    expect(await otherChat.requestReply('Unrelated')).toBe('Saved');
    file.resumeDownload();
    await waitUntilQueuesEmpty(server);

    expect((await listFullItems(user)).map(item => item.body)).toEqual([
      'First',
      'Second',
      'Third',
    ]);
  });

  it('that always fails is reported to its sender, and later messages are saved', async () => {
    await server.database.execute(
      sql`ALTER TABLE items ADD CONSTRAINT test_failure CHECK (title <> 'Unstorable')`,
    );
    onTestFinished(() =>
      server.database.execute(
        sql`ALTER TABLE items DROP CONSTRAINT test_failure`,
      ),
    );

    await chat.sendText('Unstorable');
    await chat.sendText('Buy stamps');
    await drainQueues(server);

    expect(chat.listReplyTexts().slice(1)).toEqual([
      expect.stringMatching(/send it again/),
      'Saved',
    ]);
    expect(await getUsageCounts(user)).toEqual({
      saveCount: 1,
      agentMessageCount: 1,
    });
  });
});

describe('a reply', () => {
  it('is delivered after three temporary errors, before the next reply', async () => {
    queueErrors(SERVER_ERROR, SERVER_ERROR, SERVER_ERROR);

    await chat.sendText('Buy stamps');
    await chat.sendText('/find');
    await drainQueues(server);

    expect(chat.listReplyTexts().slice(1)).toEqual([
      'Saved',
      expect.stringMatching(/^Tell me/),
    ]);
  });

  it('is dropped after its third retry, and the item stays saved', async () => {
    const remainingErrors = queueErrors(...Array(10).fill(SERVER_ERROR));

    await chat.sendText('Buy stamps');
    await drainQueues(server);

    expect(remainingErrors).toHaveLength(6);
    expect(await user.listItems()).toHaveLength(1);
  });

  it('is retried no sooner than retry_after', async () => {
    queueErrors({
      status: 429,
      body: {
        ok: false,
        error_code: 429,
        description: 'Too Many Requests',
        parameters: { retry_after: 600 },
      },
    });

    await chat.sendText('Buy stamps');

    expect(await skipJobDelay(server, 'send_agent_reply')).toBeGreaterThan(500);
    expect(await chat.readReply()).toBe('Saved');
  });

  it('is not retried after a permanent error', async () => {
    const error = {
      status: 400,
      body: {
        ok: false,
        error_code: 400,
        description: 'Bad Request: chat not found',
      },
    };
    const remainingErrors = queueErrors(error, error);

    await chat.sendText('Buy stamps');
    await waitUntilQueuesEmpty(server);

    expect(remainingErrors).toHaveLength(1);
  });

  it('that finds the bot blocked marks the channel as blocked', async () => {
    queueErrors({
      status: 403,
      body: JSON.parse(readFixture('telegram/response-403-blocked')),
    });

    await chat.sendText('Buy stamps');
    await waitUntilQueuesEmpty(server);

    expect((await user.api.get('/v1/channels')).data.channels).toContainEqual(
      expect.objectContaining({ channel: 'telegram', state: 'blocked' }),
    );
  });
});
