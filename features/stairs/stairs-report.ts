import type { Solution } from '@/features/calculator/calculator-definition';
import { convertToRadians } from '@/lib/calculators/geometry';
import { getStepFormat, stairsModel } from '@/lib/calculators/models/stairs';
import type { StairsInputs, StairsValue } from '@/lib/calculators/stairs';
import { listLengthRows } from '@/lib/reports/length-rows';
import { createMarksTable } from '@/lib/reports/marks-table';
import type { Report, ReportRow } from '@/lib/reports/report';
import { formatLengthValue } from '@/lib/units/format-length';
import { formatMinimumLength } from '@/lib/units/format-limit';
import { formatAngle, formatCount } from '@/lib/units/format-number';
import { ceilLength } from '@/lib/units/round-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { listStairsNotices } from './stairs-notices';

const CUTS_TABLE_ID = 'cuts';

/** The tab, rows and field that the stringer drawing shows better than the elevation does. */
export const STRINGER_FOCUS_IDS = [
  CUTS_TABLE_ID,
  'riserHeightMm',
  'goingMm',
  'firstRiserCutMm',
  'topTreadCutMm',
  'topDropMm',
  'throatMm',
  'stringerWidthMm',
];

function listCutRows(inputs: StairsInputs, stairs: StairsValue, units: UnitPreferences): ReportRow[] {
  return [
    ...listLengthRows(stairs, getStepFormat(inputs, stairs, units), [
      ['riserHeightMm', 'Riser', `${formatCount(stairs.riserCount, 'riser')}, finished`],
      ['goingMm', 'Going', `${formatCount(stairs.treadCount, 'tread')}, nosing to nosing`],
      ['firstRiserCutMm', 'First riser cut', 'Allows for the tread and the bottom flooring'],
      ['topTreadCutMm', 'Top tread cut', 'The trimmer face is the top riser'],
      ['topDropMm', 'Top drop', 'From the unfinished upper floor down to the top seat'],
    ]),
    ...listLengthRows({ ...stairs, boardLengthMm: ceilLength(stairs.boardLengthMm, units) }, units, [
      ['throatMm', 'Throat', 'Timber left under the notches'],
      ['stringerLengthMm', 'Stringer length', 'Along the pitch line, first nosing to last'],
      ['boardLengthMm', 'Board to buy', 'For one stringer, with about a step spare for the ends'],
      ['finishedRiseMm', 'Finished rise', 'From finished floor to finished floor'],
    ]),
  ];
}

function describeMarks(stairs: StairsValue, units: UnitPreferences): string {
  // The first riser cut runs back from the first mark, towards the end of the board.
  const endDistanceMm = stairs.firstRiserCutMm * Math.sin(convertToRadians(stairs.angleDegrees));
  return `Along the stringer’s top edge, from the first step’s point. Put that point at least ${formatMinimumLength(endDistanceMm, units)} from the end of the board.`;
}

export function buildStairsReport(
  { inputs, value: stairs }: Solution<StairsInputs, StairsValue>,
  units: UnitPreferences,
): Report {
  return {
    caption: 'Your stair',
    headline: stairsModel.formatSummary(inputs, stairs, units),
    stats: [
      { label: 'Going', value: formatLengthValue(stairs.goingMm, getStepFormat(inputs, stairs, units)) },
      { label: 'Stringer', value: formatLengthValue(stairs.stringerLengthMm, units) },
      { label: 'Angle', value: formatAngle(stairs.angleDegrees) },
    ],
    notices: listStairsNotices(inputs, stairs, units),
    tables: [
      {
        id: CUTS_TABLE_ID,
        title: 'Cuts',
        listRows: () => listCutRows(inputs, stairs, units),
      },
      createMarksTable({
        itemName: 'Step',
        marksMm: stairs.marksMm,
        origin: 'from the first step',
        note: describeMarks(stairs, units),
        units,
        describeMark: (index) =>
          index === stairs.treadCount ? 'Past the top cut: it only lines up the square' : undefined,
      }),
    ],
  };
}
