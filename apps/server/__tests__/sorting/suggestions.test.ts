import { beforeEach, describe, expect, it } from 'vitest';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { addDuration } from '../../src/time/addDuration';
import { createSharedSpace } from '../../../../test/support/sharing';

const server = useTestServer();
let user;
let sorting;
beforeEach(async () => {
  user = await server.createUser();
  sorting = createSortingClient(user);
});

async function saveFitnessNotes(count, hashtags, fields = {}) {
  const items = [];
  for (let index = 0; index < count; index++) {
    items.push(
      await user.saveProcessedItem({ body: `Fitness ${hashtags}`, ...fields }),
    );
  }
  return items;
}

async function createSuggestion(hashtags) {
  await saveFitnessNotes(5, hashtags);
  const [suggestion] = await sorting.listSuggestions('Fitness');
  return suggestion;
}

const listProposedNames = async () =>
  (await sorting.listSuggestions('Fitness')).map(
    ({ proposedName }) => proposedName,
  );
const answerSuggestion = ({ id }, answer) =>
  user.api.post(`/v1/suggestions/${id}/${answer}`);

describe('a suggestion', () => {
  it('is raised when five items of a category share a tag', async () => {
    expect(await createSuggestion('#running')).toMatchObject({
      proposedName: 'Running',
      state: 'open',
      itemCount: 5,
    });
  });

  it('names its items, newest first', async () => {
    const items = await saveFitnessNotes(5, '#running');

    const [{ itemIds }] = await sorting.listSuggestions('Fitness');

    expect(itemIds).toEqual(items.map(({ id }) => id).reverse());
  });

  it('is not raised for four items', async () => {
    await saveFitnessNotes(4, '#running');

    expect(await listProposedNames()).toEqual([]);
  });

  it('is not raised when the fifth item is older than 30 days', async () => {
    await saveFitnessNotes(1, '#running', {
      savedAt: addDuration(new Date(), { days: -31 }).toISOString(),
    });
    await saveFitnessNotes(4, '#running');

    expect(await listProposedNames()).toEqual([]);
  });

  it('is raised when a move brings the fifth item', async () => {
    await saveFitnessNotes(4, '#running');

    await sorting.moveItem(
      await user.saveProcessedItem({ body: '#running' }),
      'Fitness',
    );

    expect(await waitUntil(async () => (await listProposedNames())[0])).toBe(
      'Running',
    );
  });

  it('is raised when an edit tags the fifth item', async () => {
    await saveFitnessNotes(4, '#running');
    const [item] = await saveFitnessNotes(1, '#shoes');

    await user.api.patch(`/v1/items/${item.id}`, { tags: ['running'] });

    expect(await waitUntil(async () => (await listProposedNames())[0])).toBe(
      'Running',
    );
  });

  it('is the only open one of its category', async () => {
    await saveFitnessNotes(5, '#running');
    await saveFitnessNotes(5, '#yoga');

    expect(await listProposedNames()).toEqual(['Running']);
  });

  it("does not repeat the category's own name", async () => {
    expect(await createSuggestion('#fitness')).toBeUndefined();
  });

  it('is not proposed again after a dismissal', async () => {
    await answerSuggestion(await createSuggestion('#running'), 'dismiss');

    expect(await createSuggestion('#running #trail')).toMatchObject({
      proposedName: 'Trail',
    });
  });

  it('is not offered at the sub-category limit', async () => {
    await createSuggestion('#running');

    for (const name of ['Yoga', 'Swimming', 'Cycling'])
      await sorting.createCategory(name, 'Fitness');

    expect(await listProposedNames()).toEqual([]);
  });

  it('is replaced by another when too few of its items remain', async () => {
    const [item] = await saveFitnessNotes(5, '#running');

    await user.api.delete(`/v1/items/${item.id}`);

    expect(await createSuggestion('#yoga')).toMatchObject({
      proposedName: 'Yoga',
    });
  });

  it("is offered to a Space's owner and not to its editors", async () => {
    const editor = await server.createUser();
    const { id: spaceId } = await createSharedSpace(user, editor);

    await saveFitnessNotes(5, '#running', { spaceId });

    expect(
      await createSortingClient(user, spaceId).listSuggestions('Fitness'),
    ).toHaveLength(1);
    expect(
      await createSortingClient(editor, spaceId).listSuggestions('Fitness'),
    ).toEqual([]);
  });
});

describe('accepting a suggestion', () => {
  it('moves only the tagged items into a new sub-category', async () => {
    const [{ categoryId }] = await saveFitnessNotes(1, '#yoga');

    await answerSuggestion(await createSuggestion('#running'), 'accept');

    expect(await sorting.getCategory('Running')).toMatchObject({
      parentId: categoryId,
      createdBy: 'suggestion',
      itemCount: 5,
    });
  });

  it('routes later items with the tag, from any source', async () => {
    await answerSuggestion(await createSuggestion('#running'), 'accept');

    const [item] = await saveFitnessNotes(1, '#running', {
      savedVia: 'extension',
    });

    expect(item).toMatchObject({
      categoryName: 'Running',
      categorizedBy: 'rule',
    });
  });

  it('works only once', async () => {
    const suggestion = await createSuggestion('#running');

    const responses = await Promise.all([
      answerSuggestion(suggestion, 'accept'),
      answerSuggestion(suggestion, 'accept'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 404]);
  });
});
