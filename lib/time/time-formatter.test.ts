/**
 * @jest-environment ./test/time-zone-environment.js
 * @jest-environment-options {"timeZone": "Europe/Helsinki"}
 */
import { SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';

import { createTimeFormatter } from './time-formatter';

function createFormatter(locale, is24HourClock) {
  return createTimeFormatter({ locale, is24HourClock, weekStartsOn: 1 }, () => new Date('2026-06-01'));
}

test('a date follows the order of the locale', () => {
  expect(createFormatter('en-GB', true).formatDate('2026-03-02')).toMatch(/^Mon,? 2 Mar$/);
  expect(createFormatter('en-US', true).formatDate('2026-03-02')).toBe('Mon, Mar 2');
});

test('a date of another year shows the year', () => {
  expect(createFormatter('en-GB', true).formatWeek('2025-12-29')).toBe('29 Dec 2025 – 4 Jan');
});

test('a clock time follows the 12-hour setting', () => {
  expect(createFormatter('en-GB', false).formatClock('2026-03-02T13:30:00Z')).toBe('3:30\u00a0pm');
});

test.each([
  ['a range with a break', {}, ['9:00–17:00', '30\u00a0m\u00a0break']],
  ['a range past midnight', { endAt: '2026-03-02T22:10:00Z', breakMinutes: 0 }, ['9:00–0:10 next day']],
  ['a running timer', { endAt: null, breakMinutes: 0 }, ['From 9:00']],
  ['a duration', { startAt: null, endAt: null, breakMinutes: 0 }, []],
])('describes %s', (_name, changes, expected) => {
  expect(createFormatter('en-GB', true).describeTimes({ ...SAMPLE_TIME_ENTRY, ...changes })).toEqual(
    expected,
  );
});
