import type { Solution } from '@/features/calculator/calculator-definition';
import type { RafterInputs } from '@/lib/calculators/models/rafter';
import type { RafterValue } from '@/lib/calculators/rafter';
import { listLengthRows } from '@/lib/reports/length-rows';
import type { Report, ReportNotice, ReportRow } from '@/lib/reports/report';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLength, formatLengthValue } from '@/lib/units/format-length';
import { formatComparedLengths } from '@/lib/units/format-limit';
import { formatAngle, formatDecimal } from '@/lib/units/format-number';
import { ceilLength } from '@/lib/units/round-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

export const BIRDSMOUTH_TABLE_ID = 'birdsmouth';
export const HIP_TABLE_ID = 'hip';

function listCutRows(inputs: RafterInputs, rafter: RafterValue, units: UnitPreferences): ReportRow[] {
  return [
    {
      id: 'plumbCut',
      cells: ['Plumb cut', formatAngle(rafter.plumbCutDegrees)],
      detail: 'Off square: ridge, heel and tail',
    },
    { id: 'seatCut', cells: ['Seat cut', formatAngle(rafter.seatCutDegrees)], detail: 'Off square' },
    {
      id: 'seatLengthMm',
      cells: ['Seat', formatEnteredLength(inputs.seatLengthMm, units)],
      detail: 'The level cut that bears on the plate',
    },
    ...listLengthRows(rafter, units, [
      ['heelHeightMm', 'Heel', 'The plumb cut against the plate'],
      ['heightAbovePlateMm', 'Above the plate', 'Plumb, from the seat to the top edge'],
      ['notchDepthMm', 'Notch depth', 'Square to the rafter’s edge'],
    ]),
  ];
}

function listNotices(inputs: RafterInputs, rafter: RafterValue, units: UnitPreferences): ReportNotice[] {
  if (inputs.seatLengthMm === 0) return [];
  const [depth, limit] = formatComparedLengths(rafter.notchDepthMm, [inputs.rafterDepthMm / 3], units);
  return rafter.warnings.includes('notch_too_deep')
    ? [
        {
          tone: 'warning',
          message: `The ${depth} notch is over ${limit}, a third of the depth. Shorten the seat.`,
        },
      ]
    : [{ tone: 'success', message: `${depth} notch: within 1/3 of the depth` }];
}

export function buildRafterReport(
  { inputs, value: rafter }: Solution<RafterInputs, RafterValue>,
  units: UnitPreferences,
): Report {
  return {
    caption: `Common rafter · ${formatDecimal(rafter.risePer12, 2)}/12`,
    headline: `${formatLength(rafter.totalLengthMm, units)} overall`,
    stats: [
      { label: 'To heel', value: formatLengthValue(rafter.rafterLengthMm, units) },
      { label: 'Plumb', value: formatAngle(rafter.plumbCutDegrees) },
      { label: 'Seat', value: formatAngle(rafter.seatCutDegrees) },
    ],
    notices: listNotices(inputs, rafter, units),
    tables: [
      {
        id: 'lengths',
        title: 'Lengths',
        note: 'Hook the tape on the ridge cut’s long point, and measure down the top edge.',
        listRows: () =>
          listLengthRows({ ...rafter, boardLengthMm: ceilLength(rafter.boardLengthMm, units) }, units, [
            ['rafterLengthMm', 'Ridge to heel', 'From the ridge face to the birdsmouth'],
            ['totalLengthMm', 'Overall', 'To the tail’s plumb line'],
            ['tailLengthMm', 'Tail', 'From the heel, along the rafter'],
            ['boardLengthMm', 'Board to buy', 'Allows for the slant of the plumb cuts'],
            ['runMm', 'Run', 'From the wall’s outer face to the ridge face'],
            ['riseMm', 'Rise', 'How far the top edge climbs from the heel to the ridge'],
          ]),
      },
      { id: BIRDSMOUTH_TABLE_ID, title: 'Cuts', listRows: () => listCutRows(inputs, rafter, units) },
      {
        id: HIP_TABLE_ID,
        title: 'Hip',
        note: 'For equal pitches on a square corner.',
        listRows: () =>
          listLengthRows(rafter, units, [
            [
              'hipLengthMm',
              'Hip length',
              'Along the centre line, without the tail or any allowance for thickness',
            ],
            ['jackDifferenceMm', 'Jack difference', 'Each jack is this much shorter than the last'],
          ]),
      },
    ],
  };
}
