import { layoutDrawing } from '@/lib/diagram/layout-drawing';
import { getOutcome, METRIC } from '@/test/calculator-outcome';

import { rafterDefinition } from './rafter-definition';

const getRafterOutcome = (changes) =>
  getOutcome(rafterDefinition, { ...rafterDefinition.createExample('metric'), ...changes }, METRIC);
const getReport = (changes) => getRafterOutcome(changes).report;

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

it('says how to fix a notch that cuts the rafter through', () => {
  expect(getRafterOutcome({ seatLengthMm: 400 }).message).toBe(
    'Use a seat under 380 mm, or a deeper rafter.',
  );
});

it('highlights a label for every row', () => {
  const { report, drawings, solution } = getRafterOutcome({});
  const rowIds = report.tables.flatMap((table) => table.listRows()).map(({ id }) => id);

  const highlightedIds = rowIds.filter((highlightId) => {
    const drawing = drawings[rafterDefinition.findDrawingIndex(highlightId, solution)](highlightId);
    const { texts } = layoutDrawing(drawing, { width: 288, height: 160, highlightId });
    return texts.some(({ style }) => style === 'onAccent');
  });

  expect(highlightedIds).toEqual(rowIds);
});
