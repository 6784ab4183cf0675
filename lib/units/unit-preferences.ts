export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const FRACTION_DENOMINATORS = [2, 4, 8, 16] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type FractionDenominator = (typeof FRACTION_DENOMINATORS)[number];

/** How lengths are displayed. Stored lengths are always millimetres. */
export interface UnitPreferences {
  unitSystem: UnitSystem;
  fractionDenominator: FractionDenominator;
  /** Imperial lengths read `36 1/2″` instead of `3′ 0 1/2″`. */
  isInchesOnly?: boolean;
}

export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 304.8;
export const INCHES_PER_FOOT = 12;
export const M3_PER_CUBIC_FOOT = 0.028316846592;
export const M3_PER_CUBIC_YARD = 0.764554857984;
