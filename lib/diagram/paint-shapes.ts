import type { Point } from './drawing';
import { type Bounds, clamp, doBoundsOverlap, insetBounds } from './geometry';
import { formatHatch, formatPolygon, formatPolyline } from './path-data';
import { type Projection, projectPoint, unprojectBounds } from './projection';
import type { PathStyle, ScenePath, SceneTarget } from './scene';
import type { Outline } from './silhouette';

/** Shapes at least this thick, in points, get their style's full stroke width. */
const FULL_STROKE_THICKNESS = 4;
const MIN_STROKE_SCALE = 0.25;
const CULLING_MARGIN = 4;

interface PathGroup {
  style: PathStyle;
  layer: number;
  data: string;
  hatchData: string;
  thicknessSum: number;
  shapeCount: number;
}

/** A line has no area. It is traced out and back, so that its path's fill paints nothing. */
function formatOutline(points: Point[], isClosed: boolean, style: PathStyle): string {
  if (isClosed) return formatPolygon(points);
  const needsReturn = points.length > 2 && style !== 'guide';
  return formatPolyline(needsReturn ? [...points, ...[...points].reverse()] : points);
}

function convertGroupToPaths({ style, data, hatchData, thicknessSum, shapeCount }: PathGroup): ScenePath[] {
  const strokeScale = clamp(thicknessSum / shapeCount / FULL_STROKE_THICKNESS, MIN_STROKE_SCALE, 1);
  const paths: ScenePath[] = [{ style, data, strokeScale }];
  return hatchData ? [...paths, { style: 'hatch', data: hatchData }] : paths;
}

/** Merges the shapes in view into one path for each layer and style, with highlighted shapes on top. */
export function paintShapes(
  outlines: Outline[],
  projection: Projection,
  viewport: Bounds,
  highlightId: string | undefined,
): { paths: ScenePath[]; targets: SceneTarget[] } {
  const visibleArea = unprojectBounds(insetBounds(viewport, -CULLING_MARGIN), projection);
  const groups = new Map<string, PathGroup>();
  const targets: SceneTarget[] = [];
  let highlightData = '';

  for (const { shape, bounds, isClosed, points: pointsMm } of outlines) {
    if (!doBoundsOverlap(bounds, visibleArea)) continue;
    const { id, style, layer = 0 } = shape;
    const points = pointsMm.map((point) => projectPoint(point, projection));
    if (id !== undefined) targets.push({ id, points, isClosed });
    if (style === 'invisible') continue;
    if (id !== undefined && id === highlightId)
      highlightData += formatOutline(points, isClosed, 'highlightShape');

    const key = `${layer} ${style}`;
    let group = groups.get(key);
    if (!group) {
      group = { style, layer, data: '', hatchData: '', thicknessSum: 0, shapeCount: 0 };
      groups.set(key, group);
    }
    const thickness = Math.min(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) * projection.scale;
    group.thicknessSum += isClosed ? Math.min(thickness, FULL_STROKE_THICKNESS) : FULL_STROKE_THICKNESS;
    group.shapeCount++;
    group.data += formatOutline(points, isClosed, style);
    if (style === 'offcut' && isClosed) group.hatchData += formatHatch(points, viewport);
  }

  const paths = [...groups.values()]
    .sort((first, second) => first.layer - second.layer)
    .flatMap(convertGroupToPaths);
  if (highlightData) paths.push({ style: 'highlightShape', data: highlightData });
  return { paths, targets };
}
