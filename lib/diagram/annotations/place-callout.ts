import type { Callout, Drawing, Side } from '../drawing';
import { addScaled, clamp, containsPoint, getMidpoint, insetBounds } from '../geometry';
import { createBox } from '../oriented-box';
import { projectPoint, SIDE_NORMALS } from '../projection';
import { truncateText } from '../text-metrics';
import {
  getLabelHeight,
  getLabelWidth,
  LABEL_PADDING_X,
  type LayoutContext,
  selectFreeLabel,
} from './annotation';

const LEADER_LENGTHS = [14, 30, 48, 66];
const SIDES: Side[] = ['above', 'below', 'right', 'left'];
const EXTRA_PADDING = 3;
const EDGE_MARGIN = 2;

/** The callout for `id`. A highlighted annotation that found no space becomes one too. */
export function findCallout(drawing: Drawing, id: string, isLabelled: boolean): Callout | undefined {
  const hasId = (item: { id?: string }): boolean => item.id === id;
  const callout = drawing.callouts?.find(hasId);
  if (callout || isLabelled) return callout;

  const dimension = drawing.dimensions?.find(hasId);
  if (dimension) {
    return { id, at: getMidpoint(dimension.from, dimension.to), text: dimension.text, side: dimension.side };
  }
  const angle = drawing.angles?.find(hasId);
  if (angle?.text) return { id, at: angle.vertex, text: angle.text };
  const note = drawing.notes?.find(hasId);
  return note && { ...note, id };
}

/** Adds the callout in free space near its anchor, or in place of other labels when there is none. */
export function addCallout(callout: Callout, context: LayoutContext): void {
  const { projection, fontSize, space } = context;
  const anchor = projectPoint(callout.at, projection);
  if (!containsPoint(space.bounds, anchor)) return;

  const { minX, minY, maxX, maxY } = insetBounds(space.bounds, EDGE_MARGIN);
  const text = truncateText(callout.text, fontSize, maxX - minX - 2 * (LABEL_PADDING_X + EXTRA_PADDING));
  const width = getLabelWidth(text, fontSize) + 2 * EXTRA_PADDING;
  const height = getLabelHeight(fontSize) + EXTRA_PADDING;
  const maxShift = (width - height) / 2;

  const candidates = [...new Set([callout.side ?? 'above', ...SIDES])]
    .flatMap((side) => {
      const normal = SIDE_NORMALS[side];
      const isVertical = normal.x === 0;
      return LEADER_LENGTHS.flatMap((leaderLength) => {
        const { x, y } = addScaled(anchor, normal, leaderLength + (isVertical ? height : width) / 2);
        return (isVertical ? [0, maxShift, -maxShift] : [0]).map((shift) => ({
          x: clamp(x + shift, minX + width / 2, maxX - width / 2),
          y: clamp(y, minY + height / 2, maxY - height / 2),
        }));
      });
    })
    .map((center) => createBox(center, width, height))
    .filter((box) => space.isVisible(box) && !containsPoint(insetBounds(box.bounds, -EXTRA_PADDING), anchor));

  const labels = candidates.map((box) => ({ text, box }));
  const label = selectFreeLabel(labels, context) ?? labels[0];
  if (!label) return;
  const { box } = label;
  const leaderEnd = { x: clamp(anchor.x, box.center.x - maxShift, box.center.x + maxShift), y: box.center.y };
  space.evict(box);
  space.add({ id: callout.id, label, strokes: [[anchor, leaderEnd]] });
}
