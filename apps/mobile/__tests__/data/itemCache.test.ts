import { adjustItemCounts } from '../../src/items/adjustItemCounts';
import { toPartialItem } from '../../src/items/itemConversions';
import { cacheSpaces } from '../../src/store/accountCache';
import {
  cacheItemDetail,
  cacheItemPage,
  cacheItems,
  itemCacheSlice,
  removeCachedItem,
} from '../../src/store/itemCache';

function createItem(day, fields = {}) {
  return {
    id: `day-${day}`,
    spaceId: 'personal',
    savedAt: `2026-03-0${day}T00:00:00.000Z`,
    ...fields,
  };
}

function reduceActions(...actions) {
  return actions.reduce(
    itemCacheSlice.reducer,
    itemCacheSlice.getInitialState(),
  );
}

function cacheNote(day, length) {
  return cacheItemDetail({
    item: toPartialItem(createItem(day, { body: 'a'.repeat(length) })),
    requestedAt: day,
  });
}

test('a response to an earlier request does not replace a later one', () => {
  const cache = reduceActions(
    cacheItems([createItem(1, { liked: true })], 20),
    cacheItems([createItem(1, { liked: false })], 10),
  );

  expect(cache.summaries['day-1'].liked).toBe(true);
});

test('a response to an earlier request is kept when its item is newer', () => {
  const older = { status: 'processing', updatedAt: '2026-03-01T00:00:00.000Z' };
  const newer = { status: 'ready', updatedAt: '2026-03-01T00:00:01.000Z' };

  const cache = reduceActions(
    cacheItems([createItem(1, older)], 20),
    cacheItems([createItem(1, newer)], 10),
  );

  expect(cache.summaries['day-1'].status).toBe('ready');
});

test('a response to a request from before a deletion does not restore the item', () => {
  const cache = reduceActions(
    removeCachedItem('day-1'),
    cacheItems([createItem(1)], 0),
  );

  expect(cache.summaries).toEqual({});
});

test('a page evicts the missing items of its own date range only', () => {
  const page = {
    items: [createItem(4), createItem(2)],
    nextCursor: 'more',
    savedBefore: createItem(5).savedAt,
  };

  const cache = reduceActions(
    cacheItems(
      [1, 3, 5].map(day => createItem(day)),
      10,
    ),
    cacheItemPage({ ...page, filter: {}, requestedAt: 20 }),
  );

  expect(Object.keys(cache.summaries).sort()).toEqual([
    'day-1',
    'day-2',
    'day-4',
    'day-5',
  ]);
});

test('a page does not evict an item that was saved after its request began', () => {
  const cache = reduceActions(
    cacheItems([createItem(1)], 20),
    cacheItemPage({ items: [], nextCursor: null, filter: {}, requestedAt: 10 }),
  );

  expect(Object.keys(cache.summaries)).toEqual(['day-1']);
});

test('the items of a Space that the user has left are evicted', () => {
  const cache = reduceActions(
    cacheItems([createItem(1), createItem(2, { spaceId: 'shared' })]),
    cacheSpaces({ spaces: [{ id: 'personal' }] }),
  );

  expect(Object.keys(cache.summaries)).toEqual(['day-1']);
});

test('an earlier long text makes room for a new one, and short texts stay', () => {
  const cache = reduceActions(
    cacheNote(1, 100),
    cacheNote(2, 1_000_000),
    cacheNote(3, 1_000_000),
  );

  expect(cache.details.map(({ id }) => id)).toEqual(['day-3', 'day-1']);
});

test("a move into a sub-category leaves its parent's count unchanged", () => {
  const categories = [
    { id: 'recipes', parentId: null, itemCount: 3 },
    { id: 'soups', parentId: 'recipes', itemCount: 1 },
  ];

  const adjusted = adjustItemCounts(categories, [
    { fromCategoryId: 'recipes', toCategoryId: 'soups' },
  ]);

  expect(adjusted.map(({ itemCount }) => itemCount)).toEqual([3, 2]);
});
