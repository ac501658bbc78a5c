import { expect, it } from 'vitest';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { searchTitles } from '../../../../test/support/runSearch';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createUserWithProcessedItems } from './searchFixtures';

// The fake embedder relates only texts that share a word.
const server = useTestServer();

it.each([
  ['a word of its definition', 'Guacamole', 'avocado'],
  ['a synonym', 'Sofa', 'couch'],
  ['a broader term', 'Beagle', 'dog'],
  ['the whole that it is part of', 'Mombasa', 'africa'],
  ['its thesaurus concept', 'Roomba', 'vacuum'],
])('finds a word by %s', async (_relation, title, query) => {
  const user = await createUserWithProcessedItems(server, [title, 'Invoice']);

  expect(await searchTitles(user, query)).toEqual([title]);
});

it('finds a save by its format', async () => {
  const user = await createUserWithProcessedItems(server, [
    {
      title: 'Knots, part 1',
      file: new File(['Bowline'], 'a.txt', { type: 'text/plain' }),
    },
    'Knots, part 2',
  ]);

  expect(await searchTitles(user, 'document')).toEqual(['Knots, part 1']);
});

it('finds an item by the long beginning of a word that it implies', async () => {
  const user = await createUserWithProcessedItems(server, ['Guacamole']);

  expect(await searchTitles(user, 'avocad')).toEqual(['Guacamole']);
});

it.each([
  ['the beginning', 'Guacamole', 'avo'],
  ['a typo', 'Sofa', 'cuoch'],
])(
  'treats a short string as gibberish if it is only %s of an implied word',
  async (_relation, title, query) => {
    const user = await createUserWithProcessedItems(server, [title]);

    expect(await searchTitles(user, query)).toEqual([]);
  },
);

it('finds an item by a two-letter category name that is no word', async () => {
  const user = await createUserWithProcessedItems(server, ['Wireframes']);
  const sorting = createSortingClient(user);
  await sorting.createCategory('QZ');
  await sorting.moveItem(user.items[0], 'QZ');

  expect(await searchTitles(user, 'qz')).toEqual(['Wireframes']);
});
