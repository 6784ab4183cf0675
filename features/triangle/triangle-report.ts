import type { TriangleSolveInputs } from '@/lib/calculators/models/triangle';
import type { RightTriangle, TriangleField } from '@/lib/calculators/triangle';
import type { Report } from '@/lib/reports/report';
import { formatLength } from '@/lib/units/format-length';
import { formatAngle, formatDecimal, formatPercent } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { TRIANGLE_LABELS } from './triangle-labels';

/** The first of these that was not typed is the headline. */
const FIELDS_BY_PRIORITY: readonly TriangleField[] = ['diagonalMm', 'riseMm', 'runMm', 'angleDegrees'];

function describeSlope({ riseMm, runMm, slopePercent }: RightTriangle): string {
  const gradient = riseMm <= runMm ? `, or 1 in ${formatDecimal(runMm / riseMm, 2)}` : '';
  return `The slope is ${formatPercent(slopePercent)}${gradient}.`;
}

export function buildTriangleReport(
  { given }: TriangleSolveInputs,
  triangle: RightTriangle,
  units: UnitPreferences,
): Report {
  const givenNames = given.map(({ name }) => name);
  const [headlineField = 'diagonalMm', statField = 'angleDegrees'] = FIELDS_BY_PRIORITY.filter(
    (field) => !givenNames.includes(field),
  );
  const formatField = (field: TriangleField): string =>
    field === 'angleDegrees' ? formatAngle(triangle[field]) : formatLength(triangle[field], units);
  return {
    caption: `From ${givenNames.map((name) => TRIANGLE_LABELS[name].toLowerCase()).join(' and ')}`,
    headline: `${TRIANGLE_LABELS[headlineField]} ${formatField(headlineField)}`,
    stats: [
      { label: TRIANGLE_LABELS[statField], value: formatField(statField) },
      { label: 'Top angle', value: formatAngle(triangle.otherAngleDegrees) },
      { label: 'Pitch', value: `${formatDecimal(triangle.risePer12, 2)} in 12` },
    ],
    notices: [{ tone: 'muted', message: describeSlope(triangle) }],
    tables: [],
  };
}
