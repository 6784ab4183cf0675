import { convertToDegrees, convertToRadians } from '@/lib/calculators/geometry';

import type { Vector } from './motion-sample';

export const POSES = ['flat', 'bottom', 'top', 'left', 'right'] as const;

/** The phone lies flat, or stands on the named edge. */
export type Pose = (typeof POSES)[number];

/** How far each axis rises above the horizontal, as the user sees the screen. */
export interface Tilt {
  /** Positive when the right side is high. */
  rightDegrees: number;
  /** Positive when the top is high. Always 0 on an edge. */
  topDegrees: number;
}

/** Moves a change of pose about 4° past the diagonal, so that the display does not flicker at 45°. */
const POSE_HYSTERESIS = 1.15;

/** The share of `up` along the direction that points up in each pose. */
function getAlignment({ x, y, z }: Vector, pose: Pose): number {
  return { flat: Math.abs(z), bottom: y, top: -y, left: x, right: -x }[pose];
}

export function findPose(up: Vector, previousPose?: Pose): Pose {
  const getScore = (pose: Pose): number =>
    getAlignment(up, pose) * (pose === previousPose ? POSE_HYSTERESIS : 1);
  return POSES.reduce((best, pose) => (getScore(pose) > getScore(best) ? pose : best));
}

/** On an edge this is the slope of that edge, which does not change when the phone leans back. */
export function measureTilt(up: Vector, pose: Pose): Tilt {
  const length = Math.hypot(up.x, up.y, up.z) || 1;
  const getElevation = (component: number): number => convertToDegrees(Math.asin(component / length));
  const rightComponent = { flat: up.x, bottom: up.x, top: -up.x, left: -up.y, right: up.y }[pose];
  return { rightDegrees: getElevation(rightComponent), topDegrees: pose === 'flat' ? getElevation(up.y) : 0 };
}

/** The steepest slope of the surface. */
export function getSlopeDegrees({ rightDegrees, topDegrees }: Tilt): number {
  const sine = Math.hypot(Math.sin(convertToRadians(rightDegrees)), Math.sin(convertToRadians(topDegrees)));
  return convertToDegrees(Math.asin(Math.min(1, sine)));
}
