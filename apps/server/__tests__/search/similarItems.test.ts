import { expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { indexItemMeaning } from '../../src/search/indexing/indexItemMeaning';
import { createUserWithItems, listSimilarItems } from './searchFixtures';

const server = useTestServer({ environment: { ROLE: 'api' } });

/** Embeds every chunk of `items`, and returns the titles of the first one's similar saves. */
async function listSimilarTitles(items) {
  const user = await createUserWithItems(server, items);
  for (const item of user.items) await indexItemMeaning(server.services, item);
  const similarItems = await listSimilarItems(user, user.items[0]);
  return similarItems.map(item => item.title);
}

it('lists the nearest item first', async () => {
  const titles = await listSimilarTitles([
    'Old copper tea kettle',
    'Old copper tea pot',
    'Old copper tea kettle lid',
    'Tent',
  ]);

  expect(titles).toEqual(['Old copper tea kettle lid', 'Old copper tea pot']);
});

it('lists six different items when each has many similar chunks', async () => {
  const body = 'Descale the old copper kettle with vinegar. '.repeat(200);
  const items = Array.from('ABCDEFGH', title => ({ title, body }));

  expect(new Set(await listSimilarTitles(items)).size).toBe(6);
});
