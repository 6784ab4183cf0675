import { describeCommonError } from './describe-error';

test('rounds the bounds of a range inwards, whatever the chosen fraction', () => {
  const error = { code: 'out_of_range', field: 'nosingMm', valueType: 'length', minimum: 3, maximum: 50 };

  const { message } = describeCommonError(error, { unitSystem: 'imperial', fractionDenominator: 2 });

  expect(message).toBe('Use a length between 1/8″ and 1 15/16″.');
});

test.each([
  ['length', 'Use a length between 1 mm and 4 mm.'],
  ['integer', 'Use a whole number from 1 to 4.'],
  ['number', 'Use a number between 1 and 4.'],
])('words the range of a value of type %s', (valueType, expectedMessage) => {
  const error = { code: 'out_of_range', field: 'size', valueType, minimum: 1, maximum: 4 };

  const { message } = describeCommonError(error, { unitSystem: 'metric', fractionDenominator: 16 });

  expect(message).toBe(expectedMessage);
});
