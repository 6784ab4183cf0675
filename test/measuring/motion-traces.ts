import { createRandom } from '@/lib/calculators/cut-list/random';
import { convertToRadians } from '@/lib/calculators/geometry';
import { convertAcceleration, type MotionSample, type Vector } from '@/lib/level/motion-sample';

export interface TraceOptions {
  platform?: 'ios' | 'android';
  seed?: number;
  rateHertz?: number;
  /** The standard deviation on each axis, in g. */
  noise?: number;
}

/** A phone lying screen up, with its right side and its top raised by the given angles. */
export function createFlatUp(rightDegrees: number, topDegrees = 0): Vector {
  const x = Math.sin(convertToRadians(rightDegrees));
  const y = Math.sin(convertToRadians(topDegrees));
  return { x, y, z: Math.sqrt(1 - x * x - y * y) };
}

/** An upright phone, turned anticlockwise by `rotationDegrees` as the user sees it. */
export function createEdgeUp(rotationDegrees: number): Vector {
  const radians = convertToRadians(rotationDegrees);
  return { x: Math.sin(radians), y: Math.cos(radians), z: 0 };
}

/** The samples of a phone that holds each `up` in turn, as `platform`'s accelerometer would report them. */
export function createTrace(
  stages: { up: Vector; seconds: number }[],
  options: TraceOptions = {},
): MotionSample[] {
  const { platform = 'ios', seed = 1, rateHertz = 60, noise = 0.002 } = options;
  const random = createRandom(seed);
  // At rest and screen up, Core Motion reports z = −1 and Android's TYPE_ACCELEROMETER z = +1.
  const sign = platform === 'ios' ? -1 : 1;
  // The Box-Muller transform.
  const measureAxis = (component: number) =>
    sign * component + noise * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  return stages
    .flatMap(({ up, seconds }) => Array<Vector>(Math.round(seconds * rateHertz)).fill(up))
    .map(({ x, y, z }, index) =>
      convertAcceleration(
        { x: measureAxis(x), y: measureAxis(y), z: measureAxis(z), timestamp: 5_000 + index / rateHertz },
        platform,
      ),
    );
}
