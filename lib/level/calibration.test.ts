import { getError, getValue } from '@/test/calculator-assertions';
import { createEdgeUp, createFlatUp, createTrace } from '@/test/measuring/motion-traces';

import { computeBias, measureCalibratedTilt, SteadyAverage } from './calibration';

// A camera bump raises the top by 1.5° and the right by 0.4°. The bench slopes 2° and 1°.
const BUMP_CALIBRATION = getValue(
  computeBias(createFlatUp(0.4 + 1, 1.5 + 2), createFlatUp(0.4 - 1, 1.5 - 2)),
);
const calibration = { [BUMP_CALIBRATION.pose]: BUMP_CALIBRATION.bias };

function matchTilt(rightDegrees, topDegrees) {
  return { rightDegrees: expect.closeTo(rightDegrees, 2), topDegrees: expect.closeTo(topDegrees, 2) };
}

it('cancels a camera bump without a level surface', () => {
  expect(measureCalibratedTilt(createFlatUp(0.4 + 3, 1.5), 'flat', calibration)).toEqual(matchTilt(3, 0));
});

it('cancels the same bump against a ceiling', () => {
  const { x, y, z } = createFlatUp(0.4, 1.5);

  expect(measureCalibratedTilt({ x: -x, y: -y, z: -z }, 'flat', calibration)).toEqual(matchTilt(0, 0));
});

it('does not apply the bias of the back to an edge', () => {
  expect(measureCalibratedTilt(createEdgeUp(0), 'bottom', calibration)).toEqual(matchTilt(0, 0));
});

it('finds the bias of an edge that rests on its buttons', () => {
  const result = computeBias(createEdgeUp(90 + 0.6 + 2), createEdgeUp(90 + 0.6 - 2));

  expect(getValue(result)).toEqual({ pose: 'left', bias: matchTilt(0.6, 0) });
});

it('refuses readings from two different sides', () => {
  expect(getError(computeBias(createFlatUp(0), createEdgeUp(0)))).toBe('pose_changed');
});

it('refuses a bias that no case could cause', () => {
  expect(getError(computeBias(createFlatUp(8), createFlatUp(8)))).toBe('bias_too_large');
});

it('averages only the samples after the phone came to rest', () => {
  const average = new SteadyAverage();
  const trace = createTrace([
    { up: createFlatUp(10), seconds: 1 },
    { up: createFlatUp(2), seconds: 2 },
  ]);

  const up = trace.map((sample) => average.addSample(sample)).find(Boolean);

  expect(up.x).toBeCloseTo(createFlatUp(2).x, 3);
});
