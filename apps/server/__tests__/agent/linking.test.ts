import { beforeEach, describe, expect, it } from 'vitest';
import {
  createLinkedChat,
  createTestChat,
  requestLinkCode,
} from '../../../../test/support/createTestChat';
import { useTestServer } from '../../../../test/support/useTestServer';
import { getUsageCounts, NO_USAGE, waitUntilQueuesEmpty } from './support';

const WRONG_CODE = 'AAAA-0000';

const server = useTestServer();
let user, chat, code;
beforeEach(async () => {
  user = await server.createUser();
  chat = createTestChat(server, 'telegram');
  ({ code } = await requestLinkCode(user, 'telegram'));
});

async function exhaustAttempts() {
  for (let index = 0; index < 5; index++) await chat.requestReply(WRONG_CODE);
}

describe('a link code', () => {
  it.each([
    ['telegram', 'https://t.me/tuckaway_example_bot?start='],
    ['whatsapp', 'https://wa.me/12025550100?text='],
  ])(
    'for %s comes with a chat URL that fills it in',
    async (channel, urlPrefix) => {
      const response = await requestLinkCode(user, channel);

      expect(response.code).toMatch(/^[A-Z2-9]{4}-[A-Z2-9]{4}$/);
      expect(response.chatUrl).toBe(urlPrefix + response.code);
    },
  );

  it('connects its own channel only', async () => {
    await chat.requestReply(code);

    expect((await user.api.get('/v1/channels')).data.channels).toMatchObject([
      {
        userId: user.id,
        channel: 'telegram',
        externalId: chat.externalId,
        verifiedAt: expect.any(String),
        state: 'connected',
      },
      { channel: 'whatsapp', state: 'disconnected' },
    ]);
  });

  it('costs no save and no message', async () => {
    await chat.requestReply(code);

    expect(await getUsageCounts(user)).toEqual(NO_USAGE);
  });

  it('publishes the connection to the change feed', async () => {
    const { cursor } = (await user.api.get('/v1/changes')).data;

    await chat.requestReply(code);

    await expect
      .poll(
        async () =>
          (await user.api.get('/v1/changes', { params: { cursor } })).data
            .topics,
        { timeout: 60_000 },
      )
      .toContain('channels');
  });

  it.each([
    ['in lower case', text => text.toLowerCase()],
    ['without its hyphen', text => text.replace('-', '')],
    ['with spaces', text => ` ${text.replace('-', ' - ')}\n`],
    ['with an en dash and a full stop', text => `${text.replace('-', '–')}.`],
    ['with a space after each character', text => [...text].join(' ')],
    ['inside a sentence', text => `Hi! My code is "${text}", thanks`],
  ])('is accepted %s', async (_description, retypeCode) => {
    expect(await chat.requestReply(retypeCode(code))).toMatch(/^Connected/);
  });

  it.each([
    [9, /^Connected/],
    [10, /has expired/],
  ])('after %i minutes gets the reply %s', async (minutes, expectedReply) => {
    server.clock.advanceTime({ minutes });

    expect(await chat.requestReply(code)).toMatch(expectedReply);
  });

  it('connects only one of two chats that send it at once', async () => {
    const replies = await Promise.all([
      chat.requestReply(code),
      createTestChat(server).requestReply(code),
    ]);

    expect(replies.toSorted()).toEqual([
      expect.stringMatching(/^Connected/),
      expect.stringMatching(/already been used/),
    ]);
  });

  it('is refused on the other channel', async () => {
    expect(await createTestChat(server, 'whatsapp').requestReply(code)).toMatch(
      /different chat app/,
    );
  });

  it.each(['ZZZZ-ZZZZ', 'K7QM4XP', '/start K7QM2XW9PD'])(
    'such as %s, which was never issued, is called wrong',
    async text => {
      expect(await chat.requestReply(text)).toMatch(/isn't right/);
    },
  );

  it('is refused after five wrong attempts from the same sender', async () => {
    await exhaustAttempts();

    expect(await chat.requestReply(code)).toMatch(/^Too many tries/);
  });

  it('is accepted again ten minutes after the wrong attempts', async () => {
    await exhaustAttempts();
    server.clock.advanceTime({ minutes: 10 });

    expect(await chat.linkToUser(user)).toMatch(/^Connected/);
  });

  it('does not take over a chat of another account, and stays usable', async () => {
    await chat.linkToUser(await server.createUser());

    expect(await chat.requestReply(code)).toMatch(/another account/);
    expect(await createTestChat(server).requestReply(code)).toMatch(
      /^Connected/,
    );
  });

  it('is not saved as a note when it is sent twice', async () => {
    await chat.requestReply(code);

    expect(await chat.requestReply(code)).toMatch(/this chat is connected/);
    expect(await user.listItems()).toEqual([]);
  });
});

describe('a linked chat', () => {
  beforeEach(() => chat.requestReply(code));

  it('saves a booking reference that resembles a code', async () => {
    expect(await chat.requestReply('XK7P-22QA')).toBe('Saved');
  });

  it('uses none of its code attempts on short notes with a digit', async () => {
    for (let count = 2; count < 7; count++)
      await chat.requestReply(`Buy ${count} eggs`);

    expect(await chat.linkToUser(user)).toMatch(/^Connected/);
  });

  it('is asked for a code again after it is disconnected', async () => {
    expect((await user.api.delete('/v1/channels/telegram')).status).toBe(204);

    expect(await chat.requestReply('Buy stamps')).toMatch(/Get your code/);
  });

  it('is replaced when the user links another chat on its channel', async () => {
    await createLinkedChat(server, user, 'telegram');

    expect(await chat.requestReply('Buy stamps')).toMatch(/Get your code/);
  });
});

it('an unlinked sender of a URL that resembles a code is asked for a code', async () => {
  expect(await chat.requestReply('https://a.example/2026-trip')).toMatch(
    /Get your code/,
  );
});

it('an unlinked sender is asked for a code at most three times an hour', async () => {
  for (let index = 0; index < 10; index++)
    await chat.sendText(`https://a.example/${index}`);
  await waitUntilQueuesEmpty(server);

  expect(chat.listReplyTexts()).toEqual(
    Array(3).fill(expect.stringMatching(/Get your code/)),
  );
});
