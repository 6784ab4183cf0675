import { formatSection } from '@/features/timber/timber-names';
import type { Material } from '@/lib/calculators/calculator-model';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

/**
 * Names a group of timber. A calculator that knows only the width cannot tell a lintel's timber from a
 * rafter's, so that timber is named by its use and never summed with another's.
 */
export function formatTimberSize(
  timber: Extract<Material, { type: 'timber' }>,
  units: UnitPreferences,
): string {
  const { thicknessMm, widthMm, use } = timber;
  const section = formatSection(timber, units);
  if (section !== undefined) return `Timber ${section}`;
  if (thicknessMm !== undefined) return `Timber ${formatEnteredLength(thicknessMm, units)} thick`;
  return widthMm === undefined ? 'Timber' : `${use}, ${formatEnteredLength(widthMm, units)} deep`;
}
