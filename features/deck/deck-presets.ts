import type { DeckInputs } from '@/lib/calculators/models/deck';
import { MM_PER_FOOT, MM_PER_INCH, type UnitSystem } from '@/lib/units/unit-preferences';

interface DeckPresets {
  example: Extract<DeckInputs, { mode: 'gap' }>;
  boardWidthsMm: number[];
}

export const DECK_PRESETS: Record<UnitSystem, DeckPresets> = {
  metric: {
    example: { mode: 'gap', spanMm: 3600, boardWidthMm: 90, targetGapMm: 5, hasEndGaps: false },
    boardWidthsMm: [86, 90, 120, 140],
  },
  imperial: {
    example: {
      mode: 'gap',
      spanMm: 12 * MM_PER_FOOT,
      boardWidthMm: 5.5 * MM_PER_INCH,
      targetGapMm: 0.25 * MM_PER_INCH,
      hasEndGaps: false,
    },
    boardWidthsMm: [3.5, 5.25, 5.5, 7.25].map((inches) => inches * MM_PER_INCH),
  },
};
