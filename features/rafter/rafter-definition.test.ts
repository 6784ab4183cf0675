import { getOutcome, METRIC } from '@/test/calculator-outcome';

import { rafterDefinition } from './rafter-definition';

const getReport = (changes) =>
  getOutcome(rafterDefinition, { ...rafterDefinition.createExample('metric'), ...changes }, METRIC).report;

it('rounds the board to buy up', () => {
  // 4032.5 / cos 30° + 190 × tan 30° is 4766.03.
  const rows = getReport({}).tables[0].listRows();
  expect(rows.find(({ id }) => id === 'boardLengthMm').cells[1]).toBe('4767 mm');
});

it('shows a notch that rounds to its limit as a decimal', () => {
  expect(getReport({ seatLengthMm: 120.4, rafterDepthMm: 180 }).notices[0].message).toBe(
    'The 60.2 mm notch is over 60 mm, a third of the depth. Shorten the seat.',
  );
});
