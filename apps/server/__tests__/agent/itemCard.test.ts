import { beforeEach, describe, expect, it } from 'vitest';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { useTestServer } from '../../../../test/support/useTestServer';
import { useTestSites } from '../../../../test/support/useTestSites';
import { waitUntil } from '../../../../test/support/waitUntil';
import { getUsageCounts, skipJobDelay } from './support';

const PAGE_URL = 'https://recipes.example/soup';
const PAGE = {
  body: '<title>Leek *soup* &lt;3</title><p>Simmer the leeks.</p>',
};

const sites = useTestSites();
const server = useTestServer({ pageFetcher: sites.pageFetcher });
let user, chat;
beforeEach(async () => {
  sites.serve(PAGE_URL, PAGE);
  user = await server.createUser();
  chat = await createLinkedChat(server, user);
});

const getSavedReply = () => chat.listMessages('reply')[1];
const waitForEdit = () => waitUntil(() => getSavedReply()?.edit);
const listButtons = () => getSavedReply().edit.buttons.flat();
const listButtonLabels = () => listButtons().map(button => button.text);

/** Returns the text of the tap's answer. */
async function tapButton(label, sender = chat) {
  const answerIndex = sender.listMessages('tapAnswer').length;
  const { callback_data: data } = listButtons().find(
    button => button.text === label,
  );
  await sender.sendButtonTap({ messageId: getSavedReply().id, data });
  return (await waitUntil(() => sender.listMessages('tapAnswer')[answerIndex]))
    .text;
}

describe('the "Saved" reply on Telegram', () => {
  it('is edited to show the title, the category and three buttons', async () => {
    await chat.sendText(PAGE_URL);

    const edit = await waitForEdit();

    const [item] = await user.listItems();
    expect(edit.text).toBe(`Saved to ${item.categoryName}\nLeek *soup* <3`);
    expect(edit.buttons).toMatchObject([
      [
        { text: 'Like' },
        { text: 'Move' },
        { text: 'Open', url: `${server.url}/item/${item.id}` },
      ],
    ]);
  });

  it('is edited even if the item was ready before the reply was sent', async () => {
    const body = {
      ok: false,
      error_code: 429,
      description: 'Too Many Requests',
      parameters: { retry_after: 600 },
    };
    server.standIns.chat.queuedErrors.set(chat.externalId, [
      { status: 429, body },
    ]);
    await chat.sendText(PAGE_URL);
    await waitUntil(
      async () => (await user.listItems({ status: 'ready' })).length,
    );

    await skipJobDelay(server, 'send_agent_reply');

    expect((await waitForEdit()).text).toContain('Leek');
  });

  it('reports a failed item, and is edited again after a successful retry', async () => {
    await chat.sendText('https://recipes.example/late');
    expect((await waitForEdit()).text).toContain("couldn't read it");

    sites.serve('https://recipes.example/late', PAGE);
    await user.api.post(`/v1/items/${(await user.listItems())[0].id}/retry`);

    await waitUntil(() => getSavedReply().edit.text.includes('Leek'));
    expect(getSavedReply().edit.text).not.toContain("couldn't read it");
  });
});

describe('a button of the edited reply', () => {
  let itemId;
  beforeEach(async () => {
    await chat.sendText(PAGE_URL);
    await waitForEdit();
    itemId = (await user.listItems())[0].id;
  });

  it('likes the item', async () => {
    await tapButton('Like');

    expect((await user.getItem(itemId)).liked).toBe(true);
  });

  it('counts as no message', async () => {
    await tapButton('Like');

    expect((await getUsageCounts(user)).agentMessageCount).toBe(1);
  });

  it('removes the like at the second tap', async () => {
    await tapButton('Like');
    await tapButton('♥ Liked');

    expect((await user.getItem(itemId)).liked).toBe(false);
  });

  it('moves the item to the chosen category', async () => {
    await tapButton('Move');
    await tapButton('Travel');

    expect(await user.getItem(itemId)).toMatchObject({
      categoryName: 'Travel',
      categorizedBy: 'user',
    });
    expect(getSavedReply().edit.text).toMatch(/^Saved to Travel/);
  });

  it('leads back from the list of categories', async () => {
    await tapButton('Move');
    await tapButton('‹ Back');

    expect(listButtonLabels()).toEqual(['Like', 'Move', 'Open']);
  });

  it('explains that the item has been deleted', async () => {
    await user.api.delete(`/v1/items/${itemId}`);

    expect(await tapButton('Like')).toMatch(/doesn't exist/);
  });

  it("does not move the item for another account's chat", async () => {
    const otherChat = await createLinkedChat(server, await server.createUser());
    await tapButton('Move');

    expect(await tapButton('Travel', otherChat)).toMatch(/doesn't exist/);
    expect((await user.getItem(itemId)).categoryName).not.toBe('Travel');
  });

  it('does nothing after the chat is disconnected', async () => {
    await user.api.delete('/v1/channels/telegram');

    expect(await tapButton('Like')).toMatch(/isn't connected/);
    expect((await user.getItem(itemId)).liked).toBe(false);
  });
});
