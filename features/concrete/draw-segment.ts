import type { ConcreteSegment } from '@/lib/calculators/concrete';
import type { Dimension, Drawing, Point } from '@/lib/diagram/drawing';
import { traceArc } from '@/lib/diagram/geometry';
import { formatLengthInput } from '@/lib/units/format-length';
import { formatVolume } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { describeSegment, getSegmentId, getSegmentName, getSizeUnits, type SizeKey } from './segment-text';

type Pier = Extract<ConcreteSegment, { kind: 'pier' }>;
type Box = Exclude<ConcreteSegment, Pier>;
type Solid = Required<Pick<Drawing, 'shapes' | 'dimensions'>>;
/** Gives a dimension its id and text from the name and value of its input. */
type LabelBuilder = (key: SizeKey, lengthMm: number) => Pick<Dimension, 'id' | 'text'>;

const COS_30 = Math.sqrt(3) / 2;
/** The semi-axes of a level circle of radius 1 in isometric view. */
const ELLIPSE_RADII = { x: Math.sqrt(1.5), y: Math.SQRT1_2 };

/** The origin is the nearest bottom corner. Length runs up to the right, and width up to the left. */
function projectPoint(lengthMm: number, widthMm: number, heightMm: number): Point {
  return { x: (lengthMm - widthMm) * COS_30, y: (lengthMm + widthMm) / 2 + heightMm };
}

function drawBox({ lengthMm, widthMm, depthMm }: Box, createLabel: LabelBuilder): Solid {
  const near = projectPoint(0, 0, 0);
  const right = projectPoint(lengthMm, 0, 0);
  const left = projectPoint(0, widthMm, 0);
  const nearTop = projectPoint(0, 0, depthMm);
  const rightTop = projectPoint(lengthMm, 0, depthMm);
  const leftTop = projectPoint(0, widthMm, depthMm);
  const farTop = projectPoint(lengthMm, widthMm, depthMm);
  const edge = { side: 'below', isAligned: true, hasLevelText: true } as const;
  return {
    shapes: [
      { kind: 'polygon', style: 'concreteFront', points: [near, right, rightTop, nearTop] },
      { kind: 'polygon', style: 'concreteSide', points: [near, left, leftTop, nearTop] },
      { kind: 'polygon', style: 'concreteTop', points: [nearTop, rightTop, farTop, leftTop] },
    ],
    dimensions: [
      { ...createLabel('lengthMm', lengthMm), ...edge, from: near, to: right },
      { ...createLabel('widthMm', widthMm), ...edge, from: left, to: near },
      { ...createLabel('depthMm', depthMm), side: 'right', hasLevelText: true, from: right, to: rightTop },
    ],
  };
}

function drawPier({ diameterMm, depthMm }: Pier, createLabel: LabelBuilder): Solid {
  const radiusX = (diameterMm / 2) * ELLIPSE_RADII.x;
  const radiusY = (diameterMm / 2) * ELLIPSE_RADII.y;
  const right = { x: radiusX, y: 0 };
  const rightTop = { x: radiusX, y: depthMm };
  const leftTop = { x: -radiusX, y: depthMm };
  const base = traceArc({ x: 0, y: 0 }, radiusX, radiusY, 180, 360);
  const diameterLabel = createLabel('diameterMm', diameterMm);
  return {
    shapes: [
      { kind: 'polygon', style: 'concreteFront', points: [...base, rightTop, leftTop] },
      { kind: 'ellipse', style: 'concreteTop', center: { x: 0, y: depthMm }, radiusX, radiusY },
    ],
    dimensions: [
      {
        ...diameterLabel,
        text: `Ø ${diameterLabel.text}`,
        side: 'below',
        from: { x: -radiusX, y: 0 },
        to: right,
      },
      { ...createLabel('depthMm', depthMm), side: 'right', hasLevelText: true, from: right, to: rightTop },
    ],
  };
}

/** Draws one of a segment's identical pours. `volumeM3` is of all of them. */
export function drawSegment(
  segment: ConcreteSegment,
  index: number,
  volumeM3: number,
  units: UnitPreferences,
): Drawing {
  const name = getSegmentName(segment, index);
  const volume = formatVolume(volumeM3, units.unitSystem);
  const createLabel: LabelBuilder = (key, lengthMm) => ({
    id: `${getSegmentId(index)}.${key}`,
    text: formatLengthInput(lengthMm, getSizeUnits(segment, key, units)),
  });
  return {
    title: name,
    summary: `${describeSegment(segment, units)}: ${volume}.`,
    caption: [name, ...(segment.quantity > 1 ? [`${segment.quantity} of these`] : []), volume].join(' · '),
    ...(segment.kind === 'pier' ? drawPier(segment, createLabel) : drawBox(segment, createLabel)),
  };
}
