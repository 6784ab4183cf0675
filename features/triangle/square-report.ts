import type { SquareCheck, SquareCheckInputs } from '@/lib/calculators/triangle';
import type { Report } from '@/lib/reports/report';
import { formatLength, formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import { formatDecimal } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { findSquareCorrection } from './square-correction';

const ADVICE = {
  in: 'Too open. Pull the far end of B in.',
  out: 'Too tight. Push the far end of B out.',
};

export function buildSquareReport(
  inputs: SquareCheckInputs,
  check: SquareCheck,
  units: UnitPreferences,
): Report {
  const { measuredDiagonalMm } = inputs;
  const { diagonalMm, cornerAngleDegrees } = check;
  const report = { caption: 'Square check', tables: [] };
  if (measuredDiagonalMm === undefined || cornerAngleDegrees === undefined) {
    return {
      ...report,
      headline: `Diagonal ${formatLength(diagonalMm, units)}`,
      stats: [],
      notices: [{ tone: 'muted', message: 'Measure between the two far ends.' }],
    };
  }

  const stats = [
    { label: 'Should be', value: formatLengthValue(diagonalMm, units) },
    { label: 'Measured', value: formatLengthInput(measuredDiagonalMm, units) },
    { label: 'Corner', value: `${formatDecimal(cornerAngleDegrees, 2)}°` },
  ];
  const correction = findSquareCorrection(inputs, check, units);
  if (!correction) {
    const step = units.unitSystem === 'metric' ? 'millimetre' : `1/${units.fractionDenominator}″`;
    const message = `Right to the nearest ${step}`;
    return { ...report, headline: 'It’s square', stats, notices: [{ tone: 'success', message }] };
  }
  return {
    ...report,
    headline: `Move side B ${correction.direction} by ${formatLength(correction.distanceMm, units)}`,
    stats,
    notices: [{ tone: 'warning', message: ADVICE[correction.direction] }],
  };
}
