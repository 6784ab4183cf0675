import { convertPitchToDegrees } from '@/lib/calculators/geometry';
import type { TriangleSolveInputs, TriangleSquareInputs } from '@/lib/calculators/models/triangle';
import { MM_PER_FOOT, type UnitSystem } from '@/lib/units/unit-preferences';

interface TrianglePresets {
  examples: { solve: TriangleSolveInputs; square: TriangleSquareInputs };
  pitches: { label: string; changes: { angleDegrees: number } }[];
  /** The short sides of 3-4-5 triangles. */
  squareSides: { label: string; changes: Omit<TriangleSquareInputs, 'mode'> }[];
}

function createExamples(riseMm: number, runMm: number): TrianglePresets['examples'] {
  return {
    solve: {
      mode: 'solve',
      given: [
        { name: 'riseMm', value: riseMm },
        { name: 'runMm', value: runMm },
      ],
    },
    square: { mode: 'square', sideAMm: runMm, sideBMm: riseMm },
  };
}

/** Clears the measured diagonal, which belonged to the previous sides. */
function createSides(unitMm: number): Omit<TriangleSquareInputs, 'mode'> {
  return { sideAMm: 4 * unitMm, sideBMm: 3 * unitMm, measuredDiagonalMm: undefined };
}

export const TRIANGLE_PRESETS: Record<UnitSystem, TrianglePresets> = {
  metric: {
    examples: createExamples(1800, 2400),
    pitches: [15, 22.5, 30, 45].map((angleDegrees) => ({
      label: `${angleDegrees}°`,
      changes: { angleDegrees },
    })),
    squareSides: [300, 600, 1000].map((unitMm) => ({
      label: `${4 * unitMm} × ${3 * unitMm}`,
      changes: createSides(unitMm),
    })),
  },
  imperial: {
    examples: createExamples(6 * MM_PER_FOOT, 8 * MM_PER_FOOT),
    pitches: [4, 6, 8, 12].map((risePer12) => ({
      label: `${risePer12}/12`,
      changes: { angleDegrees: convertPitchToDegrees(risePer12) },
    })),
    squareSides: [1, 2, 4].map((feet) => ({
      label: `${4 * feet}′ × ${3 * feet}′`,
      changes: createSides(feet * MM_PER_FOOT),
    })),
  },
};
