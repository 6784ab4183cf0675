import { M3_PER_CUBIC_YARD, type UnitSystem } from './unit-preferences';

/** Stands for a value that is not a finite number. */
export const NO_VALUE_TEXT = '–';

/** Rounds to an integer. A half rounds up even when floating-point noise puts it just below. */
export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + 1e-7);
}

/** Formats with at most `decimalCount` decimals, no trailing zeros and a true minus sign. */
export function formatDecimal(value: number, decimalCount: number): string {
  if (!Number.isFinite(value)) return NO_VALUE_TEXT;
  const scale = 10 ** decimalCount;
  const magnitude = roundHalfUp(Math.abs(value) * scale) / scale;
  return value < 0 && magnitude > 0 ? `−${magnitude}` : `${magnitude}`;
}

export function formatAngle(angleDegrees: number): string {
  return `${formatDecimal(angleDegrees, 1)}°`;
}

/** `percent` is out of 100: 12.5 gives `12.5%`. */
export function formatPercent(percent: number): string {
  return `${formatDecimal(percent, 1)}%`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Keeps two decimals, or three below 1, where two would hide most of a post hole. */
export function formatVolume(volumeM3: number, unitSystem: UnitSystem): string {
  const volume = unitSystem === 'metric' ? volumeM3 : volumeM3 / M3_PER_CUBIC_YARD;
  const text = volume > 0 && volume < 0.0005 ? '< 0.001' : formatDecimal(volume, volume < 1 ? 3 : 2);
  return `${text} ${unitSystem === 'metric' ? 'm³' : 'yd³'}`;
}
