import { formatAngle, formatCount, formatPercent, formatVolume } from './format-number';

it.each([
  [35.753887, '35.8°'],
  [45, '45°'],
  [-0.01, '0°'],
])('formats the angle %d as %s', (angle, expected) => {
  expect(formatAngle(angle)).toBe(expected);
});

it('formats a percentage with one decimal', () => {
  expect(formatPercent(12.34)).toBe('12.3%');
});

it.each([
  [0, '0 studs'],
  [1, '1 stud'],
  [3, '3 studs'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count, 'stud')).toBe(expected);
});

it('uses an irregular plural', () => {
  expect(formatCount(2, 'entry', 'entries')).toBe('2 entries');
});

it.each([
  [1.32, 'metric', '1.32 m³'],
  [0.0424, 'metric', '0.042 m³'],
  [1.32, 'imperial', '1.73 yd³'],
])('formats %d m³ in %s as %s', (volumeM3, unitSystem, expected) =>
  expect(formatVolume(volumeM3, unitSystem)).toBe(expected),
);
