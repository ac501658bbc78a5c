import sql from 'sql-template-tag';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { runSteps } from '../../src/pipeline/runSteps';

const server = useTestServer();
let user;
let sorting;
beforeEach(async () => {
  user = await server.createUser();
  sorting = createSortingClient(user);
});
afterEach(() => vi.restoreAllMocks());

const createWords = count => 'word '.repeat(count);
const failMethod = (service, method) =>
  vi
    .spyOn(server.services[service], method)
    .mockRejectedValue(new Error('Failure'));

/** Saves a note, and runs `action` on it in the middle of a call to the service's method. */
async function interruptStep([service, method], action) {
  const id = crypto.randomUUID();
  const original = server.services[service][method];
  vi.spyOn(server.services[service], method).mockImplementationOnce(
    async input => {
      await action({ id });
      return original(input);
    },
  );
  return user.saveItem({ id, title: 'Leek soup recipe' });
}

function findEmbedding(itemId) {
  return server.database.queryFirstRow(
    sql`SELECT embedding FROM item_embeddings WHERE item_id = ${itemId}`,
  );
}

describe('a new item', () => {
  it('becomes ready with tags and a category', async () => {
    expect(
      await user.saveProcessedItem({ title: 'Leek soup recipe' }),
    ).toMatchObject({
      status: 'ready',
      tags: ['leek', 'soup', 'recipe'],
      categoryName: 'Recipes',
      categorizedBy: 'classifier',
    });
  });

  it('is tagged with its kind when it has no usable words', async () => {
    expect((await user.saveProcessedItem({ title: '42' })).tags).toEqual([
      'note',
    ]);
  });

  it.each([
    ['https://blog.example/1', 'Other'],
    ['https://www.youtube.com/watch?v=AAAA1111', 'Videos'],
  ])('at %s without a topic goes to %s', async (url, expectedName) => {
    expect((await user.saveProcessedItem({ url })).categoryName).toBe(
      expectedName,
    );
  });

  it('goes to Other as a video when Videos is deleted', async () => {
    await sorting.deleteCategory('Videos');

    expect(
      (await user.saveProcessedItem({ url: 'https://youtu.be/AAAA1111' }))
        .categoryName,
    ).toBe('Other');
  });
});

describe('a failure', () => {
  it('to fetch the page leaves the item tagged and sorted from its shared text', async () => {
    const item = await user.saveProcessedItem({
      url: 'https://blog.example/1',
      body: 'Soup recipe',
    });

    expect(item).toMatchObject({
      status: 'failed',
      tags: ['soup', 'recipe'],
      categoryName: 'Recipes',
    });
  });

  it.each([
    [
      'embedder',
      'embedTexts',
      { tags: ['stew', 'recipe'], categoryName: 'Recipes' },
    ],
    ['tagger', 'generateTags', { tags: [], categoryName: 'Recipes' }],
    [
      'classifier',
      'classifyItem',
      { tags: ['stew', 'recipe'], categoryName: 'Other' },
    ],
  ])(
    "of the %s keeps the other steps' results",
    async (service, method, expectedFields) => {
      failMethod(service, method);

      const item = await user.saveProcessedItem({
        title: 'Stew recipe',
        body: service,
      });

      expect(item).toMatchObject({ status: 'failed', ...expectedFields });
    },
  );

  it('is repaired by Retry', async () => {
    failMethod('classifier', 'classifyItem');
    const { id } = await user.saveProcessedItem({ title: 'Stew recipe' });
    vi.restoreAllMocks();

    await user.api.post(`/v1/items/${id}/retry`);

    expect(await user.waitUntilProcessed(id)).toMatchObject({
      status: 'ready',
      categoryName: 'Recipes',
    });
  });

  it('by timeout does not stop the later steps', async () => {
    const { id } = await user.saveProcessedItem({ title: 'Stew' });
    const runLaterStep = vi.fn().mockResolvedValue(undefined);

    const hasSucceeded = await runSteps(server.services, id, [
      { name: 'endless', timeoutMs: 1, run: () => new Promise(() => {}) },
      { name: 'later', timeoutMs: 60_000, run: runLaterStep },
    ]);

    expect(hasSucceeded).toBe(false);
    expect(runLaterStep).toHaveBeenCalled();
  });
});

