import { createRequestedInputs } from './create-requested-inputs';
import { TIMBER_EXAMPLES } from './timber-presets';

const METRIC = { unitSystem: 'metric', fractionDenominator: 16 };
const REQUEST = { listPieces: (longestStockMm) => [{ lengthMm: longestStockMm, quantity: 1 }] };

it('uses the stock lengths and kerf last chosen', () => {
  const lastInputs = { pieces: [], stockLengthsMm: [4800, NaN, 2400], kerfMm: 2 };
  expect(createRequestedInputs(REQUEST, lastInputs, METRIC)).toEqual({
    pieces: [{ lengthMm: 4800, quantity: 1 }],
    stockLengthsMm: [4800, 2400],
    kerfMm: 2,
  });
});

it('falls back to the example when the last stock and kerf are empty', () => {
  const { stockLengthsMm, kerfMm } = TIMBER_EXAMPLES.metric;
  const lastInputs = { pieces: [], stockLengthsMm: [], kerfMm: NaN };
  expect(createRequestedInputs(REQUEST, lastInputs, METRIC)).toMatchObject({ stockLengthsMm, kerfMm });
});

it('orders each length as the cut list shows it', () => {
  const request = { listPieces: () => [{ lengthMm: 532.5, quantity: 8 }] };
  expect(createRequestedInputs(request, undefined, METRIC).pieces).toEqual([{ lengthMm: 533, quantity: 8 }]);
});

it('does not round a piece past stock that was chosen in the other unit system', () => {
  const request = { listPieces: (longestStockMm) => [{ lengthMm: longestStockMm, quantity: 1 }] };
  const lastInputs = { pieces: [], stockLengthsMm: [4800], kerfMm: 3 };
  const { pieces } = createRequestedInputs(request, lastInputs, {
    unitSystem: 'imperial',
    fractionDenominator: 16,
  });
  expect(pieces[0].lengthMm).toBeLessThanOrEqual(4800);
});
