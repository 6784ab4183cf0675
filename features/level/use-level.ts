import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { playSuccessHaptic } from '@/components/haptics';
import { useServices } from '@/features/services/services-context';
import type { Calibration } from '@/lib/level/calibration';
import { roundReading, type DisplayedReading } from '@/lib/level/describe-reading';
import { getBubbleOffset, LevelTracker } from '@/lib/level/level-tracker';
import { FIRST_SAMPLE_TIMEOUT_MS } from '@/lib/level/motion-sample';
import type { Tilt } from '@/lib/level/tilt';

/** Digits that change faster than this cannot be read. */
const READOUT_INTERVAL_SECONDS = 0.15;
/** The haptic shakes the phone, which must not trigger it again. */
const HAPTIC_INTERVAL_SECONDS = 1.5;

export type BubbleOffset = SharedValue<{ x: number; y: number }>;

interface Level {
  /** Undefined before the first sample. It keeps its value while the sensor is stopped. */
  reading: DisplayedReading | undefined;
  /** Follows every sample, without a render. */
  bubbleOffset: BubbleOffset;
  hasTimedOut: boolean;
}

/** Runs the accelerometer while `isRunning`. */
export function useLevel(calibration: Calibration, isRunning: boolean): Level {
  const { motion } = useServices();
  const bubbleOffset = useSharedValue({ x: 0, y: 0 });
  const [reading, setReading] = useState<DisplayedReading>();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const moveBubble = useEffectEvent((tilt: Tilt) => bubbleOffset.set(getBubbleOffset(tilt)));

  useEffect(() => {
    if (!isRunning) return;
    const tracker = new LevelTracker(calibration);
    const timer = setTimeout(() => setHasTimedOut(true), FIRST_SAMPLE_TIMEOUT_MS);
    let displayed: DisplayedReading | undefined;
    let displayTimeSeconds = -Infinity;
    let hapticTimeSeconds = -Infinity;

    const unsubscribe = motion.subscribe((sample) => {
      const { timeSeconds } = sample;
      const current = tracker.addSample(sample);
      moveBubble(current);
      if (timeSeconds - displayTimeSeconds < READOUT_INTERVAL_SECONDS) return;
      const rounded = roundReading(current);
      if (shallow(rounded, displayed)) return;

      if (
        rounded.isLevel &&
        !displayed?.isLevel &&
        timeSeconds - hapticTimeSeconds > HAPTIC_INTERVAL_SECONDS
      ) {
        hapticTimeSeconds = timeSeconds;
        playSuccessHaptic();
      }
      displayed = rounded;
      displayTimeSeconds = timeSeconds;
      clearTimeout(timer);
      setHasTimedOut(false);
      setReading(rounded);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [motion, calibration, isRunning]);

  return { reading, bubbleOffset, hasTimedOut };
}
