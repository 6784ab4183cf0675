import type { CalculatorDefinition, ErrorText, Solution } from '@/features/calculator/calculator-definition';
import {
  countPieces,
  type CutListInput,
  type CutListPart,
  type CutListValue,
  type PartTooLargeError,
} from '@/lib/calculators/cut-list';
import { cutListModel } from '@/lib/calculators/cut-list/model';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { MM_PER_INCH, type UnitPreferences, type UnitSystem } from '@/lib/units/unit-preferences';

import { parsePartId, parsePlanItemId } from './cut-list-ids';
import { describePart, formatSize, getPartLabel, getPartName } from './cut-list-names';
import { buildCutListReport } from './cut-list-report';
import { drawSheet } from './draw-sheet';
import { calculateInstantLayout, type InstantLayoutError } from './search/instant-layout';

type ExamplePart = [name: string, width: number, height: number, quantity: number, canRotate: boolean];

function createParts(mmPerUnit: number, rows: ExamplePart[]): CutListPart[] {
  return rows.map(([name, width, height, quantity, canRotate]) => ({
    name,
    widthMm: width * mmPerUnit,
    heightMm: height * mmPerUnit,
    quantity,
    canRotate,
  }));
}

const EXAMPLES: Record<UnitSystem, CutListInput> = {
  metric: {
    sheet: { widthMm: 2440, heightMm: 1220 },
    kerfMm: 3,
    trimMm: 0,
    parts: createParts(1, [
      ['Side', 720, 560, 8, false],
      ['Base', 860, 560, 4, true],
      ['Shelf', 600, 500, 4, true],
      ['Rail', 860, 100, 6, true],
    ]),
  },
  imperial: {
    sheet: { widthMm: 96 * MM_PER_INCH, heightMm: 48 * MM_PER_INCH },
    kerfMm: MM_PER_INCH / 8,
    trimMm: 0,
    parts: createParts(MM_PER_INCH, [
      ['Side', 30, 23, 8, false],
      ['Base', 34, 23, 4, true],
      ['Shelf', 22, 20, 4, true],
      ['Rail', 34, 4, 6, true],
    ]),
  },
};

function describeOversizePart(
  error: PartTooLargeError,
  inputs: CutListInput,
  units: UnitPreferences,
): ErrorText {
  const name = getPartName(inputs.parts[error.partIndex], error.partIndex);
  const remedies = [
    ...(error.fitsIfRotated ? ['Allow it to rotate'] : []),
    ...(error.fitsWithLessTrim ? ['Use less edge trim'] : []),
  ];
  const remedy = remedies[0] ? `${remedies[0]}, and it will fit.` : 'Make it smaller, or use a larger sheet.';
  return {
    title: `${name} doesn’t fit`,
    message: `${name} is too big for a ${formatSize(inputs.sheet, units)} sheet. ${remedy}`,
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
  createExample: (unitSystem) => EXAMPLES[unitSystem],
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
      return {
        title: 'Check the sheet',
        message: 'Give the sheet a size, a kerf, and a trim of under half its width.',
      };
    }
    return undefined;
  },
};
