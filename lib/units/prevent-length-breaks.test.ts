import { preventLengthBreaks } from './prevent-length-breaks';

test('joins a fraction to its whole inches', () => {
  expect(preventLengthBreaks('2′ 3 13/16″ × 4 1/2″')).toBe('2′ 3\u00A013/16″ × 4\u00A01/2″');
});

test('joins millimetres to their number', () => {
  expect(preventLengthBreaks('5 mm spacers, 3 marks')).toBe('5\u00A0mm spacers, 3 marks');
});

test('joins inches to their feet in a sentence', () => {
  expect(preventLengthBreaks('Try 8′ 6″')).toBe('Try 8′\u00A06″');
});
