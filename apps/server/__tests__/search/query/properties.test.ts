import { MAX_QUERY_LENGTH, QUERY_FILTER_TYPES } from '@tuckaway/contract';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { parseTestQuery } from './parseTestQuery';

const VOCABULARY =
  `last this past the a few 0 2 29 31 9999 2025 2099 days week weeks weekend
  month years hours ago today yesterday Tuesday March feb may 3/4/2025 2025-02-30 31.12.99
  in on from since before after until between and to - of liked I saved about tiktoks
  early late 25/3 instagram pasta café 跑步 , ?`.split(/\s+/);

const queryArbitrary = fc
  .array(fc.constantFrom(...VOCABULARY), { maxLength: 8 })
  .map(words => words.join(' '));

const optionsArbitrary = fc.record({
  now: fc
    .integer({ min: 0, max: 20 * 365 * 24 })
    .map(hour => new Date(Date.UTC(2015, 0, 1, hour))),
  timezone: fc.constantFrom(
    'UTC',
    'America/Havana',
    'America/Los_Angeles',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Europe/London',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ),
});

function assertProperty(arbitrary, check) {
  fc.assert(fc.property(arbitrary, optionsArbitrary, check), {
    seed: 1,
    numRuns: 500,
  });
}

test('no text causes an error', () => {
  assertProperty(
    fc.string({ unit: 'binary', maxLength: MAX_QUERY_LENGTH }),
    (query, options) => {
      expect(() => parseTestQuery(query, options)).not.toThrow();
    },
  );
});

test('a date range never starts in the future', () => {
  assertProperty(queryArbitrary, (query, options) => {
    const { dateRange } = parseTestQuery(query, options);
    fc.pre(dateRange !== null);
    const from = dateRange.from ? Date.parse(dateRange.from) : 0;

    expect(from).toBeLessThanOrEqual(options.now.getTime());
  });
});

test('a date range is never empty', () => {
  assertProperty(queryArbitrary, (query, options) => {
    const { dateRange } = parseTestQuery(query, options);
    fc.pre(dateRange !== null);
    const from = dateRange.from ? Date.parse(dateRange.from) : 0;

    expect(from).toBeLessThan(
      dateRange.to ? Date.parse(dateRange.to) : Infinity,
    );
  });
});

test('a topic word stays in the text whatever surrounds it', () => {
  assertProperty(
    fc.tuple(queryArbitrary, queryArbitrary),
    ([prefix, suffix], options) => {
      expect(
        parseTestQuery(`${prefix} zucchini ${suffix}`, options).text,
      ).toContain('zucchini');
    },
  );
});

test('a quoted query sets no filter', () => {
  assertProperty(queryArbitrary, (query, options) => {
    const text = `"${query}"`;
    expect(parseTestQuery(text, options)).toEqual({
      text,
      dateRange: null,
      queryFilters: [],
      notices: [],
    });
  });
});

test('with every type literal, the text is the query', () => {
  assertProperty(queryArbitrary, (query, options) => {
    expect(
      parseTestQuery(query, { ...options, literal: QUERY_FILTER_TYPES }).text,
    ).toBe(query);
  });
});

test('consecutive periods meet without a gap or an overlap', () => {
  const pairArbitrary = fc.constantFrom(
    ['yesterday', 'today'],
    ['2 weeks ago', 'last week'],
    ['last week', 'this week'],
    ['last month', 'this month'],
    ['last year', 'this year'],
    ['before March', 'since March'],
  );
  assertProperty(pairArbitrary, ([earlier, later], options) => {
    expect(parseTestQuery(earlier, options).dateRange.to).toBe(
      parseTestQuery(later, options).dateRange.from,
    );
  });
});

test('every spelling of a day gives the range of "N days ago"', () => {
  const spellingArbitrary = fc.record({
    daysAgo: fc.integer({ min: 0, max: 364 }),
    format: fc.constantFrom(
      'yyyy-MM-dd',
      'd.M.yyyy',
      'd MMMM yyyy',
      'MMM d, yyyy',
      'd MMM',
      'MMMM d',
    ),
  });
  assertProperty(spellingArbitrary, ({ daysAgo, format }, options) => {
    const spelling = DateTime.fromJSDate(options.now, {
      zone: options.timezone,
    })
      .minus({ day: daysAgo })
      .toFormat(format, { locale: 'en-US' });
    const { from, to } = parseTestQuery(
      `${daysAgo} days ago`,
      options,
    ).dateRange;

    expect(parseTestQuery(`on ${spelling}`, options).dateRange).toMatchObject({
      from,
      to,
    });
  });
});
