import type { CalculatorDefinition, ErrorText } from '@/features/calculator/calculator-definition';
import { describeCommonError } from '@/features/calculator/describe-error';
import { timberModel } from '@/lib/calculators/models/timber';
import {
  MAX_STOCK_LENGTH_COUNT,
  type TimberError,
  type TimberInputs,
  type TimberValue,
} from '@/lib/calculators/timber-order';
import type { LabelledValue } from '@/lib/reports/report';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { drawLayouts, findLayoutIndex, LAYOUTS_PER_PAGE } from './draw-layouts';
import { formatSection, formatStockLength, getPieceName } from './timber-names';
import { TIMBER_EXAMPLES } from './timber-presets';
import { buildTimberReport } from './timber-report';

function listTimberInputs(inputs: TimberInputs, units: UnitPreferences): LabelledValue[] {
  const section = formatSection(inputs, units);
  const stockLengthsMm = [...inputs.stockLengthsMm].sort((first, second) => first - second);
  return [
    ...(section === undefined ? [] : [{ label: 'Timber size', value: section }]),
    {
      label: 'Stock lengths',
      value: stockLengthsMm.map((lengthMm) => formatStockLength(lengthMm, units)).join(', '),
    },
    { label: 'Saw kerf', value: formatEnteredLength(inputs.kerfMm, units) },
    ...inputs.pieces.map((piece, index) => ({
      label: getPieceName(piece, index),
      value: `${piece.quantity} × ${formatEnteredLength(piece.lengthMm, units)}`,
    })),
  ];
}

function describeTimberError(
  error: TimberError,
  inputs: TimberInputs,
  units: UnitPreferences,
): ErrorText | undefined {
  if (error.code === 'piece_too_long') {
    return {
      title: `${getPieceName(inputs.pieces[error.pieceIndex], error.pieceIndex)} is too long`,
      message: `Over ${formatStockLength(error.longestStockMm, units)}. Split it, or add longer stock.`,
    };
  }
  if (error.code !== 'out_of_range') return undefined;
  if (error.field === 'pieces')
    return { title: 'Nothing to cut yet', message: 'Type the first length below.' };
  if (error.field === 'stockLengthsMm') {
    return {
      title: 'Choose your stock',
      message:
        inputs.stockLengthsMm.length === 0
          ? 'Under Stock, pick the lengths that you can buy.'
          : `Under Stock, keep no more than ${MAX_STOCK_LENGTH_COUNT} lengths.`,
    };
  }
  if (error.field.startsWith('pieces.')) return undefined;
  // The field is on a tab that may not be open.
  return { title: 'Check the Stock tab', message: describeCommonError(error, units).message };
}

export const timberDefinition: CalculatorDefinition<TimberInputs, TimberValue, TimberError> = {
  model: timberModel,
  createExample: (unitSystem) => TIMBER_EXAMPLES[unitSystem],
  buildReport: buildTimberReport,
  listInputs: listTimberInputs,
  listDrawings: (solution, units) =>
    Array.from(
      { length: Math.ceil(solution.value.layouts.length / LAYOUTS_PER_PAGE) },
      (_, pageIndex) => (highlightId?: string) => drawLayouts(solution, pageIndex, units, highlightId),
    ),
  findDrawingIndex: (focusId, { value }) => {
    const layoutIndex = findLayoutIndex(value.layouts, focusId);
    return layoutIndex < 0 ? undefined : Math.floor(layoutIndex / LAYOUTS_PER_PAGE);
  },
  drawingPageName: 'Page',
  describeError: describeTimberError,
};
