import { MAX_QUERY_LENGTH, SOURCES } from '@tuckaway/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { runSearch } from '../../../../test/support/runSearch';
import { useTestServer } from '../../../../test/support/useTestServer';
import {
  createUserWithProcessedItems,
  insertSharedSpace,
  listResultIdsOfAllPages,
  saveItems,
} from './searchFixtures';

const server = useTestServer();
const PROPERTY_OPTIONS = { seed: 4, numRuns: 100 };

const getDay = day => new Date(Date.UTC(2025, 0, day)).toISOString();

function passesFilters(item, { source, liked, spaceId, categoryId, from, to }) {
  return (
    (!source ||
      source
        .split(',')
        .some(name => name === item.source || name === item.savedVia)) &&
    (liked === undefined || item.liked === liked) &&
    (!spaceId || item.spaceId === spaceId) &&
    (!categoryId || item.categoryId === categoryId) &&
    (!from || item.savedAt >= from) &&
    (!to || item.savedAt < to)
  );
}

function createItemFields(index, spaceIds) {
  const hosts = [
    'www.instagram.com',
    'www.tiktok.com',
    'www.youtube.com',
    'blog.example',
  ];
  const host = hosts[index % 5];
  return {
    title: `${index % 4 === 0 ? 'Bicycle' : 'Pasta'} ${index}`,
    url: host && `https://${host}/${index}`,
    savedVia: index % 7 === 0 ? 'extension' : 'share',
    spaceId: spaceIds[Number(index >= 25)],
    savedAt: getDay(1 + (index % 9)),
    liked: index % 3 === 0,
  };
}

describe('for any combination of filters', () => {
  let user, items, requests;

  beforeAll(async () => {
    user = await server.createUser({ plan: 'pro' });
    const spaceIds = [
      user.personalSpaceId,
      await insertSharedSpace(server, [user]),
    ];
    const savedItems = await saveItems(
      user,
      Array.from({ length: 40 }, (_, index) =>
        createItemFields(index, spaceIds),
      ),
    );
    for (const item of savedItems) await user.waitUntilProcessed(item.id);

    for (const [index, item] of savedItems.slice(0, 20).entries()) {
      await createSortingClient(user).moveItem(
        item,
        index % 2 === 0 ? 'Work' : 'Travel',
      );
    }

    items = await user.listItems();
    const days = fc.integer({ min: 1, max: 10 }).map(getDay);
    requests = fc
      .record({
        q: fc.constantFrom('', 'Pasta'),
        source: fc.subarray([...SOURCES]).map(sources => sources.join()),
        liked: fc.boolean(),
        spaceId: fc.constantFrom(...spaceIds),
        categoryId: fc.constantFrom(...items.map(item => item.categoryId)),
        from: days,
        to: days,
      })
      .chain(request =>
        fc.subarray(Object.entries(request)).map(Object.fromEntries),
      );
  });

  it('the pages hold exactly the matching items that pass them', async () => {
    await fc.assert(
      fc.asyncProperty(requests, async request => {
        const expectedItems = items.filter(
          item =>
            item.title.includes(request.q ?? '') &&
            passesFilters(item, request),
        );

        const resultIds = await listResultIdsOfAllPages(user, {
          ...request,
          limit: 7,
        });

        expect(resultIds.sort()).toEqual(
          expectedItems.map(item => item.id).sort(),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('a facet equals the number of results that choosing it gives', async () => {
    await fc.assert(
      fc.asyncProperty(
        requests,
        fc.constantFrom(...SOURCES),
        async (request, source) => {
          const { facets } = await runSearch(user, request);

          const withSource = await runSearch(user, { ...request, source });
          const withLiked = await runSearch(user, { ...request, liked: true });

          expect(facets.source[source] ?? 0).toBe(withSource.totalCount);
          expect(facets.liked).toBe(withLiked.totalCount);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('punctuation and unusual characters', () => {
  const fragments = fc.oneof(
    fc.constantFrom(
      ...`!"#$%&'()*+,-./:;<=>?@[\\]^_\`{|}~“”’ \n\0`,
      '<->',
      ':*',
      'NULL',
      'pasta',
      'past',
      '跑',
      '½',
      'ŉ',
      '⑴',
      'ﷺ',
      '\u0301',
      'constructor',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const texts = fc
    .array(fragments, { maxLength: 20 })
    .map(parts => parts.join(''));

  it('cause no error in a query', async () => {
    const user = await createUserWithProcessedItems(server, [
      'Pasta (100%) & more',
    ]);

    await fc.assert(
      fc.asyncProperty(texts, async q => {
        const response = await user.api.get('/v1/search', { params: { q } });

        expect(response.status).toBe(200);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 200 },
    );
  });

  it('around a word in a note do not keep it from being found', async () => {
    const user = await server.createUser({ plan: 'pro' });

    await fc.assert(
      fc.asyncProperty(texts, async text => {
        const item = await user.saveItem({ body: `${text} lantern ${text}` });

        expect(
          await listResultIdsOfAllPages(user, { q: 'lantern', limit: 100 }),
        ).toContain(item.id);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    );
  });

  it('cause no error in a query of the greatest length', async () => {
    const user = await createUserWithProcessedItems(server, ['Pasta', 'Pasta']);
    const q = ''.padEnd(MAX_QUERY_LENGTH, 'pa,');

    expect(await listResultIdsOfAllPages(user, { q, limit: 1 })).toHaveLength(
      2,
    );
  });
});
