import { describe, expect, it } from 'vitest';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { runSearch, searchTitles } from '../../../../test/support/runSearch';
import { useTestServer } from '../../../../test/support/useTestServer';
import {
  createUserWithItems,
  createUserWithProcessedItems,
  insertSharedSpace,
  updateItem,
} from './searchFixtures';

const server = useTestServer();

const PASTA_ITEMS = [
  {
    title: 'Pasta reel',
    url: 'https://www.instagram.com/reel/A1/',
    liked: true,
  },
  {
    title: 'Pasta clip',
    url: 'https://www.tiktok.com/@cook/video/1',
    liked: true,
  },
  { title: 'Pasta hack', url: 'https://www.tiktok.com/@cook/video/2' },
  { title: 'Pasta list' },
  {
    title: 'Dance clip',
    url: 'https://www.tiktok.com/@dancer/video/3',
    liked: true,
  },
];

describe('a filter', () => {
  it('input case 23: lists all of its items, newest first, without text', async () => {
    const user = await createUserWithItems(server, [
      { title: 'Middle', savedAt: '2025-02-01T00:00:00Z', liked: true },
      { title: 'Newest', savedAt: '2025-03-01T00:00:00Z', liked: true },
      { title: 'Oldest', savedAt: '2025-01-01T00:00:00Z', liked: true },
      'Not liked',
    ]);

    expect(await searchTitles(user, '', { liked: true })).toEqual([
      'Newest',
      'Middle',
      'Oldest',
    ]);
  });

  it('returns a match that more than a page of other items outrank', async () => {
    const user = await createUserWithItems(server, [
      { title: 'Dinner', body: 'Maybe pasta', liked: true },
      ...Array(25).fill('Pasta'),
    ]);

    expect(await searchTitles(user, 'pasta', { liked: true })).toEqual([
      'Dinner',
    ]);
  });

  it.each([
    [
      'combines sources with OR',
      { source: 'instagram,note' },
      ['Pasta list', 'Pasta reel'],
    ],
    [
      'combines with another filter with AND',
      { source: 'tiktok', liked: true },
      ['Pasta clip'],
    ],
    [
      'with liked=false keeps the items that are not liked',
      { liked: false },
      ['Pasta hack', 'Pasta list'],
    ],
  ])('%s', async (_behavior, filters, expectedTitles) => {
    const user = await createUserWithItems(server, PASTA_ITEMS);

    const titles = await searchTitles(user, 'pasta', filters);

    expect(titles.sort()).toEqual(expectedTitles);
  });

  it('is read from the words of the query', async () => {
    const user = await createUserWithItems(server, PASTA_ITEMS);

    expect(
      await runSearch(user, { q: 'liked tiktoks about pasta' }),
    ).toMatchObject({
      results: [{ item: { title: 'Pasta clip' } }],
      searchText: 'pasta',
    });
  });

  it.each(['instagram', 'telegram'])(
    'for %s includes a reel forwarded through Telegram',
    async source => {
      const user = await createUserWithItems(server, ['A note']);
      const chat = await createLinkedChat(server, user, 'telegram');
      await chat.requestReply('https://www.instagram.com/reel/B2/');

      const { results } = await runSearch(user, { source });

      expect(results).toMatchObject([
        { item: { source: 'instagram', agentChannel: 'telegram' } },
      ]);
    },
  );

  it('for the extension includes a clipped page', async () => {
    const user = await createUserWithItems(server, [
      {
        title: 'Clipped',
        url: 'https://blog.example/1',
        savedVia: 'extension',
      },
      { title: 'Shared', url: 'https://blog.example/2', savedVia: 'share' },
    ]);

    expect(await searchTitles(user, '', { source: 'extension' })).toEqual([
      'Clipped',
    ]);
  });

  it('for a category includes its sub-categories', async () => {
    const user = await createUserWithProcessedItems(server, [
      'Oak planks',
      'Oak tree',
    ]);
    const sorting = createSortingClient(user);
    const parent = await sorting.createCategory('Crafts');
    await sorting.createCategory('Woodwork', 'Crafts');
    await sorting.moveItem(user.items[0], 'Woodwork');

    expect(await searchTitles(user, 'oak', { categoryId: parent.id })).toEqual([
      'Oak planks',
    ]);
  });

  it('for a Space leaves out the other Spaces', async () => {
    const user = await createUserWithItems(server, ['Personal tent']);
    const spaceId = await insertSharedSpace(server, [user]);
    await user.saveItem({ title: 'Shared tent', spaceId });

    expect(await searchTitles(user, 'tent', { spaceId })).toEqual([
      'Shared tent',
    ]);
  });

  it('for dates intersects with a date phrase', async () => {
    const user = await createUserWithItems(server, [
      { title: 'Early March', savedAt: '2025-03-05T12:00:00Z' },
      { title: 'Late March', savedAt: '2025-03-25T12:00:00Z' },
      { title: 'April', savedAt: '2025-04-05T12:00:00Z' },
    ]);

    expect(
      await searchTitles(user, 'March 2025', { from: '2025-03-15T00:00:00Z' }),
    ).toEqual(['Late March']);
  });
});

describe('the counts', () => {
  it('of a facet apply every filter but its own', async () => {
    const user = await createUserWithItems(server, PASTA_ITEMS);

    const { facets } = await runSearch(user, {
      q: 'pasta',
      source: 'tiktok',
      liked: true,
    });

    expect(facets).toEqual({ source: { instagram: 1, tiktok: 1 }, liked: 1 });
  });

  it('follow a like at once', async () => {
    const user = await createUserWithItems(server, ['Pasta']);
    await runSearch(user, { q: 'pasta' });

    await updateItem(user, user.items[0].id, { liked: true });

    expect(await runSearch(user, { q: 'pasta' })).toMatchObject({
      facets: { liked: 1 },
    });
  });

  it('include the matches without filters when the filters leave none', async () => {
    const user = await createUserWithProcessedItems(server, PASTA_ITEMS);

    expect(
      await runSearch(user, { q: 'pasta from youtube', liked: true }),
    ).toMatchObject({
      totalCount: 0,
      unfilteredCount: 4,
    });
  });

  it('have no unfiltered count when there is no filter', async () => {
    const user = await createUserWithItems(server, ['Pasta']);

    expect(await runSearch(user, { q: 'bicycle' })).toMatchObject({
      totalCount: 0,
      unfilteredCount: null,
    });
  });
});
