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

const FIRST_USER_ID = 'US.10000000000000000001';
const SECOND_USER_ID = 'US.10000000000000000002';

const server = useTestServer();
let user, chat;
beforeEach(async () => {
  await resetChatState(server);
  user = await server.createUser();
});

function deliverFixture(name) {
  return postWebhook(server.url, 'whatsapp', readFixture(`whatsapp/${name}`));
}

const listUrls = async owner =>
  (await listFullItems(owner)).map(item => item.url);

describe('a link code on WhatsApp', () => {
  async function readLinkPayload() {
    const { code } = await requestLinkCode(user, 'whatsapp');
    return JSON.parse(
      readFixture('whatsapp/text-link-code').replace('K7QM2XW9PD', code),
    );
  }

  it('links the business-scoped user id', async () => {
    chat = createTestChat(server, 'whatsapp', FIRST_USER_ID);

    await chat.deliverWebhook(await readLinkPayload());

    expect(await chat.readReply()).toMatch(/^Connected/);
  });

  it('links the phone number of a sender without a user id', async () => {
    chat = createTestChat(server, 'whatsapp', '+12025550101');
    const payload = await readLinkPayload();
    delete payload.entry[0].changes[0].value.messages[0].from_user_id;

    await chat.deliverWebhook(payload);

    expect(await chat.readReply()).toMatch(/^Connected/);
  });
});

describe('a webhook from a linked WhatsApp user', () => {
  beforeEach(async () => {
    chat = createTestChat(server, 'whatsapp', FIRST_USER_ID);
    await chat.linkToUser(user);
  });

  it('saves a forwarded link whose signed body has escaped characters', async () => {
    await deliverFixture('forwarded-link-with-escaped-unicode');

    expect(await chat.readReply()).toBe('Saved');
    expect(await listFullItems(user)).toMatchObject([
      {
        url: 'https://example.com/cafes?utm_source=whatsapp',
        body: 'Café list 🥑',
        agentChannel: 'whatsapp',
      },
    ]);
  });

  it('saves an image with its caption', async () => {
    const image = await createImageFile();
    server.standIns.chat.files.set('300000000000001', image);

    await deliverFixture('image-with-caption');
    await chat.readReply();

    expect(await listFullItems(user)).toMatchObject([
      { source: 'whatsapp', body: 'Week 3 plan', fileSize: image.size },
    ]);
  });

  it('downloads a document by its media id', async () => {
    server.standIns.chat.files.set('300000000000002', new Blob(['%PDF-1.7']));

    await deliverFixture('document-pdf-without-url');
    await chat.readReply();

    const [item] = await listFullItems(user);
    expect(item.fileName).toBe('training-plan.pdf');
    expect((await user.api.get(`/v1/items/${item.id}/file`)).data).toBe(
      '%PDF-1.7',
    );
  });

  it('saves each message of a batch for its own sender, in order', async () => {
    const secondUser = await server.createUser();
    await createTestChat(server, 'whatsapp', SECOND_USER_ID).linkToUser(
      secondUser,
    );

    await deliverFixture('batch-three-messages-and-a-status');
    await waitUntilQueuesEmpty(server);

    expect(await listUrls(user)).toEqual([
      'https://example.com/one',
      'https://example.com/two',
    ]);
    expect(await listUrls(secondUser)).toEqual(['https://example.com/three']);
  });

  it.each([
    'reaction-to-reply',
    'status-delivered',
    'status-failed-outside-24-hour-window',
    'unsupported-message-type',
  ])('neither answers nor counts %s', async name => {
    await deliverFixture(name);
    await waitUntilQueuesEmpty(server);

    expect(chat.listReplyTexts().slice(1)).toEqual([]);
    expect(await getUsageCounts(user)).toEqual(NO_USAGE);
  });

  it('says what can be saved for an unsupported type that is not an edit', async () => {
    await postWebhook(
      server.url,
      'whatsapp',
      readFixture('whatsapp/unsupported-message-type').replace(
        '"edit"',
        '"poll_creation"',
      ),
    );

    expect(await chat.readReply()).toMatch(/can't save that kind/);
  });
});

describe('a WhatsApp user who hides their phone number', () => {
  beforeEach(async () => {
    chat = createTestChat(server, 'whatsapp', SECOND_USER_ID);
    await chat.linkToUser(user);
  });

  it('saves and gets the reply', async () => {
    await deliverFixture('text-from-username-without-phone');

    expect(await chat.readReply()).toBe('Saved');
  });

  it('stays linked when their user id changes', async () => {
    await deliverFixture('system-user-id-changed');
    await waitUntilQueuesEmpty(server);

    const newChat = createTestChat(
      server,
      'whatsapp',
      'US.10000000000000000003',
    );
    expect(await newChat.requestReply('Buy stamps')).toBe('Saved');
    expect(await chat.requestReply('Buy milk')).toMatch(/Get your code/);
  });
});
