import { measureCalibratedTilt, type Calibration } from './calibration';
import { GravityFilter } from './gravity-filter';
import type { MotionSample } from './motion-sample';
import { findPose, getSlopeDegrees, type Pose, type Tilt } from './tilt';

/** Level begins where the display rounds to 0.0°, and ends where it rounds to 0.2°. */
const ENTER_LEVEL_DEGREES = 0.05;
const LEAVE_LEVEL_DEGREES = 0.15;

export interface LevelReading extends Tilt {
  pose: Pose;
  slopeDegrees: number;
  isLevel: boolean;
}

/** Turns accelerometer samples into filtered, calibrated readings. */
export class LevelTracker {
  private readonly filter = new GravityFilter();
  private readonly calibration: Calibration;
  private reading: LevelReading | undefined;

  constructor(calibration: Calibration) {
    this.calibration = calibration;
  }

  addSample(sample: MotionSample): LevelReading {
    const up = this.filter.addSample(sample);
    const pose = findPose(up, this.reading?.pose);
    const tilt = measureCalibratedTilt(up, pose, this.calibration);
    const slopeDegrees = getSlopeDegrees(tilt);
    const isLevel = slopeDegrees < (this.reading?.isLevel ? LEAVE_LEVEL_DEGREES : ENTER_LEVEL_DEGREES);
    this.reading = { ...tilt, pose, slopeDegrees, isLevel };
    return this.reading;
  }
}

/** The slope at which the bubble is halfway to the rim. */
const HALF_TRAVEL_DEGREES = 2.5;

/** The bubble's offset in screen axes (y down), as a share of its travel. It rises to the high side. */
export function getBubbleOffset({ rightDegrees, topDegrees }: Tilt): { x: number; y: number } {
  const scale = 1 / (Math.hypot(rightDegrees, topDegrees) + HALF_TRAVEL_DEGREES);
  return { x: rightDegrees * scale, y: -topDegrees * scale };
}
