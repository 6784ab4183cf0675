import type { Solution } from '@/features/calculator/calculator-definition';
import {
  hasExpansionGapBefore,
  isRowRipped,
  type FlooringInputs,
  type FlooringValue,
  type FlooringWarning,
} from '@/lib/calculators/flooring';
import { flooringModel } from '@/lib/calculators/models/flooring';
import { createMarksTable } from '@/lib/reports/marks-table';
import type { LabelledValue, Report } from '@/lib/reports/report';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLength, formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

type FlooringSolution = Solution<FlooringInputs, FlooringValue>;

/** What sets a row apart from a whole board laid tight. Undefined for such a board. */
function describeRow(
  { inputs, value: floor }: FlooringSolution,
  index: number,
  units: UnitPreferences,
): string | undefined {
  const widthMm = floor.rowWidthsMm[index] ?? inputs.coverWidthMm;
  const steps = [
    ...(hasExpansionGapBefore(inputs, index)
      ? [`Leave a ${formatEnteredLength(inputs.expansionGapMm, units)} gap before it`]
      : []),
    ...(isRowRipped(inputs, widthMm) ? [`Rip to ${formatLength(widthMm, units)} cover`] : []),
  ];
  return steps.length > 0 ? steps.join(' · ') : undefined;
}

function describeWarning(warning: FlooringWarning, floor: FlooringValue, units: UnitPreferences): string {
  switch (warning) {
    case 'narrow_last_row':
      return 'Last row is under 1/3 of a board.';
    case 'wide_end_gap':
      return `The last row is a whole board, and leaves ${formatLength(floor.endGapMm, { ...units, precision: 'fine' })} at the far wall.`;
  }
}

export function buildFlooringReport(solution: FlooringSolution, units: UnitPreferences): Report {
  const { inputs, value: floor } = solution;
  const createRowStat = (position: string, widthMm: number): LabelledValue =>
    isRowRipped(inputs, widthMm)
      ? { label: `${position} rip`, value: formatLengthValue(widthMm, units) }
      : { label: `${position} row`, value: formatLengthInput(widthMm, units) };
  return {
    caption: 'Your layout',
    headline: flooringModel.formatSummary(inputs, floor, units),
    stats: [
      createRowStat('First', floor.firstRowWidthMm),
      createRowStat('Last', floor.lastRowWidthMm),
      { label: 'Gaps', value: `${floor.expansionGapMarksMm.length}` },
    ],
    notices: floor.warnings.map((warning) => ({
      tone: 'warning',
      message: describeWarning(warning, floor, units),
    })),
    tables: [
      createMarksTable({
        itemName: 'Row',
        marksMm: floor.marksMm,
        origin: 'from the starting wall',
        note: 'Butt the tape to the starting wall. Each mark is the near edge of a row’s face: the board goes past it, away from that wall.',
        units,
        describeMark: (index) => describeRow(solution, index, units),
      }),
    ],
  };
}
