import { describeCommonError } from './describe-error';

test('rounds the bounds of a range inwards, whatever the chosen fraction', () => {
  const error = { code: 'out_of_range', field: 'nosingMm', minimum: 3, maximum: 50 };

  const { message } = describeCommonError(error, { unitSystem: 'imperial', fractionDenominator: 2 });

  expect(message).toBe('Use a length between 1/8″ and 1 15/16″.');
});
