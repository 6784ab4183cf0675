import * as fc from 'fast-check';

import type { Result } from '@/lib/result';

/** Returns the value of a successful result, and fails the test with the error otherwise. */
export function getValue<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) throw new Error(`Expected success, received ${JSON.stringify(result.error)}`);
  return result.value;
}

export function getError<Failure>(result: Result<unknown, Failure>): Failure {
  if (result.ok) throw new Error(`Expected failure, received ${JSON.stringify(result.value)}`);
  return result.error;
}

/** Replaces each number in `expected` with a matcher that accepts a difference under 0.0005. */
export function approximate(expected: unknown): any {
  if (typeof expected === 'number') return expect.closeTo(expected, 3);
  if (Array.isArray(expected)) return expected.map(approximate);
  if (typeof expected !== 'object' || expected === null) return expected;
  return Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, approximate(value)]));
}

/** Runs a property with a fixed seed, so that a failure repeats. */
export function assertProperty<Sample>(
  arbitrary: fc.Arbitrary<Sample>,
  check: (sample: Sample) => void,
  runCount = 300,
): void {
  fc.assert(fc.property(arbitrary, check), { seed: 2700, numRuns: runCount });
}
