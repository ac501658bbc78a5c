import { collapseWhitespace, tagSchema } from '@tuckaway/contract';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { renderBookmarkFile } from '../../../../test/fixtures/bookmarks';
import { ApiError } from '../../src/http/ApiError';
import { renderTemplate } from '../../src/http/renderTemplate';
import { normalizeTags } from '../../src/imports/parsing/entryFields';
import { parseDate } from '../../src/imports/parsing/parseDate';
import { parseItemLines } from '../../src/imports/parsing/parseExport';
import { parseEntries, parseItems, readFixture } from './support';

fc.configureGlobal({ seed: 8, numRuns: 300 });

// PostgreSQL's jsonb refuses NUL and unpaired surrogates, which JSON.stringify escapes.
const UNSTORABLE_ESCAPE = /(?<!\\)(\\\\)*\\u(0000|d[89a-f])/;

const syntax = fc.constantFrom(
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '<',
  '>',
  '&',
  '&amp;',
  '</A>',
  '<DL>',
  '[',
  ' ',
  '/',
);
const printableText = fc.string({
  unit: fc.oneof(syntax, fc.string({ unit: 'grapheme', maxLength: 3 })),
});
const anyText = fc.string({
  unit: fc.oneof(
    syntax,
    fc.constantFrom('\0', '\r', '&#0;', '&#xD800;', '\\u0000', '%'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  ),
});
const link = fc.record({
  url: fc.webPath().map(path => `https://pages.example${path}`),
  title: printableText,
  body: printableText,
});
const links = fc.array(link, { minLength: 1 });

function getExpectedFields({ url, title, body }) {
  return { url, title: collapseWhitespace(title), body: body.trim() };
}

/** The fixture, with text inserted at any offset. */
function corruptFixture(name) {
  const text = readFixture(name);
  return fc
    .tuple(fc.nat(text.length), anyText)
    .map(
      ([offset, insertion]) =>
        text.slice(0, offset) + insertion + text.slice(offset),
    );
}

it('reads any text from quoted CSV cells, with any delimiter', () => {
  const quoteCell = cell => `"${cell.replaceAll('"', '""')}"`;
  fc.assert(
    fc.property(links, fc.constantFrom(',', ';', '\t'), (rows, delimiter) => {
      const csv = [
        ['url', 'title', 'note'],
        ...rows.map(({ url, title, body }) => [url, title, body]),
      ]
        .map(cells => cells.map(quoteCell).join(delimiter))
        .join('\r\n');

      expect(parseItems(csv)).toMatchObject(rows.map(getExpectedFields));
    }),
  );
});

it('reads any text from the bookmark HTML that an export writes', () => {
  fc.assert(
    fc.property(links, rows => {
      const entries = rows.map(row =>
        renderTemplate('export/bookmark', {
          ...row,
          tags: [],
          savedAtSeconds: 0,
        }),
      );

      expect(parseItems(renderBookmarkFile(entries))).toMatchObject(
        rows.map(getExpectedFields),
      );
    }),
  );
});

it.each(['firefox.html', 'raindrop.csv', 'instapaper.csv'])(
  'gives storable entries or a refusal for a damaged %s',
  name => {
    fc.assert(
      fc.property(corruptFixture(name), content => {
        try {
          return !UNSTORABLE_ESCAPE.test(JSON.stringify(parseEntries(content)));
        } catch (error) {
          return error instanceof ApiError;
        }
      }),
    );
  },
);

it('gives storable entries for a damaged line of an export', () => {
  fc.assert(
    fc.property(corruptFixture('exportVersion1/items.jsonl'), content => {
      const { entries } = parseItemLines({
        bytes: Buffer.from(content),
        firstLineNumber: 1,
      });

      expect(entries).not.toEqual([]);
      expect(JSON.stringify(entries)).not.toMatch(UNSTORABLE_ESCAPE);
    }),
  );
});

it('reads back any instant in each date spelling', () => {
  const formats = fc.constantFrom(
    'X',
    'x',
    'yyyy-MM-dd HH:mm:ss',
    'd/M/yy H:mm:ss',
    'EEE, d MMM yyyy HH:mm:ss ZZZ',
    'MMMM d, yyyy h:mm:ss a',
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 700_000_000, max: 2_000_000_000 }),
      formats,
      (seconds, format) => {
        const timezone = 'Asia/Kolkata';
        const date = DateTime.fromSeconds(seconds, {
          zone: timezone,
          locale: 'en-US',
        });

        expect(
          parseDate(date.toFormat(format), { timezone, isDayFirst: true }),
        ).toBe(date.toJSDate().toISOString());
      },
    ),
  );
});

it('returns only tags that a later edit accepts unchanged', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.oneof(anyText, fc.string({ unit: 'grapheme', minLength: 40 })),
      ),
      names => {
        const tags = normalizeTags(names);

        expect(tags.map(tag => tagSchema.parse(tag))).toEqual(tags);
      },
    ),
  );
});
