import { applyKey } from './apply-key';

describe('applyKey', () => {
  test.each([
    ['appends a digit', '27', { type: 'text', text: '0' }, '270'],
    ['separates a fraction from whole inches', '36', { type: 'fraction', text: '1/2' }, '36 1/2'],
    ['adds no second space before a fraction', '36 ', { type: 'fraction', text: '1/2' }, '36 1/2'],
    ['puts a fraction before the inch mark', '36″', { type: 'fraction', text: '3/4' }, '36 3/4″'],
    ['appends a denominator to its numerator', '7 5', { type: 'fraction', text: '/8' }, '7 5/8'],
    ['spaces a metric unit', '2.4', { type: 'unit', text: 'm' }, '2.4 m'],
    ['replaces a trailing operator', '2400 + ', { type: 'operator', text: '−' }, '2400 − '],
    ['ignores an operator in an empty field', '', { type: 'operator', text: '+' }, ''],
    ['deletes an operator with its spaces', '2400 − ', { type: 'backspace' }, '2400'],
    ['deletes mm whole, so that it never reads as metres', '90 mm', { type: 'backspace' }, '90'],
  ])('%s', (_title, text, key, expected) => {
    expect(applyKey(text, key, false)).toBe(expected);
  });

  test('a digit replaces selected text', () => {
    expect(applyKey('2700', { type: 'text', text: '3' }, true)).toBe('3');
  });

  test('an operator continues selected text', () => {
    expect(applyKey('2700', { type: 'operator', text: '+' }, true)).toBe('2700 + ');
  });
});
