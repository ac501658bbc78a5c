import { format } from 'date-fns/format';
import {
  formatReminderTime,
  listQuickChoices,
} from '../../src/reminders/reminderTimes';

function describeChoices(localTime) {
  return listQuickChoices(new Date(localTime)).map(
    ({ label, time }) => `${label}: ${format(time, 'EEE d HH:mm')}`,
  );
}

test('a weekday morning offers this evening, tomorrow and next week', () => {
  expect(describeChoices('2027-01-08T10:12')).toEqual([
    'This evening: Fri 8 19:00',
    'Tomorrow: Sat 9 09:00',
    'Next week: Mon 11 09:00',
  ]);
});

test('from shortly before the evening, the first choice is in an hour', () => {
  expect(describeChoices('2027-01-08T18:50')[0]).toBe(
    'In an hour: Fri 8 19:50',
  );
});

test('on a Sunday, next week differs from tomorrow', () => {
  expect(describeChoices('2027-01-10T10:00')[2]).toBe(
    'Next week: Mon 18 09:00',
  );
});

test('late in the evening, the first choice is after midnight', () => {
  expect(describeChoices('2027-01-31T23:30')[0]).toBe(
    'In an hour: Mon 1 00:30',
  );
});

test.each([
  ['the start of daylight saving time', '2027-03-13T10:00', 'Sun 14'],
  ['the end of daylight saving time', '2027-11-06T10:00', 'Sun 7'],
  ['the end of a month', '2027-02-28T23:59', 'Mon 1'],
  ['the end of a year', '2027-12-31T23:59', 'Sat 1'],
])('tomorrow is at 9:00 across %s', (_boundary, now, expectedDay) => {
  expect(describeChoices(now)[1]).toBe(`Tomorrow: ${expectedDay} 09:00`);
});

test.each([
  ['2027-01-07T09:05', 'Yesterday'],
  ['2027-01-08T09:05', 'Today'],
  ['2027-01-09T09:05', 'Tomorrow'],
  ['2027-01-11T09:05', 'Mon 11 Jan'],
  ['2028-01-11T09:05', 'Tue 11 Jan 2028'],
])('%s is formatted with the day "%s"', (time, expectedDay) => {
  const text = formatReminderTime(new Date(time), new Date('2027-01-08T23:00'));

  expect(text).toContain(`${expectedDay}, 9:05`);
});
