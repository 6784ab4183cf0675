import type { Solution } from '@/features/calculator/calculator-definition';
import { convertToFrameInputs, type WallInputs } from '@/lib/calculators/models/wall';
import type { WallValue } from '@/lib/calculators/wall';
import type { LabelledValue, Report, ReportNotice } from '@/lib/reports/report';
import { formatLength, formatLengthValue } from '@/lib/units/format-length';
import { formatAngle, formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { formatStudSpacing, getOpeningName } from '../wall-names';
import { createCutListTable } from './cut-list-table';
import { createStudMarksTable, createTopPlateMarksTable } from './marks-tables';

function listStats(inputs: WallInputs, wall: WallValue, units: UnitPreferences): LabelledValue[] {
  const { shortPointMm = NaN, longPointMm = NaN } = wall.studs[0] ?? {};
  if (wall.rakeAngleDegrees > 0) {
    return [
      { label: 'Rake', value: formatAngle(wall.rakeAngleDegrees) },
      { label: 'Top plate', value: formatLengthValue(wall.topPlateLengthMm, units) },
      { label: 'LP − SP', value: formatLengthValue(longPointMm - shortPointMm, units) },
    ];
  }
  const diagonalMm = Math.hypot(inputs.lengthMm, convertToFrameInputs(inputs).startHeightMm);
  return [
    { label: 'Stud', value: formatLengthValue(longPointMm, units) },
    { label: 'Plate', value: formatLengthValue(inputs.lengthMm, units) },
    { label: 'Diagonal', value: formatLengthValue(diagonalMm, units) },
  ];
}

function listNotices(inputs: WallInputs, wall: WallValue, units: UnitPreferences): ReportNotice[] {
  const messages = wall.warnings.map(({ openingIndex, gapMm }) => {
    const gap = formatLength(gapMm, { ...units, precision: 'fine' });
    return `${getOpeningName(inputs.openings, openingIndex)} has no room for a king stud. Pack ${gap} beside its jack.`;
  });
  // Both jacks of one opening can have the same gap.
  return [...new Set(messages)].map((message) => ({ tone: 'warning', message }));
}

export function buildWallReport(
  { inputs, value: wall }: Solution<WallInputs, WallValue>,
  units: UnitPreferences,
): Report {
  const isRaked = wall.rakeAngleDegrees > 0;
  return {
    caption: isRaked ? 'Raked wall' : 'Straight wall',
    headline: `${formatCount(wall.studs.length, 'stud')} at ${formatStudSpacing(inputs.studSpacingMm, units)} centres`,
    stats: listStats(inputs, wall, units),
    notices: listNotices(inputs, wall, units),
    tables: [
      createStudMarksTable(inputs, wall, units),
      ...(isRaked ? [createTopPlateMarksTable(inputs, wall, units)] : []),
      createCutListTable(inputs, wall, units),
    ],
  };
}
