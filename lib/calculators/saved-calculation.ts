import { z } from 'zod';

import { createFailure, createSuccess, type Result } from '@/lib/result';

import type { CalculatorModel } from './calculator-model';

/** The JSON columns of a saved calculation, already decoded. */
export interface SavedCalculationData {
  inputs: unknown;
  results: unknown;
}

export interface SavedCalculationError {
  code: 'newer_version' | 'invalid';
}

const versionSchema = z.object({ schemaVersion: z.int().positive() });

/** Gives the `inputs` column of a saved calculation. */
export function serializeInputs<Inputs, Value>(
  model: CalculatorModel<Inputs, Value>,
  inputs: Inputs,
): Record<string, unknown> {
  return { ...inputs, schemaVersion: model.schemaVersion };
}

/**
 * Gives the `results` column. A result that is recalculated on opening is stored without
 * its lists, since those of a long wall would exceed the server's limit for a row.
 */
export function serializeValue<Inputs, Value>(
  model: CalculatorModel<Inputs, Value>,
  value: Value,
): Record<string, unknown> {
  const entries = Object.entries(value as object);
  return Object.fromEntries(
    model.readValue ? entries : entries.filter(([, member]) => !Array.isArray(member)),
  );
}

/** Validates a saved row. The value is recalculated, unless the model has `readValue`. */
export function readSavedCalculation<Inputs, Value>(
  model: CalculatorModel<Inputs, Value>,
  saved: SavedCalculationData,
): Result<{ inputs: Inputs; value: Value }, SavedCalculationError> {
  const version = versionSchema.safeParse(saved.inputs);
  if (!version.success) return createFailure({ code: 'invalid' });
  if (version.data.schemaVersion > model.schemaVersion) {
    return createFailure({ code: 'newer_version' });
  }
  const inputs = model.inputsSchema.safeParse(saved.inputs);
  if (!inputs.success) return createFailure({ code: 'invalid' });

  if (model.readValue) {
    const value = model.readValue(inputs.data, saved.results);
    if (value === undefined) return createFailure({ code: 'invalid' });
    return createSuccess({ inputs: inputs.data, value });
  }
  const result = model.calculate(inputs.data);
  if (!result.ok) return createFailure({ code: 'invalid' });
  return createSuccess({ inputs: inputs.data, value: result.value });
}
