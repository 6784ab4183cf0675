import { getOutcome, IMPERIAL } from '@/test/calculator-outcome';

import { spacingDefinition } from './spacing-definition';

const INCH = 25.4;

it('never shows a gap above the maximum', () => {
  const inputs = { spanMm: 9.1 * INCH, itemWidthMm: 1.5 * INCH, maxGapMm: 3.875 * INCH };
  const { report } = getOutcome(spacingDefinition, inputs, { ...IMPERIAL, fractionDenominator: 2 });
  expect(report.headline).toBe('1 piece, 3 3/4″ gap');
});

it('says how far a spacer of the rounded gap drifts', () => {
  const inputs = { spanMm: 71 * INCH, itemWidthMm: 1.5 * INCH, maxGapMm: 4 * INCH };
  expect(getOutcome(spacingDefinition, inputs, IMPERIAL).report.notices[0].message).toBe(
    'The exact gap is 3.679″. Use the marks: 3 11/16″ spacers drift 1/8″.',
  );
});
