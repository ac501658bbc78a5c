import { describe, expect, test } from 'vitest';
import { parseTestQuery } from './parseTestQuery';

function getMidnightTimestamp(day) {
  return day && `${day}T00:00:00.000Z`;
}

describe('on Friday, 8 January 2027', () => {
  test.each([
    ['today', '2027-01-08', '2027-01-09'],
    ['this morning', '2027-01-08', '2027-01-09'],
    ['yesterday', '2027-01-07', '2027-01-08'],
    ['last night', '2027-01-07', '2027-01-08'],
    ['the day before yesterday', '2027-01-06', '2027-01-07'],
    ['this week', '2027-01-04', '2027-01-11'],
    ['last week', '2026-12-28', '2027-01-04'],
    ['from LAST WEEK', '2026-12-28', '2027-01-04'],
    ['this weekend', '2027-01-02', '2027-01-04'],
    ['last weekend', '2027-01-02', '2027-01-04'],
    ['over the weekend', '2027-01-02', '2027-01-04'],
    ['this month', '2027-01-01', '2027-02-01'],
    ['last month', '2026-12-01', '2027-01-01'],
    ['this year', '2027-01-01', '2028-01-01'],
    ['last year', '2026-01-01', '2027-01-01'],
    ['past week', '2027-01-02', '2027-01-09'],
    ['in the last week', '2027-01-02', '2027-01-09'],
    ['past 10 days', '2026-12-30', '2027-01-09'],
    ['last two weeks', '2026-12-26', '2027-01-09'],
    ['in the past few days', '2027-01-06', '2027-01-09'],
    ['past 3 months', '2026-10-09', '2027-01-09'],
    ['14 hours ago', '2027-01-07', '2027-01-08'],
    ['3 days ago', '2027-01-05', '2027-01-06'],
    ['2 weeks ago', '2026-12-21', '2026-12-28'],
    ['a month ago', '2026-12-01', '2027-01-01'],
    ['a few days ago', '2027-01-02', '2027-01-08'],
    ['a couple of weeks ago', '2026-12-07', '2027-01-04'],
    ['last Tuesday', '2027-01-05', '2027-01-06'],
    ['last Friday', '2027-01-01', '2027-01-02'],
    ['last sat', '2027-01-02', '2027-01-03'],
    ['on Friday', '2027-01-08', '2027-01-09'],
    ['Tuesday last week', '2026-12-29', '2026-12-30'],
    ['from March', '2026-03-01', '2026-04-01'],
    ['in March', '2026-03-01', '2026-04-01'],
    ['in January', '2027-01-01', '2027-02-01'],
    ['last January', '2026-01-01', '2026-02-01'],
    ['in Sept', '2026-09-01', '2026-10-01'],
    ['since March', '2026-03-01', null],
    ['since Monday', '2027-01-04', null],
    ['after March', '2026-04-01', null],
    ['before March', null, '2026-03-01'],
    ['before last week', null, '2026-12-28'],
    ['until March', null, '2026-04-01'],
    ['March 2025', '2025-03-01', '2025-04-01'],
    ['March last year', '2026-03-01', '2026-04-01'],
    ['in 2025-03', '2025-03-01', '2025-04-01'],
    ['in 03/2025', '2025-03-01', '2025-04-01'],
    ['in 2025', '2025-01-01', '2026-01-01'],
    ['on 3 March', '2026-03-03', '2026-03-04'],
    ['on the 3rd of March', '2026-03-03', '2026-03-04'],
    ['on Jan 8', '2027-01-08', '2027-01-09'],
    ['on Jan 9', '2026-01-09', '2026-01-10'],
    ['on 29 February', '2024-02-29', '2024-03-01'],
    ['March 3rd, 2025', '2025-03-03', '2025-03-04'],
    ['3 Mar. 2025', '2025-03-03', '2025-03-04'],
    ['3 March last year', '2026-03-03', '2026-03-04'],
    ['on Tuesday, March 3', '2026-03-03', '2026-03-04'],
    ['in early March', '2026-03-01', '2026-03-16'],
    ['in late January', '2026-01-16', '2026-02-01'],
    ['the end of March 2025', '2025-03-16', '2025-04-01'],
    ['since 25/3', '2026-03-25', null],
    ['03-Mar-2025', '2025-03-03', '2025-03-04'],
    ['2025-03-04', '2025-03-04', '2025-03-05'],
    ['25/03/2025', '2025-03-25', '2025-03-26'],
    ['3/25/2025', '2025-03-25', '2025-03-26'],
    ['3/3/2025', '2025-03-03', '2025-03-04'],
    ['4.3.2025', '2025-03-04', '2025-03-05'],
    ['on 25/3/25', '2025-03-25', '2025-03-26'],
    ['between March and May', '2026-03-01', '2026-06-01'],
    ['between March and May 2025', '2025-03-01', '2025-06-01'],
    ['between November 2024 and February', '2024-11-01', '2025-03-01'],
    ['between 20 December and 5 January', '2026-12-20', '2027-01-06'],
    ['between 3 and 10 March', '2026-03-03', '2026-03-11'],
    ['between Monday and Wednesday', '2027-01-04', '2027-01-07'],
    ['between 2025-03-10 and 2025-03-01', '2025-03-01', '2025-03-11'],
    ['between 2023 and 2025', '2023-01-01', '2026-01-01'],
    ['from March 1 to April 5', '2026-03-01', '2026-04-06'],
    ['from March 1 to 5 April', '2026-03-01', '2026-04-06'],
    ['from December until yesterday', '2026-12-01', '2027-01-08'],
    ['after March and before June', '2026-04-01', '2026-06-01'],
    ['March 3-10, 2025', '2025-03-03', '2025-03-11'],
    ['March–May 2025', '2025-03-01', '2025-06-01'],
  ])('"pasta %s" searches from %s up to %s', (datePhrase, from, to) => {
    expect(parseTestQuery(`pasta ${datePhrase}`)).toEqual({
      text: 'pasta',
      dateRange: {
        from: getMidnightTimestamp(from),
        to: getMidnightTimestamp(to),
        datePhrase,
      },
      queryFilters: [],
      notices: [],
    });
  });

  test.each([
    ['March', '2026-03-01'],
    ['tuesday', '2027-01-05'],
    ['3 March', '2026-03-03'],
  ])('"%s" is a date when it is the whole query', (query, from) => {
    expect(parseTestQuery(query).dateRange.from).toBe(
      getMidnightTimestamp(from),
    );
  });

  test.each([
    ['from March pasta', 'pasta'],
    ["last week's articles", 'articles'],
    ['recipe from March with lentils', 'recipe lentils'],
    ['things I saved last week about pasta', 'pasta'],
    ['pasta that I’ve saved yesterday', 'pasta'],
    ['what did I save yesterday?', ''],
    ['show me everything from last month', ''],
    ['pasta, last week.', 'pasta'],
    ['things to do in Porto last week', 'things to do in Porto'],
    ['what to cook last week', 'what to cook'],
    ['stranger things I saved last week', 'stranger things'],
  ])('"%s" leaves the text "%s"', (query, text) => {
    expect(parseTestQuery(query).text).toBe(text);
  });

  test.each([
    'march madness',
    'upsets in march madness',
    'sun hat',
    'after sun lotion',
    'may contain nuts',
    'black friday deals',
    'sketch from saturday night live',
    'weekend in Porto',
    'last week of school',
    '4th of July recipes',
    '30 day plank challenge',
    'tax return 2025',
    '2025',
    'films from 1994',
    'essay in 2000 words',
    'over 2000 calories',
    'soak in 1/2 cup of milk',
    'landing on 20 July 1969',
    'opened in March 1969',
    '10-10-10 fertilizer',
    'version 1.2.24',
    'invoice-2025-03-04.pdf',
    '2025-03-04-invoice',
    'today.example/news',
    '#today',
    'mar',
    'before sunrise',
  ])('"%s" stays text', query => {
    expect(parseTestQuery(query)).toMatchObject({
      text: query,
      dateRange: null,
      notices: [],
    });
  });

  test.each([
    ['before 31 February', 'February has no day 31'],
    ['on 0 March', 'March has no day 0'],
    ['29 February 2025', 'February 2025 has no day 29'],
    ['between 1 March and 31 April', 'April has no day 31'],
    ['2025-13-01', 'there is no month 13'],
    ['14/15/2025', 'there is no month 15'],
    ['on 3/4/2025', 'it could mean 3 April or 4 March'],
    ['past 0 days', 'it covers no days'],
    ['after March and before April', 'it covers no days'],
    ['9999 years ago', 'it goes back before 1970'],
  ])('"%s" is ignored because %s', (phrase, cause) => {
    expect(parseTestQuery(`pasta ${phrase}`)).toMatchObject({
      text: 'pasta',
      dateRange: null,
      notices: [
        {
          code: 'date_ignored',
          message: `“${phrase}” was ignored because ${cause}.`,
        },
      ],
    });
  });

  test.each([
    ['in 2045', 'it is in the future'],
    ['last summer', 'seasons differ around the world'],
  ])('"%s" is searched as text because %s', (phrase, cause) => {
    expect(parseTestQuery(`eclipse ${phrase}`)).toMatchObject({
      text: `eclipse ${phrase}`,
      dateRange: null,
      notices: [
        {
          message: expect.stringContaining(
            `“${phrase}” was searched as text because ${cause}.`,
          ),
        },
      ],
    });
  });
});
