import { readLengthText, readNumberText } from './read-field-text';

const METRIC = { unitSystem: 'metric', fractionDenominator: 16 } as const;
const IMPERIAL = { unitSystem: 'imperial', fractionDenominator: 16 } as const;

describe('readLengthText', () => {
  test('offers metres for an implausibly small bare number', () => {
    expect(readLengthText('2.4', METRIC, 100)).toEqual({ value: 2.4, suggestion: '2.4 m' });
  });

  test('offers feet for an implausibly small bare number in imperial', () => {
    expect(readLengthText('8', IMPERIAL, 600)).toEqual({ value: 203.2, suggestion: '8′' });
  });

  test('trusts a small number with a typed unit', () => {
    expect(readLengthText('2.4 mm', METRIC, 100)).toEqual({ value: 2.4 });
  });

  test('offers the likely reading of an ambiguous length', () => {
    expect(readLengthText('8-6', IMPERIAL)).toMatchObject({ value: NaN, suggestion: '8′ 6' });
  });

  test('shows the total of a sum', () => {
    expect(readLengthText('2400 − 90', METRIC)).toEqual({ value: 2310, hint: '= 2310 mm' });
  });

  test('shows how a hyphen was read', () => {
    expect(readLengthText('1-1/2', METRIC).hint).toBe('= 0.5 mm');
  });

  test('gives an example for unreadable text', () => {
    expect(readLengthText('2x4', METRIC)).toEqual({
      value: NaN,
      error: 'Type a length such as 2400 or 2.4 m.',
    });
  });
});

test('readNumberText treats empty text as missing, not as zero', () => {
  expect(readNumberText(' ')).toEqual({ value: NaN });
});
