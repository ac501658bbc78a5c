import { DateTime } from 'luxon';
import { beforeEach, describe, expect, it } from 'vitest';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { useTestServer } from '../../../../test/support/useTestServer';
import { getUsageCounts, waitUntilQueuesEmpty } from './support';

const server = useTestServer();
let user, chat;
beforeEach(async () => {
  user = await server.createUser({ timezone: 'Asia/Tokyo' });
  chat = await createLinkedChat(server, user);
});

const runConcurrently = (count, operation) =>
  Promise.all(
    Array.from({ length: count }, (_value, index) => operation(index)),
  );
const saveNotes = count =>
  runConcurrently(count, () => user.saveItem({ body: 'A note' }));

describe('the daily limit', () => {
  it('lets exactly 5 of 20 simultaneous messages on two channels through', async () => {
    const chats = [chat, await createLinkedChat(server, user, 'whatsapp')];

    const replies = await runConcurrently(20, index =>
      chats[index % 2].requestReply(`https://a.example/${index}`),
    );

    expect(replies.filter(reply => reply === 'Saved')).toHaveLength(5);
    expect(await user.listItems()).toHaveLength(5);
    expect(await getUsageCounts(user)).toEqual({
      saveCount: 5,
      agentMessageCount: 5,
    });
  });

  it("resets at midnight in the user's time zone", async () => {
    const midnight = DateTime.now()
      .setZone('Asia/Tokyo')
      .plus({ days: 2 })
      .startOf('day');
    server.clock.setTime(midnight.minus({ hours: 20 }).toJSDate());
    await runConcurrently(5, () => chat.requestReply('A note'));

    server.clock.setTime(midnight.minus({ minutes: 5 }).toJSDate());
    expect(await chat.requestReply('Before midnight')).toMatch(
      /^Daily limit reached/,
    );
    server.clock.setTime(midnight.toJSDate());
    expect(await chat.requestReply('After midnight')).toBe('Saved');
  });

  it('is higher for a Pro user', async () => {
    const proChat = await createLinkedChat(
      server,
      await server.createUser({ plan: 'pro' }),
    );

    expect(
      await runConcurrently(6, () => proChat.requestReply('A note')),
    ).toEqual(Array(6).fill('Saved'));
  });

  it('is checked before the monthly quota', async () => {
    await saveNotes(35);
    await runConcurrently(5, () => chat.requestReply('A note'));

    expect(await chat.requestReply('One more')).toMatch(/^Daily limit reached/);
  });
});

describe('the monthly quota', () => {
  it('refuses the 41st save', async () => {
    await saveNotes(40);

    expect(await chat.requestReply('One more')).toMatch(
      /^Monthly limit reached/,
    );
    expect(await user.listItems()).toHaveLength(40);
  });

  it('that ends within a message is reported with the number of saved links', async () => {
    await saveNotes(38);

    expect(
      await chat.requestReply(
        'https://a.example/1 https://a.example/2 https://a.example/3',
      ),
    ).toMatch(/^Monthly limit reached\. Saved 2 of 3\./);
  });

  it('is exact while the app saves at the same time', async () => {
    await saveNotes(37);

    await runConcurrently(5, () =>
      Promise.all([
        chat.sendText('From the chat'),
        user.postItem({ body: 'From the app' }),
      ]),
    );
    await waitUntilQueuesEmpty(server);

    expect(await user.listItems()).toHaveLength(40);
  });
});
