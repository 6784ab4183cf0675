import { z } from 'zod';

import { createFailure, createSuccess, type Result } from '@/lib/result';

import { getDistance, interpolateVector, type MotionSample, type Vector } from './motion-sample';
import { findPose, getSlopeDegrees, measureTilt, POSES, type Pose, type Tilt } from './tilt';

/** More than any camera bump or case causes. */
const MAX_BIAS_DEGREES = 5;
const STEADY_SECONDS = 1.5;
/** About 1.7°: above sensor noise, and below the jolt of a tap. */
const STEADY_THRESHOLD_G = 0.03;

/** The phone's own tilt in each pose. A camera bump affects its back, and buttons affect one edge. */
export const calibrationSchema = z.partialRecord(
  z.enum(POSES),
  z.object({ rightDegrees: z.number(), topDegrees: z.number() }),
);

export type Calibration = z.infer<typeof calibrationSchema>;

export type CalibrationFailure = 'pose_changed' | 'bias_too_large';

/** A bias is stored for a phone that faces up. With its back against a ceiling, the bias reverses. */
function getFacingSign(up: Vector, pose: Pose): number {
  return pose === 'flat' && up.z < 0 ? -1 : 1;
}

export function measureCalibratedTilt(up: Vector, pose: Pose, calibration: Calibration): Tilt {
  const tilt = measureTilt(up, pose);
  const bias = calibration[pose];
  if (!bias) return tilt;
  const sign = getFacingSign(up, pose);
  return {
    rightDegrees: tilt.rightDegrees - sign * bias.rightDegrees,
    topDegrees: tilt.topDegrees - sign * bias.topDegrees,
  };
}

/**
 * Takes two `up` vectors from one spot, with the phone turned 180° about the surface's normal between
 * them. The turn reverses the surface's slope but not the phone's bias, so their mean is the bias.
 */
export function computeBias(
  first: Vector,
  second: Vector,
): Result<{ pose: Pose; bias: Tilt }, CalibrationFailure> {
  const pose = findPose(first);
  const sign = getFacingSign(first, pose);
  if (findPose(second) !== pose || getFacingSign(second, pose) !== sign) return createFailure('pose_changed');
  const meanTilt = measureTilt(interpolateVector(first, second, 0.5), pose);
  const bias = { rightDegrees: sign * meanTilt.rightDegrees, topDegrees: sign * meanTilt.topDegrees };
  return getSlopeDegrees(bias) > MAX_BIAS_DEGREES
    ? createFailure('bias_too_large')
    : createSuccess({ pose, bias });
}

/** Averages samples until the phone has been still for `STEADY_SECONDS`. A movement restarts it. */
export class SteadyAverage {
  private state: { mean: Vector; sampleCount: number; startSeconds: number } | undefined;

  /** Returns the mean `up` vector once it is complete. */
  addSample({ up, timeSeconds }: MotionSample): Vector | undefined {
    if (!this.state || getDistance(up, this.state.mean) > STEADY_THRESHOLD_G) {
      this.state = { mean: up, sampleCount: 0, startSeconds: timeSeconds };
    }
    this.state.sampleCount += 1;
    this.state.mean = interpolateVector(this.state.mean, up, 1 / this.state.sampleCount);
    return timeSeconds - this.state.startSeconds >= STEADY_SECONDS ? this.state.mean : undefined;
  }
}
