import type { Preset } from '@/features/calculator/fields/PresetChips';
import type { CutListInput, CutListPart, Size } from '@/lib/calculators/cut-list';
import { MM_PER_FOOT, MM_PER_INCH, type UnitSystem } from '@/lib/units/unit-preferences';

type ExamplePart = [name: string, width: number, height: number, quantity: number, canRotate: boolean];

function createParts(mmPerUnit: number, rows: ExamplePart[]): CutListPart[] {
  return rows.map(([name, width, height, quantity, canRotate]) => ({
    name,
    widthMm: width * mmPerUnit,
    heightMm: height * mmPerUnit,
    quantity,
    canRotate,
  }));
}

export const CUT_LIST_EXAMPLES: Record<UnitSystem, CutListInput> = {
  metric: {
    sheet: { widthMm: 2440, heightMm: 1220 },
    kerfMm: 3,
    trimMm: 0,
    parts: createParts(1, [
      ['Side', 720, 560, 8, false],
      ['Base', 860, 560, 4, true],
      ['Shelf', 600, 500, 4, true],
      ['Rail', 860, 100, 6, true],
    ]),
  },
  imperial: {
    sheet: { widthMm: 96 * MM_PER_INCH, heightMm: 48 * MM_PER_INCH },
    kerfMm: MM_PER_INCH / 8,
    trimMm: 0,
    parts: createParts(MM_PER_INCH, [
      ['Side', 30, 23, 8, false],
      ['Base', 34, 23, 4, true],
      ['Shelf', 22, 20, 4, true],
      ['Rail', 34, 4, 6, true],
    ]),
  },
};

function createPreset(width: number, height: number, mmPerUnit = 1, unit = ''): Preset<Size> {
  return {
    label: `${width}${unit} × ${height}${unit}`,
    changes: { widthMm: width * mmPerUnit, heightMm: height * mmPerUnit },
  };
}

export const SHEET_PRESETS: Record<UnitSystem, Preset<Size>[]> = {
  metric: [
    createPreset(2440, 1220),
    createPreset(2400, 1200),
    createPreset(2800, 2070),
    createPreset(3600, 1800),
  ],
  imperial: [
    createPreset(8, 4, MM_PER_FOOT, '′'),
    createPreset(10, 4, MM_PER_FOOT, '′'),
    createPreset(5, 5, MM_PER_FOOT, '′'),
  ],
};
