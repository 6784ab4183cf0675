import { createEdgeUp, createFlatUp, createTrace } from '@/test/measuring/motion-traces';

import { getBubbleOffset, LevelTracker } from './level-tracker';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

function trackStages(stages, options) {
  const tracker = new LevelTracker({});
  return createTrace(stages, options).map((sample) => tracker.addSample(sample));
}

function readAtRest(up, options) {
  return trackStages([{ up, seconds: 2 }], options).at(-1);
}

/** The largest error from one second after a step until nine seconds after that. */
function measureStepError(from, to, expectedDegrees, options) {
  const readings = trackStages(
    [
      { up: from, seconds: 2 },
      { up: to, seconds: 10 },
    ],
    options,
  );
  const settledReadings = readings.slice(3 * (options.rateHertz ?? 60));
  return Math.max(...settledReadings.map(({ slopeDegrees }) => Math.abs(slopeDegrees - expectedDegrees)));
}

describe.each(['ios', 'android'])('with the signs of %s', (platform) => {
  it.each([
    ['flat, up to 5°', createFlatUp(0), createFlatUp(5), 5],
    ['flat, down to 0°', createFlatUp(0, 5), createFlatUp(0), 0],
    ['on an edge, up to 5°', createEdgeUp(90), createEdgeUp(95), 5],
  ])('is within 0.1° one second after a 5° step, and stays there: %s', (_name, from, to, expectedDegrees) => {
    const errors = SEEDS.map((seed) => measureStepError(from, to, expectedDegrees, { platform, seed }));

    expect(Math.max(...errors)).toBeLessThan(0.1);
  });

  it('moves the bubble to a raised right side', () => {
    expect(getBubbleOffset(readAtRest(createFlatUp(3), { platform })).x).toBeGreaterThan(0.5);
  });

  it('moves the bubble up the screen to a raised top', () => {
    expect(getBubbleOffset(readAtRest(createFlatUp(0, 3), { platform })).y).toBeLessThan(-0.5);
  });

  it.each([
    ['bottom', 0],
    ['left', 90],
    ['top', 180],
    ['right', 270],
  ])('reads an anticlockwise turn on the %s edge as high on the right', (pose, rotationDegrees) => {
    const reading = readAtRest(createEdgeUp(rotationDegrees + 2), { platform });

    expect(reading).toMatchObject({ pose, rightDegrees: expect.closeTo(2, 1), topDegrees: 0 });
  });
});

it('settles as fast at half the sample rate', () => {
  expect(measureStepError(createFlatUp(0), createFlatUp(5), 5, { rateHertz: 30 })).toBeLessThan(0.1);
});

it('settles within a second after a step too small to count as a movement', () => {
  expect(measureStepError(createFlatUp(1), createFlatUp(1.3), 1.3, {})).toBeLessThan(0.1);
});

it('stays within 0.2° with a sensor that has three times the noise', () => {
  expect(measureStepError(createFlatUp(0), createFlatUp(5), 5, { noise: 0.006 })).toBeLessThan(0.2);
});

it('reads the slope of the resting edge when the phone leans back', () => {
  const leaningUp = createFlatUp(2, 60);

  expect(readAtRest(leaningUp)).toMatchObject({ pose: 'bottom', slopeDegrees: expect.closeTo(2, 1) });
});

it('keeps its pose while the phone hovers at 45°', () => {
  const stages = [30, 46, 44, 46].map((topDegrees) => ({ up: createFlatUp(0, topDegrees), seconds: 1 }));

  expect(new Set(trackStages(stages).map(({ pose }) => pose))).toEqual(new Set(['flat']));
});

it('stays level through noise once it is level', () => {
  const readings = trackStages([{ up: createFlatUp(0), seconds: 30 }]).slice(60);

  expect(readings.every(({ isLevel }) => isLevel)).toBe(true);
});

it('keeps the bubble inside the vial at any tilt', () => {
  const { x, y } = getBubbleOffset({ rightDegrees: 45, topDegrees: 45 });

  expect(Math.hypot(x, y)).toBeLessThan(1);
});
