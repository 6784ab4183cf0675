/**
 * @jest-environment ./test/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
// In Santiago, the clocks went from midnight to 01:00 on Sunday 2022-09-11.
import {
  createClockInstant,
  getClockTime,
  getWeekStart,
  isCalendarDate,
  listWeekDates,
} from './calendar-date';

test('a week with a skipped midnight has seven distinct dates', () => {
  const days = listWeekDates('2022-09-08').map((date) => date.slice(-2));
  expect(days).toEqual(['08', '09', '10', '11', '12', '13', '14']);
});

test.each([
  [0, '2022-09-11'],
  [1, '2022-09-05'],
])('a week that starts on weekday %d starts on %s', (weekStartsOn, expected) => {
  expect(getWeekStart('2022-09-11', weekStartsOn)).toBe(expected);
});

test('a picker can show a clock time that today skips', () => {
  expect(getClockTime(createClockInstant('00:30', new Date('2022-09-11T15:00:00Z')))).toBe('00:30');
});

test.each(['2022-02-30', '2022-9-1', 'today'])('%j is not a calendar date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});
