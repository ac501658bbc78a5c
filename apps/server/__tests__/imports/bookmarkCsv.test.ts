import { describe, expect, it } from 'vitest';
import { parseEntries, parseItems, readFixture } from './support';

it("reads Pocket's CSV", () => {
  expect(parseItems(readFixture('pocket.csv'))).toMatchObject([
    {
      title: 'Crème brûlée, the easy way',
      tags: ['dessert', 'to try'],
      savedAt: '2023-11-14T22:13:20.000Z',
    },
    { url: 'https://run.example/plan', title: '', tags: [] },
  ]);
});

it("reads Raindrop's CSV", () => {
  expect(parseItems(readFixture('raindrop.csv'))).toMatchObject([
    {
      body: 'Needs a "real" torch\nand patience\n\nChill overnight',
      description: 'A classic custard.',
      previewImageUrl: 'https://food.example/creme.jpg',
      tags: ['dessert', 'to try', 'food', 'baking'],
      liked: true,
    },
    { tags: [], liked: false, savedAt: '2024-03-05T12:30:00.000Z' },
  ]);
});

it("reads Instapaper's CSV", () => {
  expect(parseEntries(readFixture('instapaper.csv'))).toMatchObject([
    {
      item: {
        body: 'Chill overnight',
        tags: ['dessert', 'to try'],
        liked: true,
      },
    },
    { item: { tags: ['fitness'], liked: false } },
    {
      origin: { location: 'Line 4', label: 'An emailed letter' },
      failureReason: 'It has no web address.',
    },
  ]);
});

describe('the same links are read from a file with', () => {
  const csv =
    'title,url,time_added\nCrème brûlée à la française,https://a.example/1,1700000000\nTea,https://a.example/2,1710505800\n';
  const encodeUtf16 = text => Buffer.from(`\uFEFF${text}`, 'utf16le');

  it.each([
    ['a byte-order mark', `\uFEFF${csv}`],
    ['UTF-16', encodeUtf16(csv)],
    ['big-endian UTF-16', encodeUtf16(csv).swap16()],
    ['Windows-1252', Buffer.from(csv, 'latin1')],
    ['CRLF', csv.replaceAll('\n', '\r\n')],
    ['CR', csv.replaceAll('\n', '\r')],
    ['semicolons', `sep=;\n${csv.replaceAll(',', ';')}`],
    ['tabs', csv.replaceAll(',', '\t')],
    ['spaces around cells', csv.replaceAll(',', ' , ')],
    ['every cell quoted', csv.replace(/[^,\n]+/g, '"$&"')],
    [
      'other header spellings',
      csv.replace('title,url,time_added', 'Title,URL,Time Added'),
    ],
    ['blank rows', csv.replaceAll('\n', '\n\n,,\n')],
    ['a title above the header', `My "best links, 2024\n\n${csv}`],
    ['a repeated header', csv.replace('Tea', 'title,url,time_added\nTea')],
  ])('%s', (_name, content) => {
    expect(parseEntries(content)).toMatchObject([
      {
        item: {
          title: 'Crème brûlée à la française',
          url: 'https://a.example/1',
          savedAt: '2023-11-14T22:13:20.000Z',
        },
      },
      {
        item: {
          title: 'Tea',
          url: 'https://a.example/2',
          savedAt: '2024-03-15T12:30:00.000Z',
        },
      },
    ]);
  });
});

it('counts titles, blank rows and line breaks in cells toward the line number', () => {
  const csv =
    'Links\r\nurl,note\r\nhttps://a.example,"one\r\ntwo"\r\n\r\nnonsense,\r\n';

  expect(parseEntries(csv).map(entry => entry.origin.location)).toEqual([
    'Line 3',
    'Line 6',
  ]);
});

it('names the line of a quotation mark that is never closed', () => {
  const csv =
    'url,title\nhttps://a.example,Tea\nhttps://b.example,"Cut off\nhttps://c.example,Soup';

  expect(() => parseEntries(csv)).toThrow(
    'Line 3: a quotation mark is never closed.',
  );
});

it("does not take a browser's export of passwords for bookmarks", () => {
  expect(
    parseEntries(
      'Title,URL,Username,Password,Notes\nBank,https://bank.example,me,secret,PIN',
    ),
  ).toBeUndefined();
});
