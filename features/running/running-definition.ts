import type { CalculatorDefinition, Solution } from '@/features/calculator/calculator-definition';
import { runningModel } from '@/lib/calculators/models/running';
import type { RunningError, RunningInputs, RunningValue } from '@/lib/calculators/running';
import { getMarkId, MARKS_TABLE_ID } from '@/lib/reports/marks-table';
import type { Report, ReportTable } from '@/lib/reports/report';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLength, formatLengthValue } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { drawRun } from './draw-run';
import { appendQuantity, getSegmentLabel, getSegmentTitle } from './segment-text';

type RunningSolution = Solution<RunningInputs, RunningValue>;

interface RunningMark {
  positionMm: number;
  lengthMm: number;
  label: string | undefined;
}

function listRunningMarks({ inputs, value }: RunningSolution): RunningMark[] {
  return inputs.segments
    .flatMap((segment) => Array.from({ length: segment.quantity ?? 1 }, () => segment))
    .map((segment, index) => ({
      positionMm: value.marksMm[index] ?? NaN,
      lengthMm: segment.lengthMm,
      label: getSegmentLabel(segment),
    }));
}

function createRunningTable(solution: RunningSolution, units: UnitPreferences): ReportTable {
  return {
    id: MARKS_TABLE_ID,
    title: 'Marks',
    columns: ['No.', 'Length', 'Mark'],
    note: 'Hook the tape on the start of the run. Each mark is the far end of its segment.',
    listRows: () =>
      listRunningMarks(solution).map(({ positionMm, lengthMm, label }, index) => ({
        id: getMarkId(index),
        cells: [`${index + 1}`, formatLengthValue(lengthMm, units), formatLengthValue(positionMm, units)],
        detail: label,
      })),
    listMarks: () => ({ origin: 'from the start', marks: listRunningMarks(solution) }),
  };
}

function buildRunningReport(solution: RunningSolution, units: UnitPreferences): Report {
  const { marksMm, totalMm } = solution.value;
  const isEmpty = marksMm.length === 0;
  return {
    // The count includes repeats, so it can exceed the number of segments.
    caption: isEmpty ? 'Running total' : `Total of ${formatCount(marksMm.length, 'length')}`,
    headline: formatLength(totalMm, units),
    stats: [],
    notices: [],
    tables: isEmpty ? [] : [createRunningTable(solution, units)],
  };
}

export const runningDefinition: CalculatorDefinition<RunningInputs, RunningValue, RunningError> = {
  model: runningModel,
  // The list starts empty, because a leftover sample segment would be added into the user's total.
  createExample: () => ({ segments: [] }),
  buildReport: buildRunningReport,
  listInputs: ({ segments }, units) =>
    segments.map((segment, index) => ({
      label: getSegmentLabel(segment) ?? getSegmentTitle(index),
      value: appendQuantity(formatEnteredLength(segment.lengthMm, units), segment),
    })),
  listDrawings: (solution, units) => [(highlightId) => drawRun(solution, units, highlightId)],
};
