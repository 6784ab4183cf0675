import { formatLengthInput } from './format-length';
import type { UnitPreferences } from './unit-preferences';

/** Formats an input as its field shows it, with its unit, so that a typed 1/16″ survives a coarser fraction. */
export function formatEnteredLength(lengthMm: number, units: UnitPreferences): string {
  const text = formatLengthInput(lengthMm, units);
  return units.unitSystem === 'metric' ? `${text} mm` : text;
}
