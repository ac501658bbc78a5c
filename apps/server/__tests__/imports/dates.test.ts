import { expect, it } from 'vitest';
import { parseEntries } from './support';

function parseDateColumn(dates, timezone = 'UTC') {
  const rows = dates.map(date => `https://a.example,"${date}"`);
  return parseEntries(['url,created', ...rows].join('\n'), timezone);
}

function parseFirstDate(dates, timezone) {
  return parseDateColumn(dates, timezone)[0].item.savedAt;
}

it.each([
  '1710513000',
  '1710513000000',
  '1710513000000000',
  '1710513000.0',
  '1,710,513,000',
  '1.710.513.000,00',
  '1.710513E+09',
  '45366.6041667',
  '2024-03-15T14:30:00Z',
  '2024-03-15T16:30:00.000+02:00',
  '2024-03-15 14:30',
  '2024-03-15 09:00:00 -0530',
  '2024/03/15 14:30:00 UTC',
  '15/03/2024 14:30',
  '15.3.24, 14:30',
  '3/15/2024 2:30 PM',
  '15-Mar-24 14:30',
  'March 15th, 2024 at 2:30pm',
  'Fri, 15 Mar 2024 14:30:00 GMT',
  'Fri Mar 15 14:30:00 2024',
])('reads %s', date => {
  expect(parseFirstDate([date])).toBe('2024-03-15T14:30:00.000Z');
});

it.each([
  '2024-03-15',
  '20240315',
  '15 March 2024',
  '3/15/2024 12:00 AM',
  '45366',
])("reads %s in the user's time zone", date => {
  expect(parseFirstDate([date], 'America/New_York')).toBe(
    '2024-03-15T04:00:00.000Z',
  );
});

it.each([
  ['25/02/2024', '2024-02-01T00:00:00.000Z'],
  ['02/25/2024', '2024-01-02T00:00:00.000Z'],
])('settles the order of 01/02/2024 by a later %s', (laterDate, expected) => {
  expect(parseFirstDate(['01/02/2024', laterDate])).toBe(expected);
});

it('reads a date with dots as day first', () => {
  expect(parseFirstDate(['01.02.2024'])).toBe('2024-02-01T00:00:00.000Z');
});

it.each([
  ['no date settles the order', ['05/05/2024', '01/02/2024']],
  ['the other dates disagree', ['25/02/2024', '01/02/2024', '02/25/2024']],
])('names the line and the value when %s', (_name, dates) => {
  expect(() => parseDateColumn(dates)).toThrow(
    'Line 3: “01/02/2024” could have the day or the month first',
  );
});

it.each([
  'last spring',
  '31/02/2024',
  '14:30',
  '1.7E+09',
  '-1',
  '2024-03-15 14:30 PST',
])('keeps a link dated %s, with a warning', date => {
  expect(parseDateColumn([date])).toMatchObject([
    {
      item: { savedAt: undefined },
      warning: expect.stringContaining(`“${date}” couldn't be read as a date`),
    },
  ]);
});

it.each(['', '0'])('gives no warning for the absent date %j', date => {
  expect(parseDateColumn([date])).toMatchObject([
    { item: { savedAt: undefined }, warning: undefined },
  ]);
});
