/** A computation that yields wherever it may be paused. */
export type Task<Value> = Generator<void, Value, void>;

/** Leaves room in a 16 ms frame for the step that crosses this limit. */
const SLICE_DURATION_MS = 8;

export function runToCompletion<Value>(task: Task<Value>): Value {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` in slices, and returns to the event loop before each one. */
export async function runInSlices<Value>(task: Task<Value>, onSliceEnd?: () => void): Promise<Value> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    const sliceEndTime = performance.now() + SLICE_DURATION_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEndTime);
    onSliceEnd?.();
  }
}

/** As `runInSlices`, but abandons `task` and resolves with undefined once `signal` is aborted. */
export function runInSlicesUntilAborted<Value>(
  task: Task<Value>,
  signal: AbortSignal,
): Promise<Value | undefined> {
  function* runSteps(): Task<Value | undefined> {
    while (!signal.aborted) {
      const step = task.next();
      if (step.done) return step.value;
      yield;
    }
    return undefined;
  }
  return runInSlices(runSteps());
}
