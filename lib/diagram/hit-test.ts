import { TOUCH_TARGET } from '@/constants/theme';

import type { Point } from './drawing';
import { containsPoint, getBounds, insetBounds } from './geometry';
import { getDistanceToSegment, isInsidePolygon, listEdges } from './polygon';
import type { Scene, SceneTarget } from './scene';

const TOLERANCE = TOUCH_TARGET / 2;

function getDistanceToTarget(point: Point, { points, isClosed }: SceneTarget): number {
  if (!containsPoint(insetBounds(getBounds(points), -TOLERANCE), point)) return Infinity;
  if (isClosed && isInsidePolygon(point, points)) return 0;
  return Math.min(...listEdges(points, isClosed).map(([from, to]) => getDistanceToSegment(point, from, to)));
}

/** The id of the shape or label nearest to `point` within half a touch target. The later one wins a tie. */
export function findTargetId(scene: Scene, point: Point): string | undefined {
  let nearestId: string | undefined;
  let nearestDistance = TOLERANCE;
  for (const target of scene.targets) {
    const distance = getDistanceToTarget(point, target);
    if (distance <= nearestDistance) {
      nearestId = target.id;
      nearestDistance = distance;
    }
  }
  return nearestId;
}
