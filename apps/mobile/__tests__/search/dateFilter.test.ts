import {
  formatDateRange,
  getDateBounds,
} from '../../src/screens/search/filters/dateFilter';

const NOW = new Date(2027, 0, 8, 12);

function toLocalMidnight(day) {
  return day && new Date(`${day}T00:00`).toISOString();
}

test.each([
  ['2026-12-28', '2027-01-04', '28 Dec – 3 Jan'],
  ['2027-01-07', '2027-01-08', '7 Jan'],
  ['2026-01-09', '2026-01-10', '9 Jan 2026'],
  ['2025-03-01', '2025-03-11', '1 Mar 2025 – 10 Mar 2025'],
  ['2026-03-01', '2026-04-01', 'March 2026'],
  ['2025-01-01', '2026-01-01', '2025'],
  ['2026-03-01', null, 'Since 1 Mar'],
  [null, '2025-03-01', 'Before 1 Mar 2025'],
])('the range from %s up to %s reads "%s"', (from, to, expectedLabel) => {
  expect(
    formatDateRange(
      { from: toLocalMidnight(from), to: toLocalMidnight(to) },
      NOW,
    ),
  ).toBe(expectedLabel);
});

test('a preset runs between local midnights across a daylight saving change', () => {
  expect(getDateBounds('Past 7 days', new Date(2026, 2, 10, 23))).toEqual({
    from: '2026-03-04T08:00:00.000Z',
    to: '2026-03-11T07:00:00.000Z',
  });
});
