import type { ZodType } from 'zod';

import type { Result } from '@/lib/result';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

export type CalculationKind =
  | 'stairs'
  | 'wall'
  | 'concrete'
  | 'cutlist'
  | 'deck'
  | 'flooring'
  | 'triangle'
  | 'running'
  | 'rafter'
  | 'spacing'
  | 'timber';

export interface CalculationError {
  code: string;
  /** Dotted path of the input at fault, such as `nosingMm` or `segments.2.depthMm`. */
  field?: string;
}

/** One line that a calculation adds to its job's order list. */
export type Material =
  | {
      type: 'timber';
      thicknessMm?: number;
      widthMm?: number;
      lengthMm: number;
      quantity: number;
      use: string;
    }
  | { type: 'sheet'; widthMm: number; heightMm: number; quantity: number }
  | { type: 'concrete'; volumeM3: number }
  | { type: 'board'; widthMm: number; quantity: number; use: string };

/** Everything about one kind of calculation that does not need a screen. */
export interface CalculatorModel<Inputs, Value, Failure extends CalculationError = CalculationError> {
  kind: CalculationKind;
  /** Stored with saved inputs. Raise it, with a migration, when `inputsSchema` changes incompatibly. */
  schemaVersion: number;
  inputsSchema: ZodType<Inputs>;
  /** An input that is empty or unreadable arrives as NaN, and gives `out_of_range`. */
  calculate(inputs: Inputs): Result<Value, Failure>;
  /**
   * Returns a saved result, or undefined if it is not one of `inputs`. Only a calculator whose result
   * cannot be derived again has this; the others are recalculated when reopened.
   */
  readValue?(inputs: Inputs, stored: unknown): Value | undefined;
  /** One line for lists, such as "15 risers at 180 mm". */
  formatSummary(inputs: Inputs, value: Value, units: UnitPreferences): string;
  listMaterials(inputs: Inputs, value: Value): Material[];
}
