import { getOutcome, IMPERIAL, METRIC } from '@/test/calculator-outcome';

import { stairsDefinition } from './stairs-definition';

const INCH = 25.4;
const HALVES = { ...IMPERIAL, fractionDenominator: 2 };

const getStairsOutcome = (changes, units) =>
  getOutcome(stairsDefinition, { ...stairsDefinition.createExample(units.unitSystem), ...changes }, units);
const getReport = (changes, units) => getStairsOutcome(changes, units).report;
const listMessages = (changes, units) => getReport(changes, units).notices.map(({ message }) => message);

it('never shows a riser above the maximum', () => {
  expect(getReport({ totalRiseMm: 108.5 * INCH }, HALVES).headline).toBe('14 risers at 7 3/4″');
});

it('quotes a region’s limit exactly at a coarse fraction', () => {
  expect(listMessages({ totalRiseMm: 112 * INCH, maxRiserMm: 8 * INCH, region: 'us' }, HALVES)).toContain(
    'US IRC guidance: risers of at most 7 3/4″, not 8″. Lower the max riser.',
  );
});

it('shows a going that rounds to its limit as a decimal', () => {
  expect(listMessages({ availableRunMm: 130.74 * INCH, region: 'us' }, IMPERIAL)).toContain(
    'US IRC guidance: a going of at least 10″, not 9.98″. Allow more run.',
  );
});

it('shows a throat that rounds to its limit as a decimal', () => {
  expect(listMessages({ stringerWidthMm: 10.9 * INCH }, HALVES)).toContain(
    'The throat is 4.9″, under 5″. Use a wider stringer.',
  );
});

it('shows a pitch that rounds to its limit with two decimals', () => {
  // atan(180 / 238.7) is 37.019°.
  expect(listMessages({ availableRunMm: 25 + 14 * 238.7, region: 'new_zealand' }, METRIC)).toContain(
    'New Zealand guidance: a pitch of at most 37°, not 37.02°. Allow more run.',
  );
});

it('shows no passed check beside a warning', () => {
  expect(getReport({ stringerWidthMm: 240 }, METRIC).notices.map(({ tone }) => tone)).toEqual(['warning']);
});

it('tells the set-out view that the last mark is past the top cut', () => {
  expect(getReport({}, METRIC).tables[1].listMarks().marks.at(-1).label).toContain('Past the top cut');
});

it('says how far the rounded riser drifts', () => {
  expect(listMessages({ totalRiseMm: 108 * INCH }, IMPERIAL)).toContain(
    'The exact riser is 7.714″. Use the marks: 7 11/16″ steps drift 3/8″.',
  );
});

it('rounds the board to buy up', () => {
  // 14 steps of 12 1/2″, and a little more.
  const rows = getReport({ totalRiseMm: 105.125 * INCH }, HALVES).tables[0].listRows();
  expect(rows.find(({ id }) => id === 'boardLengthMm').cells[1]).toBe('14′ 7 1/2″');
});

it('says how much board to leave before the first mark', () => {
  // 148 × sin 35.75° is 86.5.
  expect(getReport({}, METRIC).tables[1].note).toContain('at least 87 mm from the end');
});

it.each([
  [{ totalRiseMm: 150, topFloorThicknessMm: 19 }, 'A stair needs a rise over 171 mm'],
  [{ availableRunMm: 200 }, 'The steps don’t fit'],
  [{ maxRiserMm: 19 }, 'Keep the tread under the riser’s 18 mm, or raise the max riser'],
  [{ topFloorThicknessMm: 250 }, 'Keep the flooring under 216 mm'],
  [{ stringerWidthMm: 140 }, 'Use a stringer over 147 mm'],
  [{ stringerWidthMm: 0 }, 'Use a length over 0'],
])('says how to fix %j', (changes, expected) => {
  expect(getStairsOutcome(changes, METRIC).message).toContain(expected);
});
