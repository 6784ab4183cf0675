import type { CalculatorModel } from './calculator-model';
import { serializeInputs } from './saved-calculation';

/** Encodes inputs that may be unfinished. JSON stores each NaN, an empty field, as null. */
export function encodeDraft<Inputs, Value>(model: CalculatorModel<Inputs, Value>, inputs: Inputs): string {
  return JSON.stringify(serializeInputs(model, inputs));
}

function parseDraft(json: string, emptyValue: number): { schemaVersion: unknown } {
  return JSON.parse(json, (_key, value: unknown) => value ?? emptyValue);
}

/** Returns undefined for a draft that this version of `model` cannot read. Throws if `json` is malformed. */
export function decodeDraft<Inputs, Value>(
  model: CalculatorModel<Inputs, Value>,
  json: string,
): Inputs | undefined {
  // The schema refuses NaN, so it checks a copy whose empty fields are 0.
  if (!model.inputsSchema.safeParse(parseDraft(json, 0)).success) return undefined;
  const { schemaVersion, ...inputs } = parseDraft(json, NaN);
  return schemaVersion === model.schemaVersion ? (inputs as Inputs) : undefined;
}
