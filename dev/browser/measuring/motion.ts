import { convertToRadians } from '@/lib/calculators/geometry';
import type { Vector } from '@/lib/level/motion-sample';
import type { MotionService } from '@/lib/services/measuring-services';

export const SAMPLE_INTERVAL_MS = 16;

function getUpVector(betaDegrees: number, gammaDegrees: number): Vector {
  const beta = convertToRadians(betaDegrees);
  const gamma = convertToRadians(gammaDegrees);
  return { x: -Math.cos(beta) * Math.sin(gamma), y: Math.sin(beta), z: Math.cos(beta) * Math.cos(gamma) };
}

/** Follows `deviceorientation`, which the devtools' Sensors panel sets. It starts slightly off level. */
export const browserMotion: MotionService = {
  isAvailable: async () => 'DeviceOrientationEvent' in window,
  subscribe(listener) {
    let up = getUpVector(0.6, -1.05);
    const controller = new AbortController();
    window.addEventListener(
      'deviceorientation',
      ({ beta, gamma }) => {
        if (beta !== null && gamma !== null) up = getUpVector(beta, gamma);
      },
      controller,
    );
    const timer = setInterval(
      () => listener({ up, timeSeconds: performance.now() / 1000 }),
      SAMPLE_INTERVAL_MS,
    );
    return () => {
      controller.abort();
      clearInterval(timer);
    };
  },
};
