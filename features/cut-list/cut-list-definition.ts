import type { CalculatorDefinition, ErrorText, Solution } from '@/features/calculator/calculator-definition';
import { describeCommonError } from '@/features/calculator/describe-error';
import {
  countPieces,
  type CutListInput,
  type CutListValue,
  type PartTooLargeError,
} from '@/lib/calculators/cut-list';
import { cutListModel } from '@/lib/calculators/cut-list/model';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { parsePartId, parsePlanItemId } from './cut-list-ids';
import { describePart, formatSize, getPartLabel, getPartName } from './cut-list-names';
import { CUT_LIST_EXAMPLES } from './cut-list-presets';
import { buildCutListReport } from './cut-list-report';
import { drawSheet } from './draw-sheet';
import { calculateInstantLayout, type InstantLayoutError } from './search/instant-layout';

function describeRemedy({ fitsIfRotated, fitsWithLessTrim }: PartTooLargeError): string {
  if (fitsIfRotated) return 'Allow it to rotate, and it will fit.';
  return fitsWithLessTrim
    ? 'Use less edge trim, and it will fit.'
    : 'Make it smaller, or use a larger sheet.';
}

function describeOversizePart(
  error: PartTooLargeError,
  inputs: CutListInput,
  units: UnitPreferences,
): ErrorText {
  const name = getPartName(inputs.parts[error.partIndex], error.partIndex);
  return {
    title: `${name} doesn’t fit`,
    message: `${name} is too big for a ${formatSize(inputs.sheet, units)} sheet. ${describeRemedy(error)}`,
  };
}

function findSheetIndex(
  focusId: string,
  { value }: Solution<CutListInput, CutListValue>,
): number | undefined {
  const planItem = parsePlanItemId('cut', focusId) ?? parsePlanItemId('offcut', focusId);
  if (planItem) return planItem.sheetIndex;
  // A part that is tapped on the drawing is already in view, so only its fields turn the page.
  const partIndex = /Mm$|quantity$/.test(focusId) ? parsePartId(focusId) : undefined;
  const sheetIndex = value.sheets.findIndex(({ placements }) =>
    placements.some((item) => item.partIndex === partIndex),
  );
  return sheetIndex < 0 ? undefined : sheetIndex;
}

export const cutListDefinition: CalculatorDefinition<CutListInput, CutListValue, InstantLayoutError> = {
  model: { ...cutListModel, calculate: calculateInstantLayout },
  createExample: (unitSystem) => CUT_LIST_EXAMPLES[unitSystem],
  buildReport: buildCutListReport,
  listInputs: (inputs, units) => [
    { label: 'Sheet', value: formatSize(inputs.sheet, units) },
    { label: 'Kerf', value: formatEnteredLength(inputs.kerfMm, units) },
    { label: 'Edge trim', value: formatEnteredLength(inputs.trimMm ?? 0, units) },
    ...inputs.parts.map((part, index) => ({
      label: getPartLabel(part, index),
      value: `${part.quantity} of ${describePart(part, units)}`,
    })),
  ],
  listDrawings: (solution, units) =>
    solution.value.sheets.map((sheet) => (highlightId) => drawSheet(solution, sheet, units, highlightId)),
  findDrawingIndex: findSheetIndex,
  drawingPageName: 'Sheet',
  describeError: (error, inputs, units) => {
    if (error.code === 'part_too_large') return describeOversizePart(error, inputs, units);
    if (error.code === 'layout_pending') {
      return {
        caption: 'Working',
        title: `Laying out ${countPieces(inputs.parts)} parts…`,
        message: 'You can keep typing.',
      };
    }
    if (error.code === 'no_parts') return { title: 'No parts yet', message: 'Add a part, or import a list.' };
    if (error.code === 'out_of_range' && parsePartId(error.field) === undefined) {
      // The field is on a tab that may not be open.
      return { title: 'Check the Sheet tab', message: describeCommonError(error, units).message };
    }
    return undefined;
  },
};
