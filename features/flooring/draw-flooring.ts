import { createSpanDimension } from '@/features/calculator/create-span-dimension';
import { listMarkNotes } from '@/features/calculator/list-mark-notes';
import { isRowRipped, type FlooringInputs, type FlooringValue } from '@/lib/calculators/flooring';
import { flooringModel } from '@/lib/calculators/models/flooring';
import type { Callout, Drawing, Note, Shape } from '@/lib/diagram/drawing';
import { getMarkId } from '@/lib/reports/marks-table';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

/** Shares of the area's width. */
const ROW_LENGTH_RATIO = 0.3;
const WALL_THICKNESS_RATIO = 0.025;
const POINTER_SIZE_RATIO = 0.028;

function listShapes(inputs: FlooringInputs, floor: FlooringValue, height: number): Shape[] {
  const wallThicknessMm = inputs.areaWidthMm * WALL_THICKNESS_RATIO;
  const createStrip = (style: Shape['style'], x: number, width: number, id?: string): Shape => ({
    kind: 'rectangle',
    style,
    id,
    x,
    y: 0,
    width,
    height,
  });
  const walls = [-wallThicknessMm, inputs.areaWidthMm].map((x) => createStrip('masonry', x, wallThicknessMm));
  const rows = floor.rowWidthsMm.map((widthMm, index) =>
    createStrip(
      isRowRipped(inputs, widthMm) ? 'cutFace' : 'timber',
      floor.marksMm[index] ?? 0,
      widthMm,
      getMarkId(index),
    ),
  );
  const gaps = floor.expansionGapMarksMm.map((x) => createStrip('accent', x, inputs.expansionGapMm));
  return [...walls, ...rows, ...gaps];
}

/** A gap is too thin to see at this scale, so each has a pointer above it. */
function listGapPointers(inputs: FlooringInputs, floor: FlooringValue, y: number): Shape[] {
  const height = inputs.areaWidthMm * POINTER_SIZE_RATIO;
  const halfWidth = Math.min(height, (inputs.rowsPerExpansionGap * inputs.coverWidthMm) / 2) / 2;
  return floor.expansionGapMarksMm.map((markMm) => {
    const x = markMm + inputs.expansionGapMm / 2;
    const points = [
      { x, y },
      { x: x - halfWidth, y: y + height },
      { x: x + halfWidth, y: y + height },
    ];
    return { kind: 'polygon', style: 'accent', points };
  });
}

/** Names the rips, then as many expansion gaps as fit. */
function listUpperNotes(
  inputs: FlooringInputs,
  floor: FlooringValue,
  y: number,
  units: UnitPreferences,
): Note[] {
  const ripNotes = floor.rowWidthsMm.flatMap((widthMm, index): Note | [] => {
    if (!isRowRipped(inputs, widthMm)) return [];
    const x = (floor.marksMm[index] ?? 0) + widthMm / 2;
    return { at: { x, y }, side: 'above', text: `Rip ${formatLengthValue(widthMm, units)}` };
  });
  const text = `${formatEnteredLength(inputs.expansionGapMm, units)} gap`;
  const gapNotes = floor.expansionGapMarksMm.map((markMm): Note => ({
    id: 'expansionGapMm',
    at: { x: markMm + inputs.expansionGapMm / 2, y },
    side: 'above',
    text,
  }));
  return [...ripNotes, ...gapNotes];
}

/** The inputs that are too small to dimension at this scale, each pointed out while it is edited. */
function listCallouts(
  inputs: FlooringInputs,
  floor: FlooringValue,
  y: number,
  units: UnitPreferences,
): Callout[] {
  const { areaWidthMm, coverWidthMm, perimeterGapMm, rowsPerExpansionGap } = inputs;
  const middleRowMm = floor.marksMm[Math.floor((floor.rowCount - 1) / 2)] ?? 0;
  return [
    {
      id: 'coverWidthMm',
      at: { x: Math.min(middleRowMm + coverWidthMm / 2, areaWidthMm), y },
      text: `Cover ${formatLengthInput(coverWidthMm, units)}`,
    },
    {
      id: 'rowsPerExpansionGap',
      at: { x: floor.expansionGapMarksMm[0] ?? areaWidthMm / 2, y },
      text:
        floor.expansionGapMarksMm.length > 0 ? `Every ${formatCount(rowsPerExpansionGap, 'row')}` : 'No gaps',
    },
    {
      id: 'perimeterGapMm',
      at: { x: perimeterGapMm / 2, y },
      side: 'right',
      text: `${formatLengthInput(perimeterGapMm, units)} at each wall`,
    },
  ];
}

export function drawFlooring(inputs: FlooringInputs, floor: FlooringValue, units: UnitPreferences): Drawing {
  const { areaWidthMm } = inputs;
  const lengthMm = areaWidthMm * ROW_LENGTH_RATIO;
  const pointerTopY = lengthMm + areaWidthMm * POINTER_SIZE_RATIO;
  const gaps = formatCount(floor.expansionGapMarksMm.length, 'expansion gap');
  return {
    title: 'Row layout',
    summary: `A plan of ${flooringModel.formatSummary(inputs, floor, units)}, with ${gaps}.`,
    shapes: [...listShapes(inputs, floor, lengthMm), ...listGapPointers(inputs, floor, lengthMm)],
    dimensions: [createSpanDimension('areaWidthMm', areaWidthMm, units)],
    notes: [...listUpperNotes(inputs, floor, pointerTopY, units), ...listMarkNotes(floor.marksMm, units)],
    callouts: listCallouts(inputs, floor, lengthMm / 2, units),
  };
}
