import type { Solution } from '@/features/calculator/calculator-definition';
import {
  countPieces,
  isFewestPossible,
  type CutListInput,
  type CutListValue,
} from '@/lib/calculators/cut-list';
import type { Report, ReportRow } from '@/lib/reports/report';
import { sumBy } from '@/lib/sum-by';
import { formatCount, formatPercent } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { getPlanItemId } from './cut-list-ids';
import { formatSize } from './cut-list-names';
import { listCutSteps } from './cut-steps';
import { getCutPlan } from './get-cut-plan';

export const CUT_ORDER_TABLE_ID = 'order';

type CutListSolution = Solution<CutListInput, CutListValue>;

function listOffcutRows({ inputs, value }: CutListSolution, units: UnitPreferences): ReportRow[] {
  const rows = value.sheets.flatMap((sheet, sheetIndex) =>
    getCutPlan(inputs, sheet).offcuts.map((offcut, index) => ({
      id: getPlanItemId('offcut', { sheetIndex, index }),
      cells: [`Sheet ${sheetIndex + 1}`, formatSize(offcut, units)],
    })),
  );
  return rows.length > 0 ? rows : [{ id: 'no-offcuts', cells: ['Every sheet', 'None'] }];
}

export function buildCutListReport(solution: CutListSolution, units: UnitPreferences): Report {
  const { inputs, value } = solution;
  const cutCount = sumBy(value.sheets, (sheet) => getCutPlan(inputs, sheet).cuts.length);
  return {
    caption: isFewestPossible(value) ? 'Fewest possible' : 'Best found',
    headline: formatCount(value.sheets.length, 'sheet'),
    stats: [
      { label: 'Waste', value: formatPercent(value.wastePercent) },
      { label: 'Parts', value: `${countPieces(inputs.parts)}` },
      { label: 'Cuts', value: `${cutCount}` },
    ],
    notices: [],
    tables: [
      {
        id: CUT_ORDER_TABLE_ID,
        title: 'Cut order',
        columns: ['Cut', 'Measure'],
        note: 'Cuts are numbered by sheet: 1.3 is the third on sheet 1. Keep each piece the way up that it is drawn.',
        listRows: () =>
          listCutSteps(solution, units).map(({ id, number, distance, instruction }) => ({
            id,
            cells: [number, distance],
            detail: instruction,
          })),
      },
      {
        id: 'offcuts',
        title: 'Offcuts',
        note: 'What is left of each sheet, largest first.',
        listRows: () => listOffcutRows(solution, units),
      },
    ],
  };
}
