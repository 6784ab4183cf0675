import type { OpeningInputs, WallInputs } from '@/lib/calculators/models/wall';
import type { LabelledValue } from '@/lib/reports/report';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLengthInput } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { DOUBLE_STUD_NAMES, getIntersectionName, getOpeningName, WALL_LABELS } from '../wall-names';

function formatOpening(opening: OpeningInputs, units: UnitPreferences): string {
  return [
    `${formatLengthInput(opening.widthMm, units)} × ${formatEnteredLength(opening.heightMm, units)}`,
    `${formatEnteredLength(opening.positionMm, units)} from the left end`,
    `head at ${formatEnteredLength(opening.headHeightMm, units)}`,
    `${formatEnteredLength(opening.lintelDepthMm, units)} lintel`,
  ].join(', ');
}

export function listWallInputs(inputs: WallInputs, units: UnitPreferences): LabelledValue[] {
  const createLine = (key: keyof typeof WALL_LABELS, lengthMm: number): LabelledValue => ({
    label: WALL_LABELS[key],
    value: formatEnteredLength(lengthMm, units),
  });
  const { timberDepthMm, noggingRowCount, openings } = inputs;
  return [
    createLine('lengthMm', inputs.lengthMm),
    ...(inputs.wallType === 'raked'
      ? [createLine('startHeightMm', inputs.startHeightMm), createLine('endHeightMm', inputs.endHeightMm)]
      : [createLine('heightMm', inputs.heightMm)]),
    {
      label: WALL_LABELS.studSpacingMm,
      value: formatEnteredLength(inputs.studSpacingMm, { ...units, isInchesOnly: true }),
    },
    createLine('timberThicknessMm', inputs.timberThicknessMm),
    ...(timberDepthMm === undefined ? [] : [createLine('timberDepthMm', timberDepthMm)]),
    { label: WALL_LABELS.layoutDirection, value: `The ${inputs.layoutDirection} end` },
    { label: WALL_LABELS.doubleStuds, value: DOUBLE_STUD_NAMES[inputs.doubleStuds] },
    { label: WALL_LABELS.topPlateCount, value: `${inputs.topPlateCount}` },
    ...(noggingRowCount > 0 ? [{ label: 'Noggings', value: formatCount(noggingRowCount, 'row') }] : []),
    ...inputs.intersections.map(({ positionMm, widthMm }, index) => ({
      label: getIntersectionName(index),
      value: `${formatEnteredLength(widthMm, units)} thick, centre ${formatEnteredLength(positionMm, units)} from the left end`,
    })),
    ...openings.map((opening, index) => ({
      label: getOpeningName(openings, index),
      value: formatOpening(opening, units),
    })),
  ];
}
