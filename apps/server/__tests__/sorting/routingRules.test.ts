import { beforeEach, describe, expect, it } from 'vitest';
import { describeRoutingRule } from '@tuckaway/contract';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createSharedSpace } from '../../../../test/support/sharing';

const server = useTestServer();
let user;
let sorting;
beforeEach(async () => {
  user = await server.createUser();
  sorting = createSortingClient(user);
});

const saveNote = (hashtags, fields = {}) =>
  user.saveProcessedItem({ body: hashtags, ...fields });
const saveAndMoveNote = async (hashtags, categoryName) =>
  sorting.moveItem(await saveNote(hashtags), categoryName);

async function createRuleFromMoves(hashtags, categoryName) {
  await saveAndMoveNote(hashtags, categoryName);
  return saveAndMoveNote(hashtags, categoryName);
}

describe('a move', () => {
  it('routes nothing when it is the first of its kind', async () => {
    await saveAndMoveNote('#yoga', 'Fitness');

    expect((await saveNote('#yoga')).categoryName).toBe('Other');
  });

  it('routes later items when it is the second of its kind', async () => {
    await createRuleFromMoves('#yoga', 'Fitness');

    expect(await saveNote('#yoga for travel')).toMatchObject({
      categoryName: 'Fitness',
      categorizedBy: 'rule',
    });
  });

  it('reports a rule only when it activates it', async () => {
    const responses = [];
    for (const hashtags of ['#yoga #hips', '#yoga #neck', '#yoga']) {
      responses.push(await saveAndMoveNote(hashtags, 'Fitness'));
    }

    expect(responses.map(({ learnedRule }) => learnedRule?.tags)).toEqual([
      undefined,
      ['yoga'],
      undefined,
    ]);
  });

  it('counts once per item', async () => {
    const item = await saveNote('#yoga');

    for (const name of ['Fitness', 'Other', 'Fitness', 'Fitness'])
      await sorting.moveItem(item, name);

    expect(await sorting.listRules()).toEqual([]);
  });

  it('stops counting when the item is moved again', async () => {
    await sorting.moveItem(
      await createRuleFromMoves('#yoga', 'Money'),
      'Fitness',
    );

    expect(await sorting.listRules()).toEqual([]);
  });

  it('still counts after the item is deleted', async () => {
    await user.api.delete(
      `/v1/items/${(await createRuleFromMoves('#yoga', 'Fitness')).id}`,
    );

    expect(await sorting.listRules()).toHaveLength(1);
  });

  it('does not redirect a whole category when a narrower tag explains it', async () => {
    await sorting.createCategory('Honeymoon');

    await createRuleFromMoves('#travel #japan', 'Honeymoon');
    await createRuleFromMoves('#travel #japan', 'Honeymoon');

    expect(await sorting.listRules()).toMatchObject([{ tags: ['japan'] }]);
  });

  it('teaches only the tag that names its target, if there is one', async () => {
    await sorting.createCategory('Yoga');

    await createRuleFromMoves('#yoga #workout', 'Yoga');

    expect(await sorting.listRules()).toMatchObject([{ tags: ['yoga'] }]);
  });

  it("is refused for another Space's category", async () => {
    const { id: categoryId } = await createSortingClient(
      await server.createUser(),
    ).getCategory('Work');
    const { id } = await saveNote('#yoga');

    expect(
      (await user.api.patch(`/v1/items/${id}`, { categoryId })).status,
    ).toBe(404);
  });
});

describe('a rule', () => {
  it('does not match another source', async () => {
    await createRuleFromMoves('#yoga', 'Fitness');

    expect(
      (await saveNote('#yoga', { savedVia: 'extension' })).categoryName,
    ).toBe('Other');
  });

  it('wins with the most matching tags', async () => {
    await createRuleFromMoves('#yoga #mat', 'Shopping');
    await createRuleFromMoves('#yoga', 'Fitness');

    expect((await saveNote('#yoga #mat')).categoryName).toBe('Shopping');
  });

  it('wins a tie when it is the newest', async () => {
    await createRuleFromMoves('#yoga', 'Shopping');
    await createRuleFromMoves('#yoga', 'Fitness');

    expect((await saveNote('#yoga')).categoryName).toBe('Fitness');
  });

  it('stops applying when its category is deleted', async () => {
    await createRuleFromMoves('#yoga', 'Fitness');

    await sorting.deleteCategory('Fitness');

    expect((await saveNote('#yoga')).categorizedBy).toBe('classifier');
  });

  it('is listed as one sentence per source and category', async () => {
    await createRuleFromMoves('#yoga #hips #neck', 'Fitness');
    await createRuleFromMoves('#soup', 'Recipes');

    expect((await sorting.listRules()).map(describeRoutingRule)).toEqual([
      'Notes tagged “soup” go to Recipes',
      'Notes tagged “hips”, “neck” or “yoga” go to Fitness',
    ]);
  });

  it('has the fields of the data model', async () => {
    await createRuleFromMoves('#yoga #hips', 'Fitness');

    expect(await sorting.listRules()).toMatchObject([
      {
        userId: user.id,
        matchKey: 'source:note|tag:hips|tag:yoga',
        fromCategoryId: (await sorting.getCategory('Other')).id,
        toCategoryId: (await sorting.getCategory('Fitness')).id,
        moveCount: 2,
        active: true,
      },
    ]);
  });

  it('outlives the category that its items were moved from', async () => {
    await createRuleFromMoves('Travel #yoga', 'Fitness');

    await sorting.deleteCategory('Travel');

    expect(await sorting.listRules()).toMatchObject([{ fromCategoryId: null }]);
  });

  it('needs two new moves after it is removed', async () => {
    const { learnedRule } = await createRuleFromMoves('#yoga #hips', 'Fitness');

    await user.api.delete(`/v1/routing-rules/${learnedRule.id}`);
    await saveAndMoveNote('#yoga #hips', 'Fitness');

    expect(await sorting.listRules()).toEqual([]);
  });
});

describe('in a shared Space', () => {
  let editor;
  let spaceId;
  beforeEach(async () => {
    editor = await server.createUser();
    spaceId = (await createSharedSpace(user, editor)).id;
  });

  it('a rule of the Personal Space does not apply', async () => {
    await createRuleFromMoves('#yoga', 'Fitness');

    expect((await saveNote('#yoga', { spaceId })).categoryName).toBe('Other');
  });

  it("a rule does not apply to another member's saves", async () => {
    for (const hashtags of ['#yoga #hips', '#yoga #neck']) {
      await createSortingClient(user, spaceId).moveItem(
        await saveNote(hashtags, { spaceId }),
        'Fitness',
      );
    }

    expect(
      (await editor.saveProcessedItem({ body: '#yoga', spaceId })).categoryName,
    ).toBe('Other');
  });
});
