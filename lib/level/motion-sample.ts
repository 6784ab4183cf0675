/** In the device's axes: x points to the screen's right, y to its top, and z out of it. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface MotionSample {
  /** Points away from the ground, in g. A phone lying screen up has a z of 1. */
  up: Vector;
  /** From a monotonic clock. */
  timeSeconds: number;
}

/** Android's "Sensors off" switch leaves the sensor listed, but it sends nothing. */
export const FIRST_SAMPLE_TIMEOUT_MS = 3_000;

/** Core Motion reports gravity, which points down. Android reports the reaction to it, which points up. */
export function convertAcceleration(
  { x, y, z, timestamp }: Vector & { timestamp: number },
  platform: string,
): MotionSample {
  const sign = platform === 'ios' ? -1 : 1;
  return { up: { x: sign * x, y: sign * y, z: sign * z }, timeSeconds: timestamp };
}

export function getDistance(first: Vector, second: Vector): number {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}

/** Moves `from` towards `to` by `weight`, from 0 to 1. */
export function interpolateVector(from: Vector, to: Vector, weight: number): Vector {
  return {
    x: from.x + (to.x - from.x) * weight,
    y: from.y + (to.y - from.y) * weight,
    z: from.z + (to.z - from.z) * weight,
  };
}
