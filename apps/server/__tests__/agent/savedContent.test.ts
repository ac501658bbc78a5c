import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildMessageUpdate } from '../../../../dev/chat/buildTelegramUpdates';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { useTestServer } from '../../../../test/support/useTestServer';
import {
  createImageFile,
  getUsageCounts,
  listFullItems,
  NO_USAGE,
  waitUntilQueuesEmpty,
} from './support';

const server = useTestServer();
let user, chat;
beforeEach(async () => {
  user = await server.createUser();
  chat = await createLinkedChat(server, user);
});

async function sendContent(content) {
  await chat.deliverWebhook(buildMessageUpdate(chat.externalId, content));
  return chat.readReply();
}

describe('a text message', () => {
  it('without a link is a note', async () => {
    await chat.requestReply('Buy stamps\nand envelopes');

    expect(await listFullItems(user)).toMatchObject([
      { kind: 'note', source: 'telegram', body: 'Buy stamps\nand envelopes' },
    ]);
  });

  it('loses the brackets and the full stop around its link', async () => {
    await chat.requestReply('Soup (https://recipes.example/soup).');

    expect(await user.listItems()).toMatchObject([
      { url: 'https://recipes.example/soup' },
    ]);
  });

  it('with three links is three saves and one message', async () => {
    await chat.requestReply(
      'https://a.example/1 https://a.example/2 https://a.example/3',
    );

    expect(await getUsageCounts(user)).toEqual({
      saveCount: 3,
      agentMessageCount: 1,
    });
  });

  it('with more than 100 links is one note', async () => {
    const text = Array.from(
      { length: 101 },
      (_value, index) => `https://a.example/${index}`,
    ).join('\n');

    await chat.requestReply(text);

    expect(await listFullItems(user)).toMatchObject([
      { kind: 'note', body: text },
    ]);
  });

  it('with a link behind words is that link, with the text', async () => {
    const url = 'https://news.example/story';

    await sendContent({
      text: '🔥 Full story here',
      entities: [{ type: 'text_link', offset: 14, length: 4, url }],
    });

    expect(await listFullItems(user)).toMatchObject([
      { kind: 'link', url, body: '🔥 Full story here' },
    ]);
  });

  it('whose only link is its preview is that link', async () => {
    await sendContent({
      text: 'Look',
      link_preview_options: { url: 'https://news.example/preview' },
    });

    expect(await user.listItems()).toMatchObject([
      { url: 'https://news.example/preview' },
    ]);
  });

  it('in rich format keeps its text and its link', async () => {
    const url = 'https://recipes.example/stew';
    const blocks = [
      { type: 'heading', size: 1, text: 'Stew' },
      {
        type: 'paragraph',
        text: [
          'Read ',
          { type: 'url', url, text: { type: 'bold', text: 'more' } },
        ],
      },
    ];

    await sendContent({ rich_message: { blocks } });

    expect(await listFullItems(user)).toMatchObject([
      { url, body: 'Stew\nRead more' },
    ]);
  });

  it('is saved without characters that the database cannot store', async () => {
    await chat.requestReply('Buy\0 stamps\ud83e');

    expect(await listFullItems(user)).toMatchObject([{ body: 'Buy stamps' }]);
  });

  it('with a link that is already saved costs a message and no second save', async () => {
    await chat.requestReply('https://blog.example/post');

    expect(
      await chat.requestReply('https://blog.example/post/?utm_source=chat'),
    ).toBe('Already saved');
    expect(await getUsageCounts(user)).toEqual({
      saveCount: 1,
      agentMessageCount: 2,
    });
  });
});

