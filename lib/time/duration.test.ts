import * as fc from 'fast-check';

import {
  formatCompactDuration,
  formatDuration,
  formatStopwatch,
  parseBreak,
  parseDuration,
} from './duration';

test.each(['7:30', '7.5', '7,5', '7h 30m', '7h30', ' 7 H 30 MIN ', '7.5 hours', '07:30', '450m', '７：３０'])(
  'parses %j as 450 minutes',
  (text) => expect(parseDuration(text)).toBe(450),
);

test.each(['', 'all day', '-1', '7:5', '7:60', '7h 75m', '7 30', '1e2', '9'.repeat(100)])(
  'rejects the duration %j',
  (text) => expect(parseDuration(text)).toBeNull(),
);

test('every formatted duration parses back', () => {
  fc.assert(
    fc.property(fc.nat(1440), (minutes) => {
      expect(parseDuration(formatDuration(minutes))).toBe(minutes);
      expect(parseDuration(formatCompactDuration(minutes))).toBe(minutes);
    }),
    { seed: 1 },
  );
});

test.each([
  ['', 0],
  [' 30 ', 30],
  ['30 min', 30],
  ['1h', 60],
  ['0.5', null],
])('parses the break %j as %j', (text, expected) => expect(parseBreak(text)).toBe(expected));

test.each([
  [8_048_900, '2:14:08'],
  [108_000_000, '30:00:00'],
  [-5_000, '0:00:00'],
])('formats %d ms as the stopwatch %s', (elapsedMs, expected) =>
  expect(formatStopwatch(elapsedMs)).toBe(expected),
);
