import type { Preset } from '@/features/calculator/fields/PresetChips';
import type { OpeningInputs, WallInputs } from '@/lib/calculators/models/wall';
import { MM_PER_FOOT, MM_PER_INCH, type UnitSystem } from '@/lib/units/unit-preferences';

type WallPreset = Preset<Pick<WallInputs, 'studSpacingMm' | 'timberThicknessMm' | 'timberDepthMm'>>;

export type OpeningSize = Omit<OpeningInputs, 'positionMm'>;

interface WallPresets {
  example: WallInputs;
  spacings: WallPreset[];
  sections: WallPreset[];
  window: OpeningSize;
  door: OpeningSize;
  /** How much higher the right end starts when a straight wall becomes raked. */
  rakeRiseMm: number;
  /** A new opening or joining wall starts on a multiple of this. */
  positionStepMm: number;
}

/** A position may be as small as half a stud's depth, at a corner. A smaller one was meant in metres. */
export const MIN_PLAUSIBLE_POSITION_MM = 20;

const PLAIN_WALL = {
  wallType: 'straight',
  layoutDirection: 'left',
  doubleStuds: 'none',
  noggingRowCount: 0,
} as const;

function createSection(label: string, timberDepthMm: number, timberThicknessMm: number): WallPreset {
  return { label, changes: { timberDepthMm, timberThicknessMm } };
}

export const WALL_PRESETS: Record<UnitSystem, WallPresets> = {
  metric: {
    example: {
      ...PLAIN_WALL,
      lengthMm: 4200,
      heightMm: 2400,
      studSpacingMm: 600,
      timberThicknessMm: 45,
      timberDepthMm: 90,
      topPlateCount: 1,
      intersections: [],
      openings: [],
    },
    spacings: [400, 450, 600].map((studSpacingMm) => ({
      label: `${studSpacingMm}`,
      changes: { studSpacingMm },
    })),
    sections: [
      createSection('90 × 45', 90, 45),
      createSection('90 × 35', 90, 35),
      createSection('70 × 35', 70, 35),
      createSection('140 × 45', 140, 45),
      createSection('89 × 38', 89, 38),
    ],
    window: { widthMm: 1200, heightMm: 1000, headHeightMm: 2100, lintelDepthMm: 190 },
    door: { widthMm: 870, heightMm: 2100, headHeightMm: 2100, lintelDepthMm: 90, isDoor: true },
    rakeRiseMm: 1200,
    positionStepMm: 300,
  },
  imperial: {
    example: {
      ...PLAIN_WALL,
      lengthMm: 14 * MM_PER_FOOT,
      heightMm: 97.125 * MM_PER_INCH,
      studSpacingMm: 16 * MM_PER_INCH,
      timberThicknessMm: 1.5 * MM_PER_INCH,
      timberDepthMm: 3.5 * MM_PER_INCH,
      topPlateCount: 2,
      intersections: [],
      openings: [],
    },
    spacings: [12, 16, 19.2, 24].map((inches) => ({
      label: `${inches}″`,
      changes: { studSpacingMm: inches * MM_PER_INCH },
    })),
    sections: [
      createSection('2 × 4', 3.5 * MM_PER_INCH, 1.5 * MM_PER_INCH),
      createSection('2 × 6', 5.5 * MM_PER_INCH, 1.5 * MM_PER_INCH),
      createSection('2 × 8', 7.25 * MM_PER_INCH, 1.5 * MM_PER_INCH),
    ],
    window: {
      widthMm: 4 * MM_PER_FOOT,
      heightMm: 3 * MM_PER_FOOT,
      headHeightMm: 82.5 * MM_PER_INCH,
      lintelDepthMm: 7.25 * MM_PER_INCH,
    },
    door: {
      widthMm: 34 * MM_PER_INCH,
      heightMm: 82.5 * MM_PER_INCH,
      headHeightMm: 82.5 * MM_PER_INCH,
      lintelDepthMm: 5.5 * MM_PER_INCH,
      isDoor: true,
    },
    rakeRiseMm: 4 * MM_PER_FOOT,
    positionStepMm: MM_PER_FOOT,
  },
};
