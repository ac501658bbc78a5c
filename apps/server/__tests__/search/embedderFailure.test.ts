import { expect, it } from 'vitest';
import { createFakeEmbedder } from '../../../../test/fakes/createFakeEmbedder';
import { runSearch } from '../../../../test/support/runSearch';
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
