import type { TimberInputs } from '@/lib/calculators/timber-order';
import { MM_PER_FOOT, MM_PER_INCH, type UnitSystem } from '@/lib/units/unit-preferences';

function convertFeetToMm(feet: number): number {
  return feet * MM_PER_FOOT;
}

/** The lengths that merchants usually stock. */
export const STOCK_PRESETS_MM: Record<UnitSystem, readonly number[]> = {
  metric: [2400, 2700, 3000, 3600, 4200, 4800, 5400, 6000],
  imperial: [8, 10, 12, 14, 16, 18, 20].map(convertFeetToMm),
};

export const TIMBER_EXAMPLES: Record<UnitSystem, TimberInputs> = {
  metric: {
    pieces: [
      { lengthMm: 2310, quantity: 6 },
      { lengthMm: 1750, quantity: 2 },
      { lengthMm: 1150, quantity: 4 },
    ],
    stockLengthsMm: [2400, 3600, 4800, 6000],
    kerfMm: 3,
  },
  imperial: {
    pieces: [
      { lengthMm: 92.625 * MM_PER_INCH, quantity: 6 },
      { lengthMm: 68 * MM_PER_INCH, quantity: 2 },
      { lengthMm: 34 * MM_PER_INCH, quantity: 4 },
    ],
    stockLengthsMm: [8, 10, 12, 14, 16].map(convertFeetToMm),
    kerfMm: MM_PER_INCH / 8,
  },
};
