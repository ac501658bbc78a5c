import fc from 'fast-check';
import { toPartialItem } from '../../src/items/itemConversions';
import { searchCachedItems } from '../../src/offline/searchCachedItems';

function createItem(title, fields = {}) {
  return toPartialItem({
    id: title,
    title,
    url: null,
    tags: [],
    source: 'note',
    liked: false,
    savedAt: '2026-03-10T12:00:00.000Z',
    ...fields,
  });
}

function searchTitles(items, query) {
  return searchCachedItems(items, { text: '', ...query }).results.map(
    ({ item }) => item.title,
  );
}

test('word beginnings match across the title and the address', () => {
  const items = [
    createItem('Sourdough guide', { url: 'https://bakehouse.example/7' }),
    createItem('Resources'),
  ];

  const { results } = searchCachedItems(items, { text: 'sour bakehouse' });

  expect(results).toMatchObject([{ item: items[0], matchType: 'strong' }]);
});

test('an item with only some of the words is a related result, after the full matches', () => {
  const items = [createItem('Soup bowls'), createItem('Lentil soup')];

  const { results } = searchCachedItems(items, { text: 'that lentil soup' });

  expect(results).toMatchObject([
    { item: items[1], matchType: 'strong' },
    { item: items[0], matchType: 'related' },
  ]);
});

test.each([
  ['creme brulee', 'Crème brûlée'],
  ['CAFÉ', 'cafe list'],
  ['борщ', 'Борщ'],
  ['跑步', '我的跑步计划'],
  ['달리기', '달리기 계획'],
])('"%s" finds "%s"', (text, title) => {
  expect(
    searchTitles([createItem(title), createItem('跑车图片')], { text }),
  ).toEqual([title]);
});

test('the snippet highlights the match in the text of an opened item', () => {
  const ocrText = `${'Warm up. '.repeat(20)}Then a tempo run.`;

  const [{ snippet }] = searchCachedItems([createItem('Plan', { ocrText })], {
    text: 'tempo',
  }).results;

  expect(snippet.field).toBe('ocrText');
  expect(
    snippet.highlights.map(({ start, end }) => snippet.text.slice(start, end)),
  ).toEqual(['tempo']);
});

test('a source filter also matches the chat that an item arrived through', () => {
  const items = [
    createItem('Reel', { source: 'instagram', agentChannel: 'whatsapp' }),
    createItem('Note'),
  ];

  expect(searchTitles(items, { sources: ['whatsapp'] })).toEqual(['Reel']);
});

test('a date range includes its start and excludes its end', () => {
  const [from, to] = ['2026-03-01T00:00:00.000Z', '2026-04-01T00:00:00.000Z'];
  const items = [
    createItem('Start', { savedAt: from }),
    createItem('End', { savedAt: to }),
  ];

  expect(searchTitles(items, { from, to })).toEqual(['Start']);
});

test('each facet is counted with the other filter applied', () => {
  const items = [
    createItem('Liked note', { liked: true }),
    createItem('Plain note'),
    createItem('Liked page', { liked: true, source: 'web' }),
  ];

  const { facets } = searchCachedItems(items, {
    text: '',
    liked: true,
    sources: ['web'],
  });

  expect(facets).toEqual({ source: { note: 1, web: 1 }, liked: 1 });
});

test('any query is treated as text, never as a pattern', () => {
  const property = fc.property(
    fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
    text => {
      expect(() =>
        searchTitles([createItem('Note', { body: text })], { text }),
      ).not.toThrow();
    },
  );

  fc.assert(property, { seed: 1 });
});
