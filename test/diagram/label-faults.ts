import { convertToRadians } from '@/lib/calculators/geometry';
import type { Drawing } from '@/lib/diagram/drawing';
import { containsBounds } from '@/lib/diagram/geometry';
import { CORNER_BUTTON_AREA, layoutDrawing, MIN_FONT_SIZE } from '@/lib/diagram/layout-drawing';
import { convertBoundsToBox, createBox, doBoxesOverlap } from '@/lib/diagram/oriented-box';
import type { Scene, SceneText } from '@/lib/diagram/scene';
import { measureText } from '@/lib/diagram/text-metrics';

/** The card on a 320 pt phone and on a 390 pt phone, then full screen both ways. */
export const VIEW_SIZES = [
  { width: 288, height: 190 },
  { width: 358, height: 215 },
  { width: 390, height: 740, fontSize: 14 },
  { width: 750, height: 340, fontSize: 14 },
];

function getTextBox({ text, center, rotationDegrees, fontSize }: SceneText) {
  const radians = convertToRadians(rotationDegrees);
  return createBox(center, measureText(text, fontSize), fontSize, {
    x: Math.cos(radians),
    y: Math.sin(radians),
  });
}

/** Describes each label that is too small, clipped, under the corner button or over another label. */
export function listLabelFaults(scene: Scene) {
  const viewport = { minX: 0, minY: 0, maxX: scene.width, maxY: scene.height };
  const button = convertBoundsToBox(CORNER_BUTTON_AREA);
  const labels = scene.texts.map((text) => ({ ...text, box: getTextBox(text) }));
  const faults = labels.flatMap(({ text, fontSize, box }, index) => [
    ...(fontSize < MIN_FONT_SIZE ? [`"${text}" is too small`] : []),
    ...(containsBounds(viewport, box.bounds) ? [] : [`"${text}" is clipped`]),
    ...(doBoxesOverlap(box, button) ? [`"${text}" is under the corner button`] : []),
    ...labels
      .slice(0, index)
      .filter((other) => doBoxesOverlap(box, other.box))
      .map((other) => `"${text}" overlaps "${other.text}"`),
  ]);
  return faults.map((fault) => `${scene.width}×${scene.height}: ${fault}`);
}

/** Describes each dimension that is not optional, and each angle, whose text is missing from `scene`. */
function listMissingLabels(drawing: Drawing, scene: Scene) {
  const texts = new Set<string | undefined>(scene.texts.map(({ text }) => text));
  const dimensions = (drawing.dimensions ?? []).filter(({ isOptional }) => !isOptional);
  const angles = (drawing.angles ?? []).filter(({ text }) => text !== undefined);
  return [...dimensions.filter(({ shortText }) => !texts.has(shortText)), ...angles]
    .filter(({ text }) => !texts.has(text))
    .map(({ text }) => `${scene.width}×${scene.height}: "${text}" is missing`);
}

/** All the faults of `drawing` at every size in `VIEW_SIZES`. A callout may replace other labels. */
export function listDrawingFaults(drawing: Drawing, highlightId?: string) {
  return VIEW_SIZES.flatMap((size) => {
    const scene = layoutDrawing(drawing, { ...size, highlightId });
    return [
      ...listLabelFaults(scene),
      ...(highlightId === undefined ? listMissingLabels(drawing, scene) : []),
    ];
  });
}
