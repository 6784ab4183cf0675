import { getDistance, interpolateVector, type MotionSample, type Vector } from './motion-sample';

const FAST_WINDOW_SECONDS = 0.06;
const SLOW_WINDOW_SECONDS = 0.5;
/** About 0.45°, and several times the noise of the fast average. */
const MOVEMENT_THRESHOLD_G = 0.008;
/** The time that the fast average needs to converge after a movement. */
const SETTLING_SECONDS = 0.25;

/**
 * An exponential average with an adaptive window: short while the phone moves, so that the bubble
 * follows the hand, and growing while it rests, so that the digits hold still. Windows are in seconds,
 * since Android's sample rate varies.
 */
export class GravityFilter {
  private state: { fast: Vector; slow: Vector; timeSeconds: number; restSeconds: number } | undefined;

  /** Returns the filtered `up` vector. */
  addSample({ up, timeSeconds }: MotionSample): Vector {
    const previous = this.state ?? { fast: up, slow: up, timeSeconds, restSeconds: 0 };
    const elapsedSeconds = Math.max(0, timeSeconds - previous.timeSeconds);
    const getWeight = (windowSeconds: number): number => 1 - Math.exp(-elapsedSeconds / windowSeconds);

    const fast = interpolateVector(previous.fast, up, getWeight(FAST_WINDOW_SECONDS));
    const isMoving = getDistance(fast, previous.slow) > MOVEMENT_THRESHOLD_G;
    const restSeconds = isMoving ? 0 : previous.restSeconds + elapsedSeconds;
    const windowSeconds = Math.min(
      SLOW_WINDOW_SECONDS,
      Math.max(FAST_WINDOW_SECONDS, restSeconds - SETTLING_SECONDS),
    );
    const slow = interpolateVector(previous.slow, up, getWeight(windowSeconds));
    this.state = { fast, slow, timeSeconds, restSeconds };
    return slow;
  }
}
