import { describe, expect, test } from 'vitest';
import { parseTestQuery } from './parseTestQuery';

test('"liked tiktoks about pasta" gives two filters and the topic', () => {
  expect(parseTestQuery('liked tiktoks about pasta')).toMatchObject({
    text: 'pasta',
    queryFilters: [
      { type: 'liked', phrase: 'liked' },
      { type: 'source', sources: ['tiktok'], phrase: 'tiktoks' },
    ],
  });
});

test('"recipes from instagram last month" gives a source, a date and the topic', () => {
  expect(parseTestQuery('recipes from instagram last month')).toMatchObject({
    text: 'recipes',
    dateRange: { datePhrase: 'last month' },
    queryFilters: [
      { type: 'source', sources: ['instagram'], phrase: 'from instagram' },
    ],
  });
});

test.each([
  ['pasta from TikTok', ['tiktok'], 'pasta'],
  ['pasta tiktoks', ['tiktok'], 'pasta'],
  ['that tiktok about cats', ['tiktok'], 'cats'],
  ['reels about sourdough', ['instagram'], 'sourdough'],
  ['instagram last week', ['instagram'], ''],
  ['the lamp I saw on insta', ['instagram'], 'lamp'],
  ['youtube videos on bike repair', ['youtube'], 'bike repair'],
  ['linkedin post about hiring', ['linkedin'], 'hiring'],
  ['soup from instagram or tiktok', ['instagram', 'tiktok'], 'soup'],
  ['tiktoks and reels about Rome', ['instagram', 'tiktok'], 'Rome'],
  ['links I forwarded via whatsapp', ['whatsapp'], ''],
  ['things I saved from Telegram', ['telegram'], ''],
  ['wifi password in my notes', ['note'], 'wifi password'],
  ['receipt from my camera roll', ['photos'], 'receipt'],
  ['notes from last week', ['note'], ''],
  ['articles from the web', ['web'], 'articles'],
  ['desk from the chrome extension', ['extension'], 'desk'],
])('"%s" filters by %j and searches for "%s"', (query, sources, text) => {
  expect(parseTestQuery(query)).toMatchObject({
    text,
    queryFilters: [{ type: 'source', sources }],
  });
});

test.each([
  ['liked', ''],
  ['my liked recipes', 'recipes'],
  ['hotels that I liked', 'hotels'],
  ['things I’ve liked about running', 'running'],
  ['my favourites', ''],
  ['pasta from my likes', 'pasta'],
  ['pasta, liked', 'pasta'],
])('"%s" filters by liked and searches for "%s"', (query, text) => {
  expect(parseTestQuery(query)).toMatchObject({
    text,
    queryFilters: [{ type: 'liked' }],
  });
});

test.each([
  'tiktok marketing tips',
  'tiktok',
  'instagram for business',
  'tips on instagram marketing',
  'how to grow on instagram',
  'how to edit youtube videos',
  'article about tiktoks',
  'fishing reels',
  'meeting notes',
  'photos of Rome',
  'youtube.com/watch',
  'the wine everyone liked',
  'most liked post',
  'my favorite pasta',
  'that avocado recipe',
])('"%s" stays text', query => {
  expect(parseTestQuery(query)).toMatchObject({
    text: query,
    queryFilters: [],
  });
});

describe('quotation marks', () => {
  test.each([
    '"last week tonight"',
    '“liked tiktoks”',
    'song "yesterday',
    '"from instagram"',
  ])('nothing in %s is a filter', query => {
    expect(parseTestQuery(query)).toMatchObject({
      text: query,
      dateRange: null,
      queryFilters: [],
    });
  });

  test('a quotation keeps its marks and its connecting words beside a filter', () => {
    expect(parseTestQuery('"all about that" last week').text).toBe(
      '"all about that"',
    );
  });

  test('an inch mark opens no quotation', () => {
    expect(parseTestQuery('27" monitor last week').text).toBe('27" monitor');
  });
});

test.each([
  ['sour ', 'sour '],
  ['liked sour ', 'sour '],
  ['liked sour', 'sour'],
  ['liked ', ''],
])(
  'the text of "%s" keeps the trailing space of a complete word',
  (query, text) => {
    expect(parseTestQuery(query).text).toBe(text);
  },
);

describe('a literal filter type', () => {
  const QUERY = 'liked recipes from instagram last month';

  test.each([
    ['date', 'recipes last month'],
    ['source', 'recipes from instagram'],
    ['liked', 'liked recipes'],
  ])('leaves the %s words in the text', (type, text) => {
    expect(parseTestQuery(QUERY, { literal: [type] }).text).toBe(text);
  });

  test('leaves the other filters in place', () => {
    expect(parseTestQuery(QUERY, { literal: ['date'] })).toMatchObject({
      dateRange: null,
      queryFilters: [{ type: 'liked' }, { type: 'source' }],
    });
  });

  test('gives no notice for an impossible date', () => {
    expect(
      parseTestQuery('before 31 February', { literal: ['date'] }).notices,
    ).toEqual([]);
  });
});
