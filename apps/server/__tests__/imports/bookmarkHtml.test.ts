import { expect, it } from 'vitest';
import {
  renderBookmarkFile,
  renderFolder,
  renderLink,
} from '../../../../test/fixtures/bookmarks';
import { parseEntries, parseItems, readFixture } from './support';

const URL = 'https://food.example/creme';

it("reads Chrome's file, without tagging the localized toolbar folder", () => {
  expect(parseItems(readFixture('chrome.html'))).toMatchObject([
    {
      url: `${URL}?a=1&b=2`,
      title: 'Crème brûlée',
      tags: ['food & drink'],
      savedAt: '2023-11-14T22:13:20.000Z',
    },
    { title: 'Running plan', tags: [] },
  ]);
});

it("reads Firefox's tags and notes", () => {
  expect(parseItems(readFixture('firefox.html'))).toMatchObject([
    {
      url: URL,
      tags: ['dessert', 'to try', 'food'],
      body: 'Needs a torch & patience',
    },
    { title: 'Running plan', tags: [], body: '' },
  ]);
});

it("reports Firefox's pseudo-links with their line", () => {
  expect(parseEntries(readFixture('firefox.html'))[0]).toEqual({
    origin: { location: 'Line 7', label: 'Most Visited' },
    failureReason: '“place:sort=8&maxResults=10” is not a web address.',
  });
});

it("reads Safari's file, which has no outer list and no dates", () => {
  expect(parseEntries(readFixture('safari.html'))).toMatchObject([
    { item: { url: URL, tags: [], savedAt: undefined }, warning: undefined },
    { item: { title: 'Running plan', tags: ['reading list'] } },
  ]);
});

it("reads Pocket's HTML, and leaves a title that repeats the address to the pipeline", () => {
  expect(parseItems(readFixture('pocket.html'))).toMatchObject([
    {
      title: 'Crème brûlée',
      tags: ['dessert', 'to try'],
      savedAt: '2023-11-14T22:13:20.000Z',
    },
    { url: 'https://run.example/plan', title: '', tags: [] },
  ]);
});

it('keeps an unescaped query parameter that looks like an entity', () => {
  const url = 'https://shop.example/?id=1&copy=2&reg=3';

  expect(parseItems(renderBookmarkFile([renderLink(url)]))).toMatchObject([
    { url },
  ]);
});

it('keeps a link inside a note as text', () => {
  const note = '<DD>See <a href="https://other.example">this</a><br>too';

  expect(parseItems(renderBookmarkFile([renderLink(URL), note]))).toMatchObject(
    [{ body: 'See this\ntoo' }],
  );
});

it('reads the link after thousands of sibling folders', () => {
  const folders = Array(6000).fill(renderFolder('Empty', []));

  expect(
    parseItems(renderBookmarkFile([...folders, renderLink(URL)])),
  ).toMatchObject([{ url: URL, tags: [] }]);
});

it('warns when a link has more tags than an item can hold', () => {
  const tags = Array.from({ length: 31 }, (_, index) => `tag${index}`);

  expect(
    parseEntries(renderBookmarkFile([renderLink(URL, '', `TAGS="${tags}"`)])),
  ).toMatchObject([
    {
      item: { tags: tags.slice(0, 30) },
      warning: 'Only its first 30 tags were kept.',
    },
  ]);
});

it('refuses folders that are nested without end', () => {
  expect(() => parseEntries(renderBookmarkFile(['<DL>'.repeat(200)]))).toThrow(
    'Line 3: folders are nested more than 100 deep.',
  );
});

it('does not take an ordinary web page for bookmarks', () => {
  expect(
    parseEntries(`<html><body><a href="${URL}">Menu</a></body></html>`),
  ).toBeUndefined();
});
