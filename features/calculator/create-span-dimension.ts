import type { Dimension } from '@/lib/diagram/drawing';
import { formatLengthInput } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

/** The overall dimension under a plan that starts at the origin. `id` names its input. */
export function createSpanDimension(id: string, spanMm: number, units: UnitPreferences): Dimension {
  return {
    id,
    side: 'below',
    from: { x: 0, y: 0 },
    to: { x: spanMm, y: 0 },
    text: formatLengthInput(spanMm, units),
  };
}
