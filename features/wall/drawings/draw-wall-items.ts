import type { OpeningInputs, WallInputs } from '@/lib/calculators/models/wall';
import type { WallIntersection } from '@/lib/calculators/wall';
import { getPlateUndersideMm, type Wall } from '@/lib/calculators/wall-framing/wall-geometry';
import type { Callout, Shape } from '@/lib/diagram/drawing';
import { formatLengthInput } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { getOpeningName } from '../wall-names';

/** An opening or a joining wall, with a callout for each of its fields. */
interface ItemDrawing {
  shape: Shape;
  callouts: Callout[];
}

function drawOpening(
  opening: OpeningInputs,
  name: string,
  pathPrefix: string,
  wall: Wall,
  units: UnitPreferences,
): ItemDrawing {
  const { positionMm, widthMm, heightMm, headHeightMm, lintelDepthMm } = opening;
  const bottomMm = Math.max(wall.timberThicknessMm, headHeightMm - heightMm);
  const centre = { x: positionMm + widthMm / 2, y: (bottomMm + headHeightMm) / 2 };
  const width = formatLengthInput(widthMm, units);
  const height = formatLengthInput(heightMm, units);
  return {
    shape: {
      kind: 'rectangle',
      style: 'invisible',
      layer: -1,
      x: positionMm,
      y: bottomMm,
      width: widthMm,
      height: headHeightMm - bottomMm,
      labels: [`${name}\n${width} × ${height}`, name, name.replace(/[a-z ]/g, '')],
    },
    callouts: [
      {
        id: `${pathPrefix}positionMm`,
        at: { x: positionMm, y: centre.y },
        side: 'left',
        text: `${formatLengthInput(positionMm, units)} from left`,
      },
      { id: `${pathPrefix}widthMm`, at: { x: centre.x, y: headHeightMm }, text: `${width} wide` },
      {
        id: `${pathPrefix}heightMm`,
        at: { x: positionMm + widthMm, y: centre.y },
        side: 'right',
        text: `${height} high`,
      },
      {
        id: `${pathPrefix}headHeightMm`,
        at: { x: centre.x, y: headHeightMm },
        text: `Head ${formatLengthInput(headHeightMm, units)}`,
      },
      {
        id: `${pathPrefix}lintelDepthMm`,
        at: { x: centre.x, y: headHeightMm + lintelDepthMm / 2 },
        text: `Lintel ${formatLengthInput(lintelDepthMm, units)}`,
      },
    ],
  };
}

function drawIntersection(
  { positionMm, widthMm }: WallIntersection,
  pathPrefix: string,
  wall: Wall,
  units: UnitPreferences,
): ItemDrawing {
  const [leftMm, rightMm] = [positionMm - widthMm / 2, positionMm + widthMm / 2];
  const at = { x: positionMm, y: getPlateUndersideMm(wall, positionMm) };
  return {
    shape: {
      kind: 'polygon',
      style: 'masonry',
      layer: -1,
      points: [
        { x: leftMm, y: wall.timberThicknessMm },
        { x: rightMm, y: wall.timberThicknessMm },
        { x: rightMm, y: getPlateUndersideMm(wall, rightMm) },
        { x: leftMm, y: getPlateUndersideMm(wall, leftMm) },
      ],
    },
    callouts: [
      { id: `${pathPrefix}positionMm`, at, text: `Centre ${formatLengthInput(positionMm, units)} from left` },
      { id: `${pathPrefix}widthMm`, at, text: `${formatLengthInput(widthMm, units)} thick` },
    ],
  };
}

/** Draws the openings and joining walls. The one whose field is `highlightId` is tinted. */
export function drawWallItems(
  { openings, intersections }: WallInputs,
  wall: Wall,
  units: UnitPreferences,
  highlightId: string | undefined,
): { shapes: Shape[]; callouts: Callout[] } {
  const items = [
    ...openings.map((opening, index) =>
      drawOpening(opening, getOpeningName(openings, index), `openings.${index}.`, wall, units),
    ),
    ...intersections.map((item, index) => drawIntersection(item, `intersections.${index}.`, wall, units)),
  ];
  const activeItem = items.find(({ callouts }) => callouts.some(({ id }) => id === highlightId));
  return {
    shapes: items.map((item) => (item === activeItem ? { ...item.shape, style: 'tint' } : item.shape)),
    callouts: activeItem?.callouts ?? [],
  };
}