describe('while a step runs', () => {
  it("a user's tags are kept", async () => {
    const { id } = await interruptStep(['tagger', 'generateTags'], item =>
      user.api.patch(`/v1/items/${item.id}`, { tags: ['mine'] }),
    );

    expect((await user.waitUntilProcessed(id)).tags).toEqual(['mine']);
  });

  it("a user's move is kept", async () => {
    const { id } = await interruptStep(['classifier', 'classifyItem'], item =>
      sorting.moveItem(item, 'Work'),
    );

    expect((await user.waitUntilProcessed(id)).categoryName).toBe('Work');
  });

  it('the deletion of the chosen category sends the item to Other', async () => {
    const { id } = await interruptStep(['classifier', 'classifyItem'], () =>
      sorting.deleteCategory('Recipes'),
    );

    expect(await user.waitUntilProcessed(id)).toMatchObject({
      status: 'ready',
      categoryName: 'Other',
    });
  });

  it('an edit of the text prevails over the results for the earlier text', async () => {
    const getTags = async item => (await user.getItem(item.id)).tags;
    const savedItem = await interruptStep(
      ['tagger', 'generateTags'],
      async item => {
        await user.api.patch(`/v1/items/${item.id}`, { title: 'Goulash' });
        await waitUntil(async () => (await getTags(item)).includes('goulash'));
      },
    );

    await user.waitUntilProcessed(savedItem.id);
    await waitUntil(async () => !(await getTags(savedItem)).includes('leek'));

    expect(await getTags(savedItem)).toEqual(['goulash']);
  });
});

it('an edit embeds the item again without moving it', async () => {
  const { id } = await user.saveProcessedItem({ title: 'Soup recipe' });
  const { embedding } = await findEmbedding(id);

  await user.api.patch(`/v1/items/${id}`, { title: 'Travel plans' });
  await waitUntil(
    async () => (await findEmbedding(id)).embedding !== embedding,
  );

  expect(await user.getItem(id)).toMatchObject({
    status: 'ready',
    categoryName: 'Recipes',
  });
});

it.each([
  [undefined, 'New text'],
  ['My title', 'My title'],
])(
  'an edit of a note saved with the title %s gives it the title "%s"',
  async (title, expectedTitle) => {
    const { id } = await user.saveItem({ title, body: 'Old text' });

    const response = await user.api.patch(`/v1/items/${id}`, {
      body: 'New text',
    });

    expect(response.data.title).toBe(expectedTitle);
  },
);

describe('a summary', () => {
  const upgradeUser = () =>
    server.createUser({ email: user.email, plan: 'pro' });

  it.each([
    ['pro', 801, { isSummarizable: true, summary: 'Summary of Essay.' }],
    ['pro', 800, { isSummarizable: false, summary: null }],
    ['free', 801, { isSummarizable: true, summary: null }],
  ])(
    'on the %s plan for %i words is %j',
    async (plan, wordCount, expectedFields) => {
      const saver = await server.createUser({ plan });

      expect(
        await saver.saveProcessedItem({
          title: 'Essay',
          body: createWords(wordCount),
        }),
      ).toMatchObject(expectedFields);
    },
  );

  it('is added to an earlier article after an upgrade', async () => {
    const { id } = await user.saveProcessedItem({
      title: 'Essay',
      body: createWords(900),
    });

    await upgradeUser();

    expect(await waitUntil(async () => (await user.getItem(id)).summary)).toBe(
      'Summary of Essay.',
    );
  });

  it('is removed when an edit makes the text short', async () => {
    await upgradeUser();
    const { id } = await user.saveProcessedItem({
      title: 'Essay',
      body: createWords(900),
    });

    await user.api.patch(`/v1/items/${id}`, { body: 'Short' });
    await waitUntil(async () => !(await user.getItem(id)).isSummarizable);

    expect((await user.getItem(id)).summary).toBeNull();
  });
});
