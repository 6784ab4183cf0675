import type { FlooringInputs } from '@/lib/calculators/flooring';
import { MM_PER_FOOT, MM_PER_INCH, type UnitSystem } from '@/lib/units/unit-preferences';

interface FlooringPresets {
  example: FlooringInputs;
  coverWidthsMm: number[];
}

export const FLOORING_PRESETS: Record<UnitSystem, FlooringPresets> = {
  metric: {
    example: {
      areaWidthMm: 3000,
      coverWidthMm: 130,
      rowsPerExpansionGap: 6,
      expansionGapMm: 2,
      perimeterGapMm: 10,
      hasBalancedRips: false,
    },
    coverWidthsMm: [80, 108, 130, 180],
  },
  imperial: {
    example: {
      areaWidthMm: 10 * MM_PER_FOOT,
      coverWidthMm: 5 * MM_PER_INCH,
      rowsPerExpansionGap: 6,
      expansionGapMm: MM_PER_INCH / 16,
      perimeterGapMm: MM_PER_INCH / 2,
      hasBalancedRips: false,
    },
    coverWidthsMm: [2.25, 3.25, 5, 7].map((inches) => inches * MM_PER_INCH),
  },
};
