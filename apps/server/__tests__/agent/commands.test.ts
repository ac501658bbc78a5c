import { beforeEach, describe, expect, it } from 'vitest';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { useTestServer } from '../../../../test/support/useTestServer';
import { getUsageCounts, NO_USAGE } from './support';

const server = useTestServer();
let user, chat;
beforeEach(async () => {
  user = await server.createUser();
  chat = await createLinkedChat(server, user);
});

describe('/find', () => {
  it("lists the three best results of the app's search, in its order", async () => {
    for (const title of [
      'Pasta',
      'Pasta bake',
      'Lemon pasta salad',
      'Fresh pasta dough at home',
      'Tax return',
    ]) {
      await user.saveProcessedItem({ title });
    }

    const reply = await chat.requestReply('/find pasta');

    const { results } = (
      await user.api.get('/v1/search', { params: { q: 'pasta' } })
    ).data;
    expect(reply.split('\n\n')).toEqual(
      [0, 1, 2].map(
        index =>
          `${index + 1}. ${results[index].item.title}\n${server.url}/item/${results[index].item.id}`,
      ),
    );
  });

  it("does not find another user's saves", async () => {
    await (await server.createUser()).saveProcessedItem({ title: 'Pasta' });

    expect(await chat.requestReply('/find pasta')).toBe(
      'Nothing matched. Try describing it differently.',
    );
  });

  it('counts as a message and not as a save', async () => {
    await chat.requestReply('/find@tuckaway_example_bot pasta');

    expect(await getUsageCounts(user)).toEqual({
      saveCount: 0,
      agentMessageCount: 1,
    });
  });

  it('is refused at the daily limit', async () => {
    for (let index = 0; index < 5; index++) await chat.requestReply('Pasta');

    expect(await chat.requestReply('/find pasta')).toMatch(
      /^Daily limit reached/,
    );
  });

  it.each([
    ['no query', '', /^Tell me what to look for/],
    ['a query over the limit', 'a'.repeat(501), /at most 500 characters/],
  ])(
    'with %s gets advice and costs nothing',
    async (_description, query, expectedReply) => {
      expect(await chat.requestReply(`/find ${query}`)).toMatch(expectedReply);
      expect(await getUsageCounts(user)).toEqual(NO_USAGE);
    },
  );
});

it.each(['/help', 'Help', '/start', '/settings'])(
  '%s explains the agent and costs nothing',
  async text => {
    expect(await chat.requestReply(text)).toMatch(/forward me a link.*\/find/s);
    expect(await getUsageCounts(user)).toEqual(NO_USAGE);
  },
);

it.each(['/tmp is full', '/r/cooking', 'help with moving house'])(
  '"%s" is saved as a note',
  async text => {
    expect(await chat.requestReply(text)).toBe('Saved');
  },
);
