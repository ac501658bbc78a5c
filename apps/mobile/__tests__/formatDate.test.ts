import { formatElapsedTime } from '../src/utils/formatDate';

// 20:00 in the tests' time zone, and already the next day in UTC.
const NOW = new Date('2027-03-10T20:00:00-08:00');

test.each([
  ['2027-03-10T20:03:00-08:00', 'Just now'],
  ['2027-03-10T19:59:30-08:00', 'Just now'],
  ['2027-03-10T19:01:00-08:00', '59 min ago'],
  ['2027-03-10T00:00:00-08:00', '20 h ago'],
  ['2027-03-09T23:59:00-08:00', 'Yesterday'],
  ['2027-03-08T23:59:00-08:00', '8 Mar'],
  ['2026-12-31T23:00:00-08:00', '31 Dec'],
  ['2026-03-31T23:00:00-07:00', '31 Mar 2026'],
])('a save from %s reads "%s" in local time', (savedAt, expected) => {
  expect(formatElapsedTime(savedAt, NOW)).toBe(expected);
});
