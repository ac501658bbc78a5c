import { parseQuery } from '../../../src/search/query/parseQuery';

/** Parses `q` at noon on Friday, 8 January 2027 in UTC, unless `options` says otherwise. */
export function parseTestQuery(q, options = {}) {
  return parseQuery(q, {
    now: new Date('2027-01-08T12:00:00Z'),
    timezone: 'UTC',
    literal: [],
    ...options,
  });
}
