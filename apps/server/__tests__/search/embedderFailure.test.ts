import { expect, it } from 'vitest';
import { createFakeEmbedder } from '../../../../test/fakes/createFakeEmbedder';
import { runSearch, searchTitles } from '../../../../test/support/runSearch';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createUserWithProcessedItems } from './searchFixtures';

const HANGING_QUERY = 'lantern';

const rejectEmbedding = () =>
  Promise.reject(new Error('The model is unavailable.'));
const server = useTestServer({
  embedder: {
    ...createFakeEmbedder(),
    embedTexts: rejectEmbedding,
    embedQuery: text =>
      text === HANGING_QUERY ? new Promise(() => {}) : rejectEmbedding(),
  },
});

it('answers by keyword, with a notice, when the embedder fails', async () => {
  const user = await createUserWithProcessedItems(server, [
    'Copper kettle',
    'Tent',
  ]);

  expect(await runSearch(user, { q: 'kettle' })).toMatchObject({
    results: [
      {
        item: { title: 'Copper kettle', status: 'failed' },
        matchType: 'strong',
      },
    ],
    notices: [{ code: 'keyword_only' }],
  });
});

it('answers by keyword, with a notice, when the embedder hangs', async () => {
  const user = await createUserWithProcessedItems(server, ['Lantern']);

  expect(await runSearch(user, { q: HANGING_QUERY })).toMatchObject({
    results: [{ item: { title: 'Lantern' } }],
    notices: [{ code: 'keyword_only' }],
  });
});

it.each([
  ['a word of its definition', 'Guacamole', 'avocado'],
  ['a synonym', 'Sofa', 'couch'],
  ['a broader term', 'Beagle', 'dog'],
  ['the whole that it is part of', 'Mombasa', 'africa'],
  ['its thesaurus concept', 'Roomba', 'vacuum'],
])(
  'finds a word by %s without the embedder',
  async (_relation, title, query) => {
    const user = await createUserWithProcessedItems(server, [title, 'Invoice']);

    expect(await searchTitles(user, query)).toEqual([title]);
  },
);

it('finds a save by its format without the embedder', async () => {
  const user = await createUserWithProcessedItems(server, [
    {
      title: 'Knots, part 1',
      file: new File(['Bowline'], 'a.txt', { type: 'text/plain' }),
    },
    'Knots, part 2',
  ]);

  expect(await searchTitles(user, 'document')).toEqual(['Knots, part 1']);
});
