import { expect, it } from 'vitest';
import { runSearch } from '../../../../test/support/runSearch';
import { useTestServer } from '../../../../test/support/useTestServer';
import {
  createUserWithItems,
  listResultIdsOfAllPages,
  saveItems,
} from './searchFixtures';

const server = useTestServer({ environment: { ROLE: 'api' } });
const q = 'copper kettle';

function createUserWithTies() {
  const savedAt = '2025-01-01T00:00:00Z';
  const titles = [
    ...Array(4).fill('Copper kettle'),
    ...Array(4).fill('Copper'),
    ...Array(4).fill('Kettle'),
  ];
  return createUserWithItems(
    server,
    titles.map(title => ({ title, savedAt })),
  );
}

it('gives the same order for every page size, also among equal scores and times', async () => {
  const user = await createUserWithTies();
  const expectedIds = await listResultIdsOfAllPages(user, { q, limit: 100 });

  expect(expectedIds).toHaveLength(12);
  expect(await listResultIdsOfAllPages(user, { q, limit: 1 })).toEqual(
    expectedIds,
  );
});

it('repeats and skips nothing when new saves change the weights of the words', async () => {
  const user = await createUserWithTies();
  const originalIds = await listResultIdsOfAllPages(user, { q });
  const { nextCursor } = await runSearch(user, { q, limit: 2 });

  await saveItems(user, ['Copper kettle', 'Copper kettle', 'Kettle']);
  const laterIds = await listResultIdsOfAllPages(user, {
    q,
    limit: 2,
    cursor: nextCursor,
  });

  expect(laterIds.filter(id => originalIds.includes(id))).toEqual(
    originalIds.slice(2),
  );
});

it('continues after the last item of a page is deleted', async () => {
  const user = await createUserWithTies();
  const originalIds = await listResultIdsOfAllPages(user, { q });
  const { nextCursor } = await runSearch(user, { q, limit: 2 });

  await user.api.delete(`/v1/items/${originalIds[1]}`);

  expect(
    await listResultIdsOfAllPages(user, { q, cursor: nextCursor }),
  ).toEqual(originalIds.slice(2));
});

it.each([
  { cursor: 'nonsense' },
  { limit: 101 },
  { source: 'myspace' },
  { q: 'a'.repeat(501) },
])('refuses invalid parameters (%#)', async params => {
  const user = await server.createUser();

  expect(await user.api.get('/v1/search', { params })).toMatchObject({
    status: 400,
    data: { error: { code: 'invalid_request' } },
  });
});
