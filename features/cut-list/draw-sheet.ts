import type { Solution } from '@/features/calculator/calculator-definition';
import type { Cut, CutListInput, CutListValue, Rectangle, SheetLayout } from '@/lib/calculators/cut-list';
import type { Dimension, Drawing, Shape, ShapeStyle } from '@/lib/diagram/drawing';
import { getPartStyle } from '@/lib/diagram/styles';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { getPartId, getPlanItemId, parsePartId, parsePlanItemId } from './cut-list-ids';
import { formatSheetLength, formatSize, getPartLabel, getPartLetter } from './cut-list-names';
import { getCutPlan } from './get-cut-plan';

/** A real kerf is too thin to see, so the highlighted cut is this share of the sheet's longer side. */
const CUT_WIDTH_RATIO = 0.009;

/** A layout's y runs down from the sheet's top edge, and a drawing's runs up. */
function drawRectangle({ xMm, yMm, widthMm, heightMm }: Rectangle, style: ShapeStyle): Shape {
  return { kind: 'rectangle', style, x: xMm, y: -yMm - heightMm, width: widthMm, height: heightMm };
}

function drawCutLine({ line }: Cut, thicknessMm: number): Shape {
  const rectangle = {
    xMm: line.x1Mm - thicknessMm / 2,
    yMm: line.y1Mm - thicknessMm / 2,
    widthMm: line.x2Mm - line.x1Mm + thicknessMm,
    heightMm: line.y2Mm - line.y1Mm + thicknessMm,
  };
  return { ...drawRectangle(rectangle, 'accent'), layer: 2 };
}

function dimensionCut({ piece, line, direction, distanceMm }: Cut, units: UnitPreferences): Dimension {
  const from = { x: piece.xMm, y: -piece.yMm };
  const text = formatSheetLength(distanceMm, units);
  return {
    from,
    to: { x: line.x1Mm, y: -line.y1Mm },
    side: direction === 'vertical' ? 'below' : 'right',
    text,
  };
}

function isOnPiece(rectangle: Rectangle, piece: Rectangle): boolean {
  const offsetX = rectangle.xMm + rectangle.widthMm / 2 - piece.xMm;
  const offsetY = rectangle.yMm + rectangle.heightMm / 2 - piece.yMm;
  return offsetX > 0 && offsetX < piece.widthMm && offsetY > 0 && offsetY < piece.heightMm;
}

/** One sheet's layout. While a cut is highlighted, only the piece on the saw keeps its colours. */
export function drawSheet(
  { inputs, value }: Solution<CutListInput, CutListValue>,
  sheet: SheetLayout,
  units: UnitPreferences,
  highlightId?: string,
): Drawing {
  const sheetIndex = value.sheets.indexOf(sheet);
  const { cuts, offcuts } = getCutPlan(inputs, sheet);
  const cutItem = parsePlanItemId('cut', highlightId);
  const cut = cutItem?.sheetIndex === sheetIndex ? cuts[cutItem.index] : undefined;
  const activePartIndex = parsePartId(highlightId);

  const partShapes = sheet.placements.map((placement): Shape => {
    const { partIndex } = placement;
    const label = getPartLabel(inputs.parts[partIndex], partIndex);
    const letter = getPartLetter(partIndex);
    const size = formatSize(placement, units);
    const isSetAside = cut !== undefined && !isOnPiece(placement, cut.piece);
    return {
      ...drawRectangle(placement, isSetAside ? 'guide' : getPartStyle(partIndex)),
      // Editing any field of a part highlights all its copies.
      id: partIndex === activePartIndex ? highlightId : getPartId(partIndex),
      layer: 1,
      labels: isSetAside ? [] : [`${label}\n${size}`, `${letter}\n${size}`, label, letter],
    };
  });
  const offcutShapes = offcuts.map((offcut, index): Shape => ({
    ...drawRectangle(offcut, 'offcut'),
    id: getPlanItemId('offcut', { sheetIndex, index }),
    labels: cut ? [] : [formatSize(offcut, units)],
  }));
  const cutWidthMm = Math.max(inputs.sheet.widthMm, inputs.sheet.heightMm) * CUT_WIDTH_RATIO;
  const title = `Sheet ${sheetIndex + 1} of ${value.sheets.length}`;

  return {
    title,
    summary: `${formatCount(sheet.placements.length, 'part')}, ${formatCount(cuts.length, 'cut')} and ${formatCount(offcuts.length, 'offcut')}.`,
    caption: `${title} · ${formatSize(inputs.sheet, units)}`,
    shapes: [
      drawRectangle({ xMm: 0, yMm: 0, ...inputs.sheet }, 'outline'),
      ...offcutShapes,
      ...partShapes,
      ...(cut ? [drawCutLine(cut, cutWidthMm)] : []),
    ],
    dimensions: cut ? [{ ...dimensionCut(cut, units), id: highlightId }] : [],
    callouts: offcuts.map((offcut, index) => ({
      id: getPlanItemId('offcut', { sheetIndex, index }),
      at: { x: offcut.xMm + offcut.widthMm / 2, y: -offcut.yMm - offcut.heightMm / 2 },
      text: formatSize(offcut, units),
    })),
  };
}
