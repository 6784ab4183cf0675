import { MM_PER_INCH } from '@/lib/units/unit-preferences';

import { layoutTape } from './tape-layout';

const METRIC = { unitSystem: 'metric', fractionDenominator: 16 };
const IMPERIAL = { unitSystem: 'imperial', fractionDenominator: 16 };
const WIDTH = 288;

/** How many ticks lie between the label `text` and the pointer. */
function countTicksAfterLabel({ ticks, labels }, text) {
  const label = labels.find((candidate) => candidate.text === text);
  return ticks.filter(({ x }) => x > label.x && x <= WIDTH / 2).length;
}

it('points seven millimetres past 1840 for 1847', () => {
  expect(countTicksAfterLabel(layoutTape(1847.3, METRIC, WIDTH), '1840')).toBe(7);
});

it('points five sixteenths past 3′ 4″ for 3′ 4 5/16″', () => {
  expect(countTicksAfterLabel(layoutTape(40.3125 * MM_PER_INCH, IMPERIAL, WIDTH), '3′ 4″')).toBe(5);
});

it('points at the fraction that the mark is rounded to', () => {
  const layout = layoutTape(40.3125 * MM_PER_INCH, { ...IMPERIAL, fractionDenominator: 4 }, WIDTH);

  expect(countTicksAfterLabel(layout, '3′ 4″')).toBe(4);
});

it('points at the sixteenth that is shown for a mark under the chosen fraction', () => {
  const { startX } = layoutTape(MM_PER_INCH / 16, { ...IMPERIAL, fractionDenominator: 2 }, WIDTH);

  expect(startX).toBe(layoutTape(MM_PER_INCH / 16, IMPERIAL, WIDTH).startX);
});

it('begins at the hook when the mark is near the start', () => {
  const { startX, ticks } = layoutTape(0, METRIC, WIDTH);

  expect([startX, ticks[0].x]).toEqual([WIDTH / 2, WIDTH / 2]);
});
