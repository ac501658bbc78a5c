import { beforeEach, describe, expect, it } from 'vitest';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer({ hasRealModels: true });
let user;
let sorting;
beforeEach(async () => {
  user = await server.createUser();
  sorting = createSortingClient(user);
});

const classifyNote = async title =>
  (await user.saveProcessedItem({ title })).categoryName;

/** The source differs from that of `classifyNote`, so no routing rule applies there. */
async function fillCategory(name, titles) {
  for (const title of titles) {
    await sorting.moveItem(
      await user.saveProcessedItem({ title, savedVia: 'extension' }),
      name,
    );
  }
}

describe('in a new Space', () => {
  it.each([
    ['Charred leeks with hazelnuts and brown butter', 'Recipes'],
    ['Build up to twenty push-ups', 'Fitness'],
    ['A slow week on the Albanian coast', 'Travel'],
    ['Wool overshirt, navy, size M, back in stock', 'Shopping'],
    ['What to say when your manager asks for an estimate', 'Work'],
    ['Finding a memory leak with heap snapshots', 'Tech'],
    ['Is it better to overpay the mortgage or invest?', 'Money'],
    ['Getting candle wax out of a carpet', 'Household'],
    ['Heist films worth a second viewing', 'Entertainment'],
    ['Ring Anna back', 'Other'],
    ['qwer zxcv', 'Other'],
  ])('"%s" goes to %s', async (title, expectedName) => {
    expect(await classifyNote(title)).toBe(expectedName);
  });

  it('a note of 1,000,000 characters is tagged, sorted and summarized', async () => {
    const proUser = await server.createUser({ plan: 'pro' });
    const body = 'Simmer the soup gently until the lentils are soft. '
      .repeat(20_000)
      .slice(0, 1_000_000);

    expect(
      await proUser.saveProcessedItem({ title: 'Dinner', body }),
    ).toMatchObject({
      categoryName: 'Recipes',
      tags: expect.arrayContaining(['soup']),
      summary: 'Simmer the soup gently until the lentils are soft.',
    });
  });
});

describe('a category', () => {
  const BIRD_NOTES = [
    'Telling a marsh tit from a willow tit by its call',
    'Kingfisher and two herons seen from the bird hide',
    'Which seeds bring finches to a bird feeder',
  ];

  it('attracts a save by its name alone', async () => {
    await sorting.createCategory('Astronomy');

    expect(
      await classifyNote("Seeing Saturn's rings through a small telescope"),
    ).toBe('Astronomy');
  });

  it('attracts a save that is similar to its three members', async () => {
    await sorting.createCategory('Sundays');
    await fillCategory('Sundays', BIRD_NOTES);

    expect(await classifyNote('Where to spot owls and woodpeckers')).toBe(
      'Sundays',
    );
  });

  it('does not attract a save that is unlike its members', async () => {
    await sorting.createCategory('Sundays');
    await fillCategory('Sundays', BIRD_NOTES);

    expect(await classifyNote('Roast chicken with lemon and garlic')).toBe(
      'Recipes',
    );
  });

  it('does not attract a save after a single move', async () => {
    await fillCategory('Work', ['Mushroom risotto with parmesan']);

    expect(await classifyNote('Pea risotto with parmesan')).toBe('Recipes');
  });

  it('keeps its subject when it is renamed', async () => {
    await user.api.patch(
      `/v1/categories/${(await sorting.getCategory('Recipes')).id}`,
      { name: 'Yum' },
    );

    expect(await classifyNote('Pea risotto with parmesan')).toBe('Yum');
  });

  it.each([
    ['Creamy pumpkin soup with sage', 'Soups'],
    ['Chocolate birthday cake', 'Recipes'],
  ])(
    'with the sub-category Soups sends "%s" to %s',
    async (title, expectedName) => {
      await sorting.createCategory('Soups', 'Recipes');

      expect(await classifyNote(title)).toBe(expectedName);
    },
  );
});