describe('a file', () => {
  it('is found by its caption', async () => {
    await chat.sendFiles([await createImageFile()], 'Lamp for the hallway');
    await chat.readReply();

    const { results } = (
      await user.api.get('/v1/search', { params: { q: 'hallway' } })
    ).data;
    expect(await listFullItems(user)).toMatchObject([
      { id: results[0].item.id, fileRef: expect.any(String) },
    ]);
  });

  it('in an album of six shares the caption, one reply and one counted message', async () => {
    const photos = await Promise.all(
      Array.from({ length: 6 }, () => createImageFile()),
    );

    await chat.sendFiles(photos, 'Kitchen ideas');
    await waitUntilQueuesEmpty(server);

    expect((await listFullItems(user)).map(item => item.body)).toEqual(
      Array(6).fill('Kitchen ideas'),
    );
    expect(chat.listReplyTexts().slice(1)).toEqual(['Saved']);
    expect(await getUsageCounts(user)).toEqual({
      saveCount: 6,
      agentMessageCount: 1,
    });
  });

  it('that is a screenshot sent as a document is saved as a picture', async () => {
    server.standIns.chat.files.set('screenshot', await createImageFile());

    await sendContent({
      document: {
        file_id: 'screenshot',
        file_name: 'IMG_1.png',
        mime_type: 'image/png',
      },
    });

    expect((await user.listItems())[0].kind).toMatch(/^(image|screenshot)$/);
  });

  it('that fails to download is a failed item, which Retry recovers', async () => {
    expect(
      await sendContent({
        document: {
          file_id: 'delayed',
          file_name: 'plan.txt',
          mime_type: 'text/plain',
        },
      }),
    ).toBe('Saved');
    const [{ id }] = await user.listItems();
    expect((await user.waitUntilProcessed(id)).status).toBe('failed');

    server.standIns.chat.files.set(
      'delayed',
      new Blob(['Tempo run on Tuesday']),
    );
    await user.api.post(`/v1/items/${id}/retry`);

    expect(await user.waitUntilProcessed(id)).toMatchObject({
      status: 'ready',
      pageText: 'Tempo run on Tuesday',
    });
  });
});

describe('a message that cannot be saved gets a reason and costs nothing', () => {
  it.each([
    ['a sticker', { sticker: { file_id: 'a' } }],
    ['a GIF', { animation: { file_id: 'a' }, document: { file_id: 'a' } }],
    ['blank text', { text: ' ' }],
  ])('when it is %s', async (_description, content) => {
    expect(await sendContent(content)).toMatch(
      /I can save links, text, photos/,
    );
    expect(await getUsageCounts(user)).toEqual(NO_USAGE);
  });

  it('when it is an empty file', async () => {
    await chat.sendFiles([new File([], 'empty.txt')]);

    expect(await chat.readReply()).toMatch(/empty file/);
    expect(await getUsageCounts(user)).toEqual(NO_USAGE);
  });

  it('when only getFile reveals that the file is too large', async () => {
    server.standIns.chat.files.set('large', { size: 21 * BYTES_PER_MEGABYTE });

    expect(await sendContent({ document: { file_id: 'large' } })).toMatch(
      /up to 20 MB/,
    );
    expect(await getUsageCounts(user)).toEqual(NO_USAGE);
  });

  it('when a download is larger than its declared size and the limit', async () => {
    server.standIns.chat.files.set('understated', {
      size: 1,
      arrayBuffer: async () => new ArrayBuffer(21 * BYTES_PER_MEGABYTE),
    });

    expect(await sendContent({ document: { file_id: 'understated' } })).toMatch(
      /up to 20 MB/,
    );
    expect(await getUsageCounts(user)).toEqual(NO_USAGE);
  });

  it('when it is a WhatsApp document over 50 MB', async () => {
    const whatsAppChat = await createLinkedChat(server, user, 'whatsapp');

    await whatsAppChat.sendFiles([
      {
        name: 'scan.pdf',
        type: 'application/pdf',
        size: 51 * BYTES_PER_MEGABYTE,
      },
    ]);

    expect(await whatsAppChat.readReply()).toMatch(/up to 50 MB/);
    expect(await getUsageCounts(user)).toEqual(NO_USAGE);
  });
});
