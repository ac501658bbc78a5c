import { beforeEach, describe, expect, it } from 'vitest';
import { postWebhook } from '../../../../dev/chat/postWebhook';
import {
  createTestChat,
  requestLinkCode,
} from '../../../../test/support/createTestChat';
import { useTestServer } from '../../../../test/support/useTestServer';
import {
  createImageFile,
  getUsageCounts,
  listFullItems,
  NO_USAGE,
  readFixture,
  resetChatState,
  waitUntilQueuesEmpty,
} from './support';

const server = useTestServer();
let user, chat;
beforeEach(async () => {
  await resetChatState(server);
  user = await server.createUser();
  chat = createTestChat(server, 'telegram', '7000000001');
});

function deliverFixture(name) {
  return postWebhook(server.url, 'telegram', readFixture(`telegram/${name}`));
}

async function deliverWithIssuedCode(name) {
  const { code } = await requestLinkCode(user, 'telegram');
  await postWebhook(
    server.url,
    'telegram',
    readFixture(`telegram/${name}`).replace('K7QM2XW9PD', code),
  );
  await waitUntilQueuesEmpty(server);
}

const getTelegramState = async () =>
  (await user.api.get('/v1/channels')).data.channels[0].state;

describe('an update from an unlinked Telegram user', () => {
  it('links the chat with /start and a code', async () => {
    await deliverWithIssuedCode('start-with-link-code');

    expect(await getTelegramState()).toBe('connected');
  });

  it('is ignored in a group, even with a valid code', async () => {
    await deliverWithIssuedCode('group-chat-command');

    expect(await getTelegramState()).toBe('disconnected');
    expect(chat.listReplyTexts()).toEqual([]);
  });
});

describe('an update from a linked Telegram user', () => {
  beforeEach(() => chat.linkToUser(user));

  it('saves a forwarded link with its words', async () => {
    await deliverFixture('forwarded-link-from-channel');

    expect(await chat.readReply()).toBe('Saved');
    expect(await listFullItems(user)).toMatchObject([
      {
        kind: 'link',
        url: 'https://example.com/articles/tempo-runs?utm_source=telegram',
        body: 'Worth a read:',
        savedVia: 'agent',
        agentChannel: 'telegram',
        spaceId: user.personalSpaceId,
      },
    ]);
  });

  it('saves a link behind words and a link without a scheme', async () => {
    await deliverFixture('text-link-after-emoji');
    await chat.readReply();

    expect((await user.listItems()).map(item => item.url).toSorted()).toEqual([
      'https://example.com/recipes/guacamole',
      'https://example.com/salsa',
    ]);
  });

  it('saves the largest size of a photo, with its whole caption, as one item', async () => {
    const photo = await createImageFile();
    server.standIns.chat.files.set('EXAMPLE-plan-1280', photo);

    await deliverFixture('photo-with-caption-link');
    await chat.readReply();

    expect(await listFullItems(user)).toMatchObject([
      {
        source: 'telegram',
        body: 'Week 3, from https://example.com/plan',
        fileSize: photo.size,
      },
    ]);
  });

  it('saves both parts of an album with the caption', async () => {
    server.standIns.chat.files.set(
      'EXAMPLE-album-a-1280',
      await createImageFile(),
    );
    server.standIns.chat.files.set(
      'EXAMPLE-album-b-1280',
      await createImageFile(),
    );

    await deliverFixture('album-part-1-with-caption');
    await deliverFixture('album-part-2-without-caption');
    await waitUntilQueuesEmpty(server);

    expect((await listFullItems(user)).map(item => item.body)).toEqual([
      'Kitchen ideas',
      'Kitchen ideas',
    ]);
  });

  it('adds a late album part without a second reply or a second counted message', async () => {
    await deliverFixture('album-part-1-with-caption');
    await chat.readReply();

    await deliverFixture('album-part-2-without-caption');
    await waitUntilQueuesEmpty(server);

    expect((await listFullItems(user))[1].body).toBe('Kitchen ideas');
    expect(chat.listReplyTexts().slice(1)).toEqual(['Saved']);
    expect(await getUsageCounts(user)).toEqual({
      saveCount: 2,
      agentMessageCount: 1,
    });
  });

  it('saves a PDF under its name, with the bytes that getFile points to', async () => {
    const { result } = JSON.parse(readFixture('telegram/response-get-file'));
    server.standIns.chat.files.set(
      result.file_id,
      new Blob([Buffer.alloc(result.file_size)]),
    );

    await deliverFixture('document-pdf');
    await chat.readReply();

    expect(await listFullItems(user)).toMatchObject([
      {
        kind: 'document',
        fileName: 'training-plan.pdf',
        fileMimeType: 'application/pdf',
        fileSize: result.file_size,
      },
    ]);
  });

  it.each([
    ['document-over-20-mb', /too large.*documents up to 20 MB/],
    ['voice-note', /can't save that kind.*links, text, photos/],
  ])(
    'answers %s with what can be saved, at no cost',
    async (name, expectedReply) => {
      await deliverFixture(name);

      expect(await chat.readReply()).toMatch(expectedReply);
      expect(await getUsageCounts(user)).toEqual(NO_USAGE);
    },
  );

  it('ignores an edit', async () => {
    await deliverFixture('edited-photo-caption');
    await waitUntilQueuesEmpty(server);

    expect(chat.listReplyTexts().slice(1)).toEqual([]);
    expect(await getUsageCounts(user)).toEqual(NO_USAGE);
  });

  it('likes the item of a tapped Like button', async () => {
    const { id } = await user.saveItem({
      id: '00000000-0000-4000-8000-000000000001',
      body: 'Lamp',
    });

    await deliverFixture('callback-query-button-tap');
    await waitUntilQueuesEmpty(server);

    expect((await user.getItem(id)).liked).toBe(true);
  });

  it('marks the channel as blocked when the user blocks the bot', async () => {
    await deliverFixture('bot-blocked-by-user');
    await waitUntilQueuesEmpty(server);

    expect(await getTelegramState()).toBe('blocked');
  });

  it('reconnects a blocked channel with the next message', async () => {
    await deliverFixture('bot-blocked-by-user');

    await chat.requestReply('/start');

    expect(await getTelegramState()).toBe('connected');
  });
});
