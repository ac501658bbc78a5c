import { expect, test } from 'vitest';
import { parseTestQuery } from './parseTestQuery';

test.each([
  {
    behavior: 'the day has already changed east of UTC',
    timezone: 'Pacific/Auckland',
    now: '2027-01-08T12:00Z',
    query: 'today',
    from: '2027-01-09T00:00+13:00',
    to: '2027-01-10T00:00+13:00',
  },
  {
    behavior: 'the year has not yet changed west of UTC',
    timezone: 'America/Los_Angeles',
    now: '2027-01-01T03:00Z',
    query: 'last year',
    from: '2025-01-01T00:00-08:00',
    to: '2026-01-01T00:00-08:00',
  },
  {
    behavior: 'January has begun only where the year has changed',
    timezone: 'Asia/Kathmandu',
    now: '2026-12-31T18:15Z',
    query: 'in January',
    from: '2027-01-01T00:00+05:45',
    to: '2027-02-01T00:00+05:45',
  },
  {
    behavior: 'the day on which daylight saving starts has 23 hours',
    timezone: 'America/New_York',
    now: '2026-03-09T04:30Z',
    query: 'yesterday',
    from: '2026-03-08T00:00-05:00',
    to: '2026-03-09T00:00-04:00',
  },
  {
    behavior: 'the week in which daylight saving ends has 169 hours',
    timezone: 'Europe/Lisbon',
    now: '2026-10-28T12:00Z',
    query: 'last week',
    from: '2026-10-19T00:00+01:00',
    to: '2026-10-26T00:00+00:00',
  },
  {
    behavior: 'a day without a midnight starts at 01:00',
    timezone: 'America/Santiago',
    now: '2024-09-08T15:00Z',
    query: 'today',
    from: '2024-09-08T01:00-03:00',
    to: '2024-09-09T00:00-03:00',
  },
  {
    behavior: 'a day with two midnights starts at the first',
    timezone: 'America/Havana',
    now: '2024-11-03T17:00Z',
    query: 'today',
    from: '2024-11-03T00:00-04:00',
    to: '2024-11-04T00:00-05:00',
  },
  {
    behavior: 'Sunday belongs to the week that began on Monday',
    timezone: 'America/Chicago',
    now: '2027-01-11T03:00Z',
    query: 'this week',
    from: '2027-01-04T00:00-06:00',
    to: '2027-01-11T00:00-06:00',
  },
  {
    behavior: 'on a Sunday, this weekend is the current one',
    timezone: 'UTC',
    now: '2027-01-10T12:00Z',
    query: 'this weekend',
    from: '2027-01-09T00:00Z',
    to: '2027-01-11T00:00Z',
  },
  {
    behavior: 'on a Sunday, last weekend is the one before',
    timezone: 'UTC',
    now: '2027-01-10T12:00Z',
    query: 'last weekend',
    from: '2027-01-02T00:00Z',
    to: '2027-01-04T00:00Z',
  },
  {
    behavior: 'on 31 March, last month is February',
    timezone: 'UTC',
    now: '2027-03-31T12:00Z',
    query: 'last month',
    from: '2027-02-01T00:00Z',
    to: '2027-03-01T00:00Z',
  },
])('$behavior', ({ timezone, now, query, from, to }) => {
  const { dateRange } = parseTestQuery(query, { now: new Date(now), timezone });

  expect(dateRange).toMatchObject({
    from: new Date(from).toISOString(),
    to: new Date(to).toISOString(),
  });
});

test('"past 24 hours" starts on a whole hour, so that result pages agree', () => {
  const { dateRange } = parseTestQuery('past 24 hours', {
    now: new Date('2027-01-08T12:34:56Z'),
  });

  expect(dateRange.from).toBe('2027-01-07T12:00:00.000Z');
});
