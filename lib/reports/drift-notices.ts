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
  // Where the headline shows the gauge's own length, the drift needs explaining.
  const isShownAsGauge =
    formatLength(lengthMm, { ...units, precision: 'fine' }) === formatLength(gaugeMm, units);
  const exactLength = isShownAsGauge ? `The exact ${name} is ${formatExactLength(lengthMm, units)}. ` : '';
  return [{ tone: 'muted', message: exactLength + advice }];
}
