import type { Solution } from '@/features/calculator/calculator-definition';
import type { Cut, CutListInput, CutListValue, SheetLayout } from '@/lib/calculators/cut-list';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { getPlanItemId } from './cut-list-ids';
import { formatSheetLength, formatSize, getPartLabel } from './cut-list-names';
import { getCutPlan } from './get-cut-plan';

/** One cut in the user's words. */
export interface CutStep {
  id: string;
  /** The sheet's number and the cut's, as in `2.5`. */
  number: string;
  distance: string;
  instruction: string;
}

function describeCut(cut: Cut, sheet: SheetLayout, { parts }: CutListInput, units: UnitPreferences): string {
  const edge = cut.direction === 'vertical' ? 'left' : 'top';
  const bladeSide = cut.kerfSide === 'after' ? 'past' : 'short of';
  const freedLabels = sheet.placements
    .filter((_placement, index) => cut.freedPlacementIndexes.includes(index))
    .map(({ partIndex }) => getPartLabel(parts[partIndex], partIndex));
  return [
    `On the ${formatSize(cut.piece, units)} piece.`,
    `${cut.kind === 'trim' ? 'Trim from' : 'From'} the ${edge} edge, blade ${bladeSide} the line.`,
    ...(freedLabels.length > 0 ? [`Finishes ${[...new Set(freedLabels)].join(' and ')}.`] : []),
  ].join(' ');
}

/** Every cut of every sheet, in sawing order. */
export function listCutSteps(
  { inputs, value }: Solution<CutListInput, CutListValue>,
  units: UnitPreferences,
): CutStep[] {
  return value.sheets.flatMap((sheet, sheetIndex) =>
    getCutPlan(inputs, sheet).cuts.map((cut, index) => ({
      id: getPlanItemId('cut', { sheetIndex, index }),
      number: `${sheetIndex + 1}.${index + 1}`,
      distance: formatSheetLength(cut.distanceMm, units),
      instruction: describeCut(cut, sheet, inputs, units),
    })),
  );
}
