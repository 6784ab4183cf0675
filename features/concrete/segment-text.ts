import type { ConcreteSegment } from '@/lib/calculators/concrete';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLengthInput } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

export const KIND_LABELS: Record<ConcreteSegment['kind'], string> = {
  slab: 'Slab',
  footing: 'Footing',
  pier: 'Pier',
};

/** Numbered by position in the list, as the drawing's pages are. */
export function getSegmentName({ kind }: ConcreteSegment, index: number): string {
  return `${KIND_LABELS[kind]} ${index + 1}`;
}

/** The id of a segment's table row, and the prefix of its fields' ids. */
export function getSegmentId(index: number): string {
  return `segments.${index}`;
}

export function findSegmentIndex(id: string): number | undefined {
  const match = /^segments\.(\d+)/.exec(id);
  return match ? Number(match[1]) : undefined;
}

export type SizeKey = 'lengthMm' | 'widthMm' | 'depthMm' | 'diameterMm';

/** Sections are sold and specified in inches, as a 12″ tube or a 16″ × 8″ footing. Only plans are in feet. */
export function isSectionSize({ kind }: ConcreteSegment, key: SizeKey): boolean {
  return key === 'widthMm' ? kind === 'footing' : key !== 'lengthMm';
}

export function getSizeUnits(
  segment: ConcreteSegment,
  key: SizeKey,
  units: UnitPreferences,
): UnitPreferences {
  return isSectionSize(segment, key) ? { ...units, isInchesOnly: true } : units;
}

/** Such as "4000 × 3000 × 100 mm deep" or "6 of Ø 450 × 900 mm deep". */
export function describeSegment(segment: ConcreteSegment, units: UnitPreferences): string {
  const formatSize = (key: SizeKey, lengthMm: number): string =>
    formatLengthInput(lengthMm, getSizeUnits(segment, key, units));
  const plan =
    segment.kind === 'pier'
      ? `Ø ${formatSize('diameterMm', segment.diameterMm)}`
      : `${formatSize('lengthMm', segment.lengthMm)} × ${formatSize('widthMm', segment.widthMm)}`;
  const depth = formatEnteredLength(segment.depthMm, getSizeUnits(segment, 'depthMm', units));
  const size = `${plan} × ${depth} deep`;
  return segment.quantity === 1 ? size : `${segment.quantity} of ${size}`;
}
