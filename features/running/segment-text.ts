import type { RunningSegment } from '@/lib/calculators/running';
import { spellLength } from '@/lib/speech/spell-length';
import { spellNumber } from '@/lib/speech/spell-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

export function getSegmentFieldId(index: number): string {
  return `segments.${index}.lengthMm`;
}

export function getSegmentTitle(index: number): string {
  return `Segment ${index + 1}`;
}

/** Undefined for a label that is absent or blank. */
export function getSegmentLabel({ label }: RunningSegment): string | undefined {
  return label?.trim() || undefined;
}

/** Appends the repeat count to `text`, as in "450 × 3". */
export function appendQuantity(text: string, { quantity = 1 }: RunningSegment): string {
  return quantity > 1 ? `${text} × ${quantity}` : text;
}

/** One utterance per segment, then one for the total. */
export function listUtterances(
  segments: readonly RunningSegment[],
  totalMm: number,
  units: UnitPreferences,
): string[] {
  const segmentTexts = segments.map((segment, index) => {
    const { lengthMm, quantity = 1 } = segment;
    // The full stop keeps a name that ends in a number apart from the length.
    const text = `${getSegmentLabel(segment) ?? getSegmentTitle(index)}. ${spellLength(lengthMm, units)}`;
    return quantity > 1 ? `${text}. Repeated ${spellNumber(quantity)} times` : text;
  });
  const unitWord = units.unitSystem === 'metric' ? ' millimetres' : '';
  return [...segmentTexts, `Total. ${spellLength(totalMm, units)}${unitWord}`];
}
