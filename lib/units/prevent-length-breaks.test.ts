import { preventLengthBreaks } from './prevent-length-breaks';

test('joins a fraction to its whole inches', () => {
  expect(preventLengthBreaks('2′ 3 13/16″ × 4 1/2″')).toBe('2′ 3\u00A013/16″ × 4\u00A01/2″');
});

test('joins a unit to its number', () => {
  expect(preventLengthBreaks('5 mm, 2.4 m, 3 marks')).toBe('5\u00A0mm, 2.4\u00A0m, 3 marks');
});

test('joins inches to their feet in a sentence', () => {
  expect(preventLengthBreaks('Try 8′ 6″')).toBe('Try 8′\u00A06″');
});
