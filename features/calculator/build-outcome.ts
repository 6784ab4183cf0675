import type { CalculationError } from '@/lib/calculators/calculator-model';
import type { GatedAction } from '@/lib/entitlement/gates';
import type { Report } from '@/lib/reports/report';
import type { Result } from '@/lib/result';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import type { CalculatorDefinition, DrawingBuilder, ErrorText, Solution } from './calculator-definition';
import { describeCommonError } from './describe-error';

export interface SolvedOutcome<Inputs, Value> {
  status: 'solved';
  solution: Solution<Inputs, Value>;
  report: Report;
  drawings: DrawingBuilder[];
}

export interface InvalidOutcome extends ErrorText {
  status: 'invalid';
  field: string | undefined;
  /** The field's own message says it all, so the result card need not repeat it. */
  isFieldError: boolean;
  partialHeadline: string | undefined;
}

/** Everything that the screen shows for the current inputs. */
export type Outcome<Inputs, Value> =
  SolvedOutcome<Inputs, Value> | InvalidOutcome | { status: 'locked'; gatedAction: GatedAction };

export function buildOutcome<Inputs, Value, Failure extends CalculationError>(
  definition: CalculatorDefinition<Inputs, Value, Failure>,
  inputs: Inputs,
  result: Result<Value, Failure>,
  units: UnitPreferences,
): SolvedOutcome<Inputs, Value> | InvalidOutcome {
  if (result.ok) {
    const solution = { inputs, value: result.value };
    const report = definition.buildReport(solution, units);
    return { status: 'solved', solution, report, drawings: definition.listDrawings(solution, units) };
  }
  const errorText = definition.describeError?.(result.error, inputs, units);
  return {
    status: 'invalid',
    ...(errorText ?? describeCommonError(result.error, units)),
    field: result.error.field,
    isFieldError: errorText === undefined && result.error.code === 'out_of_range',
    partialHeadline: definition.formatPartialHeadline?.(inputs, units),
  };
}
