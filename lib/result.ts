/** The outcome of an operation that fails for reasons a caller is expected to handle. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Failure>(error: Failure): Result<never, Failure> {
  return { ok: false, error };
}
