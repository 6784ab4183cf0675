import { formatExactLength, formatLength } from '@/lib/units/format-length';
import { roundLength } from '@/lib/units/round-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import type { ReportNotice } from './report';

interface RepeatedLength {
  /** Such as "gap". */
  name: string;
  /** What would repeat the rounded length, in the plural, such as "spacers". */
  gaugeName: string;
  lengthMm: number;
  repeatCount: number;
}

/** A gauge of the rounded length repeats its rounding error. Says by how much, if that is measurable. */
export function listDriftNotices(
  { name, gaugeName, lengthMm, repeatCount }: RepeatedLength,
  units: UnitPreferences,
): ReportNotice[] {
  const gaugeMm = roundLength(lengthMm, units);
  const driftMm = Math.abs(gaugeMm - lengthMm) * repeatCount;
  if (roundLength(driftMm, units) === 0) return [];
  const drift = `${formatLength(gaugeMm, units)} ${gaugeName} drift ${formatLength(driftMm, units)}`;
  const advice = gaugeMm === 0 ? 'Use the marks.' : `Use the marks: ${drift}.`;
  // A metric headline has one decimal, which usually shows why the gauge drifts.
  const hidesRounding =
    units.unitSystem === 'imperial' ||
    formatLength(lengthMm, { ...units, precision: 'fine' }) === formatLength(gaugeMm, units);
  const exactLength = hidesRounding ? `The exact ${name} is ${formatExactLength(lengthMm, units)}. ` : '';
  return [{ tone: 'muted', message: exactLength + advice }];
}
